import { expect, test } from 'vitest';

import { type PhraseValues, renderPhrase, type Tense } from '../../../core/voice/phrasebook';

function renderTemplate(template: string, values: PhraseValues, tense: Tense = 'present') {
  return renderPhrase({ root: [{ variants: [template] }] }, 'root', { traits: { tense }, values });
}

test.each([
  ['8', 'an'],
  ['11', 'an'],
  ['16', 'a'],
  ['18.5', 'an'],
  ['110', 'a'],
])('the article before %s is "%s"', (length, article) => {
  expect(renderTemplate('a(n) {length}-foot', { length })).toBe(`${article} ${length}-foot`);
});

test('an article agrees with the word after an empty placeholder', () => {
  expect(renderTemplate('a(n) {direction} wind', { direction: '' })).toBe('a wind');
});

test('the past tense selects the second form', () => {
  expect(renderTemplate('it [is|was] calm', {}, 'past')).toBe('it was calm');
});

test('a value is not expanded as a template', () => {
  expect(renderTemplate('{event}', { event: '{other} [a|b] $1' })).toBe('{other} [a|b] $1');
});

test('a placeholder without a value throws', () => {
  expect(() => renderTemplate('{event}', {})).toThrow('{event}');
});
