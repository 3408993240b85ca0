import { createClubIndex, findSimilarClubs, searchClubs } from './clubSearch';

const CLUBS = [
  { name: 'Northolt Wanderers RFC', town: null },
  { name: 'Holt Vale RFC', town: null },
  { name: 'Holt RFC', town: 'Holt' },
  { name: 'Riverside Rugby Football Club', town: 'Norwich' },
  { name: 'Béziers R.U.F.C.', town: null },
  { name: "St. Mary's College RFC", town: 'Dublin' },
  { name: 'Rugby Club', town: null },
];
const index = createClubIndex(CLUBS);

describe('searchClubs', () => {
  it.each([
    ['the first letters', 'riv', 'Riverside Rugby Football Club'],
    ['a missing letter', 'riversde', 'Riverside Rugby Football Club'],
    ['swapped letters', 'rivreside', 'Riverside Rugby Football Club'],
    ['"RFC" in place of the full words', 'Riverside RFC', 'Riverside Rugby Football Club'],
    ['a half-typed "Rugby"', 'holt rug', 'Holt RFC'],
    ['the town', 'norwich', 'Riverside Rugby Football Club'],
    ['a name typed without its accent', 'beziers', 'Béziers R.U.F.C.'],
    ['"Saint" in place of "St."', 'saint marys', "St. Mary's College RFC"],
    ['a name of generic words only', 'rugby club', 'Rugby Club'],
  ])('finds a club by %s', (_, query, expectedName) => {
    expect(searchClubs(index, query)[0]?.name).toBe(expectedName);
  });

  it('ranks an exact name, then a prefix, then a match inside a name', () => {
    const names = searchClubs(index, 'holt').map((club) => club.name);

    expect(names.slice(0, 3)).toEqual(['Holt RFC', 'Holt Vale RFC', 'Northolt Wanderers RFC']);
  });

  it('finds a club behind hundreds that start with the same letters', () => {
    const otherClubs = Array.from({ length: 500 }, (_, number) => ({
      name: `Old Boys ${number}`,
      town: null,
    }));
    const largeIndex = createClubIndex([...otherClubs, { name: 'Old Bristolians', town: null }]);

    expect(searchClubs(largeIndex, 'old bristolains')[0]?.name).toBe('Old Bristolians');
  });

  it.each(['', '  ', 'zzqqxx'])('returns nothing for %j', (query) => {
    expect(searchClubs(index, query)).toEqual([]);
  });
});

describe('findSimilarClubs', () => {
  it('returns a club whose name differs by a typo and a suffix', () => {
    expect(findSimilarClubs(index, 'Riversde RFC')).toEqual([
      { name: 'Riverside Rugby Football Club', town: 'Norwich' },
    ]);
  });

  it('ignores longer names that contain the new one', () => {
    expect(findSimilarClubs(index, 'Holt Rugby Club')).toEqual([
      { name: 'Holt RFC', town: 'Holt' },
    ]);
  });
});
