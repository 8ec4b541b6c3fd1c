/** Matches text that is pronounced with a leading vowel: "east", "8-foot", "11-knot", "18.5-foot". */
const VOWEL_SOUND_PATTERN = /^(?:[aeiou]|8|1[18](?!\d))/i;

const NUMBER_WORDS = 'zero one two three four five six seven eight nine ten'.split(' ');

export function addArticle(phrase: string): string {
  return `${VOWEL_SOUND_PATTERN.test(phrase) ? 'an' : 'a'} ${phrase}`;
}

export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

/** Returns "a", "a and b" or "a, b and c". */
export function joinList(items: readonly string[]): string {
  if (items.length <= 2) return items.join(' and ');
  return `${items.slice(0, -1).join(', ')} and ${items.at(-1)}`;
}

/** Returns a word for the integers 0 to 10, and digits for any other `count`. */
export function spellNumber(count: number): string {
  return NUMBER_WORDS[count] ?? String(count);
}
