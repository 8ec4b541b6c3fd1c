import AsyncStorage from '@react-native-async-storage/async-storage';
import { configure } from '@react-native-community/netinfo';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BackHandler, Platform } from 'react-native';

import { pressButton, pressTestId } from './support/actions';
import { advanceTime, openUrl } from './support/device';
import { renderApp, restartApp } from './support/renderApp';
import { VILANO_ACCOUNT } from './support/today';
import { SECOND_MS } from '../../core/time/durations';
import { useRefreshStore } from '../../src/store/conditionsStore';
import { requestConfirmation } from '../../src/store/confirmationStore';
import { setAppearance } from '../../src/store/preferencesStore';
import { PALETTES } from '../../src/theme/palettes';

function openConfirmation() {
  let answer!: Promise<boolean>;
  act(() => {
    answer = requestConfirmation({
      title: 'Delete?',
      message: 'It is permanent.',
      confirmLabel: 'Delete',
    });
  });
  return answer;
}

describe('startup', () => {
  test('recovers on retry after a failed storage read', async () => {
    jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('I/O error'));
    await renderApp({ account: VILANO_ACCOUNT });

    await pressButton('Try again');

    expect(await screen.findByTestId('today.headline')).toBeOnTheScreen();
  });

  test('reports a storage read that hangs for five seconds', async () => {
    jest.mocked(AsyncStorage.getItem).mockReturnValueOnce(new Promise(() => {}));
    await renderApp();

    await advanceTime(5 * SECOND_MS);

    expect(screen.getByText("Ramp Call couldn't start")).toBeOnTheScreen();
  });

  test('restores the appearance', async () => {
    await renderApp({ account: VILANO_ACCOUNT });
    act(() => setAppearance('redNight'));

    await restartApp();

    expect(screen.getByTestId('today.screen')).toHaveStyle({
      backgroundColor: PALETTES.redNight.canvas,
    });
  });

  test('points the reachability probe at the API', async () => {
    await renderApp();

    expect(configure).toHaveBeenCalledWith(
      expect.objectContaining({ reachabilityUrl: 'https://api.example.com/health' }),
    );
  });
});

describe('a render error', () => {
  /** Makes one render throw by briefly removing state that Today reads. */
  async function crashApp() {
    const consoleErrorSpy = jest.mocked(console.error).mockImplementationOnce(() => {});
    const { refreshes } = useRefreshStore.getState();
    await act(async () => useRefreshStore.setState({ refreshes: undefined }));
    useRefreshStore.setState({ refreshes });
    consoleErrorSpy.mockClear();
  }

  test('shows the crash screen, whose retry restores the app', async () => {
    await renderApp({ account: VILANO_ACCOUNT });
    await crashApp();

    await pressButton('Try again');

    expect(await screen.findByTestId('today.headline')).toBeOnTheScreen();
  });

  test('declines a pending confirmation', async () => {
    await renderApp({ account: VILANO_ACCOUNT });
    const answer = openConfirmation();

    await crashApp();

    expect(await answer).toBe(false);
  });
});

describe('confirmation', () => {
  test.each([
    ['confirmation.confirm', 'press', true],
    ['confirmation.cancel', 'press', false],
    ['confirmation', 'requestClose', false],
  ])('%s on %s resolves to %s', async (testId, eventName, expected) => {
    await renderApp();
    const answer = openConfirmation();

    fireEvent(screen.getByTestId(testId), eventName);

    expect(await answer).toBe(expected);
  });

  test('a second request declines the first', async () => {
    await renderApp();
    const firstAnswer = openConfirmation();

    openConfirmation();

    expect(await firstAnswer).toBe(false);
  });
});

test('a sheet closes when a link opens another screen', async () => {
  await renderApp({ account: VILANO_ACCOUNT });
  await pressTestId('today.boatPicker');

  await openUrl('rampcall://privacy');
  await advanceTime(SECOND_MS);

  expect(screen.queryByTestId('boatPicker.sheet')).toBeNull();
});

if (Platform.OS === 'android') {
  test('the back button closes a sheet', async () => {
    await renderApp({ account: VILANO_ACCOUNT });
    const addListenerSpy = jest.spyOn(BackHandler, 'addEventListener');
    await pressTestId('today.boatPicker');
    const [, handleBackPress] = addListenerSpy.mock.lastCall!;

    act(() => void handleBackPress());
    await advanceTime(SECOND_MS);

    expect(screen.queryByTestId('boatPicker.sheet')).toBeNull();
  });
}
