import type { Feed } from './feed';
import { decimalTextSchema } from './parsing';
import { convertCelsiusToFahrenheit, convertMetersToFt, convertMpsToKt } from './units';
import type { Observation, Observations } from '../../../core/schemas/conditions';
import { type Instant, instantSchema } from '../../../core/schemas/primitives';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';

type Measurement = Omit<Observation, 'station'>;

/** A station's newest value of each field, whatever its age. */
export type StationReport = Record<keyof Observations, Measurement | null>;

interface Row {
  observedAt: Instant;
  cells: Record<string, string | undefined>;
}

/** Inclusive, in the file's units. Excludes NDBC's sentinels: 99, 999 and their negatives. */
const PLAUSIBLE_RANGES = {
  WDIR: [0, 360],
  WSPD: [0, 90],
  GST: [0, 98],
  WVHT: [0, 30],
  DPD: [1, 40],
  VIS: [0, 50],
  WTMP: [-5, 45],
} as const;
type Column = keyof typeof PLAUSIBLE_RANGES;

/** About 85 rows: over 8 hours at the fastest reporting interval of 6 minutes. */
const RANGE_BYTES = 8192;
/** Bounds the work when the provider ignores `Range` and sends all 45 days. */
const MAX_LINE_COUNT = 200;
const MAX_CLOCK_SKEW_MS = 5 * MINUTE_MS;

function splitFields(line: string): string[] {
  return line.trim().split(/\s+/);
}

function parseRow(line: string, columnNames: readonly string[]): Row | null {
  const fields = splitFields(line);
  // Rejects the truncated last line of a range, and any row whose values would shift columns.
  if (fields.length !== columnNames.length) return null;

  const cells = Object.fromEntries(columnNames.map((name, index) => [name, fields[index]]));
  const { YY, MM, DD, hh, mm } = cells;
  const time = instantSchema.safeParse(`${YY}-${MM}-${DD}T${hh}:${mm}:00Z`);
  return time.success ? { observedAt: time.data, cells } : null;
}

/** Returns the well-formed rows that are not dated after `now`, newest first. */
function parseRows(body: string, now: Instant): Row[] {
  const [header = '', ...lines] = body.split('\n', MAX_LINE_COUNT);
  if (!header.startsWith('#YY')) throw new Error('Station file has no #YY header');

  const columnNames = splitFields(header.slice(1));
  return lines
    .flatMap((line) => parseRow(line, columnNames) ?? [])
    .filter((row) => row.observedAt <= now + MAX_CLOCK_SKEW_MS)
    .sort((first, second) => second.observedAt - first.observedAt)
    .map((row) => ({ ...row, observedAt: Math.min(row.observedAt, now) }));
}

function readCell(row: Row, column: Column): number | undefined {
  const value = decimalTextSchema.safeParse(row.cells[column]).data;
  const [min, max] = PLAUSIBLE_RANGES[column];
  return value !== undefined && value >= min && value <= max ? value : undefined;
}

function findNewestMeasurement(
  rows: readonly Row[],
  column: Column,
  convert: (value: number, row: Row) => Omit<Measurement, 'observedAt'>,
): Measurement | null {
  for (const row of rows) {
    const value = readCell(row, column);
    if (value !== undefined) return { ...convert(value, row), observedAt: row.observedAt };
  }
  return null;
}

/** Parses a realtime2 file. Waves are sparser than wind, so each field has its own time. */
export function parseStationReport(body: string, now: Instant): StationReport {
  const rows = parseRows(body, now);
  if (rows.length === 0) throw new Error('Station file has no valid row');

  return {
    windKt: findNewestMeasurement(rows, 'WSPD', (speed, row) => ({
      value: convertMpsToKt(speed),
      directionDeg: readCell(row, 'WDIR'),
    })),
    gustKt: findNewestMeasurement(rows, 'GST', (speed) => ({ value: convertMpsToKt(speed) })),
    waveFt: findNewestMeasurement(rows, 'WVHT', (height, row) => ({
      value: convertMetersToFt(height),
      periodSec: readCell(row, 'DPD'),
    })),
    visibilityNm: findNewestMeasurement(rows, 'VIS', (value) => ({ value })),
    waterTemperatureF: findNewestMeasurement(rows, 'WTMP', (celsius) => ({
      value: convertCelsiusToFahrenheit(celsius),
    })),
  };
}

/** Keyed by NDBC station ID. */
export const observationsFeed: Feed<StationReport> = {
  name: 'observations',
  provider: 'ndbc',
  kind: 'live',
  maxAgeMs: 15 * MINUTE_MS,
  retentionMs: 3 * HOUR_MS,
  buildRequest: (stationId) => ({
    path: `/data/realtime2/${stationId}.txt`,
    // A range of a compressed representation would be a truncated gzip stream.
    headers: { Range: `bytes=0-${RANGE_BYTES - 1}`, 'Accept-Encoding': 'identity' },
    maxBodyBytes: 2_000_000,
  }),
  parse: (body, { now }) => parseStationReport(body, now),
};
