import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { fillField, pressButton, pressTestId } from './support/actions';
import { api } from './support/api';
import { advanceTime, resumeApp } from './support/device';
import { deviceLocation } from './support/location';
import { renderApp, restartApp } from './support/renderApp';
import { createCatalogIndex } from '../../core/catalog/catalogIndex';
import { MAX_FAVORITE_COUNT } from '../../core/schemas/account';
import { readCatalogFile, writeCatalogFile } from '../../src/services/catalog/catalogFile';
import { selectActiveFavorite, useAccountStore } from '../../src/store/accountStore';
import { useCatalogStore } from '../../src/store/catalogStore';
import { SKIFF } from '../support/conditionsFixtures';

const VILANO = 'fl-vilano-ramp';
const CONCH_HOUSE = 'fl-conch-house-marina';
const TRUXTUN = 'md-truxtun-park';
const NEAR_TRUXTUN = { lat: 38.9601, lon: -76.5102 };
const STARTUP_SYNC_DELAY_MS = 3_000;

const createAccount = (favoriteIds = [VILANO]) => ({ boats: [SKIFF], favoriteIds });
const typeQuery = (query: string) => fillField('Search ramps and marinas', query);
const getResult = (launchId: string) => screen.getByTestId(`search.result.${launchId}`);
const listFavoriteIds = () => useAccountStore.getState().favorites.map(({ launchId }) => launchId);
const listCatalogRequests = () => api.requests.filter(({ path }) => path === '/catalog');

function listResultIds() {
  return screen
    .queryAllByTestId(/^search\.result\./)
    .map(({ props }) => props.testID.split('.')[2]);
}

async function openSearch(favoriteIds?: string[]) {
  await renderApp({ account: createAccount(favoriteIds), path: 'search' });
  await advanceTime(0);
}

async function openAsVisitor(path: string) {
  await renderApp();
  await pressTestId('welcome.browse');
  await restartApp({ path });
}

function setServerLaunches(update) {
  const { catalog } = api.state.catalog;
  api.state.catalog = createCatalogIndex({ ...catalog, launches: update(catalog.launches) });
}

describe('results', () => {
  it('shows name, kind, town and the distance from the active launch', async () => {
    await openSearch();
    await typeQuery('conch house');
    expect(getResult(CONCH_HOUSE)).toHaveTextContent(
      /^Conch House Marina1\.\d miMarina · St\. Augustine, FL/,
    );
  });

  it('filters by kind', async () => {
    await openSearch();
    await typeQuery('32080');
    await pressTestId('search.filter.marina');
    expect(listResultIds()).toContain(CONCH_HOUSE);
    expect(listResultIds()).not.toContain(VILANO);
  });

  it('offers to show all kinds when the filter hides every match', async () => {
    await openSearch();
    await pressTestId('search.filter.marina');
    await typeQuery('vilano');
    await pressButton('Show all');
    expect(listResultIds()).toEqual([VILANO]);
  });

  it('opens the map from the no-match state', async () => {
    await openSearch();
    await typeQuery('zzzz');
    expect(screen.getByText('No ramps or marinas match — try the map.')).toBeVisible();

    await pressButton('Open the map');
    expect(screen.getByTestId('tab.Map')).toBeSelected();
  });

  it('lists saved and nearby launches once the query is cleared', async () => {
    await openSearch();
    await typeQuery('truxtun');
    await pressButton('Clear search');
    expect(screen.getByTestId(`search.favorite.${VILANO}`)).toBeVisible();
    expect(screen.getByText('Near Vilano Ramp')).toBeVisible();
    expect(listResultIds()).toContain(CONCH_HOUSE);
    expect(listResultIds()).not.toContain(VILANO);
  });
});

