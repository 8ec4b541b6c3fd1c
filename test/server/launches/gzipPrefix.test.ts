import { gunzipSync } from 'node:zlib';

import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createGzipPrefix, finishGzip } from '../../../server/launches/gzipPrefix';

test('a prefix with any suffix decompresses to their concatenation', () => {
  const texts = fc.string({ unit: 'grapheme', size: 'large' });

  fc.assert(
    fc.property(texts, texts, (prefix, suffix) => {
      const body = finishGzip(createGzipPrefix(prefix), suffix);
      expect(gunzipSync(body).toString()).toBe(prefix + suffix);
    }),
  );
});
