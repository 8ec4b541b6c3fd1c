import type { QueryMatches } from './matchQuery';

interface Candidate {
  launchIndex: number;
  score: number;
  nearness: number;
}

function compareCandidates(a: Candidate, b: Candidate): number {
  return b.score - a.score || b.nearness - a.nearness;
}

/**
 * Returns the indexes of the best `maxCount` matches: by score, then by nearness.
 * The candidates are pruned whenever they double, so a broad query is never sorted whole.
 */
export function selectBest(
  { launchIndexes, scores }: QueryMatches,
  getNearness: (launchIndex: number) => number,
  maxCount: number,
): number[] {
  let candidates: Candidate[] = [];
  let cutoff = { score: -Infinity, nearness: -Infinity };

  function pruneCandidates(): void {
    candidates = candidates.sort(compareCandidates).slice(0, maxCount);
    cutoff = candidates.at(-1) ?? cutoff;
  }

  launchIndexes.forEach((launchIndex) => {
    const score = scores[launchIndex] ?? 0;
    if (score < cutoff.score) return;
    const nearness = getNearness(launchIndex);
    if (score === cutoff.score && nearness <= cutoff.nearness) return;

    candidates.push({ launchIndex, score, nearness });
    if (candidates.length >= 2 * maxCount) pruneCandidates();
  });
  pruneCandidates();
  return candidates.map(({ launchIndex }) => launchIndex);
}
