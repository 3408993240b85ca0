import { getCountryForRegion } from './regions';

it.each([
  ['GB', 'england'],
  ['NZ', 'newZealand'],
  ['FR', 'other'],
  [null, 'other'],
])('maps region %s to %s', (regionCode, expectedCountry) => {
  expect(getCountryForRegion(regionCode)).toBe(expectedCountry);
});
