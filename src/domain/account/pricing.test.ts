import { calculateSavingPercent } from './pricing';

it('rounds the yearly saving down', () => {
  expect(calculateSavingPercent(60, 8)).toBe(37);
});

it('reports no saving when the yearly price is higher', () => {
  expect(calculateSavingPercent(120, 8)).toBe(0);
});
