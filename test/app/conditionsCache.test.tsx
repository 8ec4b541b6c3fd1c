import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';

import { pressButton, pressTestId } from './support/actions';
import { api } from './support/api';
import { advanceTime, resumeApp, setConnected } from './support/device';
import { renderApp, restartApp } from './support/renderApp';
import { expectVerdict, NEARSHORE_CARD, NEARSHORE_ID, VILANO_ACCOUNT } from './support/today';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../core/time/durations';
import { refreshConditions } from '../../src/store/conditionsStore';
import { signOut } from '../../src/store/sessionStore';
import { buildWarning, NOW } from '../support/conditionsFixtures';

const CACHE_KEY = 'ramp-call.conditions';

async function readCache() {
  return JSON.parse((await AsyncStorage.getItem(CACHE_KEY))!);
}

async function readCachedLaunchIds(): Promise<string[]> {
  return (await readCache()).state.entries.map((entry) => entry.conditions.launch.id);
}

/** Moves the wall clock while no timer runs, as when the app is in the background. */
async function resumeAt(time: number) {
  jest.setSystemTime(time);
  await resumeApp();
}

describe('with a cached Go and rougher water on the server', () => {
  beforeEach(async () => {
    await renderApp({ account: VILANO_ACCOUNT });
    api.state.conditions = { observed: { waveFt: 3 } };
  });

  test('a restart shows the cache before any response', async () => {
    api.pauseResponses();

    await restartApp();

    expectVerdict(NEARSHORE_CARD, 'Go');
  });

  test.each([
    ['a restart', restartApp],
    ['a resume', resumeApp],
    ['five minutes', () => advanceTime(5 * MINUTE_MS)],
    ['a pull', () => fireEvent(screen.UNSAFE_getByType(RefreshControl), 'refresh')],
  ])('refreshes after %s', async (_, triggerRefresh) => {
    await triggerRefresh();
    await advanceTime(0);

    expectVerdict(NEARSHORE_CARD, 'No-go');
  });

  test('refreshes when Today regains focus', async () => {
    await pressTestId('tab.Account');

    await pressTestId('tab.Today');

    expectVerdict(NEARSHORE_CARD, 'No-go');
  });

  test('sends no periodic request while another tab is focused', async () => {
    await pressTestId('tab.Account');
    api.requests.length = 0;

    await advanceTime(10 * MINUTE_MS);

    expect(api.requests.filter(({ path }) => path.endsWith('/status'))).toEqual([]);
  });

  test('a response delayed by hours is not treated as fresh', async () => {
    const resumeResponses = api.pauseResponses();
    await resumeApp();
    api.setFault('offline');
    await resumeAt(NOW + 4 * HOUR_MS);

    resumeResponses();
    await advanceTime(0);

    expectVerdict(NEARSHORE_CARD, 'Unknown');
  });
});

