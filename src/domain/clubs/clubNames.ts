// Nearly every club's name has one of these words, so they say nothing about which club is meant.
const GENERIC_WORDS = new Set(
  'rfc rufc rfu rc fc ruc rugby union football club the and'.split(' '),
);

const WORD_ABBREVIATIONS = new Map([
  ['saint', 'st'],
  ['university', 'uni'],
]);

/** Returns the words of `text` in lower case, without accents or punctuation. */
function splitIntoWords(text: string): string[] {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f.'’]/g, '')
    .toLowerCase()
    .split(/[\s\-–,&/()]+/)
    .filter((word) => word !== '');
}

/** Returns `name` without generic words such as "RFC", unless it has no other word. */
export function normaliseClubName(name: string): string {
  const words = splitIntoWords(name).map((word) => WORD_ABBREVIATIONS.get(word) ?? word);
  const distinctiveWords = words.filter((word) => !GENERIC_WORDS.has(word));
  return (distinctiveWords.length > 0 ? distinctiveWords : words).join(' ');
}

/** Like `normaliseClubName`, but also drops a generic word that is still being typed ("Holt Rug"). */
export function normaliseClubQuery(query: string): string {
  const name = normaliseClubName(query);
  const [, earlierWords, lastWord] = /^(.+) (\S+)$/.exec(name) ?? [];
  if (earlierWords === undefined || lastWord === undefined) return name;
  return [...GENERIC_WORDS].some((word) => word.startsWith(lastWord)) ? earlierWords : name;
}

/** Returns the first letters of up to two distinctive words of `name`. */
export function getClubInitials(name: string): string {
  const words = normaliseClubName(name).split(' ').slice(0, 2);
  return words.map(([initial = '']) => initial.toUpperCase()).join('');
}
