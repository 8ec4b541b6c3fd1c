import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';

import { createDrivableClock } from '../../dev/drivableClock';
import { startDevServer, type DevServer } from '../../dev/server/startDevServer';
import { ensureTestLogin, TEST_LOGIN } from '../../dev/server/testLogin';
import { createApiClients } from '../support/apiClient';
import { createTestDatabase } from '../support/database';

const START_TIME = Date.parse('2027-06-12T08:00:00-04:00');

let database: Awaited<ReturnType<typeof createTestDatabase>>;
let devServer: DevServer;
let apiClient: ReturnType<typeof createApiClients>['visitor'];
let controlClient: typeof apiClient;

beforeAll(async () => {
  database = await createTestDatabase();
  devServer = await startDevServer({
    environment: {
      DATABASE_URL: database.url,
      PUBLIC_URL: 'http://localhost:8081',
      LOG_LEVEL: 'silent',
    },
    clock: createDrivableClock(START_TIME),
  });
  await ensureTestLogin(devServer.apiUrl);

  const { visitor, createClient } = createApiClients({ baseURL: devServer.apiUrl });
  apiClient = createClient((await visitor.post('/auth/sign-in', TEST_LOGIN)).data.token);
  controlClient = createApiClients({ baseURL: devServer.controlUrl }).visitor;
});

afterAll(async () => {
  await devServer.close();
  await database.drop();
});

const fetchStatus = async () => (await apiClient.get('/launches/fl-vilano-ramp/status')).data;

test('a second start leaves the test login unchanged', async () => {
  await ensureTestLogin(devServer.apiUrl);

  expect((await apiClient.get('/boats')).data.boats).toHaveLength(2);
});

describe('the control routes', () => {
  test.each([
    ['typical', 'go', 'go', 'none'],
    ['calm', 'go', 'go', 'none'],
    ['twoFootSeas', 'go', 'nogo', 'wave'],
    ['breezy', 'caution', 'caution', 'wind'],
    ['smallCraftAdvisory', 'caution', 'nogo', 'warning'],
    ['fog', 'nogo', 'nogo', 'visibility'],
    ['hurricane', 'nogo', 'nogo', 'warning'],
    ['tornado', 'nogo', 'nogo', 'warning'],
  ])(
    'scenario %s gives %s on the river and %s nearshore',
    async (name, river, nearshore, factor) => {
      await controlClient.post('/scenario', { name });

      expect((await fetchStatus()).results.slice(1)).toMatchObject([
        { verdict: river },
        { verdict: nearshore, limitingFactor: factor },
      ]);
    },
  );

  test('an outage takes effect despite cached readings', async () => {
    await fetchStatus();
    onTestFinished(() => devServer.noaa.setFault('coops', null));

    await controlClient.post('/fault', { provider: 'coops', fault: 'down' });

    expect((await fetchStatus()).conditions.tides.status).toBe('unavailable');
  });

  test('the clock sets the day of the verdict', async () => {
    onTestFinished(() => devServer.clock.setTime(START_TIME));

    await controlClient.post('/clock', { time: Date.parse('2027-06-14T08:00:00-04:00') });

    expect((await fetchStatus()).results[0].day).toBe('2027-06-14');
  });

  test('an unknown scenario is refused', async () => {
    expect((await controlClient.post('/scenario', { name: 'blizzard' })).status).toBe(400);
  });

  test('a page from another site cannot read the inbox', async () => {
    const { headers } = await controlClient.get('/state', {
      headers: { origin: 'https://example.com' },
    });

    expect(headers['access-control-allow-origin']).toBeUndefined();
  });
});
