import { expect, it } from 'vitest';

import { findWorst, getWorstVerdict } from '../../../core/verdict/ranking';

it.each([
  [['go', 'unknown'], 'unknown'],
  [['caution', 'unknown'], 'caution'],
  [['caution', 'nogo', 'go'], 'nogo'],
  [[], 'unknown'],
])('the worst of %j is %s', (verdicts, expected) => {
  expect(getWorstVerdict(verdicts)).toBe(expected);
});

it('findWorst returns the first item with the worst verdict', () => {
  const items = ['go', 'nogo', 'nogo'].map((verdict) => ({ verdict }));
  expect(findWorst(items, ({ verdict }) => verdict)).toBe(items[1]);
});
