import type { Field, Phrase, TextIndex } from './textIndex';
import { listCompletions, listCorrections } from './vocabulary';
import {
  expandAbbreviation,
  isSignificantWord,
  KIND_WORDS,
  listEquivalentWords,
  STOP_WORDS,
} from './words';

/** One word of a query, with the launches that it matches. */
export interface Term {
  word: string;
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

/** `sequence` is a match beside the same neighbor as in the query. */
const QUALITY_WEIGHTS = { sequence: 5, exact: 4, prefix: 3, typo: 2 } as const;
type Quality = keyof typeof QUALITY_WEIGHTS;

// The loops here run for every posting, and `forEach` is faster than `for...of` without a JIT.
function addPhraseMatches(term: Term, quality: Quality, phrases: readonly Phrase[]): void {
  const { launchIndexes, scores, nameFlags } = term;
  const qualityWeight = QUALITY_WEIGHTS[quality];
  phrases.forEach((phrase) => {
    const score = qualityWeight * FIELD_WEIGHTS[phrase.field];
    const isName = phrase.field === 'name';
    phrase.launchIndexes.forEach((launchIndex) => {
      const previousScore = scores[launchIndex] ?? 0;
      if (previousScore === 0) launchIndexes.push(launchIndex);
      if (score > previousScore) scores[launchIndex] = score;
      if (isName) nameFlags[launchIndex] = 1;
    });
  });
}

/** On its own, "marina" or "ramp" matches the kind, not the names that contain it. */
function listPhrases({ phrasesByWord }: TextIndex, words: readonly string[]): Phrase[] {
  const phraseLists = words.map((word) => {
    const phrases = phrasesByWord.get(word) ?? [];
    return KIND_WORDS.has(word) ? phrases.filter(({ field }) => field === 'kind') : phrases;
  });
  // `concat` copies whole arrays, where `flat` visits each element.
  return ([] as Phrase[]).concat(...phraseLists);
}

/** Finds the phrases in which the word `first` is followed by `rest`, whatever its spacing. */
function listSequencePhrases(index: TextIndex, first: string, rest: string): Phrase[] {
  const firstWord = expandAbbreviation(first);
  const asTyped = firstWord + rest;
  const expanded = firstWord + expandAbbreviation(rest);
  return (index.phrasesByWord.get(firstWord) ?? []).filter(
    ({ joinedWords }) => joinedWords.includes(asTyped) || joinedWords.includes(expanded),
  );
}

function createTerm(index: TextIndex, word: string): Term {
  const term: Term = {
    word,
    launchIndexes: [],
    scores: new Uint8Array(index.launchCount),
    nameFlags: new Uint8Array(index.launchCount),
  };
  addPhraseMatches(term, 'exact', listPhrases(index, listEquivalentWords(word)));
  if (KIND_WORDS.has(word)) return term;

  const longerWords = listCompletions(index.vocabulary, word).filter((other) => other !== word);
  addPhraseMatches(term, 'prefix', listPhrases(index, longerWords));
  // Words run together: "keywest" finds "Key West".
  for (let offset = 1; offset < word.length; offset++) {
    const phrases = listSequencePhrases(index, word.slice(0, offset), word.slice(offset));
    addPhraseMatches(term, 'prefix', phrases);
  }
  return term;
}

/** Adds the matches of `first` and `second` together, one of which is the word of `term`. */
function addPairMatches(index: TextIndex, term: Term, first?: string, second?: string): void {
  if (!first || !second || ![first, second].some(isSignificantWord)) return;

  // A ramp in Marina del Rey matches that "marina", but less well than a marina does.
  const quality = KIND_WORDS.has(term.word) ? 'prefix' : 'sequence';
  addPhraseMatches(term, quality, listSequencePhrases(index, first, second));
  // A split word: "light house" finds "Lighthouse".
  const joinedWords = listCompletions(index.vocabulary, first + second);
  addPhraseMatches(term, 'prefix', listPhrases(index, joinedWords));
}

/** A stop word gets no term of its own, unless the query has no other words. */
export function createTerms(index: TextIndex, words: readonly string[]): Term[] {
  const hasOnlyStopWords = words.every((word) => STOP_WORDS.has(word));
  return words.flatMap((word, position) => {
    if (STOP_WORDS.has(word) && !hasOnlyStopWords) return [];

    const term = createTerm(index, word);
    addPairMatches(index, term, words[position - 1], word);
    addPairMatches(index, term, word, words[position + 1]);
    return term;
  });
}

export function addTypoMatches(index: TextIndex, term: Term): void {
  if (!isSignificantWord(term.word)) return;
  addPhraseMatches(term, 'typo', listPhrases(index, listCorrections(index.vocabulary, term.word)));
}
