import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { outlookResponseSchema, statusResponseSchema } from '../../../core/schemas/status';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { createDrivableClock } from '../../../dev/drivableClock';
import { createPruneTask } from '../../../server/conditions/createPruneTask';
import { SKIFF_INPUT } from '../../support/apiClient';
import { SAMPLE_TIME } from '../../support/feedSamples';
import { startServerInstance, startTestServer, type TestServer } from '../../support/testServer';

const LAUNCH_PATH = '/launches/fl-vilano-ramp';
const STATUS_PATH = `${LAUNCH_PATH}/status`;

let server: TestServer;
let owner: Awaited<ReturnType<TestServer['signUp']>>;
let centerConsoleId: string;

beforeAll(async () => {
  server = await startTestServer({ clock: createDrivableClock(SAMPLE_TIME) });
  owner = await server.signUp();
  await owner.client.post('/boats', SKIFF_INPUT);
  const centerConsole = { name: 'Second Wind', lengthFt: 24, hull: 'center_console' };
  centerConsoleId = (await owner.client.post('/boats', centerConsole)).data.id;
});
beforeEach(async () => {
  server.clock.setTime(SAMPLE_TIME);
  server.noaa.setScenario('twoFootSeas');
  server.noaa.setFault('nws', null);
  await server.context.conditions.clearCache();
});
afterAll(() => server.close());

async function getVerdicts(path: string, headers = {}) {
  const { data } = await owner.client.get(path, { headers });
  return statusResponseSchema.parse(data).results.map(({ verdict }) => verdict);
}

describe('GET /launches/:id/status', () => {
  test('gives a verdict per waterway for the active boat', async () => {
    expect(await getVerdicts(STATUS_PATH)).toEqual(['go', 'go', 'nogo']);
  });

  test('uses the boat in `boatId`', async () => {
    expect(await getVerdicts(`${STATUS_PATH}?boatId=${centerConsoleId}`)).toEqual([
      'go',
      'go',
      'go',
    ]);
  });

  test('gives a visitor the conditions without verdicts', async () => {
    expect((await server.visitor.get(STATUS_PATH)).data).toMatchObject({
      results: [],
      conditions: { launch: { id: 'fl-vilano-ramp' }, tides: { status: 'available' } },
    });
  });

  test('answers 401 to `boatId` without a token', async () => {
    expect((await server.visitor.get(`${STATUS_PATH}?boatId=${centerConsoleId}`)).status).toBe(401);
  });

  test('answers 401 to an invalid token', async () => {
    expect((await server.createClient('invalid').get(STATUS_PATH)).status).toBe(401);
  });

  test("answers 404 to another user's boat", async () => {
    const { client } = await server.signUp();

    expect((await client.get(`${STATUS_PATH}?boatId=${centerConsoleId}`)).status).toBe(404);
  });

  test.each([
    ['gzip, deflate, br', 'gzip'],
    ['br', 'br'],
    ['gzip;q=0', undefined],
    ['identity', undefined],
  ])('answers Accept-Encoding %j with encoding %s', async (accepted, expectedEncoding) => {
    const { headers } = await server.visitor.get(STATUS_PATH, {
      headers: { 'Accept-Encoding': accepted },
      decompress: false,
    });

    expect(headers['content-encoding']).toBe(expectedEncoding);
  });

  test('gives the same verdicts without compression', async () => {
    expect(await getVerdicts(STATUS_PATH, { 'Accept-Encoding': 'identity' })).toEqual([
      'go',
      'go',
      'nogo',
    ]);
  });
});

test('GET /launches/:id/tides gives the trend and the next events', async () => {
  server.noaa.setHighTide(SAMPLE_TIME - 20 * MINUTE_MS);

  expect((await server.visitor.get(`${LAUNCH_PATH}/tides`)).data).toMatchObject({
    status: 'available',
    trend: 'slack',
    nextLow: { type: 'L', time: '2027-05-15T19:53:00.000Z' },
  });
});

describe('GET /launches/:id/warnings', () => {
  test('lists the warnings', async () => {
    server.noaa.issueAlert({ event: 'Gale Warning' });

    expect((await server.visitor.get(`${LAUNCH_PATH}/warnings`)).data).toMatchObject({
      warnings: [{ event: 'Gale Warning' }],
      isComplete: true,
    });
  });

  test('says when the list could not be checked', async () => {
    server.noaa.setFault('nws', 'down');

    expect((await server.visitor.get(`${LAUNCH_PATH}/warnings`)).data.isComplete).toBe(false);
  });
});

describe('GET /launches/:id/outlook', () => {
  test('answers 403 without a subscription', async () => {
    expect(await owner.client.get(`${LAUNCH_PATH}/outlook`)).toMatchObject({
      status: 403,
      data: { code: 'subscription_required' },
    });
  });

  test('gives a subscriber seven days', async () => {
    const { id, client } = await server.signUp();
    await client.post('/boats', SKIFF_INPUT);
    await server.context.db
      .updateTable('users')
      .set({ pro_until: new Date(SAMPLE_TIME + HOUR_MS) })
      .where('id', '=', id)
      .execute();
    server.noaa.setWeather({ windKt: 18 });

    const { days } = outlookResponseSchema.parse((await client.get(`${LAUNCH_PATH}/outlook`)).data);

    expect(days.map(({ verdict }) => verdict)).toEqual(Array(7).fill('caution'));
  });
});

describe('the PostgreSQL cache', () => {
  test('serves a second server without provider requests', async () => {
    const expected = (await server.visitor.get(STATUS_PATH)).data.conditions.waterways;
    const requestCount = server.noaa.requests.length;
    const secondServer = await startServerInstance(server);

    const { data } = await secondServer.visitor.get(STATUS_PATH).finally(secondServer.close);

    expect(data.conditions.waterways).toEqual(expected);
    expect(server.noaa.requests).toHaveLength(requestCount);
  });

  test("is pruned of rows past their feed's retention", async () => {
    await server.visitor.get(STATUS_PATH);
    server.clock.advanceTime(25 * HOUR_MS);

    await createPruneTask(server.context).run(undefined, undefined);

    const rows = await server.context.db.selectFrom('feed_cache').select('feed').execute();
    expect(new Set(rows.map(({ feed }) => feed))).toEqual(
      new Set(['alerts', 'points', 'tides', 'zones']),
    );
  });

  test("gives /health each provider's last good answer", async () => {
    server.noaa.setFault('nws', 'down');
    await server.visitor.get(STATUS_PATH);

    const { status, data } = await server.visitor.get('/health');

    expect(status).toBe(200);
    expect(data.providers).toEqual(
      expect.arrayContaining([
        {
          provider: 'ndbc',
          feed: 'observations',
          lastSuccessAt: expect.stringContaining('2027-05-15T14:00'),
        },
        { provider: 'nws', feed: 'alerts', lastSuccessAt: null },
      ]),
    );
  });
});
