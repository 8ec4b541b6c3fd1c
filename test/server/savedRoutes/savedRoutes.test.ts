import { afterAll, expect, test } from 'vitest';

import { LAUNCH_ID, signUpSubscriber } from '../../support/subscribers';
import { startTestServer } from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

const ICW = 'st-augustine-tolomato';
const OCEAN = 'st-augustine-nearshore';

function saveRoute({ client }, waterwayIds) {
  return client.post('/routes', { launchId: LAUNCH_ID, waterwayIds });
}

async function listRoutes({ client }) {
  return (await client.get('/routes')).data.routes;
}

test('an out-and-back route is stored', async () => {
  const user = await signUpSubscriber(server);
  await saveRoute(user, [ICW, OCEAN, ICW]);
  expect(await listRoutes(user)).toEqual([
    {
      id: expect.any(String),
      userId: user.id,
      launchId: LAUNCH_ID,
      waterwayIds: [ICW, OCEAN, ICW],
    },
  ]);
});

test('an equal route is stored once', async () => {
  const user = await signUpSubscriber(server);
  await Promise.all([saveRoute(user, [ICW, OCEAN]), saveRoute(user, [ICW, OCEAN])]);
  expect(await listRoutes(user)).toHaveLength(1);
});

test('a route can be deleted', async () => {
  const user = await signUpSubscriber(server);
  const { data: route } = await saveRoute(user, [ICW, OCEAN]);
  await user.client.delete(`/routes/${route.id}`);
  expect(await listRoutes(user)).toEqual([]);
});

test('the 101st route is refused', async () => {
  const user = await signUpSubscriber(server);
  const row = { user_id: user.id, launch_id: 'other', waterway_ids: [ICW, OCEAN] };
  await server.context.db.insertInto('routes').values(Array(100).fill(row)).execute();
  expect((await saveRoute(user, [ICW, OCEAN])).data.code).toBe('route_limit');
});

test.each([
  [[ICW], 'Pick a start and one to four more waterways.'],
  [[ICW, OCEAN, ICW, OCEAN, ICW, OCEAN], 'Pick a start and one to four more waterways.'],
  [[ICW, ICW], 'Each leg has to lead to a different waterway.'],
  [[ICW, 'annapolis-bay'], "That route uses a waterway that this launch doesn't reach."],
])('the route %j is refused', async (waterwayIds, message) => {
  const response = await saveRoute(await signUpSubscriber(server), waterwayIds);
  expect(response).toMatchObject({ status: 400, data: { message } });
});
