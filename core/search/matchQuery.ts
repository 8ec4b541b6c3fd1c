import { addTypoMatches, createTerms, type Term } from './terms';
import type { TextIndex } from './textIndex';
import { DESCRIPTIVE_WORDS, expandAbbreviation, isSignificantWord, STOP_WORDS } from './words';

export interface QueryMatches {
  launchIndexes: readonly number[];
  /** By launch index. A better match has a higher score. */
  scores: Uint16Array;
}

const WHOLE_NAME_BONUS = 12;

/** A shorter name would be found inside too many unrelated queries. */
const MIN_CONTAINED_LENGTH = 6;

const OPTIONAL_WORDS = [...STOP_WORDS, ...DESCRIPTIVE_WORDS];

function isSignificantTerm({ word }: Term): boolean {
  return isSignificantWord(word);
}

function listLaunchesMatchingAll(terms: readonly Term[]): number[] {
  const [rarestTerm, ...otherTerms] = [...terms].sort(
    (a, b) => a.launchIndexes.length - b.launchIndexes.length,
  );
  return otherTerms.reduce(
    (launchIndexes, { scores }) => launchIndexes.filter((launchIndex) => scores[launchIndex] !== 0),
    rarestTerm?.launchIndexes ?? [],
  );
}

/** One letter may be missing from a whole name: a possessive "s" or a typo. */
function getWholeNameLength({ nameLengths }: TextIndex, launchIndex: number): number {
  return (nameLengths[launchIndex] ?? 0) - 1;
}

/** Counts the letters of `terms` that are in each name, which suits any word order or spacing. */
function filterByNameCoverage(
  { launchCount }: TextIndex,
  terms: readonly Term[],
  launchIndexes: readonly number[],
  getRequiredLength: (launchIndex: number) => number,
): number[] {
  const coveredLengths = new Uint16Array(launchCount);
  const coveredIndexes = new Set<number>();
  for (const { word, nameFlags } of terms.filter(isSignificantTerm)) {
    const wordLength = expandAbbreviation(word).length;
    launchIndexes.forEach((launchIndex) => {
      if (nameFlags[launchIndex] === 0) return;
      const coveredLength = (coveredLengths[launchIndex] ?? 0) + wordLength;
      coveredLengths[launchIndex] = coveredLength;
      if (coveredLength >= getRequiredLength(launchIndex)) coveredIndexes.add(launchIndex);
    });
  }
  return [...coveredIndexes];
}

/** Also omits a word that is still being typed: "vilano bo" is the start of "vilano boat ramp". */
function omitOptionalWords(terms: readonly Term[]): readonly Term[] {
  return terms.filter(({ word }) => !OPTIONAL_WORDS.some((optional) => optional.startsWith(word)));
}

/** Finds the names that have half of the query's distinctive letters, or that it has in full. */
function listPartialNameMatches(index: TextIndex, terms: readonly Term[]): number[] {
  const distinctiveTerms = omitOptionalWords(terms).filter(isSignificantTerm);
  const halfLength = distinctiveTerms.reduce((sum, { word }) => sum + word.length, 0) / 2;
  const candidates = new Set(distinctiveTerms.flatMap(({ launchIndexes }) => launchIndexes));
  return filterByNameCoverage(index, distinctiveTerms, [...candidates], (launchIndex) =>
    Math.min(halfLength, Math.max(getWholeNameLength(index, launchIndex), MIN_CONTAINED_LENGTH)),
  );
}

/** Tries each looser reading of the query only if the previous one found nothing. */
function listMatchingLaunches(index: TextIndex, terms: readonly Term[]): number[] {
  const asTyped = listLaunchesMatchingAll(terms);
  if (asTyped.length > 0) return asTyped;

  for (const term of terms) addTypoMatches(index, term);
  const withTypos = listLaunchesMatchingAll(terms);
  if (withTypos.length > 0) return withTypos;

  const withoutOptionalWords = listLaunchesMatchingAll(omitOptionalWords(terms));
  if (withoutOptionalWords.length > 0) return withoutOptionalWords;

  return listPartialNameMatches(index, terms);
}

/** Matches `words` in any order. */
export function matchQuery(index: TextIndex, words: readonly string[]): QueryMatches {
  const terms = createTerms(index, words);
  const launchIndexes = listMatchingLaunches(index, terms);

  const scores = new Uint16Array(index.launchCount);
  const wholeNameIndexes = filterByNameCoverage(index, terms, launchIndexes, (launchIndex) =>
    getWholeNameLength(index, launchIndex),
  );
  for (const launchIndex of wholeNameIndexes) scores[launchIndex] = WHOLE_NAME_BONUS;
  for (const { scores: termScores } of terms) {
    launchIndexes.forEach((launchIndex) => {
      scores[launchIndex] = (scores[launchIndex] ?? 0) + (termScores[launchIndex] ?? 0);
    });
  }
  return { launchIndexes, scores };
}
