import { expect, test } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { buildLaunch, buildWaterway } from '../../support/conditionsFixtures';
import { startCalmHarness, TIDES_PATH, WIND_STATION_PATH } from '../../support/feedHarness';
import {
  buildGridBody,
  buildLayer,
  buildPointBody,
  buildStationFile,
  buildStationRow,
  SAMPLE_TIME,
} from '../../support/feedSamples';

test('requests name the application and a contact', async () => {
  const harness = await startCalmHarness();

  await harness.getConditions();

  const userAgents = harness.listRequests('/').map(({ headers }) => headers['user-agent']);
  expect(new Set(userAgents)).toEqual(new Set(['RampCall (operator@example.com)']));
});

test('only the start of a station file is requested', async () => {
  const harness = await startCalmHarness();

  await harness.getConditions();

  expect(harness.listRequests(WIND_STATION_PATH)[0].headers.range).toBe('bytes=0-8191');
});

test('a point is requested with at most four decimals', async () => {
  const harness = await startCalmHarness();
  const waterway = buildWaterway({ point: { lat: 30.123456, lon: -81.5 } });

  await harness.getConditions(buildLaunch({ waterways: [waterway] }));

  expect(harness.listRequests('/points/30.')[0].url).toBe('/points/30.1235,-81.5');
});

test("each field lists its own stations in the waterway's rank order", async () => {
  const harness = await startCalmHarness();
  const waterway = buildWaterway({ windStationIds: ['41117', 'SAUF1'], waveStationIds: ['SAUF1'] });

  const { observations } = await harness.getWaterway(buildLaunch({ waterways: [waterway] }));

  expect(observations.windKt.map(({ station }) => station.id)).toEqual(['41117', 'SAUF1']);
  expect(observations.waveFt.map(({ station }) => station.id)).toEqual(['SAUF1']);
});

test.each([
  [179, 1],
  [180, 0],
])('a value that is %i minutes old gives %i observations', async (ageMinutes, expectedCount) => {
  const harness = await startCalmHarness({
    [WIND_STATION_PATH]: buildStationFile(buildStationRow(ageMinutes, { WSPD: '3.0' })),
  });

  expect((await harness.getWaterway()).observations.windKt).toHaveLength(expectedCount);
});

test("wind comes from the waterway's point and waves from its wave forecast point", async () => {
  const harness = await startCalmHarness({
    '/points/30,-81': buildPointBody('AMZ452', undefined, { gridX: 99 }),
    '/gridpoints/JAX/99': buildGridBody({
      windSpeed: buildLayer('wmoUnit:km_h-1', [0, 'P1D', 37.04]),
      waveHeight: buildLayer('wmoUnit:m', [0, 'P1D', 1.524]),
    }),
  });
  const waterway = buildWaterway({ waveForecastPoint: { lat: 30, lon: -81 } });

  const { forecast } = await harness.getWaterway(buildLaunch({ waterways: [waterway] }));

  expect([forecast.windKt[0], forecast.waveFt[0]]).toEqual([5, 5]);
});

test('a cached grid is realigned to the current hour', async () => {
  const windSpeed = buildLayer('wmoUnit:km_h-1', [0, 'PT2H', 9.26], [2, 'PT1H', 37.04]);
  const harness = await startCalmHarness({ '/gridpoints': buildGridBody({ windSpeed }) });
  await harness.getConditions();
  harness.responses['/gridpoints'] = 503;

  harness.advanceTime(2 * HOUR_MS + 20 * MINUTE_MS);

  const { forecast } = await harness.getWaterway();
  expect([forecast.startsAt, forecast.windKt[0]]).toEqual([SAMPLE_TIME + 2 * HOUR_MS, 20]);
});

test('a cached grid is missing 24 hours after its last update', async () => {
  const harness = await startCalmHarness();
  await harness.getConditions();

  harness.advanceTime(23 * HOUR_MS + MINUTE_MS);

  expect((await harness.getWaterway()).forecast).toBeNull();
});

test('the forecast covers 48 hours even in the last hour of the day', async () => {
  const harness = await startCalmHarness();

  harness.advanceTime(Date.parse('2027-05-15T23:59-04:00') - SAMPLE_TIME);

  expect((await harness.getWaterway()).forecast.windKt.slice(0, 48)).toEqual(Array(48).fill(5));
});

test('tides run from a day ago to three days ahead', async () => {
  const { events } = (await (await startCalmHarness()).getConditions()).tides;

  expect(events[0].time).toBe(SAMPLE_TIME - DAY_MS + 3 * HOUR_MS);
  expect(events.at(-1).time).toBe(SAMPLE_TIME + 3 * DAY_MS - 3 * HOUR_MS);
});

test('a launch without a tide station requests no tides', async () => {
  const harness = await startCalmHarness();

  const { tides } = await harness.getConditions(buildLaunch({ tideStationId: null }));

  expect(tides.status).toBe('no_station');
  expect(harness.listRequests(TIDES_PATH)).toEqual([]);
});
