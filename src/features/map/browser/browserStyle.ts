import { Asset } from 'expo-asset';
import type { StyleSpecification } from 'maplibre-gl';

import glyphs from '../../../../assets/map/glyphs.pbf';
import type { Palette } from '../../../theme/palettes';
import { createBasemapStyle } from '../basemapStyle';
import type { Overlay } from '../canvasTypes';

export const TILE_PROTOCOL = 'mbtiles';
export const TILES_URL = `${TILE_PROTOCOL}://basemap`;

export function createBrowserStyle(colors: Palette, overlays: Overlay[]): StyleSpecification {
  const glyphsUrl = new URL(Asset.fromModule(glyphs).uri, window.location.href).href;
  // maplibre-gl requires both tokens. In the fragment, they do not change the request.
  const urls = { tiles: TILES_URL, glyphs: `${glyphsUrl}#{fontstack}{range}` };

  const style = createBasemapStyle(urls, colors);
  for (const { id, source, layers } of overlays) {
    style.sources[id] = { type: 'geojson', ...source };
    style.layers.push(...layers);
  }
  return style;
}
