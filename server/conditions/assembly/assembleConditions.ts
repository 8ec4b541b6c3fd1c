import { buildCalendar } from './buildCalendar';
import { loadForecast } from './loadForecast';
import { loadObservations } from './loadObservations';
import { loadTides } from './loadTides';
import { loadWarnings } from './loadWarnings';
import { requireDefined } from '../../../core/requireDefined';
import type { Conditions } from '../../../core/schemas/conditions';
import type { LaunchPoint, Station } from '../../../core/schemas/launch';
import type { Instant } from '../../../core/schemas/primitives';
import type { FeedReader } from '../cache/feedReader';

interface AssemblyRequest {
  launch: LaunchPoint;
  stationsById: ReadonlyMap<string, Station>;
  now: Instant;
  dayCount: number;
}

/** Reads all of a launch's sources in parallel. A source that fails costs only its own values. */
export async function assembleConditions(
  reader: FeedReader,
  { launch, stationsById, now, dayCount }: AssemblyRequest,
): Promise<Conditions> {
  const calendar = buildCalendar(launch, now, dayCount);
  const lastDay = requireDefined(calendar.days.at(-1), 'last calendar day');
  const period = { start: now, end: Math.max(lastDay.end, lastDay.daylight?.end ?? 0) };

  const [tides, { warnings, getCoverage }, ...waterwayData] = await Promise.all([
    loadTides(reader, launch.tideStationId, now),
    loadWarnings(reader, launch, now),
    ...launch.waterways.map(async (waterway) => {
      const [observations, forecast] = await Promise.all([
        loadObservations(reader, waterway, stationsById, now),
        loadForecast(reader, waterway, period),
      ]);
      return { waterway, observations, forecast };
    }),
  ]);

  const waterways = waterwayData.map(({ waterway, observations, forecast }) => ({
    waterwayId: waterway.id,
    observations,
    forecast,
    warningCoverage: getCoverage(waterway),
  }));
  return { launch, checkedAt: now, calendar, waterways, tides, warnings };
}
