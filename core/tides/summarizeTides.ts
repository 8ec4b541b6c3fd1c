import type { TideEvent, Tides } from '../schemas/conditions';
import type { Instant } from '../schemas/primitives';
import { MINUTE_MS } from '../time/durations';

const SLACK_MARGIN_MS = 30 * MINUTE_MS;

export interface TideSummary {
  status: Tides['status'];
  /** Null unless `status` is `available`. */
  trend: 'rising' | 'falling' | 'slack' | null;
  nextHigh: TideEvent | null;
  nextLow: TideEvent | null;
}

export function summarizeTides(tides: Tides, now: Instant): TideSummary {
  const upcomingEvents = tides.events.filter((event) => event.time > now);
  const [nextEvent] = upcomingEvents;
  if (!nextEvent) {
    const status = tides.status === 'no_station' ? 'no_station' : 'unavailable';
    return { status, trend: null, nextHigh: null, nextLow: null };
  }

  const isSlack = tides.events.some((event) => Math.abs(event.time - now) <= SLACK_MARGIN_MS);
  const direction = nextEvent.type === 'H' ? 'rising' : 'falling';
  return {
    status: 'available',
    trend: isSlack ? 'slack' : direction,
    nextHigh: upcomingEvents.find((event) => event.type === 'H') ?? null,
    nextLow: upcomingEvents.find((event) => event.type === 'L') ?? null,
  };
}
