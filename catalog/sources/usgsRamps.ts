import { parse as parseCsv } from 'csv-parse/sync';
import * as z from 'zod';

import { type Coordinates, coordinatesSchema } from '../../core/schemas/primitives';
import { describeError, parseTextFile } from '../parseFile';
import { findSourceFile } from './findSourceFile';

/** Degrees never reach 1,000, so a comma can only be a decimal separator. */
const degreesSchema = z
  .string()
  .trim()
  .regex(/^([+-]?\d+([.,]\d+)?(e[+-]?\d+)?)?$/i, {
    error: ({ input }) => `Expected decimal degrees, found "${String(input)}"`,
  })
  .transform((text) => (text ? Number(text.replace(',', '.')) : undefined));

const rowSchema = z.object({
  Latitude: degreesSchema.pipe(coordinatesSchema.shape.lat.optional()),
  Longitude: degreesSchema.pipe(coordinatesSchema.shape.lon.optional()),
  State: z.string().trim(),
  AccessName: z.string().trim(),
  OriginalWB: z.string().trim(),
  Type: z
    .string()
    .trim()
    .toLowerCase()
    .pipe(z.enum(['public', 'semi-private', 'private'])),
});
const COLUMN_NAMES = Object.keys(rowSchema.shape);

export interface UsgsRamp extends Partial<Coordinates> {
  name: string;
  waterName: string;
  stateName: string;
  isPublic: boolean;
}

function parseRow(record: unknown, lineNumber: number): UsgsRamp {
  const { data: row, error } = rowSchema.safeParse(record);
  if (error) throw new Error(`Line ${lineNumber}: ${describeError(error)}`);
  return {
    lat: row.Latitude,
    lon: row.Longitude,
    name: row.AccessName,
    waterName: row.OriginalWB,
    stateName: row.State,
    isPublic: row.Type === 'public',
  };
}

/** Matches headings to `COLUMN_NAMES`, ignoring case, spaces and punctuation. */
function parseHeadings(headings: string[]): string[] {
  const normalize = (heading: string): string => heading.toLowerCase().replace(/[^a-z\d]/g, '');
  const columns = headings.map(
    (heading) => COLUMN_NAMES.find((name) => normalize(name) === normalize(heading)) ?? heading,
  );
  const missing = COLUMN_NAMES.filter((name) => !columns.includes(name));
  if (missing.length > 0) throw new Error(`Missing column ${missing.join(', ')}`);
  return columns;
}

function parseRamps(text: string): UsgsRamp[] {
  // A spreadsheet can add title rows above the header, and save with its locale's delimiter.
  const lines = text.split(/\r\n?|\n/);
  const headerIndex = lines.findIndex((line) => /latitude/i.test(line));
  const delimiter = lines[headerIndex]?.match(/[,;\t|]/)?.[0];
  if (!delimiter) throw new Error(`Expected a header row with ${COLUMN_NAMES.join(', ')}`);

  const ramps = parseCsv<UsgsRamp, unknown>(lines.join('\n'), {
    delimiter,
    from_line: headerIndex + 1,
    columns: parseHeadings,
    // The published file has bare quotes inside unquoted fields.
    relax_quotes: true,
    ltrim: true,
    skip_empty_lines: true,
    skip_records_with_empty_values: true,
    on_record: (record, context) => parseRow(record, context.lines),
  });
  if (ramps.length === 0) throw new Error('Expected at least one row after the header');
  return ramps;
}

/** Reads the USGS national boat ramp CSV in `directory`. */
export async function readUsgsRamps(directory: string): Promise<UsgsRamp[]> {
  return parseTextFile(await findSourceFile(directory, /^Boatramps.*\.csv$/i), parseRamps);
}
