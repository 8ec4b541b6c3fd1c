import type { Tides } from '../../../core/schemas/conditions';
import type { Instant } from '../../../core/schemas/primitives';
import { DAY_MS } from '../../../core/time/durations';
import type { FeedReader } from '../cache/feedReader';
import { tidesFeed } from '../feeds/coopsTides';

export async function loadTides(
  reader: FeedReader,
  stationId: string | null,
  now: Instant,
): Promise<Tides> {
  if (stationId === null) return { status: 'no_station', events: [] };

  const entry = await reader.read(tidesFeed, stationId);
  const events = entry?.value.filter(
    ({ time }) => time >= now - DAY_MS && time <= now + 3 * DAY_MS,
  );
  return events?.some(({ time }) => time > now)
    ? { status: 'available', events }
    : { status: 'unavailable', events: [] };
}
