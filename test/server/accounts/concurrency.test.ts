import { afterAll, expect, test } from 'vitest';

import { createEmailAddress, PASSWORD, SKIFF_INPUT } from '../../support/apiClient';
import { findTablesContaining } from '../../support/database';
import { startServerInstance, startTestServices } from '../../support/testServer';

const services = await startTestServices();
const servers = await Promise.all(Array.from({ length: 2 }, () => startServerInstance(services)));
afterAll(async () => {
  await Promise.all(servers.map((server) => server.close()));
  await services.close();
});

const { signUp, context, visitor } = servers[0];

/** Sends 30 requests at once, spread over the servers, and counts the responses by status. */
async function sendConcurrently(
  getToken: (index: number) => string | undefined,
  sendRequest: (client: typeof visitor, index: number) => Promise<{ status: number }>,
) {
  const responses = await Promise.all(
    Array.from({ length: 30 }, (_, index) =>
      sendRequest(servers[index % servers.length].createClient(getToken(index)), index),
    ),
  );
  const countsByStatus: Record<number, number> = {};
  for (const { status } of responses) countsByStatus[status] = (countsByStatus[status] ?? 0) + 1;
  return countsByStatus;
}

test('servers that start at once on an empty database both serve it', async () => {
  const { token } = await signUp();

  expect(
    await sendConcurrently(
      () => token,
      (client) => client.get('/account'),
    ),
  ).toEqual({ 200: 30 });
});

test('30 simultaneous adds leave exactly 10 boats', async () => {
  const user = await signUp();
  const counts = await sendConcurrently(
    () => user.token,
    (client) => client.post('/boats', SKIFF_INPUT),
  );

  expect(counts).toEqual({ 201: 10, 409: 20 });
  expect((await user.client.get('/boats')).data.boats).toHaveLength(10);
});

test('30 simultaneous saves leave exactly 25 favorites', async () => {
  const user = await signUp();
  const { launches } = context.catalog.catalog;
  const counts = await sendConcurrently(
    () => user.token,
    (client, index) => client.put(`/favorites/${launches[index].id}`),
  );

  expect(counts).toEqual({ 200: 25, 409: 5 });
  expect((await user.client.get('/account')).data.favorites).toHaveLength(25);
});

test('simultaneous sign-ups with one address create one account', async () => {
  const body = { email: createEmailAddress(), password: PASSWORD };
  const counts = await sendConcurrently(
    () => undefined,
    (client) => client.post('/auth/sign-up', body),
  );

  expect(counts).toEqual({ 200: 1, 409: 9, 429: 20 });
});

test('simultaneous assignments leave a push token with one session', async () => {
  const users = [await signUp(), await signUp(), await signUp()];
  const counts = await sendConcurrently(
    (index) => users[index % users.length].token,
    (client) => client.put('/account/push-token', { pushToken: 'shared-device' }),
  );

  expect(counts).toEqual({ 204: 30 });
  const sessions = context.db.selectFrom('sessions').select('user_id');
  expect(await sessions.where('push_token', '=', 'shared-device').execute()).toHaveLength(1);
});

test('writes that race a deletion leave no row and cause no server error', async () => {
  const { id, email, token } = await signUp();
  const counts = await sendConcurrently(
    () => token,
    (client, index) => {
      if (index === 5) return client.delete('/account');
      return index % 4
        ? client.post('/boats', SKIFF_INPUT)
        : client.post('/auth/email-link', { email });
    },
  );

  expect(counts).not.toHaveProperty('500');
  expect(await findTablesContaining(services.databaseUrl, [id, email])).toEqual([]);
});
