import { describe, expect, test, vi } from 'vitest';

import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../../core/time/durations';
import { buildLaunch } from '../../support/conditionsFixtures';
import {
  getSkiffVerdicts,
  LAUNCH,
  waitForever,
  startCalmHarness,
  TIDES_PATH,
  WIND_STATION_PATH,
} from '../../support/feedHarness';
import { buildGridBody, formatSampleTime } from '../../support/feedSamples';

describe('freshness', () => {
  test.each([
    [WIND_STATION_PATH, 15 * MINUTE_MS],
    ['/gridpoints', 15 * MINUTE_MS],
    ['/alerts', 10 * MINUTE_MS],
    [TIDES_PATH, DAY_MS],
  ])('%s is cached for exactly %i ms', async (path, maxAgeMs) => {
    const harness = await startCalmHarness();
    const requestCounts = [];

    for (const delayMs of [0, maxAgeMs - 1, 1]) {
      harness.advanceTime(delayMs);
      await harness.getConditions();
      requestCounts.push(harness.listRequests(path).length);
    }

    expect(requestCounts).toEqual([1, 1, 2]);
  });

  test('`maxAgeMs` refetches observations, grids and alerts only', async () => {
    const harness = await startCalmHarness();
    await harness.getConditions();
    const coldRequestCount = harness.listRequests('/').length;
    harness.advanceTime(5 * MINUTE_MS);

    await harness.service.loadConditions(LAUNCH, { maxAgeMs: 5 * MINUTE_MS });

    const paths = harness
      .listRequests('/')
      .slice(coldRequestCount)
      .map(({ url }) => url);
    expect(paths.sort()).toEqual([
      '/alerts/active?status=actual',
      '/data/realtime2/41117.txt',
      '/data/realtime2/SAUF1.txt',
      '/gridpoints/JAX/80,44',
    ]);
  });

  test('an entry from a clock that ran ahead is not fresh', async () => {
    const harness = await startCalmHarness();
    await harness.getConditions();

    harness.advanceTime(-HOUR_MS);
    await harness.getConditions();

    expect(harness.listRequests('/alerts')).toHaveLength(2);
  });
});

describe('sharing', () => {
  test('concurrent launches request each source once', async () => {
    const harness = await startCalmHarness();
    const launches = Array.from({ length: 20 }, (_, index) => buildLaunch({ id: `ramp-${index}` }));

    await Promise.all(launches.map((launch) => harness.getConditions(launch)));

    const paths = harness.listRequests('/').map(({ url }) => url);
    expect(paths).toEqual([...new Set(paths)]);
  });

  test("a second server uses the first server's entries", async () => {
    const harness = await startCalmHarness();
    const expected = await harness.getConditions();
    const requestCount = harness.listRequests('/').length;

    expect(await harness.createService().getConditions(LAUNCH)).toEqual(expected);
    expect(harness.listRequests('/')).toHaveLength(requestCount);
  });

  test.each([
    ['fails', () => Promise.reject(new Error('Connection refused'))],
    ['hangs', waitForever],
  ])('the providers are still used when the store %s', async (_name, query) => {
    const store = { readEntry: query, writeEntry: query, deleteEntries: query };
    const harness = await startCalmHarness({}, { store });

    expect(getSkiffVerdicts(await harness.getConditions())).toEqual(['go']);
  });

  test('`clearCache` deletes values and failures', async () => {
    const harness = await startCalmHarness({ '/alerts': 429 });
    await harness.getConditions();
    const requestCount = harness.listRequests('/').length;

    await harness.service.clearCache();
    await harness.getConditions();

    expect(harness.listRequests('/')).toHaveLength(2 * requestCount);
  });
});

describe('failures', () => {
  test('an error with HTTP 200 does not replace the last good value', async () => {
    const harness = await startCalmHarness();
    await harness.getConditions();
    harness.responses[TIDES_PATH] = '{"error":{"message":"No Predictions data was found."}}';
    harness.advanceTime(DAY_MS);
    await harness.getConditions();

    const { tides } = await harness.createService().getConditions(LAUNCH);

    expect(tides.status).toBe('available');
  });

  test('a failed key is retried after 30 seconds and not before', async () => {
    const harness = await startCalmHarness({ [WIND_STATION_PATH]: 404 });
    const requestCounts = [];

    for (const delayMs of [0, 30 * SECOND_MS - 1, 1]) {
      harness.advanceTime(delayMs);
      await harness.service.loadConditions(LAUNCH);
      requestCounts.push(harness.listRequests(WIND_STATION_PATH).length);
    }

    expect(requestCounts).toEqual([1, 1, 2]);
  });

  test('at the deadline, a restarted server answers with the stored values', async () => {
    const harness = await startCalmHarness();
    const { waterways } = await harness.getConditions();
    for (const prefix of Object.keys(harness.responses)) harness.responses[prefix] = waitForever;
    harness.advanceTime(20 * MINUTE_MS);

    const { conditions } = await harness.createService().loadConditions(LAUNCH, { timeoutMs: 20 });

    expect(conditions.waterways).toEqual(waterways);
  });

  test('an answer that misses the deadline serves the next request', async () => {
    const harness = await startCalmHarness();
    const body = harness.responses['/alerts'];
    let respond;
    harness.responses['/alerts'] = () => new Promise((resolve) => (respond = resolve));
    await harness.service.loadConditions(LAUNCH, { timeoutMs: 1 });

    await vi.waitUntil(() => respond, { timeout: 10 * SECOND_MS });
    respond(body);

    expect((await harness.getWaterway()).warningCoverage).toBe('checked');
    expect(harness.listRequests('/alerts')).toHaveLength(1);
  });

  test('an expired point whose lookup hangs still leads to a fresh grid', async () => {
    const harness = await startCalmHarness();
    await harness.getConditions();
    harness.responses['/points'] = waitForever;
    harness.responses['/gridpoints'] = buildGridBody({ updateTime: formatSampleTime(47) });

    harness.advanceTime(2 * DAY_MS);

    expect((await harness.getWaterway()).forecast.windKt[0]).toBe(5);
  });
});
