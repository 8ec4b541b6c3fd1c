import { featureCollection, point } from '@turf/helpers';

import { LABEL_FONT } from './basemapStyle';
import type { Overlay } from './canvasTypes';
import { toMapLabel } from '../../../core/map/toMapLabel';
import type { Waterway } from '../../../core/schemas/launch';
import type { Palette } from '../../theme/palettes';

const SOURCE_ID = 'waterways';

/** The tiles have no water names, so each waterway is labeled at its on-water point. */
export function createWaterwayOverlay(waterways: Waterway[], colors: Palette): Overlay {
  const labels = waterways.map(({ name, point: { lon, lat } }) =>
    point([lon, lat], { name: toMapLabel(name) }),
  );
  return {
    id: SOURCE_ID,
    source: { data: featureCollection(labels) },
    layers: [
      {
        id: 'waterwayNames',
        type: 'symbol',
        source: SOURCE_ID,
        minzoom: 9,
        layout: {
          'text-field': ['get', 'name'],
          'text-font': LABEL_FONT,
          'text-size': 10,
          'text-transform': 'uppercase',
          'text-letter-spacing': 0.1,
          'text-max-width': 9,
          'text-padding': 6,
        },
        paint: { 'text-color': colors.mapWaterText },
      },
    ],
  };
}
