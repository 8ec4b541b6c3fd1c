import { expect } from './fixtures';
import { HOUR_MS, MINUTE_MS } from '../../../core/time/durations';
import { runTripTask } from '../../../dev/server/runTripTask';
import { createEmailAddress, PASSWORD, SKIFF_INPUT } from '../../support/apiClient';

const BACKDROP_POINT = { x: 10, y: 40 };
const BOATS = [SKIFF_INPUT, { name: 'Second Wind', lengthFt: 24, hull: 'center_console' }];

/** Earlier screens of the stack stay in the DOM, hidden. */
export function getVisibleElement(page, testId: string) {
  return page.getByTestId(testId).filter({ visible: true }).first();
}

async function clickElements(page, ...testIds: string[]) {
  for (const testId of testIds) await getVisibleElement(page, testId).click();
}

/**
 * Together, these flows open every screen and sheet. At each one they call
 * `inspect(name, testId)`, where `testId` identifies an element that shows once it has loaded.
 */
export const SCREEN_FLOWS = {
  async 'sign-in'({ page }, inspect) {
    await page.goto('/');
    await inspect('Welcome', 'welcome.screen');
    await clickElements(page, 'welcome.signIn', 'signIn.submit');
    await inspect('Sign in with errors', 'signIn.email.error');
    await clickElements(page, 'signIn.forgotPassword');
    await inspect('Forgot password', 'emailRequest.email');
    await clickElements(page, 'header.back', 'signIn.emailLink');
    await getVisibleElement(page, 'emailRequest.email').fill('skipper@example.com');
    await clickElements(page, 'emailRequest.submit');
    await inspect('Email code', 'emailCode.code');
    await page.goto('/reset-password?token=unknown');
    await inspect('Reset password', 'resetPassword.password');
    await page.goto('/email-link?token=unknown');
    await inspect('Email link', 'emailLink.submit');
    await clickElements(page, 'emailLink.submit');
    await inspect('Invalid link', 'invalidLink');
  },

  async onboarding({ page }, inspect) {
    await page.goto('/sign-up');
    await inspect('Sign up', 'signUp.screen');
    await page.getByTestId('signUp.email').fill(createEmailAddress());
    await page.getByTestId('signUp.password').fill(PASSWORD);
    await clickElements(page, 'signUp.submit');
    await inspect('Onboarding launch', 'onboarding.launch');
    await clickElements(page, 'onboarding.findLaunch');
    await page.getByTestId('search.input').fill('zzzzqq');
    await inspect('Search without a match', 'search.noMatch');
    await page.getByTestId('search.input').fill('st augstine');
    await inspect('Search results', 'search.result.fl-vilano-ramp');
    await clickElements(page, 'search.result.fl-vilano-ramp');
    await inspect('Onboarding boat', 'onboarding.boat');
    await clickElements(page, 'onboarding.skip');
    await inspect('Today without a boat', 'today.noBoat');
  },

  async today({ page, backend, signIn, advanceTime }, inspect) {
    backend.noaa.setScenario('typical');
    backend.noaa.setObservations({ windKt: 8, gustKt: 11, waveFt: 2.3 });
    backend.noaa.issueAlert({
      event: 'Small Craft Advisory',
      onset: backend.clock.now() + 20 * HOUR_MS,
      ends: backend.clock.now() + 38 * HOUR_MS,
    });
    await signIn({ boats: BOATS, launchIds: ['md-truxtun-park', 'fl-vilano-ramp'] });
    await inspect('Today', 'today.headline');
    for (const [name, buttonId, sheetId] of [
      ['Why', 'today.card.st-augustine-nearshore', 'why.sheet'],
      ['Warning', 'today.warning', 'warning.sheet'],
      ['Launch picker', 'today.launchPicker', 'launchPicker.sheet'],
      ['Boat picker', 'today.boatPicker', 'boatPicker.sheet'],
    ]) {
      await clickElements(page, buttonId);
      await inspect(name, sheetId);
      await page.mouse.click(BACKDROP_POINT.x, BACKDROP_POINT.y);
      await expect(page.getByTestId(sheetId)).toBeHidden();
    }
    await page.route(`${backend.apiUrl}/**`, (route) => route.abort());
    await advanceTime(20 * MINUTE_MS);
    await inspect('Today stale', 'today.stale');
    await advanceTime(3 * HOUR_MS);
    await expect(page.getByTestId('today.headline.title')).toContainText('Unknown');
    await inspect('Today unknown', 'today.stale');
    await clickElements(page, 'today.launchPicker', 'launchPicker.launch.md-truxtun-park');
    await expect(page.getByTestId('launchPicker.sheet')).toBeHidden();
    await inspect('Today without a connection', 'today.error');
  },

  async 'boats and account'({ page, signIn }, inspect) {
    await signIn({ boats: BOATS, launchIds: [] });
    await inspect('Today without a launch', 'today.empty');
    await clickElements(page, 'tab.Boats');
    await inspect('Boats', 'boats.screen');
    await clickElements(page, 'boats.add', 'boatForm.save');
    await inspect('Boat form with errors', 'boatForm.length.error');
    await clickElements(page, 'boatForm.cancel', 'tab.Account');
    await inspect('Account', 'account.screen');
    for (const [name, buttonId, screenId] of [
      ['Paywall', 'account.plan', 'paywall.subscribe'],
      ['Privacy', 'account.privacy', 'privacy.screen'],
      ['Credits', 'account.credits', 'credits.screen'],
      ['Delete account', 'account.delete', 'deleteAccount.submit'],
    ]) {
      await clickElements(page, buttonId);
      await inspect(name, screenId);
      await clickElements(page, 'header.back');
    }
  },

  async map({ page, signIn }, inspect) {
    await signIn({ path: '/map', launchIds: ['fl-usina-ramp'] });
    await expect(page.getByTestId('map.summary')).toBeAttached();
    await inspect('Map', 'map.search');
    // The map is centered on the saved launch.
    await page.getByTestId('map.canvas').click();
    await inspect('Pin sheet', 'map.sheet');
  },

  async subscriber({ page, backend, signIn, advanceTime }, inspect) {
    backend.noaa.setScenario('typical');
    await signIn({ receipt: backend.store.createPurchase('monthly') });
    await clickElements(page, 'today.shortcut.outlook', 'outlook.row');
    await inspect('Outlook', 'outlook.reason');
    await clickElements(
      page,
      'launch.tab.route',
      'route.add.st-augustine-tolomato',
      'route.add.st-augustine-nearshore',
      'route.save',
    );
    await inspect('Route Check', 'route.saved');
    await clickElements(page, 'launch.tab.camera');
    await inspect('Camera', 'camera.frame');
    await clickElements(page, 'launch.tab.today');
    await inspect('Launch Detail', 'launch.startTrip');
    await clickElements(page, 'header.back', 'today.shortcut.trip');
    await inspect('Start trip', 'trip.sheet');
    await clickElements(page, 'trip.start', 'dev.prompt.deny');
    await expect(page.getByTestId('trip.banner')).toBeVisible();
    backend.noaa.setWeather({ windKt: 25 });
    backend.clock.advanceTime(5 * MINUTE_MS);
    await runTripTask(backend.server.context.db);
    await advanceTime(5 * MINUTE_MS);
    await inspect('Trip alert', 'trip.alert');
    await clickElements(page, 'trip.alert.dismiss', 'trip.stop');
    await inspect('Confirmation', 'confirmation');
  },
};
