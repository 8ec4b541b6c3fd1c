import { afterAll, describe, expect, test } from 'vitest';

import { listRoutes, type Route, type RouteField } from './listRoutes';
import { DAY_MS } from '../../../core/time/durations';
import { updateUser } from '../../../server/accounts/users';
import { createEmailAddress, PASSWORD, SKIFF_INPUT } from '../../support/apiClient';
import { dumpTables } from '../../support/database';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const routes = listRoutes((await server.visitor.get('/openapi.json')).data);
const listCases = (filter: (route: Route) => boolean) =>
  routes.filter(filter).map((route) => [route.name, route] as const);

const LAUNCH_ID = 'fl-vilano-ramp';
const UUID_PATTERN = /[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}/g;

/** A valid value for every request field that is not a UUID. A new field needs an entry. */
const createValidValues = () => ({
  ...SKIFF_INPUT,
  email: createEmailAddress(),
  password: PASSWORD,
  code: '12345678',
  proof: { token: 'unknown' },
  pushToken: 'device-1',
  receipt: 'unknown',
  durationMinutes: 240,
  uses24HourClock: true,
  waterwayIds: ['st-augustine-tolomato', 'st-augustine-nearshore'],
  id: LAUNCH_ID,
  launchId: LAUNCH_ID,
  activeLaunchId: LAUNCH_ID,
  q: 'vilano',
  kind: 'ramp',
  lat: 29.9,
  lon: -81.3,
});

const INVALID_TEXTS = ['nul\0in the text', 'x'.repeat(5000)];
const INVALID_JSON_VALUES = [
  ...INVALID_TEXTS,
  'lone \ud800 surrogate',
  null,
  true,
  -1e308,
  [[]],
  {},
];

interface RequestOptions {
  token?: string;
  /** The value of every UUID field. */
  uuid?: string;
  overrides?: Record<string, unknown>;
  rawBody?: string;
  contentType?: string;
}

function sendRequest(route: Route, options: RequestOptions) {
  const { token, uuid, overrides = {}, rawBody, contentType = 'application/json' } = options;
  const getValue = ({ name, isUuid }: RouteField) => {
    if (name in overrides) return overrides[name];
    const value = isUuid ? uuid : createValidValues()[name];
    if (value === undefined) throw new Error(`No valid value for ${name} of ${route.name}`);
    return value;
  };
  const getValues = (location: RouteField['location']) => {
    const fields = route.fields.filter((field) => field.location === location);
    return Object.fromEntries(fields.map((field) => [field.name, getValue(field)]));
  };
  return server.app.inject({
    method: route.method,
    url: route.path.replace(/\{(\w+)\}/g, (_, name) => encodeURIComponent(getValues('path')[name])),
    query: getValues('query'),
    headers: { 'content-type': contentType, ...(token && { authorization: `Bearer ${token}` }) },
    body: route.method === 'GET' ? undefined : (rawBody ?? JSON.stringify(getValues('body'))),
  });
}

function expectClientError(response: Awaited<ReturnType<typeof sendRequest>>) {
  expect(String(response.statusCode), response.body.slice(0, 200)).toMatch(/^4/);
  expect(response.json()).toMatchObject({ code: expect.any(String), message: expect.any(String) });
}

/** A subscriber with a boat, so that no route rejects a request for lack of either. */
async function signUpSubscriber() {
  const { id, token, client } = await server.signUp();
  await updateUser(server.context.db, id, { pro_until: new Date(server.clock.now() + DAY_MS) });
  const { data: boat } = await client.post('/boats', SKIFF_INPUT);
  await client.put(`/favorites/${LAUNCH_ID}`);
  return { id, token, uuid: boat.id };
}

const caller = await signUpSubscriber();

