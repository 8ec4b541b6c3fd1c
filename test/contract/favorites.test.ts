import { expect, test } from 'vitest';

import { describeContract } from './describeContract';
import catalog from '../../assets/catalog/catalog.json';

const VILANO = 'fl-vilano-ramp';
const TRUXTUN = 'md-truxtun-park';
const SHELBY = 'oh-shelby-street-ramp';
const ALL_LAUNCH_IDS = catalog.launches.map((launch) => launch.id);

describeContract('favorites', (api) => {
  async function signUpWithFavorites(launchIds: string[]) {
    const { client } = await api.signUp();
    for (const launchId of launchIds) await client.put(`/favorites/${launchId}`);
    return client;
  }

  test('a saved launch is listed with its summary', async () => {
    const client = await signUpWithFavorites([VILANO]);
    const { id, kind, name, town, state, lat, lon } =
      catalog.launches[ALL_LAUNCH_IDS.indexOf(VILANO)];

    expect((await client.get('/account')).data.favorites).toEqual([
      {
        launchId: VILANO,
        launchName: 'Vilano Ramp',
        addedAt: expect.any(String),
        launch: { id, kind, name, town, state, lat, lon },
      },
    ]);
  });

  test('saving a launch again only makes it active', async () => {
    const client = await signUpWithFavorites([TRUXTUN, VILANO]);

    expect((await client.put(`/favorites/${TRUXTUN}`)).data).toMatchObject({
      user: { activeLaunchId: TRUXTUN },
      favorites: [{ launchId: TRUXTUN }, { launchId: VILANO }],
    });
  });

  test('an unknown launch is not found', async () => {
    const client = await signUpWithFavorites([]);

    expect(await client.put('/favorites/no-such-launch')).toMatchObject({
      status: 404,
      data: { code: 'launch_not_found' },
    });
  });

  test('removing the active launch activates the next one', async () => {
    const client = await signUpWithFavorites([VILANO, TRUXTUN, SHELBY]);
    await client.patch('/account', { activeLaunchId: TRUXTUN });

    expect((await client.delete(`/favorites/${TRUXTUN}`)).data.user.activeLaunchId).toBe(SHELBY);
  });

  test('removing the only launch leaves none active', async () => {
    const client = await signUpWithFavorites([VILANO]);

    const { data } = await client.delete(`/favorites/${VILANO}`);
    expect(data).toMatchObject({ user: { activeLaunchId: null }, favorites: [] });
  });

  test('removing a launch that is not saved changes nothing', async () => {
    const client = await signUpWithFavorites([VILANO]);
    const { data: account } = await client.get('/account');

    expect((await client.delete(`/favorites/${TRUXTUN}`)).data).toEqual(account);
  });

  test('the 26th launch is rejected', async () => {
    const client = await signUpWithFavorites(ALL_LAUNCH_IDS.slice(0, 25));

    expect(await client.put(`/favorites/${ALL_LAUNCH_IDS[25]}`)).toMatchObject({
      status: 409,
      data: {
        code: 'favorite_limit',
        message: 'You can save up to 25 launches. Remove one first.',
      },
    });
  });

  test('a saved launch can be saved again at the limit', async () => {
    const client = await signUpWithFavorites(ALL_LAUNCH_IDS.slice(0, 25));

    expect((await client.put(`/favorites/${ALL_LAUNCH_IDS[0]}`)).status).toBe(200);
  });
});
