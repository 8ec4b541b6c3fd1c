import type { Locator } from '@playwright/test';

import { submitSkiff } from './support/boatForm';
import { expect, test } from './support/fixtures';
import { SKIFF_INPUT } from '../support/apiClient';

const BOATS = [SKIFF_INPUT, { name: 'Second Wind', lengthFt: 24, hull: 'center_console' }];

async function swipeLeft(row: Locator) {
  const { mouse } = row.page();
  await row.hover();
  const { x, y, height } = (await row.boundingBox())!;
  await mouse.down();
  await mouse.move(x, y + height / 2, { steps: 15 });
  await mouse.up();
}

test('Check 3: a length of 50 shows an error and saves nothing', async ({ page, signIn }) => {
  const user = await signIn({ boats: [], path: '/boats' });
  await page.getByRole('button', { name: 'Add a boat' }).click();
  await submitSkiff(page, { name: 'Too Long', length: '50' });

  await expect(page.getByText('Enter a length between 8 and 40 ft.')).toBeVisible();
  await expect(page.getByLabel('Length in feet')).toHaveValue('50');
  expect((await user.client.get('/boats')).data).toEqual({ boats: [] });
});

test('a swipe deletes a boat after confirmation', async ({ page, signIn }) => {
  const user = await signIn({ boats: BOATS, path: '/boats' });
  await swipeLeft(page.getByRole('radio', { name: /Mullet/ }));
  await page.getByRole('button', { name: 'Delete Mullet' }).click();
  await page.getByTestId('confirmation.confirm').click();

  await expect(page.getByRole('radio', { name: /Second Wind/ })).toBeChecked();
  expect((await user.client.get('/boats')).data.boats).toMatchObject([{ name: 'Second Wind' }]);
});

test('a swipe does not change the active boat', async ({ page, signIn }) => {
  await signIn({ boats: BOATS, path: '/boats' });
  await swipeLeft(page.getByRole('radio', { name: /Second Wind/ }));

  await expect(page.getByRole('button', { name: 'Delete Second Wind' })).toBeVisible();
  await expect(page.getByRole('radio', { name: /Mullet/ })).toBeChecked();
});
