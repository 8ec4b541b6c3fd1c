import type { Warning } from '../schemas/conditions';
import { getDayOffset } from '../time/calendar';
import type { AssessmentRequest } from '../verdict/types';
import { listWarnings } from '../verdict/warnings';

/** Returns the warnings that start later on the local day of `now`, most severe first. */
export function listUpcomingWarnings({ conditions, now }: AssessmentRequest): Warning[] {
  return listWarnings(conditions, now).filter(
    ({ onset }) => onset > now && getDayOffset(conditions.calendar, onset, now) === 0,
  );
}
