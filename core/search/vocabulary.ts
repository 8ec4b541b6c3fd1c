import UFuzzy from '@leeoniya/ufuzzy';
import { distance } from 'fastest-levenshtein';

import { appendToGroup } from '../appendToGroup';

/** The distinct words of the catalog. */
export interface Vocabulary {
  words: readonly string[];
  wordsByInitial: ReadonlyMap<string, string[]>;
}

const MIN_LENGTH_FOR_INITIAL_TYPO = 5;
const MIN_LENGTH_FOR_TWO_TYPOS = 7;

/** uFuzzy's pattern grows with the square of the word's length. */
const MAX_LENGTH_FOR_TYPOS = 24;

/** Matches the start of a word with one letter wrong, missing, extra or transposed. */
const singleTypoMatcher = new UFuzzy({ intraMode: 1, intraSlice: [0, Infinity], interLft: 2 });

export function createVocabulary(words: readonly string[]): Vocabulary {
  const wordsByInitial = new Map<string, string[]>();
  for (const word of words) appendToGroup(wordsByInitial, word.charAt(0), word);
  return { words, wordsByInitial };
}

function listWordsWithSameInitial(vocabulary: Vocabulary, word: string): string[] {
  return vocabulary.wordsByInitial.get(word.charAt(0)) ?? [];
}

export function listCompletions(vocabulary: Vocabulary, prefix: string): string[] {
  return listWordsWithSameInitial(vocabulary, prefix).filter((word) => word.startsWith(prefix));
}

function filterBySingleTypo(candidates: string[], typedWord: string): string[] {
  const indexes = singleTypoMatcher.filter(candidates, typedWord) ?? [];
  return indexes.flatMap((index) => candidates[index] ?? []);
}

function listInitialTypoCorrections(vocabulary: Vocabulary, typedWord: string): string[] {
  if (typedWord.length < MIN_LENGTH_FOR_INITIAL_TYPO) return [];
  const ending = typedWord.slice(2);
  const candidates = vocabulary.words.filter((word) => word.includes(ending));
  return filterBySingleTypo(candidates, typedWord);
}

function listTwoTypoCorrections(vocabulary: Vocabulary, typedWord: string): string[] {
  if (typedWord.length < MIN_LENGTH_FOR_TWO_TYPOS) return [];
  return listWordsWithSameInitial(vocabulary, typedWord).filter(
    (word) => Math.abs(word.length - typedWord.length) <= 2 && distance(word, typedWord) <= 2,
  );
}

/** Lists the words that `typedWord` may be a misspelling of. Rarer typos are the fallback. */
export function listCorrections(vocabulary: Vocabulary, typedWord: string): string[] {
  if (typedWord.length > MAX_LENGTH_FOR_TYPOS) return [];

  const likelyWords = filterBySingleTypo(
    listWordsWithSameInitial(vocabulary, typedWord),
    typedWord,
  );
  if (likelyWords.length > 0) return likelyWords;
  return [
    ...listInitialTypoCorrections(vocabulary, typedWord),
    ...listTwoTypoCorrections(vocabulary, typedWord),
  ];
}
