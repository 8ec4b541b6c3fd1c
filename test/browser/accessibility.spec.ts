import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

import { expect, test } from './support/fixtures';
import { getVisibleElement, SCREEN_FLOWS } from './support/screenFlows';

const MIN_TARGET_SIZE = 48;
/** Excludes the development ribbon, which no release has. */
const CONTROL_SELECTOR =
  ':is(a, button, input, [role=button], [role=link], [role=radio], [role=tab]):not([data-testid^="dev."])';

async function listSeriousViolations(page: Page) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

async function listSmallTargets(page: Page) {
  const targets = await page
    .locator(CONTROL_SELECTOR)
    .filter({ visible: true })
    .evaluateAll((elements: HTMLElement[]) =>
      elements.map((element) => ({
        label: element.ariaLabel ?? element.innerText,
        size: Math.min(element.offsetWidth, element.offsetHeight),
      })),
    );
  expect(targets).not.toEqual([]);
  return targets.filter(({ size }) => size < MIN_TARGET_SIZE);
}

for (const [flowName, runFlow] of Object.entries(SCREEN_FLOWS)) {
  test(`the ${flowName} screens are accessible`, async ({ advanceTime, backend, page, signIn }) => {
    test.slow();
    await runFlow({ advanceTime, backend, page, signIn }, async (screenName, testId) => {
      await expect(getVisibleElement(page, testId)).toBeVisible();
      // axe would measure the contrast of a half-finished fade.
      await page.waitForFunction(() =>
        document.getAnimations().every(({ playState }) => playState !== 'running'),
      );
      expect.soft(await listSeriousViolations(page), `axe on ${screenName}`).toEqual([]);
      expect.soft(await listSmallTargets(page), `touch targets on ${screenName}`).toEqual([]);
    });
  });
}
