import { formatChange } from './formatChange';

test.each([
  [1.54, '+1.5'],
  [-2, '−2'],
  [-0.04, '0'],
])('formats a change of %d as %s', (amount, expectedText) => {
  expect(formatChange(amount, 1)).toBe(expectedText);
});
