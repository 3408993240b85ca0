import { parseDecimal } from './parseDecimal';

it.each([
  ['65', 65],
  ['65.5', 65.5],
  ['65,5', 65.5],
  [' 1.25 ', 1.25],
  ['65,', 65],
  [',5', 0.5],
  ['0', 0],
])('reads "%s" as %d', (text, expected) => {
  expect(parseDecimal(text)).toBe(expected);
});

it.each(['', ' ', '.', 'abc', '-5', '1e3', '0x10', '1,000', '6.5.5', '65 kg'])(
  'refuses "%s"',
  (text) => {
    expect(parseDecimal(text)).toBeNull();
  },
);
