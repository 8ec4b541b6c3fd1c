import type { Factor } from './types';
import type { Verdict } from '../schemas/status';

const VERDICT_SEVERITY: Record<Verdict, number> = { go: 0, unknown: 1, caution: 2, nogo: 3 };

/** Among factors with the same verdict, the earlier one is the limiting factor. */
export const FACTORS_BY_RANK: readonly Factor[] = [
  'warning',
  'thunder',
  'wave',
  'gust',
  'wind',
  'visibility',
];

/** Positive when `left` is worse than `right`, negative when it is better. */
export function compareVerdicts(left: Verdict, right: Verdict): number {
  return VERDICT_SEVERITY[left] - VERDICT_SEVERITY[right];
}

/** Returns the first of the greatest items by `compare`, or undefined when `items` is empty. */
export function findMax<Item>(
  items: readonly Item[],
  compare: (left: Item, right: Item) => number,
): Item | undefined {
  if (items.length === 0) return undefined;
  return items.reduce((max, item) => (compare(item, max) > 0 ? item : max));
}

export function findWorst<Item>(
  items: readonly Item[],
  getVerdict: (item: Item) => Verdict,
): Item | undefined {
  return findMax(items, (left, right) => compareVerdicts(getVerdict(left), getVerdict(right)));
}

export function getWorstVerdict(verdicts: readonly Verdict[]): Verdict {
  return findMax(verdicts, compareVerdicts) ?? 'unknown';
}
