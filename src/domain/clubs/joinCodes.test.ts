import { formatJoinCode, parseJoinCode } from './joinCodes';

describe('parseJoinCode', () => {
  it.each(['K7M2PX', 'k7m 2px', ' K7M-2PX\n', 'Join us: https://eighty.example/join/K7M2PX today'])(
    'reads %j as the invite code K7M2PX',
    (text) => {
      expect(parseJoinCode(text)).toEqual({ kind: 'invite', value: 'K7M2PX' });
    },
  );

  it('reads eight characters as a club code', () => {
    expect(parseJoinCode('abcd 2345')).toEqual({ kind: 'club', value: 'ABCD2345' });
  });

  it('reads ten characters as an organiser code', () => {
    expect(parseJoinCode('abcde 23456')).toEqual({ kind: 'organiser', value: 'ABCDE23456' });
  });

  it.each(['', 'K7M2P', 'K7M2P!'])('rejects %j', (text) => {
    expect(parseJoinCode(text)).toBeNull();
  });
});

it('formats a code as two halves', () => {
  expect(formatJoinCode('K7M2PX')).toBe('K7M 2PX');
});
