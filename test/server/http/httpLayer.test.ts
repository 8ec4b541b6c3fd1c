import { afterAll, describe, expect, onTestFinished, test } from 'vitest';

import { startServerInstance, startTestServer } from '../../support/testServer';

const server = await startTestServer();
afterAll(() => server.close());

test('an unknown route answers with an API error', async () => {
  expect(await server.visitor.get('/no-such-route')).toMatchObject({
    status: 404,
    data: { code: 'not_found' },
  });
});

test.each(['PUT', 'PATCH', 'DELETE'])('a CORS preflight allows %s with a token', async (method) => {
  const { headers } = await server.visitor.options('/account', {
    headers: {
      Origin: 'https://app.example.com',
      'Access-Control-Request-Method': method,
      'Access-Control-Request-Headers': 'authorization',
    },
  });

  expect(headers['access-control-allow-methods']).toContain(method);
  expect(headers['access-control-allow-headers']).toBe('authorization');
});

test('a browser on another origin can read a 401 response', async () => {
  expect(await server.visitor.get('/account')).toMatchObject({
    status: 401,
    headers: { 'access-control-allow-origin': '*' },
  });
});

test('user data is not cacheable', async () => {
  const { client } = await server.signUp();

  expect((await client.get('/account')).headers['cache-control']).toBe('no-store');
});

test.each(['application/json', 'application/x-www-form-urlencoded'])(
  'a request with no body is accepted with the content type %s',
  async (contentType) => {
    const { token } = await server.signUp();
    const headers = { authorization: `Bearer ${token}`, 'content-type': contentType };

    const response = await server.app.inject({ method: 'POST', url: '/auth/sign-out', headers });
    expect(response.statusCode).toBe(204);
  },
);

test('the OpenAPI document describes an instant by its wire format', async () => {
  const { paths } = (await server.visitor.get('/openapi.json')).data;
  const { schema } = paths['/boats'].post.responses[201].content['application/json'];

  expect(schema.properties.createdAt).toEqual({ type: 'string', format: 'date-time' });
});

describe('the request limit', () => {
  async function getStatuses(forwardedAddresses: string[], environment = {}) {
    const { visitor, close } = await startServerInstance(server, {
      environment: { REQUESTS_PER_MINUTE: '2', ...environment },
    });
    onTestFinished(close);
    const statuses = [];
    for (const address of forwardedAddresses) {
      const response = await visitor.get('/health', { headers: { 'X-Forwarded-For': address } });
      statuses.push(response.status);
    }
    return statuses;
  }

  const CLIENT_ADDRESSES = ['192.0.2.1', '192.0.2.2', '192.0.2.3'];
  const BEHIND_PROXY = { TRUSTED_PROXIES: '127.0.0.1' };

  test('ignores X-Forwarded-For by default', async () => {
    expect(await getStatuses(CLIENT_ADDRESSES)).toEqual([200, 200, 429]);
  });

  test('counts the clients of a trusted proxy separately', async () => {
    expect(await getStatuses(CLIENT_ADDRESSES, BEHIND_PROXY)).toEqual([200, 200, 200]);
  });

  test('ignores entries that a client sent through a trusted proxy', async () => {
    const forwardedAddresses = CLIENT_ADDRESSES.map((address) => `${address}, 198.51.100.7`);

    expect(await getStatuses(forwardedAddresses, BEHIND_PROXY)).toEqual([200, 200, 429]);
  });
});
