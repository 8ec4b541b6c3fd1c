import type {
  HourlyForecast,
  Observations,
  TideEvent,
  Warning,
  WaterwayConditions,
} from '../core/schemas/conditions';
import type { Instant } from '../core/schemas/primitives';
import type { FeedResult } from '../server/conditions/cache/feedCache';
import type { LoadedConditions } from '../server/conditions/conditionsService';

const TIDE_EVENT_COUNT = 4;

function formatTime(time: Instant): string {
  return `${new Date(time).toISOString().slice(0, 16)}Z`;
}

function formatSection(title: string, lines: string[]): string {
  const body = lines.length > 0 ? lines : ['none'];
  return [title, ...body.map((line) => `  ${line}`)].join('\n');
}

function formatFeedResult({ feedName, key, error }: FeedResult): string {
  return error === null ? `ok      ${feedName} ${key}` : `FAILED  ${feedName} ${key}: ${error}`;
}

function formatObservations(observations: Observations): string[] {
  return Object.entries(observations).map(([field, values]) => {
    const descriptions = values.map(
      ({ value, station, observedAt }) =>
        `${value.toFixed(1)} (${station.id}, ${formatTime(observedAt)})`,
    );
    return `observed ${field}: ${descriptions.join(', ') || 'none'}`;
  });
}

function formatForecast(forecast: HourlyForecast | null): string[] {
  if (!forecast) return ['forecast: none'];
  const { startsAt, ...seriesByField } = forecast;
  return Object.entries(seriesByField).map(([field, series]) => {
    const hourCount = series.filter((value) => value !== null).length;
    const firstValue = series[0]?.toFixed(1) ?? 'none';
    return `forecast ${field}: ${firstValue} (${formatTime(startsAt)}, ${hourCount} of ${series.length} hours)`;
  });
}

function formatWaterway(waterway: WaterwayConditions): string {
  return formatSection(`Waterway ${waterway.waterwayId}`, [
    ...formatObservations(waterway.observations),
    ...formatForecast(waterway.forecast),
    `warning coverage: ${waterway.warningCoverage}`,
  ]);
}

function formatTideEvent({ type, time, heightFt }: TideEvent): string {
  return `${type} ${formatTime(time)} ${heightFt.toFixed(1)} ft`;
}

function formatWarning({ event, zone, onset, expires }: Warning): string {
  return `${event} (${zone}, ${formatTime(onset)} to ${formatTime(expires)})`;
}

/** Lists each provider request and the values parsed from it, for comparison with NOAA's pages. */
export function formatLaunchCheck({ conditions, feedResults }: LoadedConditions): string {
  const { launch, checkedAt, waterways, tides, warnings } = conditions;
  const nextTides = tides.events.filter(({ time }) => time > checkedAt).slice(0, TIDE_EVENT_COUNT);
  return [
    `${launch.name}, ${launch.town}, ${launch.state} at ${formatTime(checkedAt)}`,
    formatSection('Requests', feedResults.map(formatFeedResult).sort()),
    ...waterways.map(formatWaterway),
    formatSection(`Tides (${tides.status})`, nextTides.map(formatTideEvent)),
    formatSection('Warnings', warnings.map(formatWarning)),
  ].join('\n\n');
}
