import { Duration } from 'luxon';
import * as z from 'zod';

import { createLenientArraySchema } from './parsing';
import { convertKmToNm, convertMetersToFt, convertMetersToNm, convertMpsToKt } from './units';
import type { Interval } from '../../../core/schemas/conditions';
import { instantSchema } from '../../../core/schemas/primitives';

export interface LayerValue extends Interval {
  value: number;
}

interface Quantity {
  /** By unit code. A value in any other unit is missing, never guessed. */
  converters: ReadonlyMap<string | undefined, (value: number) => number>;
  /** The inclusive plausible range, after conversion. */
  range: readonly [number, number];
}

const keepValue = (value: number): number => value;

const QUANTITIES = {
  speedKt: {
    converters: new Map([
      ['wmoUnit:km_h-1', convertKmToNm],
      ['wmoUnit:m_s-1', convertMpsToKt],
    ]),
    range: [0, 250],
  },
  directionDeg: { converters: new Map([['wmoUnit:degree_(angle)', keepValue]]), range: [0, 360] },
  heightFt: { converters: new Map([['wmoUnit:m', convertMetersToFt]]), range: [0, 100] },
  // A period of 0 is filler.
  periodSec: { converters: new Map([['nwsUnit:s', keepValue]]), range: [1, 40] },
  distanceNm: {
    converters: new Map([
      ['wmoUnit:m', convertMetersToNm],
      ['wmoUnit:km', convertKmToNm],
    ]),
    range: [0, 200],
  },
  percent: {
    converters: new Map([
      [undefined, keepValue],
      ['wmoUnit:percent', keepValue],
    ]),
    range: [0, 100],
  },
} satisfies Record<string, Quantity>;

/** The lowest probability that the weather service words with each coverage term. */
const PERCENT_BY_COVERAGE = new Map<unknown, number>([
  ['slight_chance', 15],
  ['isolated', 15],
  ['few', 15],
  ['patchy', 15],
  ['chance', 25],
  ['scattered', 25],
  ['areas', 25],
  ['likely', 55],
  ['numerous', 55],
  ['definite', 75],
  ['widespread', 75],
  ['occasional', 75],
  ['frequent', 75],
  ['intermittent', 75],
  ['periods', 75],
  ['brief', 75],
]);
/** Thunderstorms with an unfamiliar coverage term must not read as calm. */
const DEFAULT_COVERAGE_PERCENT = 25;
const LIKELY_PERCENT = 55;
const OBSCURATION_PATTERN = /fog|smoke|haze|blowing|ash/;

/** An ISO 8601 start and duration, such as "2026-11-25T04:00:00+00:00/P1DT6H". */
const validTimeSchema = z
  .string()
  .transform((text): unknown => text.split('/'))
  .pipe(z.tuple([instantSchema, z.iso.duration()]))
  .transform(([start, duration]) => ({ start, end: start + Duration.fromISO(duration).toMillis() }))
  .refine(({ start, end }) => end > start);

const numericLayerSchema = z
  .object({
    uom: z.string().optional(),
    values: createLenientArraySchema(z.object({ validTime: validTimeSchema, value: z.number() })),
  })
  .catch({ values: [] });

const phenomenonSchema = z.object({
  weather: z.string().nullable(),
  coverage: z.string().nullable().catch(null),
  visibility: z.object({ unitCode: z.string(), value: z.number() }).nullable().catch(null),
});
type Phenomenon = z.infer<typeof phenomenonSchema>;

const weatherLayerSchema = z
  .object({
    values: createLenientArraySchema(
      z.object({ validTime: validTimeSchema, value: createLenientArraySchema(phenomenonSchema) }),
    ),
  })
  .catch({ values: [] });

function convertValue(value: number, unit: string | undefined, quantity: Quantity): number | null {
  const converted = quantity.converters.get(unit)?.(value);
  const [min, max] = quantity.range;
  return converted !== undefined && converted >= min && converted <= max ? converted : null;
}

/** Returns the valid values of `layer`, converted. An absent or malformed layer has none. */
export function parseNumericLayer(layer: unknown, quantity: keyof typeof QUANTITIES): LayerValue[] {
  const { uom, values } = numericLayerSchema.parse(layer);
  return values.flatMap((entry) => {
    const value = convertValue(entry.value, uom, QUANTITIES[quantity]);
    return value === null ? [] : { ...entry.validTime, value };
  });
}

function getCoveragePercent({ coverage }: Phenomenon): number {
  return PERCENT_BY_COVERAGE.get(coverage) ?? DEFAULT_COVERAGE_PERCENT;
}

function getThunderPercent(phenomenon: Phenomenon): number {
  return phenomenon.weather === 'thunderstorms' ? getCoveragePercent(phenomenon) : 0;
}

/** The visibility inside a shower describes the hour only when the shower is likely. */
function getVisibilityNm(phenomenon: Phenomenon): number | null {
  const { weather, visibility } = phenomenon;
  const isObscuration = OBSCURATION_PATTERN.test(weather ?? '');
  if (!isObscuration && getCoveragePercent(phenomenon) < LIKELY_PERCENT) return null;
  return visibility && convertValue(visibility.value, visibility.unitCode, QUANTITIES.distanceNm);
}

/** Reads the worded `weather` layer. Simultaneous phenomena give overlapping values. */
export function parseWeatherLayer(
  layer: unknown,
): Record<'thunderPercent' | 'visibilityNm', LayerValue[]> {
  const { values } = weatherLayerSchema.parse(layer);
  const listValues = (getValue: (phenomenon: Phenomenon) => number | null): LayerValue[] =>
    values.flatMap((entry) =>
      entry.value
        .flatMap((phenomenon) => getValue(phenomenon) ?? [])
        .map((value) => ({ ...entry.validTime, value })),
    );
  return {
    thunderPercent: listValues(getThunderPercent),
    visibilityNm: listValues(getVisibilityNm),
  };
}
