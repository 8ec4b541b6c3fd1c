import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { afterEach, beforeEach, expect, test } from 'vitest';

import { type FakeNoaa, startFakeNoaa } from '../../../dev/noaa/startFakeNoaa';

let noaa: FakeNoaa;
beforeEach(async () => {
  noaa = await startFakeNoaa({ clock: Date });
});
afterEach(() => noaa.close());

function checkLaunch(launchId: string) {
  const env = { ...process.env, ...noaa.environment, CONTACT_EMAIL: 'operator@example.com' };
  const args = ['--import', 'tsx', 'scripts/checkLaunch.ts', launchId];
  return promisify(execFile)(process.execPath, args, { env });
}

test('prints each request and the values that it gave', async () => {
  noaa.setWeather({ windKt: 14 });

  const { stdout } = await checkLaunch('fl-vilano-ramp');

  expect(stdout).toContain('ok      observations SAUF1');
  expect(stdout).toContain('observed windKt: 14.0 (SAUF1');
});

test('names a failed request and exits with status 1', async () => {
  noaa.setFault('coops', 'down');

  await expect(checkLaunch('fl-vilano-ramp')).rejects.toMatchObject({
    code: 1,
    stdout: expect.stringMatching(/FAILED {2}tides \d+: .*503/),
  });
});
