import { readFileSync } from 'node:fs';
import path from 'node:path';

import { describe } from 'vitest';

import { startFeedHarness } from '../support/feedHarness';

/** The recorded responses are third-party data, kept outside the repository. */
export const CAPTURES_DIRECTORY = process.env.FEED_CAPTURES ?? '';

export const describeCaptures = describe.skipIf(!CAPTURES_DIRECTORY);

export function readCapture(capturePath: string) {
  return readFileSync(path.join(CAPTURES_DIRECTORY, capturePath), 'utf8');
}

/** Serves `responses`, by path prefix, to the production fetchers with the clock at `isoTime`. */
export function replayAt(isoTime: string, responses: Record<string, string>) {
  return startFeedHarness({ time: Date.parse(isoTime), responses });
}
