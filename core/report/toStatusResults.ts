import type { ReportRequest } from './types';
import type { StatusResult } from '../schemas/status';
import type { Assessment } from '../verdict/types';
import { composeReason } from '../voice/composeReason';

/** `assessments` has one entry per waterway of the launch, for the local date `day`. */
export function toStatusResults(
  request: ReportRequest,
  assessments: readonly Assessment[],
  day: string,
): StatusResult[] {
  return assessments.map((assessment) => ({
    launchId: request.conditions.launch.id,
    waterwayId: assessment.waterway.id,
    boatId: request.boat.id,
    day,
    verdict: assessment.verdict,
    reason: composeReason(request, assessment, assessments),
    limitingFactor: assessment.limitingFactor,
    computedAt: request.now,
  }));
}
