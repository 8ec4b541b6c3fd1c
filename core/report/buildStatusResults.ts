import { toStatusResults } from './toStatusResults';
import type { ReportRequest } from './types';
import type { StatusResult } from '../schemas/status';
import { getLocalDate } from '../time/calendar';
import { assessCurrent } from '../verdict/assessCurrent';

/** Returns each waterway's current verdict and reason, without assessing the hourly forecast. */
export function buildStatusResults(request: ReportRequest): StatusResult[] {
  const { launch, calendar } = request.conditions;
  const assessments = launch.waterways.map((waterway) => assessCurrent(request, waterway));
  return toStatusResults(request, assessments, getLocalDate(calendar, request.now));
}
