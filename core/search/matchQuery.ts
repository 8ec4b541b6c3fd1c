import { matchWord, matchWordPair, type WordMatches } from './matchWords';
import type { TextIndex } from './textIndex';
import { DESCRIPTIVE_WORDS, expandAbbreviation, isSignificantWord, STOP_WORDS } from './words';

export interface QueryMatches {
  launchIndexes: readonly number[];
  /** Returns an integer that is higher for a better match. */
  getScore: (launchIndex: number) => number;
}

interface Term {
  word: string;
  /** How many letters of a name the word accounts for. */
  letterCount: number;
  /** The matches of the word, then those of its pairs with the adjacent words. */
  alternatives: WordMatches[];
}

const WHOLE_NAME_BONUS = 12;

/** A shorter name would be found inside too many unrelated queries. */
const MIN_CONTAINED_NAME_LENGTH = 6;

function createTerms(index: TextIndex, words: readonly string[], allowsTypos: boolean): Term[] {
  const pairs = words.map((word, position) => {
    const nextWord = words[position + 1];
    return nextWord === undefined ? undefined : matchWordPair(index, word, nextWord);
  });
  return words.map((word, position) => ({
    word,
    letterCount: isSignificantWord(word) ? expandAbbreviation(word).length : 0,
    alternatives: [
      matchWord(index, word, allowsTypos),
      pairs[position - 1],
      pairs[position],
    ].filter((matches) => matches !== undefined),
  }));
}

function countMatches({ alternatives }: Term): number {
  return alternatives.reduce((sum, { launchIndexes }) => sum + launchIndexes.length, 0);
}

function listLaunchesMatchingAny(terms: readonly Term[]): number[] {
  const alternatives = terms.flatMap((term) => term.alternatives);
  return [...new Set(alternatives.flatMap(({ launchIndexes }) => launchIndexes))];
}

function listLaunchesMatchingAll(terms: readonly Term[]): number[] {
  const rarestFirst = [...terms].sort((a, b) => countMatches(a) - countMatches(b));
  let launchIndexes = listLaunchesMatchingAny(rarestFirst.slice(0, 1));
  for (const { alternatives } of rarestFirst.slice(1)) {
    launchIndexes = launchIndexes.filter((launchIndex) =>
      alternatives.some(({ scores }) => scores[launchIndex] !== 0),
    );
  }
  return launchIndexes;
}

function coversWholeName(index: TextIndex, terms: readonly Term[], launchIndex: number): boolean {
  let coveredLength = 0;
  for (const { letterCount, alternatives } of terms) {
    if (alternatives.some(({ nameFlags }) => nameFlags[launchIndex])) coveredLength += letterCount;
  }
  // One letter may be missing: a possessive "s" or a typo.
  return coveredLength > 0 && coveredLength + 1 >= (index.nameLengths[launchIndex] ?? 0);
}

function omitStopWords(terms: readonly Term[]): readonly Term[] {
  const requiredTerms = terms.filter(({ word }) => !STOP_WORDS.has(word));
  return requiredTerms.length > 0 ? requiredTerms : terms;
}

/** Also omits a word that is still being typed: "vilano bo" is the start of "vilano boat ramp". */
function omitDescriptiveWords(terms: readonly Term[]): readonly Term[] {
  const optionalWords = [...STOP_WORDS, ...DESCRIPTIVE_WORDS];
  const requiredTerms = terms.filter(
    ({ word }) => !optionalWords.some((optional) => optional.startsWith(word)),
  );
  return requiredTerms.some(({ word }) => isSignificantWord(word)) ? requiredTerms : [];
}

function listLaunchesNamedInQuery(index: TextIndex, terms: readonly Term[]): number[] {
  const distinctiveTerms = omitDescriptiveWords(terms).filter(({ word }) =>
    isSignificantWord(word),
  );
  return listLaunchesMatchingAny(distinctiveTerms).filter(
    (launchIndex) =>
      (index.nameLengths[launchIndex] ?? 0) >= MIN_CONTAINED_NAME_LENGTH &&
      coversWholeName(index, terms, launchIndex),
  );
}

function createScorer(index: TextIndex, terms: readonly Term[]): QueryMatches['getScore'] {
  const allMatches = [...new Set(terms.flatMap(({ alternatives }) => alternatives))];
  return (launchIndex) => {
    let score = coversWholeName(index, terms, launchIndex) ? WHOLE_NAME_BONUS : 0;
    for (const { scores } of allMatches) score += scores[launchIndex] ?? 0;
    return score;
  };
}

/** Matches `words` in any order. Each looser reading is tried only if the last found nothing. */
export function matchQuery(index: TextIndex, words: readonly string[]): QueryMatches {
  let terms = createTerms(index, words, false);
  let launchIndexes = listLaunchesMatchingAll(omitStopWords(terms));
  if (launchIndexes.length === 0) {
    terms = createTerms(index, words, true);
    launchIndexes = listLaunchesMatchingAll(omitStopWords(terms));
  }
  if (launchIndexes.length === 0) {
    launchIndexes = listLaunchesMatchingAll(omitDescriptiveWords(terms));
  }
  if (launchIndexes.length === 0) launchIndexes = listLaunchesNamedInQuery(index, terms);
  return { launchIndexes, getScore: createScorer(index, terms) };
}
