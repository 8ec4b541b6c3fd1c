import { screen } from '@testing-library/react-native';

import { pressButton } from './support/actions';
import { api } from './support/api';
import { openUrl } from './support/device';
import { renderApp } from './support/renderApp';
import { expectVerdict, VILANO_ACCOUNT } from './support/today';
import { useCatalogStore } from '../../src/store/catalogStore';
import { startVisitorSession } from '../../src/store/sessionStore';

const TRUXTUN_PATH = 'launch/md-truxtun-park';

function getServerFavoriteIds() {
  const [account] = api.state.accountsByEmail.values();
  return account.favorites.map(({ launchId }) => launchId);
}

test('shows verdicts for a launch that is not saved', async () => {
  await renderApp({ account: VILANO_ACCOUNT, path: TRUXTUN_PATH });

  expectVerdict('today.card.annapolis-severn', 'Go');
});

test('opens a saved launch without loading the catalog', async () => {
  await renderApp({ account: VILANO_ACCOUNT, path: 'launch/fl-vilano-ramp' });

  expect(useCatalogStore.getState().index).toBeNull();
});

test('saves the launch', async () => {
  await renderApp({ account: VILANO_ACCOUNT, path: TRUXTUN_PATH });

  await pressButton('Save this launch');

  expect(getServerFavoriteIds()).toEqual(['fl-vilano-ramp', 'md-truxtun-park']);
});

test('removes a saved launch', async () => {
  await renderApp({ account: VILANO_ACCOUNT, path: 'launch/fl-vilano-ramp' });

  await pressButton('Remove from your launches');

  expect(getServerFavoriteIds()).toEqual([]);
});

test('shows a visitor the tide, warnings and a sign-in prompt instead of verdicts', async () => {
  startVisitorSession();

  await renderApp({ path: TRUXTUN_PATH });

  expect(screen.getByTestId('launch.screen')).toHaveTextContent(
    /Sign in for a verdict.*Rising.*No warnings/,
  );
  expect(screen.queryByTestId('today.headline')).toBeNull();
});

test('reports an unknown launch id', async () => {
  await renderApp({ account: VILANO_ACCOUNT, path: 'launch/no-such-ramp' });

  expect(screen.getByText('This launch is no longer listed')).toBeOnTheScreen();
});

test('names the launch while its conditions load', async () => {
  await renderApp({ account: VILANO_ACCOUNT });
  api.pauseResponses();

  await openUrl(`rampcall://${TRUXTUN_PATH}`);

  expect(await screen.findByRole('heading', { name: 'Truxtun Park' })).toBeOnTheScreen();
  expect(screen.getByTestId('today.loading')).toBeOnTheScreen();
});

test('"Try again" recovers from a failed first request', async () => {
  await renderApp({ account: VILANO_ACCOUNT });
  api.setFault('timeout');
  await openUrl(`rampcall://${TRUXTUN_PATH}`);
  api.setFault(null);

  await pressButton('Try again');

  expectVerdict('today.card.annapolis-severn', 'Go');
});
