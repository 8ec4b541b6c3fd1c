import type { RouteCheck } from './checkRoute';
import type { ReportRequest } from './types';
import { compareVerdicts, findMax } from '../verdict/ranking';
import { findWorsening } from '../voice/headline/findWorsening';
import { VERDICT_LABELS } from '../voice/phrases/vocabulary';
import { describeTime } from '../voice/times';
import { describeWaterways } from '../voice/waterwayNames';

/** Describes the first forecast change that worsens the route's verdict, or returns null. */
export function composeRouteTiming(request: ReportRequest, route: RouteCheck): string | null {
  const changes = route.segments
    .flatMap((segment) => findWorsening(request, segment) ?? [])
    .filter(({ assessment }) => compareVerdicts(assessment.verdict, route.verdict) > 0);
  const firstChange = findMax(
    changes,
    (left, right) =>
      right.time - left.time || compareVerdicts(left.assessment.verdict, right.assessment.verdict),
  );
  if (!firstChange) return null;

  const { assessment, time } = firstChange;
  const deadline = time <= request.now ? 'within the hour' : `by ${describeTime(time, request)}`;
  return `Expect ${VERDICT_LABELS[assessment.verdict]} on ${describeWaterways([firstChange], request)} ${deadline}.`;
}
