import { expect, test } from 'vitest';

import { describeContract } from './describeContract';
import { launchPointSchema } from '../../core/schemas/launch';
import { statusResponseSchema } from '../../core/schemas/status';
import { SKIFF_INPUT } from '../support/apiClient';

const STATUS_PATH = '/launches/md-truxtun-park/status';

describeContract('launches', (api) => {
  test('the catalog is served whole', async () => {
    expect((await api.visitor.get('/catalog')).data).toEqual(api.catalog);
  });

  test('an unchanged catalog answers 304', async () => {
    const { etag } = (await api.visitor.get('/catalog')).headers;
    const response = await api.visitor.get('/catalog', { headers: { 'If-None-Match': etag } });

    expect(response.status).toBe(304);
  });

  test('a launch is served with its waterways', async () => {
    const { data } = await api.visitor.get('/launches/md-truxtun-park');

    expect(launchPointSchema.parse(data).waterways).toMatchObject([
      { type: 'river' },
      { type: 'bay' },
    ]);
  });

  test('the status of an unknown launch is not found', async () => {
    expect(await api.visitor.get('/launches/no-such-launch/status')).toMatchObject({
      status: 404,
      data: { code: 'launch_not_found' },
    });
  });

  test('a visitor gets conditions and no results', async () => {
    const { data } = await api.visitor.get(STATUS_PATH);

    expect(statusResponseSchema.parse(data)).toMatchObject({
      results: [],
      conditions: { launch: { id: 'md-truxtun-park' } },
    });
  });

  test('the active boat gets one result per waterway', async () => {
    const { client } = await api.signUp();
    const { data: boat } = await client.post('/boats', SKIFF_INPUT);

    expect((await client.get(STATUS_PATH)).data.results).toMatchObject([
      { boatId: boat.id, waterwayId: 'annapolis-severn' },
      { boatId: boat.id, waterwayId: 'annapolis-bay' },
    ]);
  });

  test('boatId overrides the active boat', async () => {
    const { client } = await api.signUp();
    await client.post('/boats', SKIFF_INPUT);
    const { data: boat } = await client.post('/boats', SKIFF_INPUT);

    const { data } = await client.get(STATUS_PATH, { params: { boatId: boat.id } });
    expect(data.results[0].boatId).toBe(boat.id);
  });

  test("boatId is rejected without its owner's token", async () => {
    const [owner, otherUser] = [await api.signUp(), await api.signUp()];
    const params = { boatId: (await owner.client.post('/boats', SKIFF_INPUT)).data.id };

    expect((await api.visitor.get(STATUS_PATH, { params })).status).toBe(401);
    expect((await otherUser.client.get(STATUS_PATH, { params })).status).toBe(404);
  });

  test('an invalid token is rejected although the token is optional', async () => {
    expect((await api.createClient('revoked').get(STATUS_PATH)).status).toBe(401);
  });
});
