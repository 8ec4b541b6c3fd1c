import { afterAll, beforeAll, describe, expect, test } from 'vitest';

import { startTestServer, type TestServer } from '../../support/testServer';

let server: TestServer;
beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.close());

describe('GET /launches', () => {
  test('finds a launch by name, with its distance from the given position', async () => {
    const { data } = await server.visitor.get('/launches?q=vilano+ramp&lat=29.9&lon=-81.3');

    expect(data.results[0]).toMatchObject({
      id: 'fl-vilano-ramp',
      distanceMi: expect.closeTo(1, 0),
    });
  });

  test('filters by kind', async () => {
    const { data } = await server.visitor.get('/launches?q=32080&kind=marina');

    expect(new Set(data.results.map(({ kind }) => kind))).toEqual(new Set(['marina']));
  });

  test('rejects a latitude without a longitude', async () => {
    expect((await server.visitor.get('/launches?q=vilano&lat=29.9')).status).toBe(400);
  });
});

describe('GET /launches/:id', () => {
  test('returns the launch with its waterways', async () => {
    expect((await server.visitor.get('/launches/fl-vilano-ramp')).data).toMatchObject({
      name: 'Vilano Ramp',
      timeZone: 'America/New_York',
      waterways: [{ type: 'icw' }, { type: 'river' }, { type: 'nearshore' }],
    });
  });

  test.each(['', '/status', '/tides', '/warnings'])(
    'answers 404 for an unknown ID at %j',
    async (suffix) => {
      expect(await server.visitor.get(`/launches/No%20Such%20Ramp${suffix}`)).toMatchObject({
        status: 404,
        data: { code: 'launch_not_found' },
      });
    },
  );
});

describe('GET /catalog', () => {
  test.each(['gzip', 'identity'])('returns the catalog with encoding %s', async (encoding) => {
    const { data } = await server.visitor.get('/catalog', {
      headers: { 'Accept-Encoding': encoding },
    });

    expect(data).toEqual(server.context.catalog.catalog);
  });

  test('answers 304 to its own ETag', async () => {
    const { etag } = (await server.visitor.get('/catalog')).headers;

    const response = await server.visitor.get('/catalog', { headers: { 'If-None-Match': etag } });

    expect(response).toMatchObject({ status: 304, data: '' });
  });
});
