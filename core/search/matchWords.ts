import type { Field, Phrase, TextIndex } from './textIndex';
import { listCompletions, listCorrections } from './vocabulary';
import { expandAbbreviation, KIND_WORDS, listEquivalentWords } from './words';

/** The launches that one query word, or one pair of adjacent words, matches. */
export interface WordMatches {
  launchIndexes: number[];
  /** The best score by launch index, and 0 for no match. */
  scores: Uint8Array;
  /** 1 at the index of each launch that matched in its name. */
  nameFlags: Uint8Array;
}

/** Name and town are equal, so that the launches of a town are listed by distance. */
const FIELD_WEIGHTS: Readonly<Record<Field, number>> = {
  name: 6,
  town: 6,
  kind: 6,
  zip: 6,
  state: 5,
  homeWaterway: 4,
  otherWaterway: 2,
};

const QUALITY_WEIGHTS = { exact: 4, prefix: 3, typo: 2 } as const;

type PhrasesByQuality = [quality: keyof typeof QUALITY_WEIGHTS, phrases: readonly Phrase[]][];

function collectMatches(index: TextIndex, phrasesByQuality: PhrasesByQuality): WordMatches {
  const launchIndexes: number[] = [];
  const scores = new Uint8Array(index.launchCount);
  const nameFlags = new Uint8Array(index.launchCount);

  for (const [quality, phrases] of phrasesByQuality) {
    for (const phrase of phrases) {
      const score = QUALITY_WEIGHTS[quality] * FIELD_WEIGHTS[phrase.field];
      const isName = phrase.field === 'name';
      for (const launchIndex of phrase.launchIndexes) {
        const previousScore = scores[launchIndex] ?? 0;
        if (previousScore === 0) launchIndexes.push(launchIndex);
        if (score > previousScore) scores[launchIndex] = score;
        if (isName) nameFlags[launchIndex] = 1;
      }
    }
  }
  return { launchIndexes, scores, nameFlags };
}

function listPhrases(index: TextIndex, words: readonly string[]): Phrase[] {
  return words.flatMap((word) => index.phrasesByWord.get(word) ?? []);
}

/** Finds the phrases that contain `text` as several words: "keywest" finds "Key West". */
function listRunTogetherPhrases(index: TextIndex, text: string): Phrase[] {
  const splitOffsets = Array.from({ length: text.length - 1 }, (_, offset) => offset + 1);
  return splitOffsets.flatMap((offset) => {
    const firstWord = expandAbbreviation(text.slice(0, offset));
    const joinedWords = firstWord + expandAbbreviation(text.slice(offset));
    const phrases = index.phrasesByWord.get(firstWord) ?? [];
    return phrases.filter((phrase) => phrase.joinedWords.includes(joinedWords));
  });
}

export function matchWord(index: TextIndex, word: string, allowsTypos: boolean): WordMatches {
  if (KIND_WORDS.has(word)) {
    const kindPhrases = listPhrases(index, [word]).filter(({ field }) => field === 'kind');
    return collectMatches(index, [['exact', kindPhrases]]);
  }
  return collectMatches(index, [
    ['exact', listPhrases(index, listEquivalentWords(word))],
    ['prefix', listPhrases(index, listCompletions(index.vocabulary, word))],
    ['prefix', listRunTogetherPhrases(index, word)],
    ['typo', allowsTypos ? listPhrases(index, listCorrections(index.vocabulary, word)) : []],
  ]);
}

/** Matches two words in sequence, or as one word: "light house" finds "Lighthouse". */
export function matchWordPair(index: TextIndex, first: string, second: string): WordMatches {
  return collectMatches(index, [
    ['prefix', listPhrases(index, listCompletions(index.vocabulary, first + second))],
    ['prefix', listRunTogetherPhrases(index, first + second)],
  ]);
}
