import { findMax } from './ranking';
import type { HourAssessment, LaunchWindow } from './types';
import { HOUR_MS } from '../time/durations';
import { getDurationMs } from '../time/intervals';

export const MIN_WINDOW_MS = HOUR_MS;

/** Returns the earliest longest run of forecast hours that are `verdict` or better. */
function findLongestRun(
  hours: readonly HourAssessment[],
  verdict: LaunchWindow['verdict'],
): LaunchWindow | undefined {
  const eligibleHours = hours.filter(
    ({ assessment, hasForecast }) =>
      hasForecast && (assessment.verdict === 'go' || assessment.verdict === verdict),
  );
  const runs: LaunchWindow[] = [];
  for (const { start, end } of eligibleHours) {
    const lastRun = runs.at(-1);
    if (lastRun?.end === start) lastRun.end = end;
    else runs.push({ start, end, verdict });
  }
  return findMax(
    runs.filter((run) => getDurationMs(run) >= MIN_WINDOW_MS),
    (left, right) => getDurationMs(left) - getDurationMs(right),
  );
}

export function findBestWindow(hours: readonly HourAssessment[]): LaunchWindow | null {
  return findLongestRun(hours, 'go') ?? findLongestRun(hours, 'caution') ?? null;
}
