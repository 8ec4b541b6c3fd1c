import type { Interval } from '../../../core/schemas/conditions';
import type { Instant } from '../../../core/schemas/primitives';
import type { Verdict } from '../../../core/schemas/status';
import { HOUR_MS } from '../../../core/time/durations';
import { getDurationMs, splitByHour } from '../../../core/time/intervals';
import type { HourAssessment } from '../../../core/verdict/types';

export interface BandSegment extends Interval {
  verdict: Verdict;
}

/** Returns the position of `instant` in `span`, from 0 at its start to 1 at its end. */
export function getFraction(instant: Instant, span: Interval): number {
  return (instant - span.start) / getDurationMs(span);
}

/** Merges consecutive hours that have the same verdict. */
export function mergeHours(hours: readonly HourAssessment[]): BandSegment[] {
  const segments: BandSegment[] = [];
  for (const { start, end, assessment } of hours) {
    const previous = segments.at(-1);
    if (previous?.verdict === assessment.verdict) previous.end = end;
    else segments.push({ start, end, verdict: assessment.verdict });
  }
  return segments;
}

/** Returns evenly spaced clock hours, `minGapFraction` of `span` from its ends and each other. */
export function listAxisTicks(span: Interval, minGapFraction: number): Instant[] {
  const minGapMs = getDurationMs(span) * minGapFraction;
  const stepHours = Math.ceil(minGapMs / HOUR_MS);
  const candidates = splitByHour(span)
    .map(({ start }) => start)
    .filter((instant) => instant - span.start >= minGapMs && span.end - instant >= minGapMs);
  const centeringOffset = Math.round(((candidates.length - 1) % stepHours) / 2);
  return candidates.filter((_, index) => index % stepHours === centeringOffset);
}
