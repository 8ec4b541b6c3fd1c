import { Agent } from 'node:http';

import { Client } from 'pg';
import { afterAll, expect, onTestFinished, test, vi } from 'vitest';

import { PASSWORD, SKIFF_INPUT } from '../support/apiClient';
import { readEmailSecrets } from '../support/emailSecrets';
import { spawnServer, startServerProcess } from '../support/serverProcess';
import { startServerInstance, startTestServices } from '../support/testServer';

const services = await startTestServices();
afterAll(() => services.close());

async function startServer() {
  const server = await startServerProcess(services.environment);
  onTestFinished(() => server.kill('SIGKILL'));
  return server;
}

async function connectToDatabase() {
  const connection = new Client(services.databaseUrl);
  await connection.connect();
  onTestFinished(() => connection.end());
  return connection;
}

test.each([
  [{ SMTP_URL: '' }, /SMTP_URL is not set/],
  [{ CATALOG_PATH: 'package.json' }, /CATALOG_PATH is not a readable catalog file/],
  [
    { DATABASE_URL: services.databaseUrl.replace('_test_', '_missing_') },
    /DATABASE_URL.*does not exist/,
  ],
])('an invalid setting ends the process with one line (%#)', async (overrides, expected) => {
  const server = spawnServer({ ...services.environment, ...overrides });

  expect(await server.exitCode).toBe(1);
  expect(server.getOutput().trim().split('\n')).toEqual([expect.stringMatching(expected)]);
});

test('SIGTERM lets a request in progress finish, then exits with code 0', async () => {
  const server = await startServer();
  const { id, client } = await server.signUp();
  const connection = await connectToDatabase();
  await connection.query('begin');
  await connection.query('select from users where id = $1 for update', [id]);
  // Like a reverse proxy, this agent never closes an idle connection itself.
  const httpAgent = new Agent({ keepAlive: true });
  const blockedResponse = client.post('/boats', SKIFF_INPUT, { httpAgent });
  const waitersQuery = 'select from pg_locks where pg_backend_pid() = any(pg_blocking_pids(pid))';
  await vi.waitUntil(async () => (await connection.query(waitersQuery)).rowCount, 10_000);

  const exitCode = server.kill('SIGTERM');
  await server.waitForOutput(/shutting down/);
  await connection.query('commit');

  expect((await blockedResponse).status).toBe(201);
  expect(await exitCode).toBe(0);
});

test('every acknowledged write survives SIGKILL', async () => {
  const server = await startServer();
  const { token, client } = await server.signUp();
  const requests = Array.from({ length: 10 }, () => client.post('/boats', SKIFF_INPUT));
  await Promise.any(requests);
  await server.kill('SIGKILL');
  const acknowledgedBoats = (await Promise.allSettled(requests)).flatMap((result) =>
    result.status === 'fulfilled' ? [result.value.data] : [],
  );

  const replacement = await startServerInstance(services);
  onTestFinished(replacement.close);
  const { data } = await replacement.createClient(token).get('/boats');
  expect(data.boats).toEqual(expect.arrayContaining(acknowledgedBoats));
});

test('the log holds no token, password, code, email address or position', async () => {
  const server = await startServer();
  const { email, token, client } = await server.signUp();
  await client.post('/auth/password-reset', { email });
  const secrets = await readEmailSecrets(services.inbox, email);
  await client.get('/reset-password', { params: { token: secrets.token } });
  await client.get('/launches', { params: { q: 'lighthouse', lat: 29.91234, lon: -81.30987 } });
  await client.put('/favorites/fl-vilano-ramp');
  await client.post('/auth/email-link/confirm', { email, code: secrets.code });
  // The resulting PostgreSQL error quotes the whole rejected row.
  const connection = await connectToDatabase();
  await connection.query("alter table users add check (email not like 'rejected-%')");
  await client.post('/auth/sign-up', { email: `rejected-${email}`, password: PASSWORD });
  await server.kill('SIGTERM');

  const log = server.getOutput();
  const positions = ['29.91234', '81.30987', 'lighthouse', 'vilano'];
  const privateValues = [email, PASSWORD, token, secrets.token, secrets.code, ...positions];
  expect(log).toContain('violates check constraint');
  expect(privateValues.filter((value) => log.includes(value))).toEqual([]);
});
