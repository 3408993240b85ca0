import Fuse from 'fuse.js';

import { normaliseClubName, normaliseClubQuery } from './clubNames';

interface NamedClub {
  name: string;
  town: string | null;
}

interface IndexEntry<Club> {
  club: Club;
  normalisedName: string;
  /** The normalised name, then the town. */
  searchText: string;
}

export type ClubIndex<Club> = IndexEntry<Club>[];

const MAX_RESULT_COUNT = 20;
const MAX_SIMILAR_COUNT = 3;
// Fuse takes too long over a whole country without a JIT, so it ranks only the likeliest entries.
const MAX_CANDIDATE_COUNT = 80;
// Fuse's match error, from 0 (exact) to 1: about two wrong letters in five, and one in five.
const SEARCH_THRESHOLD = 0.4;
const SIMILARITY_THRESHOLD = 0.25;
// Beside a close match, a far looser one is noise.
const MAX_SCORE_GAP = 0.2;
// Fuse matches a longer pattern in chunks, each costing as much as a whole search.
const MAX_QUERY_LENGTH = 32;

export function createClubIndex<Club extends NamedClub>(clubs: Club[]): ClubIndex<Club> {
  return clubs.map((club) => {
    const normalisedName = normaliseClubName(club.name);
    const searchText = `${normalisedName} ${normaliseClubName(club.town ?? '')}`.trim();
    return { club, normalisedName, searchText };
  });
}

function getBigrams(text: string): string[] {
  return Array.from({ length: Math.max(text.length - 1, 1) }, (_, index) =>
    text.slice(index, index + 2),
  );
}

/** Returns the entries that share most letter pairs with `query`. */
function selectCandidates<Club>(index: ClubIndex<Club>, query: string): ClubIndex<Club> {
  const bigrams = getBigrams(query);
  const prefix = query.slice(0, 2);
  const entriesByScore: ClubIndex<Club>[] = Array.from({ length: bigrams.length + 2 }, () => []);
  for (const entry of index) {
    let score = entry.searchText.startsWith(prefix) ? 1 : 0;
    for (const bigram of bigrams) {
      score += entry.searchText.includes(bigram) ? 1 : 0;
    }
    entriesByScore[score]?.push(entry);
  }
  return entriesByScore.slice(1).reverse().flat().slice(0, MAX_CANDIDATE_COUNT);
}

/** Returns the clubs that match `query` by name or town, best first. */
export function searchClubs<Club>(index: ClubIndex<Club>, query: string): Club[] {
  const normalisedQuery = normaliseClubQuery(query).slice(0, MAX_QUERY_LENGTH);
  if (normalisedQuery === '') {
    return [];
  }
  const fuse = new Fuse(selectCandidates(index, normalisedQuery), {
    keys: ['searchText'],
    threshold: SEARCH_THRESHOLD,
    // A match at the start of the name outranks the same match further along.
    distance: 400,
    ignoreFieldNorm: true,
    includeScore: true,
  });
  const results = fuse.search(normalisedQuery);
  const worstScore = (results[0]?.score ?? 0) + MAX_SCORE_GAP;
  const matches = results.filter(({ score = 0 }) => score <= worstScore).map(({ item }) => item);
  const exactMatches = matches.filter((entry) => entry.normalisedName === normalisedQuery);
  const otherMatches = matches.filter((entry) => entry.normalisedName !== normalisedQuery);
  return [...exactMatches, ...otherMatches].slice(0, MAX_RESULT_COUNT).map((entry) => entry.club);
}

/** Returns the clubs that a new club called `name` would probably duplicate, closest first. */
export function findSimilarClubs<Club>(index: ClubIndex<Club>, name: string): Club[] {
  const normalisedName = normaliseClubName(name);
  if (normalisedName === '') {
    return [];
  }
  // Fuse also matches substrings, and "Holt" is no duplicate of "Northolt Wanderers".
  const entriesOfSimilarLength = index.filter(
    (entry) => Math.abs(entry.normalisedName.length - normalisedName.length) <= 2,
  );
  const fuse = new Fuse(selectCandidates(entriesOfSimilarLength, normalisedName), {
    keys: ['normalisedName'],
    threshold: SIMILARITY_THRESHOLD,
  });
  return fuse
    .search(normalisedName, { limit: MAX_SIMILAR_COUNT })
    .map((result) => result.item.club);
}
