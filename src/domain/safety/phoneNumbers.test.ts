import type { Country } from '@/types/records';

import { getPhoneUrl, PHONE_NUMBERS } from './phoneNumbers';

it.each<[Country, string[]]>([
  ['england', ['999']],
  ['scotland', ['999']],
  ['wales', ['999']],
  ['northernIreland', ['999']],
  ['ireland', ['112', '999']],
  ['newZealand', ['111']],
  ['australia', ['000']],
  ['southAfrica', ['112', '10177']],
  ['usa', ['911']],
  ['canada', ['911']],
  ['other', []],
])('gives %s the emergency numbers %j', (country, expectedNumbers) => {
  expect(PHONE_NUMBERS[country].emergency.map(({ number }) => number)).toEqual(expectedNumbers);
});

it('does not offer 111 in Northern Ireland', () => {
  expect(PHONE_NUMBERS.northernIreland.urgent).toEqual([]);
});

it('dials the digits of a number', () => {
  expect(
    getPhoneUrl({ service: 'samaritans', number: '116 123', channel: 'call', sourceUrl: null }),
  ).toBe('tel:116123');
});

it('opens a message to a text line', () => {
  expect(getPhoneUrl({ service: 'shout', number: '85258', channel: 'text', sourceUrl: null })).toBe(
    'sms:85258',
  );
});
