import { screen, within } from '@testing-library/react-native';
import { AccessibilityInfo, Dimensions, Linking, Modal, Platform } from 'react-native';

import { pressButton, pressTestId } from './support/actions';
import { api } from './support/api';
import { advanceTime, resumeApp } from './support/device';
import { renderApp } from './support/renderApp';
import { VILANO_ACCOUNT } from './support/today';
import { HOUR_MS, SECOND_MS } from '../../core/time/durations';

const announceMock = jest.mocked(AccessibilityInfo.announceForAccessibilityWithOptions);

/** VoiceOver needs an announcement, and TalkBack a live region. */
function expectSpoken(text: RegExp) {
  if (Platform.OS === 'ios') {
    expect(announceMock).toHaveBeenCalledWith(expect.stringMatching(text), { queue: true });
  } else {
    const liveRegions = screen.UNSAFE_getAllByProps({ 'aria-live': 'polite' });
    expect(liveRegions.some((region) => within(region).queryByText(text))).toBe(true);
  }
}

describe('a screen reader', () => {
  test("speaks a field's error", async () => {
    await renderApp({ path: 'sign-in' });

    await pressButton('Sign in');

    expectSpoken(/Enter your password/);
  });

  test('speaks a failed submission', async () => {
    await renderApp({ path: 'email-link?token=valid' });
    api.setFault('offline');

    await pressButton('Sign in');

    expectSpoken(/Can't reach Ramp Call/);
  });

  test('speaks a changed verdict', async () => {
    await renderApp({ account: VILANO_ACCOUNT });
    api.state.conditions = { observed: { waveFt: 2 } };

    await resumeApp();

    expectSpoken(/Go on the Intracoastal/);
  });

  test('speaks the stale label', async () => {
    await renderApp({ account: VILANO_ACCOUNT });
    api.setFault('offline');

    await resumeApp();

    expectSpoken(/Stale — last checked/);
  });

  test('gets no announcement from a covered screen', async () => {
    await renderApp({ account: VILANO_ACCOUNT });
    await pressTestId('tab.Account');
    announceMock.mockClear();

    jest.setSystemTime(Date.now() + 4 * HOUR_MS);
    await resumeApp();

    expect(announceMock).not.toHaveBeenCalled();
  });
});

describe("a form's footer", () => {
  async function renderBoatForm(window: object) {
    Dimensions.set({ window: { ...Dimensions.get('window'), ...window } });
    await renderApp({ account: VILANO_ACCOUNT, path: 'boat' });
    return screen.getByTestId('boatForm.screen.scroll');
  }

  test('is pinned on a phone in portrait', async () => {
    const scrollView = await renderBoatForm({ width: 360, height: 640, fontScale: 1 });

    expect(scrollView).not.toContainElement(screen.getByTestId('boatForm.save'));
  });

  test.each([
    ['in landscape', { width: 844, height: 390, fontScale: 1 }],
    ['with large text', { width: 360, height: 640, fontScale: 2 }],
  ])('scrolls with the fields %s', async (_, window) => {
    const scrollView = await renderBoatForm(window);

    expect(scrollView).toContainElement(screen.getByTestId('boatForm.save'));
  });
});

test('a dialog supports landscape', async () => {
  await renderApp({ account: VILANO_ACCOUNT, path: 'account' });

  await pressTestId('account.signOut');

  expect(screen.UNSAFE_getByType(Modal).props.supportedOrientations).toContain('landscape');
});

test('a cold start opens a link that the system reports after a second', async () => {
  jest
    .mocked(Linking.getInitialURL)
    .mockImplementationOnce(
      () => new Promise((resolve) => setTimeout(() => resolve('rampcall://privacy'), SECOND_MS)),
    );
  await renderApp();

  await advanceTime(SECOND_MS);

  expect(screen.getByTestId('privacy.screen')).toBeOnTheScreen();
});
