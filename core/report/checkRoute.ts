import type { TodayReport, WaterwayReport } from './types';
import { requireDefined } from '../requireDefined';
import type { Verdict } from '../schemas/status';
import { findWorst } from '../verdict/ranking';

export interface RouteCheck {
  verdict: Verdict;
  /** In route order. A waterway repeats on an out-and-back route. */
  segments: readonly WaterwayReport[];
  /** The first segment with the worst verdict. Its `reason` is the route's reason. */
  limitingSegment: WaterwayReport;
}

/** Throws when `waterwayIds` is empty or has an id that is not in `report`. */
export function checkRoute(report: TodayReport, waterwayIds: readonly string[]): RouteCheck {
  const segments = waterwayIds.map((waterwayId) =>
    requireDefined(
      report.waterways.find(({ waterway }) => waterway.id === waterwayId),
      `waterway ${waterwayId} in the report`,
    ),
  );
  const limitingSegment = requireDefined(
    findWorst(segments, ({ current }) => current.verdict),
    'route segment',
  );
  return { verdict: limitingSegment.current.verdict, segments, limitingSegment };
}
