import type { LaunchKind } from '../schemas/launch';

/** Expanded in both the catalog and the query, so that either form finds the other. */
const ABBREVIATIONS = new Map(
  Object.entries({
    ave: 'avenue',
    bch: 'beach',
    blvd: 'boulevard',
    ck: 'creek',
    crk: 'creek',
    ft: 'fort',
    harbour: 'harbor',
    hbr: 'harbor',
    hwy: 'highway',
    icw: 'intracoastal',
    intercoastal: 'intracoastal',
    isl: 'island',
    lk: 'lake',
    mt: 'mount',
    pk: 'park',
    pkwy: 'parkway',
    pointe: 'point',
    pt: 'point',
    rd: 'road',
    st: 'saint',
    ste: 'saint',
    sainte: 'saint',
    twp: 'township',
  }),
);

const NUMERALS_BY_WORD = Object.entries({
  two: '2',
  three: '3',
  four: '4',
  five: '5',
  six: '6',
  seven: '7',
  eight: '8',
  nine: '9',
  ten: '10',
  first: '1st',
  second: '2nd',
  third: '3rd',
  fourth: '4th',
  fifth: '5th',
  sixth: '6th',
  seventh: '7th',
  eighth: '8th',
  ninth: '9th',
  tenth: '10th',
});

/** Too ambiguous to expand in the catalog: in a query they are further readings of the word. */
const QUERY_ALIASES = new Map([
  ...NUMERALS_BY_WORD,
  ...NUMERALS_BY_WORD.map(([word, numeral]) => [numeral, word] as const),
  ...Object.entries({
    jax: 'jacksonville',
    nola: 'orleans',
    pt: 'port',
    sf: 'francisco',
    st: 'street',
  }),
]);

export const WORDS_BY_KIND: Readonly<Record<LaunchKind, readonly string[]>> = {
  ramp: ['ramp', 'ramps', 'boatramp', 'launch', 'launches'],
  marina: ['marina', 'marinas'],
};

export const KIND_WORDS: ReadonlySet<string> = new Set(Object.values(WORDS_BY_KIND).flat());

/** Never required to match. */
export const STOP_WORDS: ReadonlySet<string> = new Set(
  'and around at boat by in near nearby nearest of on public the waterway zip'.split(' '),
);

/** Words that people add to a name from memory. They are optional when nothing matches with them. */
export const DESCRIPTIVE_WORDS: readonly string[] = (
  'access area avenue basin bay beach bridge causeway city county creek dock harbor inlet island ' +
  'lake landing municipal park pier river road state street town yacht'
).split(' ');

const ACCENTS_AND_APOSTROPHES = /[\u0300-\u036f'`´‘’ʻʼ]/g;

/** Splits `text` into lower-case ASCII words. "Nelson's" becomes one word, "nelsons". */
export function splitWords(text: string): string[] {
  const folded = text.normalize('NFD').replace(ACCENTS_AND_APOSTROPHES, '').toLowerCase();
  return folded.match(/[a-z0-9]+/g) ?? [];
}

export function expandAbbreviation(word: string): string {
  return ABBREVIATIONS.get(word) ?? word;
}

/** Whether `word` can tell one launch from another. */
export function isSignificantWord(word: string): boolean {
  return !STOP_WORDS.has(word) && !KIND_WORDS.has(word);
}

/** "St." is Saint before a name ("Port St. Joe") and Street otherwise ("Main St. Ramp"). */
function canFollowSaint(word: string | undefined): boolean {
  return word !== undefined && isSignificantWord(word) && !DESCRIPTIVE_WORDS.includes(word);
}

export function tokenizeCatalogText(text: string): string[] {
  return splitWords(text).map((word, index, words) =>
    word === 'st' && !canFollowSaint(words[index + 1]) ? 'street' : expandAbbreviation(word),
  );
}

/** Lists the catalog words that a query's `word` matches in full, itself included. */
export function listEquivalentWords(word: string): string[] {
  const equivalents = new Set([word, expandAbbreviation(word), QUERY_ALIASES.get(word) ?? word]);
  // A possessive or plural "s" is often added or left out.
  if (word.length > 3) equivalents.add(word.endsWith('s') ? word.slice(0, -1) : `${word}s`);
  return [...equivalents];
}
