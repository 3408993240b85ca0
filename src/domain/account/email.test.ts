import { isEmailAddress } from './email';

it.each(['sam@example.com', ' Sam+rugby@club.example.co.uk ', "o'brien@example.ie"])(
  'accepts "%s"',
  (text) => {
    expect(isEmailAddress(text)).toBe(true);
  },
);

it.each(['', 'sam', 'sam@example', 'sam@example..com', 'sam @example.com', 'a@b@example.com'])(
  'refuses "%s"',
  (text) => {
    expect(isEmailAddress(text)).toBe(false);
  },
);