describe('favorites', () => {
  async function selectTruxtunPark() {
    await typeQuery('truxtun');
    await pressTestId(`search.result.${TRUXTUN}`);
  }

  it('saves and opens a tapped result', async () => {
    await openSearch();
    await selectTruxtunPark();
    expect(screen.getByTestId('launch.screen')).toHaveTextContent(/Truxtun Park/);
    expect(listFavoriteIds()).toEqual([VILANO, TRUXTUN]);
  });

  it('opens a launch at the favorite limit and says that it was not saved', async () => {
    const { launches } = api.state.catalog.catalog;
    await openSearch(launches.slice(0, MAX_FAVORITE_COUNT).map(({ id }) => id));
    await selectTruxtunPark();
    expect(screen.getByTestId('launch.screen')).toBeVisible();
    expect(screen.getByTestId('toast')).toHaveTextContent(/not saved. You already have 25/);
  });

  it('opens a launch offline and says that it was not saved', async () => {
    await openSearch();
    api.setFault('offline');
    await selectTruxtunPark();
    expect(screen.getByTestId('launch.screen')).toBeVisible();
    expect(screen.getByTestId('toast')).toHaveTextContent(/not saved. Can't reach/);
  });

  it('activates a saved launch offline without an error', async () => {
    await openSearch([VILANO, TRUXTUN]);
    api.setFault('offline');
    await selectTruxtunPark();
    expect(selectActiveFavorite(useAccountStore.getState())?.launchId).toBe(TRUXTUN);
    expect(screen.queryByText(/not saved/)).toBeNull();
  });

  it('opens a launch for a visitor without saving or prompting', async () => {
    await openAsVisitor('search');
    await selectTruxtunPark();
    expect(screen.getByTestId('launch.screen')).toBeVisible();
    expect(screen.queryByTestId('confirmation.confirm')).toBeNull();
    expect(api.requests.filter(({ method }) => method === 'PUT')).toEqual([]);
  });

  it('offers sign-in to a visitor who saves a launch', async () => {
    await openAsVisitor(`launch/${TRUXTUN}`);
    await pressTestId('launch.favorite');
    await pressTestId('confirmation.confirm');
    expect(screen.getByTestId('signIn.screen')).toBeVisible();
  });

  it('stays open during onboarding until a save succeeds', async () => {
    await renderApp({ account: createAccount([]), path: 'search?isOnboarding=true' });
    api.setFault('offline');
    await selectTruxtunPark();
    expect(screen.getByTestId('search.screen')).toBeVisible();

    api.setFault(null);
    await selectTruxtunPark();
    expect(screen.queryByTestId('search.screen')).toBeNull();
    expect(listFavoriteIds()).toEqual([TRUXTUN]);
  });

  it('removes a saved launch', async () => {
    await openSearch([VILANO, TRUXTUN]);
    await pressButton('Remove Truxtun Park from saved launches');
    expect(screen.queryByTestId(`search.favorite.${TRUXTUN}`)).toBeNull();
    expect(listFavoriteIds()).toEqual([VILANO]);
  });

  it('keeps a saved launch and says so when its removal fails', async () => {
    await openSearch();
    api.setFault('offline');
    await pressTestId(`search.remove.${VILANO}`);
    expect(screen.getByTestId('toast')).toHaveTextContent(/not removed/);
    expect(listFavoriteIds()).toEqual([VILANO]);
  });

  describe('a favorite that left the catalog', () => {
    beforeEach(async () => {
      await openSearch([VILANO, TRUXTUN]);
      const [account] = api.state.accountsByEmail.values();
      account.favorites[1].launch = null;
      await resumeApp();
    });

    it('is labeled', () => {
      expect(screen.getByTestId(`search.favorite.${TRUXTUN}`)).toHaveTextContent(
        /Truxtun ParkNo longer in our list/,
      );
    });

    it('can be removed', async () => {
      await pressTestId(`search.remove.${TRUXTUN}`);
      expect(listFavoriteIds()).toEqual([VILANO]);
    });
  });
});

describe('location', () => {
  beforeEach(() => {
    deviceLocation.position = NEAR_TRUXTUN;
  });

  it('does not ask for the permission on opening', async () => {
    await openSearch();
    expect(deviceLocation.permission).toBe('undetermined');
  });

  it('lists the launches near the device once the user allows it', async () => {
    await openSearch();
    await pressButton('Use my location');
    expect(listResultIds()[0]).toBe(TRUXTUN);
  });

  it('never sends the position to the server', async () => {
    deviceLocation.permission = 'granted';
    await openSearch();
    await pressTestId(`search.result.${TRUXTUN}`);
    expect(JSON.stringify(api.requests)).not.toMatch(/38\.9|76\.5/);
  });

  it.each([
    ['the permission is refused', { promptAnswer: 'denied' }],
    ['location services are off', { position: null }],
  ])('falls back to the active launch when %s', async (_, overrides) => {
    Object.assign(deviceLocation, overrides);
    await openSearch();
    await pressButton('Use my location');
    expect(screen.getByText(/^Can't get your location/)).toBeVisible();
    expect(screen.getByText('Near Vilano Ramp')).toBeVisible();
  });

  it('opens the settings when the system will not prompt again', async () => {
    deviceLocation.permission = 'denied';
    await openSearch();
    await pressButton('Use my location');
    expect(Linking.openSettings).toHaveBeenCalled();
  });

  it('forgets the position when the permission is revoked in the settings', async () => {
    deviceLocation.permission = 'granted';
    await openSearch();
    deviceLocation.permission = 'denied';
    await resumeApp();
    expect(screen.getByText('Near Vilano Ramp')).toBeVisible();
  });
});

describe('catalog', () => {
  const SERVER_ONLY = 'fl-vilano-fish-camp';

  beforeEach(() => {
    const vilanoRamp = api.state.catalog.launchesById.get(VILANO);
    setServerLaunches(() => [
      vilanoRamp,
      { ...vilanoRamp, id: SERVER_ONLY, name: 'Vilano Fish Camp' },
    ]);
  });

  async function syncFromToday() {
    await renderApp({ account: createAccount() });
    await advanceTime(STARTUP_SYNC_DELAY_MS);
  }

  async function searchAfterRestart() {
    await restartApp({ path: 'search' });
    await typeQuery('vilano');
    return listResultIds();
  }

  it('is neither loaded nor requested for the first paint of Today', async () => {
    await renderApp({ account: createAccount() });
    expect(screen.getByTestId('today.screen')).toBeVisible();
    expect(useCatalogStore.getState().index).toBeNull();
    expect(listCatalogRequests()).toEqual([]);
  });

  it('searches the bundled catalog when the server was never reached', async () => {
    await renderApp({ account: createAccount() });
    api.setFault('offline');
    expect(await searchAfterRestart()).toEqual([VILANO]);
  });

  it("searches the server's catalog offline, though Search was never opened online", async () => {
    await syncFromToday();
    api.setFault('offline');
    expect(await searchAfterRestart()).toEqual([VILANO, SERVER_ONLY]);
  });

  it('sends the stored ETag after a restart', async () => {
    await syncFromToday();
    await searchAfterRestart();
    expect(listCatalogRequests().at(-1)?.headers['if-none-match']).toMatch(/"\w+"/);
  });

  it('keeps the loaded catalog when a 200 response has the stored ETag', async () => {
    await syncFromToday();
    const { index } = useCatalogStore.getState();
    const { adapter } = api;
    api.adapter = (config) => {
      config.headers.delete('If-None-Match');
      return adapter(config);
    };
    await resumeApp();
    expect(useCatalogStore.getState().index).toBe(index);
  });

  it('updates the open results when the catalog changes on the server', async () => {
    await openSearch();
    await typeQuery('vilano');
    setServerLaunches((launches) => launches.filter(({ id }) => id === SERVER_ONLY));
    await resumeApp();
    expect(listResultIds()).toEqual([SERVER_ONLY]);
  });

  it('keeps the stored copy when the server sends an invalid catalog', async () => {
    await syncFromToday();
    setServerLaunches((launches) => [...launches, { id: 'incomplete' }]);
    await resumeApp();
    expect(await searchAfterRestart()).toEqual([VILANO, SERVER_ONLY]);
  });

  describe.each([
    ['truncated', (content: string) => content.slice(0, content.length / 2)],
    ['not JSON', (content: string) => content.slice(1)],
    ['inconsistent', (content: string) => content.replace('"waterwayIds":["', '$&x')],
  ])('with a stored copy that is %s', (_, corrupt) => {
    beforeEach(async () => {
      await syncFromToday();
      await writeCatalogFile(corrupt((await readCatalogFile())!));
    });

    it('falls back to the bundled catalog offline', async () => {
      api.setFault('offline');
      expect(await searchAfterRestart()).toEqual([VILANO]);
    });

    it('downloads the catalog again online', async () => {
      expect(await searchAfterRestart()).toEqual([VILANO, SERVER_ONLY]);
    });
  });
});
