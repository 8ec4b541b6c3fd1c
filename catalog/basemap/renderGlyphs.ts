import { readFile } from 'node:fs/promises';
import { promisify } from 'node:util';

import fontnik from 'fontnik';

/**
 * Returns the label font's Latin-1 range as a MapLibre glyph file. There is only one file because
 * Android renames bundled assets, which breaks a `{fontstack}/{range}` URL template.
 */
export async function renderGlyphs(): Promise<Buffer> {
  const font = await readFile(
    require.resolve('@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf'),
  );
  return promisify(fontnik.range)({ font, start: 0, end: 255 });
}
