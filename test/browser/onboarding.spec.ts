import { submitSkiff } from './support/boatForm';
import { expect, test } from './support/fixtures';
import { submitCredentials } from './support/signInForm';

test.beforeEach(async ({ page }) => {
  await page.goto('/');
  await submitCredentials(page, 'signUp', { email: 'ann@example.com', password: 'following seas' });
});

test('Check 1: a new account sees an empty Today that links to Launch Search', async ({ page }) => {
  await page.getByRole('button', { name: 'Skip for now' }).click();
  await expect(page.getByTestId('today.empty')).toBeVisible();

  await page.getByTestId('today.empty.action').click();
  await expect(page.getByTestId('search.screen')).toBeVisible();
});

test('onboarding ends on a Today with verdicts', async ({ page }) => {
  await page.getByRole('button', { name: 'Find a launch' }).click();
  await page.getByTestId('search.input').fill('vilano');
  await page.getByRole('button', { name: /^Vilano Ramp/ }).click();
  await submitSkiff(page, { name: 'Mudminnow', length: '16 ft' });
  await page.getByRole('button', { name: 'I understand' }).click();

  await expect(page.getByTestId('today.launchPicker')).toContainText('Vilano Ramp');
  await expect(page.getByTestId('today.boatPicker')).toContainText('Mudminnow');
  await expect(page.getByTestId('today.card.st-augustine-nearshore.verdict')).toContainText('Go');
});
