import { splitWords, STOP_WORDS } from './words';

export interface ParsedQuery {
  /** A complete five-digit zip code. A partial one stays in `words`. */
  zip: string | undefined;
  /** Undefined when the query has no text to match, as with a blank query or a zip code alone. */
  words: string[] | undefined;
}

/** Bounds the work of one query. Later words are ignored, which can only widen the results. */
const MAX_WORD_COUNT = 12;

const DIGIT_SEPARATORS = /[\s.,\u2010-\u2015-]/g;

/** Five digits, then any part of a ZIP+4 suffix. */
const ZIP_ALONE = /^(\d{5})\d{0,4}$/;
const ZIP_AMONG_WORDS = /\b(\d{5})(?:-\d{1,4}| ?\d{4})?\b/;

/** Removed as phrases, because "me" alone is Maine. */
const FILLER_PHRASES = /\b(near ?me?|nearby|zip ?code)\b/gi;

export function parseQuery(query: string): ParsedQuery {
  const text = query.normalize('NFKC').replace(FILLER_PHRASES, ' ').trim();
  const zipAlone = ZIP_ALONE.exec(text.replace(DIGIT_SEPARATORS, ''))?.[1];
  if (zipAlone || text === '') return { zip: zipAlone, words: undefined };

  const zip = ZIP_AMONG_WORDS.exec(text)?.[1];
  const words = splitWords(text.replace(ZIP_AMONG_WORDS, ' ')).slice(0, MAX_WORD_COUNT);
  return { zip, words: zip && words.every((word) => STOP_WORDS.has(word)) ? undefined : words };
}
