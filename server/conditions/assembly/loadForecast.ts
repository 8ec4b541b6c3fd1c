import type { HourlyForecast, Interval } from '../../../core/schemas/conditions';
import type { Waterway } from '../../../core/schemas/launch';
import type { Coordinates, Instant } from '../../../core/schemas/primitives';
import { HOUR_MS } from '../../../core/time/durations';
import { floorToHour } from '../../../core/time/intervals';
import type { FeedReader } from '../cache/feedReader';
import { type GridForecast, gridsFeed, isGridExpired } from '../feeds/nwsGrids';
import { formatPointKey, pointsFeed } from '../feeds/nwsPoints';

type SeriesName = Exclude<keyof HourlyForecast, 'startsAt'>;

async function loadGrid(
  reader: FeedReader,
  point: Coordinates,
  now: Instant,
): Promise<GridForecast | null> {
  const gridCell = (await reader.read(pointsFeed, formatPointKey(point)))?.value.gridCell;
  if (!gridCell) return null;
  const grid = (await reader.read(gridsFeed, gridCell))?.value;
  return grid && !isGridExpired(grid.updatedAt, now) ? grid : null;
}

/** Returns the hours that cover `period`, which starts now, or null when no grid is available. */
export async function loadForecast(
  reader: FeedReader,
  waterway: Waterway,
  period: Interval,
): Promise<HourlyForecast | null> {
  const [weatherGrid, waveGrid] = await Promise.all([
    loadGrid(reader, waterway.point, period.start),
    loadGrid(reader, waterway.waveForecastPoint, period.start),
  ]);
  if (!weatherGrid && !waveGrid) return null;

  const startsAt = floorToHour(period.start);
  const hourCount = Math.ceil((period.end - startsAt) / HOUR_MS);

  function sliceSeries(grid: GridForecast | null, name: SeriesName): (number | null)[] {
    const offset = grid ? (startsAt - grid.startsAt) / HOUR_MS : 0;
    return Array.from({ length: hourCount }, (_, index) => grid?.[name][offset + index] ?? null);
  }

  return {
    startsAt,
    windKt: sliceSeries(weatherGrid, 'windKt'),
    windDirectionDeg: sliceSeries(weatherGrid, 'windDirectionDeg'),
    gustKt: sliceSeries(weatherGrid, 'gustKt'),
    waveFt: sliceSeries(waveGrid, 'waveFt'),
    wavePeriodSec: sliceSeries(waveGrid, 'wavePeriodSec'),
    visibilityNm: sliceSeries(weatherGrid, 'visibilityNm'),
    thunderPercent: sliceSeries(weatherGrid, 'thunderPercent'),
  };
}
