import { calculateBarLoading } from './plates';

test.each([
  [20, []],
  [22.5, [1.25]],
  [105, [25, 15, 2.5]],
  [180, [25, 25, 25, 5]],
])('loads a %p kg barbell with %j a side', (kg, expectedPlates) => {
  expect(calculateBarLoading(kg, 'barbell')?.platesPerSide).toEqual(expectedPlates);
});

test('allows for the heavier trap bar', () => {
  expect(calculateBarLoading(105, 'trapBar')?.platesPerSide).toEqual([25, 15]);
});

test('reports what the plates cannot make up', () => {
  expect(calculateBarLoading(65.5, 'barbell')?.remainderKg).toBe(0.5);
});

test('has no loading below the empty bar', () => {
  expect(calculateBarLoading(15, 'barbell')).toBeNull();
});

test('has no loading for a dumbbell', () => {
  expect(calculateBarLoading(30, 'dumbbell')).toBeNull();
});
