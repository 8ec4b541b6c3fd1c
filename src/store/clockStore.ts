import * as z from 'zod';

import { createPersistedStore } from './createPersistedStore';
import { MINUTE_MS, SECOND_MS } from '../../core/time/durations';

export const CLOCK_RESOLUTION_MS = 15 * SECOND_MS;

/** Allows for the small corrections of network time synchronization. */
const ROLLBACK_TOLERANCE_MS = MINUTE_MS;

export const clockReadingSchema = z.object({
  deviceTime: z.number(),
  /** How often the device clock was set back. Only readings with equal counts are comparable. */
  rollbackCount: z.number(),
});
export type ClockReading = z.infer<typeof clockReadingSchema>;

/** The latest reading. It is persisted to detect a rollback made while the app was closed. */
export const useClockStore = createPersistedStore<ClockReading & { monotonicTime: number | null }>({
  name: 'clock',
  version: 1,
  schema: clockReadingSchema,
  initialState: { deviceTime: 0, rollbackCount: 0, monotonicTime: null },
});

/** Reads the device clock into the store and returns the reading. */
export function updateClock(): ClockReading {
  const previous = useClockStore.getState();
  const deviceTime = Date.now();
  const monotonicTime = performance.now();
  // A lower bound, because the monotonic clock can pause while the device sleeps.
  const minElapsedMs = monotonicTime - (previous.monotonicTime ?? monotonicTime);
  const hasRolledBack = deviceTime < previous.deviceTime + minElapsedMs - ROLLBACK_TOLERANCE_MS;
  const reading = { deviceTime, rollbackCount: previous.rollbackCount + Number(hasRolledBack) };
  useClockStore.setState({ ...reading, monotonicTime });
  return reading;
}

/**
 * Rounds up to the clock's resolution, so that readings in quick succession cause no re-render.
 * Returns null when the device clock was set back between `start` and `end`.
 */
export function getElapsedMs(start: ClockReading, end: ClockReading): number | null {
  const elapsedMs = end.deviceTime - start.deviceTime;
  if (start.rollbackCount !== end.rollbackCount || elapsedMs < -ROLLBACK_TOLERANCE_MS) return null;
  return Math.max(0, Math.ceil(elapsedMs / CLOCK_RESOLUTION_MS)) * CLOCK_RESOLUTION_MS;
}
