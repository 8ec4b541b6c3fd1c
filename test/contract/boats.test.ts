import { expect, test } from 'vitest';

import { describeContract } from './describeContract';
import { SKIFF_INPUT } from '../support/apiClient';

const BOAT_NOT_FOUND = {
  status: 404,
  data: { code: 'boat_not_found', message: 'That boat is no longer on your account.' },
};

describeContract('boats', (api) => {
  async function signUpWithBoats(boatCount: number) {
    const { client } = await api.signUp();
    const boatIds: string[] = [];
    while (boatIds.length < boatCount) {
      boatIds.push((await client.post('/boats', SKIFF_INPUT)).data.id);
    }
    return { client, boatIds };
  }

  test('an added boat is returned and listed', async () => {
    const { id, client } = await api.signUp();
    const response = await client.post('/boats', SKIFF_INPUT);

    expect(response).toMatchObject({ status: 201, data: { ...SKIFF_INPUT, userId: id } });
    expect((await client.get('/boats')).data).toEqual({ boats: [response.data] });
  });

  test('only the first boat becomes active', async () => {
    const { client, boatIds } = await signUpWithBoats(2);

    expect((await client.get('/account')).data.user.activeBoatId).toBe(boatIds[0]);
  });

  test.each(['16.5', '16,5', '16.5 ft', `16' 6"`])('reads the length %s', async (lengthFt) => {
    const { client } = await api.signUp();

    expect((await client.post('/boats', { ...SKIFF_INPUT, lengthFt })).data.lengthFt).toBe(16.5);
  });

  test.each([7.9, 50, 'long', null])(
    'rejects the length %s and saves nothing',
    async (lengthFt) => {
      const { client } = await api.signUp();

      expect(await client.post('/boats', { ...SKIFF_INPUT, lengthFt })).toMatchObject({
        status: 400,
        data: { field: 'lengthFt', message: 'Enter a length between 8 and 40 ft.' },
      });
      expect((await client.get('/boats')).data.boats).toEqual([]);
    },
  );

  test.each(['🎣'.repeat(40), `<b>"Reel" Time</b> \\ O'Day; --`])(
    'keeps the name %s',
    async (name) => {
      const { client } = await api.signUp();
      await client.post('/boats', { ...SKIFF_INPUT, name });

      expect((await client.get('/boats')).data.boats[0].name).toBe(name);
    },
  );

  test('an update changes one boat and keeps the order', async () => {
    const { client, boatIds } = await signUpWithBoats(2);
    const pontoon = { name: 'Party Barge', lengthFt: 22, hull: 'pontoon' };
    await client.put(`/boats/${boatIds[0]}`, pontoon);

    expect((await client.get('/boats')).data.boats).toMatchObject([
      { id: boatIds[0], ...pontoon },
      { id: boatIds[1], ...SKIFF_INPUT },
    ]);
  });

  test.each([
    { activeIndex: 1, deletedIndex: 1, expectedIndex: 2 },
    { activeIndex: 2, deletedIndex: 2, expectedIndex: 0 },
    { activeIndex: 2, deletedIndex: 0, expectedIndex: 2 },
  ])(
    'deleting boat $deletedIndex of 3 while $activeIndex is active leaves $expectedIndex active',
    async ({ activeIndex, deletedIndex, expectedIndex }) => {
      const { client, boatIds } = await signUpWithBoats(3);
      await client.patch('/account', { activeBoatId: boatIds[activeIndex] });

      const { data } = await client.delete(`/boats/${boatIds[deletedIndex]}`);
      expect(data.user.activeBoatId).toBe(boatIds[expectedIndex]);
    },
  );

  test('deleting the only boat leaves none active', async () => {
    const { client, boatIds } = await signUpWithBoats(1);

    const { data } = await client.delete(`/boats/${boatIds[0]}`);
    expect(data).toMatchObject({ user: { activeBoatId: null }, boats: [] });
  });

  test("another user's boat is not found", async () => {
    const [boatId] = (await signUpWithBoats(1)).boatIds;
    const { client } = await api.signUp();

    expect(await client.put(`/boats/${boatId}`, SKIFF_INPUT)).toMatchObject(BOAT_NOT_FOUND);
    expect(await client.delete(`/boats/${boatId}`)).toMatchObject(BOAT_NOT_FOUND);
    expect(await client.patch('/account', { activeBoatId: boatId })).toMatchObject(BOAT_NOT_FOUND);
  });

  test('the 11th boat is rejected', async () => {
    const { client } = await signUpWithBoats(10);

    expect(await client.post('/boats', SKIFF_INPUT)).toMatchObject({
      status: 409,
      data: {
        code: 'boat_limit',
        message: 'You can keep up to 10 boats. Delete one to add another.',
      },
    });
  });
});
