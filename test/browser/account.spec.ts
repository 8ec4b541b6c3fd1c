import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { submitCredentials } from './support/signInForm';
import { SKIFF_INPUT } from '../support/apiClient';
import { findTablesContaining } from '../support/database';

async function deleteAccount(page: Page) {
  await page.getByTestId('tab.Account').click();
  await page.getByRole('button', { name: 'Delete account' }).click();
  await page.getByLabel('Type DELETE to confirm').fill('DELETE');
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await expect(page.getByTestId('welcome.screen')).toBeVisible();
}

test('Check 11: a deleted account cannot sign in and has no rows', async ({
  backend,
  page,
  signIn,
}) => {
  const user = await signIn();
  await user.client.put('/account/push-token', { pushToken: 'device-push-token' });
  await user.client.post('/auth/email-link', { email: user.email });
  const findUserTables = () =>
    findTablesContaining(backend.databaseUrl, [user.id, user.email, 'device-push-token']);
  expect(await findUserTables()).toEqual(expect.arrayContaining(['public.users', 'public.boats']));

  await deleteAccount(page);
  await submitCredentials(page, 'signIn', user);

  await expect(page.getByText("That email and password don't match.")).toBeVisible();
  expect(await findUserTables()).toEqual([]);
});

test('a link that was mailed before the deletion fails', async ({ backend, page, signIn }) => {
  const user = await signIn();
  await user.client.post('/auth/email-link', { email: user.email });
  const { links } = await backend.mail.waitForMessage(user.email);
  await deleteAccount(page);

  await page.goto(links[0]);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByTestId('invalidLink')).toBeVisible();
});

test('boats, favorites and selections reach a device with empty storage', async ({
  page,
  signIn,
}) => {
  const user = await signIn({
    boats: [SKIFF_INPUT, { name: 'Second Wind', lengthFt: 24, hull: 'center_console' }],
    launchIds: ['fl-vilano-ramp', 'md-truxtun-park'],
    path: '/boats',
  });
  const selectionResponse = page.waitForResponse(
    (response) => response.request().method() === 'PATCH',
  );
  await page.getByRole('radio', { name: /Second Wind/ }).click();
  await selectionResponse;

  await page.addInitScript(() => localStorage.clear());
  await page.goto('/');
  await submitCredentials(page, 'signIn', user);

  await expect(page.getByTestId('today.launchPicker')).toContainText('Truxtun Park');
  await expect(page.getByTestId('today.boatPicker')).toContainText('Second Wind');
});

test('a 401 returns to Welcome with an explanation', async ({ page, signIn }) => {
  const user = await signIn();
  await expect(page.getByTestId('today.headline')).toBeVisible();
  await page.getByTestId('tab.Boats').click();
  await user.client.post('/auth/sign-out', {});

  await page.getByRole('radio', { name: /Mullet/ }).click();
  await expect(page.getByTestId('welcome.sessionExpired')).toContainText('You were signed out');
});
