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

/** Too ambiguous to expand in the catalog: in a query they are further readings of the word. */
const QUERY_ALIASES = new Map(
  Object.entries({
    co: 'county',
    e: 'east',
    jax: 'jacksonville',
    n: 'north',
    nola: 'orleans',
    pt: 'port',
    s: 'south',
    sf: 'francisco',
    st: 'street',
    w: 'west',
  }),
);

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
  'access area avenue basin bay beach bridge city county creek dock harbor inlet island lake ' +
  'landing municipal park pier river road state street town yacht'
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
