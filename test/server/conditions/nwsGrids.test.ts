import { expect, test } from 'vitest';

import { rateThunder } from '../../../core/verdict/safetyFloor';
import { parseGridForecast } from '../../../server/conditions/feeds/nwsGrids';
import {
  buildGridBody,
  buildLayer,
  formatSampleTime,
  SAMPLE_TIME,
} from '../../support/feedSamples';

const KMH = 'wmoUnit:km_h-1';

const parseLayers = (layers: object) => parseGridForecast(buildGridBody(layers), SAMPLE_TIME);
const buildWeatherLayer = (...phenomena: object[]) => buildLayer(undefined, [0, 'PT2H', phenomena]);

test('each hour takes the interval that contains it, and holes stay missing', () => {
  const windSpeed = buildLayer(KMH, [-24, 'P1DT2H', 18.52], [3, 'PT1H', null], [4, 'PT1H', 29.632]);

  expect(parseLayers({ windSpeed }).windKt.slice(0, 6)).toEqual([10, 10, null, null, 16, null]);
});

test('an hour with two values takes the worse', () => {
  const windSpeed = buildLayer(KMH, [0, 'PT30M', 37.04], [0.5, 'PT30M', 9.26]);

  expect(parseLayers({ windSpeed }).windKt[0]).toBe(20);
});

test.each([
  [KMH, expect.closeTo(5.4)],
  ['wmoUnit:m_s-1', expect.closeTo(19.44)],
  ['wmoUnit:m', null],
  [undefined, null],
])('a wind speed of 10 in %s is converted or missing', (uom, expectedKt) => {
  expect(parseLayers({ windSpeed: buildLayer(uom, [0, 'PT1H', 10]) }).windKt[0]).toEqual(
    expectedKt,
  );
});

test.each([
  ['PT1H', '18.52'],
  ['PT1H', -1],
  ['PT1H', 9999],
  ['one hour', 0],
])('an entry with duration %j and value %j is dropped alone', (duration, value) => {
  const windSpeed = buildLayer(KMH, [0, duration, value], [1, 'PT1H', 18.52]);

  expect(parseLayers({ windSpeed }).windKt.slice(0, 2)).toEqual([null, 10]);
});

test('a wave series of only zeros is missing', () => {
  expect(parseLayers({ waveHeight: buildLayer('wmoUnit:m', [0, 'P7D', 0]) }).waveFt[0]).toBeNull();
});

test('a zero within a real wave series is a value', () => {
  const waveHeight = buildLayer('wmoUnit:m', [0, 'PT1H', 0], [1, 'PT1H', 0.6096]);

  expect(parseLayers({ waveHeight }).waveFt.slice(0, 2)).toEqual([0, 2]);
});

test.each([
  ['slight_chance', 'go'],
  ['isolated', 'go'],
  ['chance', 'caution'],
  ['scattered', 'caution'],
  ['unfamiliar', 'caution'],
  [null, 'caution'],
  ['likely', 'nogo'],
  ['numerous', 'nogo'],
  ['widespread', 'nogo'],
  ['definite', 'nogo'],
])('thunderstorms with coverage %s rate as %s', (coverage, expectedVerdict) => {
  const weather = buildWeatherLayer(
    { weather: 'thunderstorms', coverage },
    { weather: 'rain_showers', coverage: 'definite' },
  );

  expect(rateThunder(parseLayers({ weather }).thunderPercent[0])).toBe(expectedVerdict);
});

test('thunder is the greater of the probability and the worded coverage', () => {
  const { thunderPercent } = parseLayers({
    probabilityOfThunder: buildLayer(undefined, [0, 'PT1H', 10], [1, 'PT1H', 70]),
    weather: buildWeatherLayer({ weather: 'thunderstorms', coverage: 'likely' }),
  });

  expect(thunderPercent.slice(0, 2)).toEqual([55, 70]);
});

test.each([
  ['patchy', 'fog', 0.25],
  ['areas', 'smoke', 0.25],
  ['likely', 'rain_showers', 0.25],
  ['chance', 'rain_showers', 10],
])('%s %s of 0.25 nm on a clear day gives %d nm', (coverage, weather, expectedNm) => {
  const visibility = { unitCode: 'wmoUnit:km', value: 0.463 };

  const { visibilityNm } = parseLayers({
    visibility: buildLayer('wmoUnit:m', [0, 'PT3H', 18520]),
    weather: buildWeatherLayer({ weather, coverage, visibility }),
  });

  expect(visibilityNm[0]).toBe(expectedNm);
});

test('a grid last updated over 24 hours ago is an error', () => {
  expect(() => parseLayers({ updateTime: formatSampleTime(-25) })).toThrow('over 24 hours old');
});

test('a grid without wind and waves is an error', () => {
  expect(() => parseLayers({ windSpeed: null, waveHeight: { values: [] } })).toThrow('no wind');
});
