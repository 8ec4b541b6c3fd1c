import { splitWords } from './words';

export interface ParsedQuery {
  /** A complete five-digit zip code. A partial one stays in `words`. */
  zip: string | undefined;
  words: string[];
}

const DIGIT_SEPARATORS = /[\s.,\u2010-\u2015-]/g;

/** Five digits, then any part of a ZIP+4 suffix. */
const ZIP_ALONE = /^(\d{5})\d{0,4}$/;
const ZIP_AMONG_WORDS = /\b(\d{5})(?:-\d{1,4}| ?\d{4})?\b/;

/** Removed as a phrase, because "me" alone is Maine. */
const NEAR_ME = /\bnear me?\b/i;

export function parseQuery(query: string): ParsedQuery {
  const zipAlone = ZIP_ALONE.exec(query.replace(DIGIT_SEPARATORS, ''))?.[1];
  if (zipAlone) return { zip: zipAlone, words: [] };

  return {
    zip: ZIP_AMONG_WORDS.exec(query)?.[1],
    words: splitWords(query.replace(ZIP_AMONG_WORDS, ' ').replace(NEAR_ME, 'near')),
  };
}