describe('with a cached Go and no connection', () => {
  beforeEach(async () => {
    await renderApp({ account: VILANO_ACCOUNT });
    api.setFault('offline');
    await setConnected(false);
  });

  test('the verdict is labeled stale and outlined', () => {
    expect(screen.getByText('Stale — last checked 7:10 am')).toBeOnTheScreen();
    expect(screen.getByTestId(`${NEARSHORE_CARD}.verdict`)).toHaveStyle({
      backgroundColor: 'transparent',
    });
  });

  test('the absence of warnings is dated', () => {
    expect(screen.getByText('No warnings as of 7:10 am')).toBeOnTheScreen();
  });

  test('a reconnect removes the stale label', async () => {
    api.setFault(null);

    await setConnected(true);

    expect(screen.queryByTestId('today.stale')).toBeNull();
  });

  test('a failed refresh is retried within a minute', async () => {
    api.setFault(null);

    await advanceTime(MINUTE_MS);

    expect(screen.queryByTestId('today.stale')).toBeNull();
  });

  test('the verdict turns unknown at three hours while the screen is open', async () => {
    await resumeAt(NOW + 3 * HOUR_MS - MINUTE_MS);
    expectVerdict(NEARSHORE_CARD, 'Go');

    await advanceTime(MINUTE_MS);

    expectVerdict(NEARSHORE_CARD, 'Unknown');
  });

  test('a restart weeks later shows unknown and the date of the check', async () => {
    jest.setSystemTime(NOW + 30 * DAY_MS);

    await restartApp();

    expectVerdict(NEARSHORE_CARD, 'Unknown');
    expect(screen.getByText('Stale — last checked 7:10 am May 15')).toBeOnTheScreen();
  });

  test.each([
    ['in the background', resumeApp],
    ['closed', restartApp],
  ])('a clock set back while the app is %s does not revive an expired Go', async (_, openApp) => {
    await resumeAt(NOW + 4 * HOUR_MS);
    jest.setSystemTime(NOW + 5 * MINUTE_MS);

    await openApp();

    expect(screen.getByTestId('today.error')).toHaveTextContent(/Can't read the water right now/);
  });

  test.each([
    [
      'a reading of the wrong type',
      (conditions) => (conditions.waterways[0].observations.windKt[0].value = '8'),
    ],
    ['no data for a waterway', (conditions) => conditions.waterways.pop()],
  ])('a cache with %s is dropped', async (_, corruptConditions) => {
    const cache = await readCache();
    corruptConditions(cache.state.entries[0].conditions);
    await AsyncStorage.setItem(CACHE_KEY, JSON.stringify(cache));

    await restartApp();

    expect(screen.getByTestId('today.error')).toBeOnTheScreen();
  });
});

test('a connection that stops carrying data labels the cache stale at once', async () => {
  await renderApp({ account: VILANO_ACCOUNT });
  api.setFault('offline');

  await setConnected(true, { isInternetReachable: false });

  expect(screen.getByTestId('today.stale')).toBeOnTheScreen();
});

describe('with both Today and the outlook cached', () => {
  beforeEach(async () => {
    await renderApp({ account: { ...VILANO_ACCOUNT, isPro: true } });
    await pressTestId('today.shortcut.outlook');
  });

  test("Today shows the outlook's newer readings offline", async () => {
    api.state.conditions = { observed: { waveFt: 3 } };
    await resumeApp();
    api.setFault('offline');

    await pressButton('Back');

    expectVerdict(NEARSHORE_CARD, 'No-go');
  });

  test('a new warning on Today drops the outlook', async () => {
    api.state.conditions = { warnings: [buildWarning({ waterwayIds: [NEARSHORE_ID] })] };
    await pressButton('Back');
    api.setFault('offline');

    await pressTestId('today.shortcut.outlook');

    expect(screen.getByTestId('today.error')).toBeOnTheScreen();
  });
});

test('a warning in force stays listed beside an expired cache', async () => {
  api.state.conditions = { warnings: [buildWarning({ waterwayIds: [NEARSHORE_ID] })] };
  await renderApp({ account: VILANO_ACCOUNT });
  api.setFault('offline');

  await resumeAt(NOW + 4 * HOUR_MS);

  expect(screen.getByTestId('today.warning')).toHaveTextContent(/Small Craft Advisory/);
});

test.each([DAY_MS, -DAY_MS])(
  'a device clock off by %i ms does not hide a warning',
  async (offsetMs) => {
    jest.setSystemTime(NOW + offsetMs);
    api.state.conditions = {
      checkedAt: NOW,
      warnings: [buildWarning({ waterwayIds: [NEARSHORE_ID] })],
    };

    await renderApp({ account: VILANO_ACCOUNT });

    expectVerdict(NEARSHORE_CARD, 'No-go');
  },
);

test('browsing many launches evicts them before a favorite', async () => {
  await renderApp({ account: VILANO_ACCOUNT });
  const browsedIds = [...api.state.catalog.launchesById.keys()]
    .filter((id) => id !== 'fl-vilano-ramp')
    .slice(0, 10);

  for (const launchId of browsedIds) await act(() => refreshConditions(launchId));

  expect(await readCachedLaunchIds()).toEqual([
    ...browsedIds.slice(-7).reverse(),
    'fl-vilano-ramp',
  ]);
});

test('sign-out empties the cache, also with a request in flight', async () => {
  await renderApp({ account: VILANO_ACCOUNT });
  const resumeResponses = api.pauseResponses();
  await resumeApp();

  await act(signOut);
  resumeResponses();
  await advanceTime(0);

  expect(await readCachedLaunchIds()).toEqual([]);
});
