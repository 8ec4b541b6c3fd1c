import axios from 'axios';

import type { Instant } from '../../core/schemas/primitives';
import { DAY_MS, SECOND_MS } from '../../core/time/durations';

export interface CameraFrame {
  contentType: string;
  body: Buffer;
}

const MAX_FRAME_BYTES = 3_000_000;
const REQUEST_TIMEOUT_MS = 6 * SECOND_MS;
/** A failed camera keeps serving its last picture. */
const MAX_FRAME_AGE_MS = DAY_MS;
/** Excludes SVG, which can hold scripts. */
const IMAGE_TYPE_PATTERN = /^image\/(?:jpeg|png|webp|gif)\b/i;

/** Rejects unless `url` answers with a recent raster image from its own host. */
export async function fetchFrame(url: string, now: Instant): Promise<CameraFrame> {
  const { data, headers } = await axios.get<Buffer>(url, {
    responseType: 'arraybuffer',
    maxContentLength: MAX_FRAME_BYTES,
    maxRedirects: 3,
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
    beforeRedirect: ({ hostname }) => {
      if (hostname !== new URL(url).hostname) throw new Error('Redirect leaves the camera host');
    },
  });

  const contentType = IMAGE_TYPE_PATTERN.exec(String(headers['content-type']))?.[0];
  if (!contentType || data.length === 0) throw new Error('Response body is not an image');
  if (now - Date.parse(headers['last-modified'] as string) > MAX_FRAME_AGE_MS) {
    throw new Error('Last-Modified is over 24 hours old');
  }
  return { contentType, body: data };
}
