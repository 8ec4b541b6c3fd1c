import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { statusResponseSchema } from '../../core/schemas/status';
import { MINUTE_MS, SECOND_MS } from '../../core/time/durations';
import { FAULTS, PROVIDERS } from '../../dev/noaa/providers';
import { SKIFF_INPUT } from '../support/apiClient';
import { startTestServer, type TestServer } from '../support/testServer';

const CONCURRENT_REQUEST_COUNT = 20;

let server: TestServer;
let client: TestServer['visitor'];

beforeAll(async () => {
  server = await startTestServer();
  ({ client } = await server.signUp());
  await client.post('/boats', SKIFF_INPUT);
});
afterAll(() => server.close());

async function getStatus() {
  const { status, data } = await client.get('/launches/fl-vilano-ramp/status');
  expect(status).toBe(200);
  return statusResponseSchema.parse(data);
}

async function getVerdictsUnderLoad() {
  const responses = await Promise.all(Array.from({ length: CONCURRENT_REQUEST_COUNT }, getStatus));
  return new Set(responses.flatMap(({ results }) => results.map(({ verdict }) => verdict)));
}

async function listProvidersWithData() {
  const { waterways, tides } = (await getStatus()).conditions;
  const hasData = {
    ndbc: waterways.every(({ observations }) => observations.windKt.length > 0),
    coops: tides.status === 'available',
    nws: waterways.every(
      ({ forecast, warningCoverage }) => forecast && warningCoverage === 'checked',
    ),
  };
  return PROVIDERS.filter((provider) => hasData[provider]);
}

function setFaults(faultsByProvider: object) {
  for (const provider of PROVIDERS)
    server.noaa.setFault(provider, faultsByProvider[provider] ?? null);
}

/** Empties the cache, so that the next request meets the faults without a fallback. */
async function startOutage(faultsByProvider: object, weather: object) {
  server.noaa.clearAlerts();
  server.noaa.setWeather(weather);
  setFaults(faultsByProvider);
  await server.context.conditions.clearCache();
}

// A truncated station file is a valid answer, like the byte range that the fetcher asks for.
const OUTAGES = PROVIDERS.flatMap((provider) =>
  FAULTS.map((fault) => ({ provider, fault })),
).filter(
  ({ provider, fault }) => fault !== 'hang' && !(provider === 'ndbc' && fault === 'truncate'),
);

describe.each(OUTAGES)('$provider with the fault $fault', ({ provider, fault }) => {
  const otherProviders = PROVIDERS.filter((other) => other !== provider);

  test('a gale is still No-go for every request', async () => {
    await startOutage({ [provider]: fault }, { windKt: 35 });

    expect(await getVerdictsUnderLoad()).toEqual(new Set(['nogo']));
  });

  test('only its own data is lost, and none of it is cached', async () => {
    await startOutage({ [provider]: fault }, {});

    expect(await listProvidersWithData()).toEqual(otherProviders);
    const { providers } = (await client.get('/health')).data;
    const cachedFeeds = providers.filter(({ lastSuccessAt }) => lastSuccessAt !== null);
    expect(cachedFeeds.map((feed) => feed.provider)).not.toContain(provider);
  });

  test('its data returns within two minutes of its recovery', async () => {
    await startOutage({ [provider]: fault }, {});
    await getStatus();

    setFaults({});
    server.clock.advanceTime(2 * MINUTE_MS);

    expect(await listProvidersWithData()).toEqual(PROVIDERS);
  });
});

test.each(FAULTS)('a warning behind the nws fault %s never gives Go', async (fault) => {
  await startOutage({ nws: fault }, {});
  server.noaa.issueAlert({ event: 'Special Marine Warning' });

  expect(await getVerdictsUnderLoad()).toEqual(new Set(['caution']));
});

test('a truncated station file gives its newest rows', async () => {
  await startOutage({ ndbc: 'truncate', nws: 'down' }, { windKt: 35 });

  expect(await getVerdictsUnderLoad()).toEqual(new Set(['nogo']));
});

test('hanging station and tide providers do not cost the forecast', async () => {
  await startOutage({ ndbc: 'hang', coops: 'hang' }, { windKt: 35 });

  expect(await getVerdictsUnderLoad()).toEqual(new Set(['nogo']));
});

test('verdicts are unknown while every provider hangs, and return afterwards', async () => {
  await startOutage({ ndbc: 'hang', coops: 'hang', nws: 'hang' }, {});
  expect(await getVerdictsUnderLoad()).toEqual(new Set(['unknown']));

  setFaults({});

  // The hanging requests must time out in real time before they are retried.
  const pollProviders = () => {
    server.clock.advanceTime(MINUTE_MS);
    return listProvidersWithData();
  };
  await expect.poll(pollProviders, { timeout: 20 * SECOND_MS }).toEqual(PROVIDERS);
});