test('only these routes are open to visitors', () => {
  expect(
    routes
      .filter((route) => !route.requiresToken)
      .map((route) => route.name)
      .sort(),
  ).toEqual([
    'GET /catalog',
    'GET /health',
    'GET /launches',
    'GET /launches/{id}',
    'GET /launches/{id}/status',
    'GET /launches/{id}/tides',
    'GET /launches/{id}/warnings',
    'GET /openapi.json',
    'POST /auth/email-link',
    'POST /auth/email-link/confirm',
    'POST /auth/password-reset',
    'POST /auth/password-reset/confirm',
    'POST /auth/sign-in',
    'POST /auth/sign-up',
  ]);
});

describe.each(listCases((route) => route.requiresToken))('%s', (_name, route) => {
  test.each([undefined, 'unknown'])('answers 401 to the token %s', async (token) => {
    expect((await sendRequest(route, { token, uuid: caller.uuid })).statusCode).toBe(401);
  });
});

describe("another user's IDs", async () => {
  const owner = await signUpSubscriber();
  for (const route of routes) {
    if (route.method === 'POST' && !route.path.startsWith('/auth')) await sendRequest(route, owner);
  }
  const ownerRows = Object.values(await dumpTables(server.databaseUrl))
    .flat()
    .filter((row) => row.includes(owner.id));
  const ownerUuids = [...new Set(ownerRows.join().match(UUID_PATTERN))];

  async function listRowsWithOwnerUuids() {
    const rows = Object.values(await dumpTables(server.databaseUrl)).flat();
    return rows.filter((row) => ownerUuids.some((uuid) => row.includes(uuid)));
  }

  const takesUuid = (route: Route) => route.fields.some((field) => field.isUuid);
  describe.each(listCases(takesUuid))('%s', (_name, route) => {
    test.each([
      ["another user's token", caller.token, 404],
      ['no token', undefined, 401],
    ])('reads and changes nothing with %s', async (_description, token, expectedStatus) => {
      const rowsBefore = await listRowsWithOwnerUuids();

      for (const uuid of ownerUuids) {
        expect((await sendRequest(route, { token, uuid })).statusCode).toBe(expectedStatus);
      }

      expect(await listRowsWithOwnerUuids()).toEqual(rowsBefore);
    });
  });
});

describe.each(listCases((route) => route.fields.length > 0))('%s', (_name, route) => {
  test.each(route.fields)('rejects invalid values of $name', async ({ location, name }) => {
    const values = location === 'body' ? INVALID_JSON_VALUES : INVALID_TEXTS;
    for (const value of values.filter((candidate) => candidate !== createValidValues()[name])) {
      expectClientError(await sendRequest(route, { ...caller, overrides: { [name]: value } }));
    }
  });
});

describe.each(listCases((route) => route.path.includes('{')))('%s', (_name, route) => {
  test.each(['%zz', '%F0%9F%8E%A3', "O'Day", '__proto__'])('rejects the ID %s', async (id) => {
    expectClientError(
      await sendRequest({ ...route, path: route.path.replace(/\{\w+\}/, id) }, caller),
    );
  });
});

describe.each(listCases((route) => route.method !== 'GET'))('%s', (_name, route) => {
  test.each([
    ['malformed JSON', { rawBody: '{"name": ' }, 400],
    ['a NUL byte', { rawBody: '\0' }, 400],
    ['an oversized body', { rawBody: JSON.stringify({ name: 'x'.repeat(16 * 1024) }) }, 413],
    ['a body that is not JSON', { rawBody: '<boat/>', contentType: 'text/xml' }, 415],
  ])('rejects %s', async (_description, options, expectedStatus) => {
    const response = await sendRequest(route, { ...caller, ...options });

    expectClientError(response);
    expect(response.statusCode).toBe(expectedStatus);
  });
});

const takesBody = (route: Route) => route.fields.some((field) => field.location === 'body');
describe.each(listCases(takesBody))('%s', (_name, route) => {
  test.each(['', 'null', '[]', '"text"', '7'])('rejects the body %j', async (rawBody) => {
    expectClientError(await sendRequest(route, { ...caller, rawBody }));
  });
});
