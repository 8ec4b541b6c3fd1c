import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { chromium } from '@playwright/test';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { getOutputDirectory } from '../../scripts/directories';
import { findChromium } from '../../scripts/findChromium';
import { serveWebExport } from '../../scripts/serveWebExport';
import { createUser } from '../browser/support/users';
import { startServerProcess } from '../support/serverProcess';
import { startTestServices, type TestServices } from '../support/testServer';

const installDirectory = mkdtempSync(path.join(tmpdir(), 'ramp-call-server-'));
let services: TestServices;
let server: Awaited<ReturnType<typeof startServerProcess>>;
let serverUrl: string;

beforeAll(async () => {
  cpSync(getOutputDirectory('server'), installDirectory, { recursive: true });
  execFileSync('npm', ['ci', '--prefer-offline', '--no-audit'], { cwd: installDirectory });

  services = await startTestServices();
  services.noaa.setScenario('twoFootSeas');
  server = await startServerProcess(services.environment, [path.join(installDirectory, 'main.js')]);
  serverUrl = server.visitor.getUri();
});

afterAll(async () => {
  await server?.kill('SIGTERM');
  await services?.close();
  rmSync(installDirectory, { recursive: true });
});

/** Opens the web export, and forwards the API address that it was built with to the server. */
async function openWebExport() {
  const staticServer = await serveWebExport(getOutputDirectory('web'));
  onTestFinished(staticServer.close);
  const browser = await chromium.launch({ executablePath: findChromium() });
  onTestFinished(() => browser.close());

  const page = await browser.newPage();
  await page.route(
    (url) => url.origin !== staticServer.url,
    async (route) => {
      const { pathname, search } = new URL(route.request().url());
      await route.fulfill({ response: await route.fetch({ url: serverUrl + pathname + search }) });
    },
  );
  onTestFinished(() => page.unrouteAll({ behavior: 'ignoreErrors' }));
  await page.goto(staticServer.url);
  return page;
}

test.each(['expo', 'react-native', 'smtp-server', 'tsx'])('the server installs no %s', (name) => {
  expect(readdirSync(path.join(installDirectory, 'node_modules'))).not.toContain(name);
});

test('the server serves verdicts from outside the checkout', async () => {
  const { client } = await createUser(serverUrl);

  const { data } = await client.get('/launches/fl-vilano-ramp/status');

  expect(data.results).toMatchObject([
    { waterwayId: 'st-augustine-tolomato', verdict: 'go' },
    { waterwayId: 'st-augustine-san-sebastian', verdict: 'go' },
    { waterwayId: 'st-augustine-nearshore', verdict: 'nogo' },
  ]);
});

test('the web export signs in to the server and shows a verdict', async () => {
  const { email, password } = await createUser(serverUrl);
  const page = await openWebExport();

  await page.getByTestId('welcome.signIn').click();
  await page.getByTestId('signIn.email').fill(email);
  await page.getByTestId('signIn.password').fill(password);
  await page.getByTestId('signIn.submit').click();

  const verdict = page.getByTestId('today.card.st-augustine-nearshore.verdict');
  expect(await verdict.textContent()).toContain('No-go');
});
