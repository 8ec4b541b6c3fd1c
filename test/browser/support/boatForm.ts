import type { Page } from '@playwright/test';

export async function submitSkiff(page: Page, { name, length }: { name: string; length: string }) {
  await page.getByTestId('boatForm.name').fill(name);
  await page.getByTestId('boatForm.length').fill(length);
  await page.getByTestId('boatForm.hull.skiff').click();
  await page.getByTestId('boatForm.save').click();
}
