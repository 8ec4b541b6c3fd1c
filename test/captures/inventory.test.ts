import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { expect, test } from 'vitest';

import { CAPTURES_DIRECTORY, describeCaptures } from './captures';

/** Captures of endpoints that the server never requests. */
const UNUSED_FEED_PATTERN =
  /^(currents|mdapi|wind|activestations|buoycams|latest_obs|station_table|alerts_types|zone_forecast)|\.spec$/;

describeCaptures('capture inventory', () => {
  test('every capture of a feed in use is named in a test', () => {
    const testSource = readdirSync(__dirname)
      .map((fileName) => readFileSync(path.join(__dirname, fileName), 'utf8'))
      .join('\n');

    const uncoveredFileNames = ['ndbc', 'coops', 'nws']
      .flatMap((provider) => readdirSync(path.join(CAPTURES_DIRECTORY, provider)))
      .filter((fileName) => !UNUSED_FEED_PATTERN.test(fileName) && !testSource.includes(fileName));

    expect(uncoveredFileNames).toEqual([]);
  });
});
