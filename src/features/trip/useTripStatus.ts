import type { Instant } from '../../../core/schemas/primitives';
import type { Trip } from '../../../core/schemas/trip';
import { MINUTE_MS } from '../../../core/time/durations';
import { getElapsedMs, useClockStore } from '../../store/clockStore';
import { type TripSnapshot, useTripStore } from '../../store/tripStore';

/** Several polls. An older response means that the app was closed or in the background. */
const MAX_RESPONSE_AGE_MS = 2 * MINUTE_MS;
/** The server checks every 5 minutes. Beyond this, an alert can take longer than 15 minutes. */
const MAX_CHECK_AGE_MS = 10 * MINUTE_MS;

type MonitoringState = 'current' | 'reconnecting' | 'lostContact' | 'overdue' | 'stopped';

export interface TripStatus {
  trip: Trip;
  monitoring: MonitoringState;
  /** The server's time. Null when a rollback of the device clock has made it unknown. */
  now: Instant | null;
}

function getMonitoringState(
  { trip, serverTime }: TripSnapshot,
  now: Instant | null,
  hasRefreshFailed: boolean,
): MonitoringState {
  if (trip.state !== 'active' || (now !== null && now >= trip.endBy)) return 'stopped';
  if (hasRefreshFailed) return 'lostContact';
  if (now === null || now - serverTime > MAX_RESPONSE_AGE_MS) return 'reconnecting';
  return now - trip.lastCheckAt > MAX_CHECK_AGE_MS ? 'overdue' : 'current';
}

export function useTripStatus(): TripStatus | null {
  const { snapshot, hasRefreshFailed } = useTripStore();
  const elapsedMs = useClockStore((clock) => snapshot && getElapsedMs(snapshot.requestedAt, clock));
  if (!snapshot) return null;

  const now = elapsedMs === null ? null : snapshot.serverTime + elapsedMs;
  return {
    trip: snapshot.trip,
    now,
    monitoring: getMonitoringState(snapshot, now, hasRefreshFailed),
  };
}
