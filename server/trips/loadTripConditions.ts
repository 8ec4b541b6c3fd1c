import type { Conditions } from '../../core/schemas/conditions';
import type { LaunchPoint } from '../../core/schemas/launch';
import { MINUTE_MS } from '../../core/time/durations';
import type { ServerContext } from '../context';

/** With checks 5 minutes apart, this leaves 5 of the 15 minutes to an alert for retries. */
const MAX_CACHE_AGE_MS = 5 * MINUTE_MS;

export async function loadTripConditions(
  context: ServerContext,
  launch: LaunchPoint,
  timeoutMs?: number,
): Promise<Conditions> {
  const { conditions } = await context.conditions.loadConditions(launch, {
    maxAgeMs: MAX_CACHE_AGE_MS,
    timeoutMs,
  });
  return conditions;
}
