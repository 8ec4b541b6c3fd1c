import { readFileSync } from 'node:fs';
import path from 'node:path';

import type { Page } from '@playwright/test';
import { PNG } from 'pngjs';

import { expect, test } from './support/fixtures';
import catalog from '../../assets/catalog/catalog.json';
import { PIN_IMAGE_SCALE, PIN_SIZE } from '../../src/features/map/pinSize';
import { PALETTES } from '../../src/theme/palettes';

const PIN_DIRECTORY = path.join(__dirname, '../../assets/map/pins');
const PIN_NAMES = ['ramp-light', 'marina-light', 'ramp-dark', 'marina-dark'];
/** The mean difference per color channel, out of 255, that scaling a pin's image may cause. */
const MAX_PIN_DIFFERENCE = 25;

// The camera then moves at once, so no assertion sees it midway.
test.use({ reducedMotion: 'reduce' });

function getPixel({ data, width }: PNG, x: number, y: number): number[] {
  const offset = (y * width + x) * 4;
  return [...data.subarray(offset, offset + 4)];
}

/** Compares `capture` with the opaque pixels of a pin's image file. */
function measurePinDifference(capture: PNG, pinName: string) {
  const pin = PNG.sync.read(readFileSync(path.join(PIN_DIRECTORY, `${pinName}.png`)));
  const differences = [];
  for (let y = 0; y < PIN_SIZE; y++) {
    for (let x = 0; x < PIN_SIZE; x++) {
      const expected = getPixel(pin, x * PIN_IMAGE_SCALE + 1, y * PIN_IMAGE_SCALE + 1);
      if (expected.pop() !== 255) continue;
      const actual = getPixel(capture, x, y);
      differences.push(...expected.map((value, channel) => Math.abs(value - actual[channel])));
    }
  }
  return differences.reduce((sum, difference) => sum + difference) / differences.length;
}

/** Returns a screenshot of the square of `size` px at the center of the map. */
async function captureCenter(page: Page, size: number) {
  const { x, y, width, height } = (await page.getByTestId('map.canvas').boundingBox())!;
  const clip = { x: x + (width - size) / 2, y: y + (height - size) / 2, width: size, height: size };
  return PNG.sync.read(await page.screenshot({ clip }));
}

async function findCenterPins(page: Page) {
  const capture = await captureCenter(page, PIN_SIZE);
  return PIN_NAMES.filter((name) => measurePinDifference(capture, name) < MAX_PIN_DIFFERENCE);
}

async function readCenterColor(page: Page) {
  const { data } = await captureCenter(page, 2);
  return `#${data.toString('hex', 0, 3)}`;
}

async function countVisibleLaunches(page: Page) {
  const counts = (await page.getByTestId('map.summary').innerText()).match(/\d+/g) ?? [];
  return counts.reduce((sum, count) => sum + Number(count), 0);
}

async function tapRepeatedly(page: Page, testId: string, tapCount: number) {
  for (let count = 0; count < tapCount; count++) await page.getByTestId(testId).tap();
}

async function openMapAsVisitor(page: Page, position?: { lat: number; lon: number }) {
  if (position) {
    await page.context().grantPermissions(['geolocation']);
    await page.context().setGeolocation({ latitude: position.lat, longitude: position.lon });
  }
  await page.goto('/');
  await page.getByTestId('welcome.browse').tap();
  await page.getByTestId('tab.Map').tap();
}

test('Check 2: a marina is drawn with the anchor pin, which opens its sheet', async ({
  page,
  signIn,
}) => {
  await signIn({ launchIds: ['fl-conch-house-marina'], path: '/map' });
  await tapRepeatedly(page, 'map.zoomIn', 3);
  await expect.poll(() => findCenterPins(page)).toEqual(['marina-light']);

  await page.getByTestId('map.canvas').tap();

  await expect(page.getByTestId('map.sheet')).toContainText('Conch House');
  await expect(page.getByTestId('map.sheet')).toContainText('Marina · St. Augustine, FL');
});

test('a visitor at a ramp taps its pin and opens the launch', async ({ page }) => {
  await openMapAsVisitor(
    page,
    catalog.launches.find(({ id }) => id === 'md-sandy-point-state-park'),
  );
  await page.getByTestId('map.summary').waitFor();
  await expect.poll(() => findCenterPins(page)).toEqual(['ramp-light']);

  await page.getByTestId('map.canvas').tap();
  await page.getByTestId('map.sheet.open').tap();

  await expect(page.getByTestId('launch.screen')).toContainText('Sandy Point');
});

test('the pins follow a change to dark mode', async ({ page, signIn }) => {
  await signIn({ launchIds: ['md-sandy-point-state-park'], path: '/map' });
  await page.getByTestId('map.summary').waitFor();

  await page.emulateMedia({ colorScheme: 'dark' });

  await expect.poll(() => findCenterPins(page)).toEqual(['ramp-dark']);
});

test('a tap on a cluster zooms in', async ({ page, signIn }) => {
  // This marina forms a cluster with the ramp next to it.
  await signIn({ launchIds: ['fl-conch-house-marina'], path: '/map' });
  const harborLaunchCount = await countVisibleLaunches(page);

  await page.getByTestId('map.canvas').tap();

  await expect.poll(() => countVisibleLaunches(page)).toBeLessThan(harborLaunchCount);
  await expect(page.getByTestId('map.sheet')).toBeHidden();
});

test('the national view is drawn from the bundled tiles alone', async ({
  page,
  backend,
  baseURL,
}) => {
  const origins = new Set<string>();
  page.context().on('request', (request) => origins.add(new URL(request.url()).origin));

  await openMapAsVisitor(page);
  await page.getByTestId('map.summary').waitFor();

  await expect.poll(() => readCenterColor(page)).toBe(PALETTES.light.mapLand);
  await expect(page.getByText('Location off — search instead.')).toBeVisible();
  expect([baseURL, backend.apiUrl, backend.controlUrl]).toEqual(
    expect.arrayContaining([...origins]),
  );
});

test('a failed download of the tiles can be retried', async ({ page }) => {
  await page.route(/\.mbtiles/, (route) => route.fulfill({ status: 503 }), { times: 1 });
  await openMapAsVisitor(page);

  await page.getByTestId('map.failure').getByRole('button', { name: 'Try again' }).tap();

  await expect.poll(() => readCenterColor(page)).toBe(PALETTES.light.mapLand);
});
