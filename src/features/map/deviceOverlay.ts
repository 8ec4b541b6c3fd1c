import { points } from '@turf/helpers';

import type { Overlay } from './canvasTypes';
import type { Coordinates } from '../../../core/schemas/primitives';
import type { Palette } from '../../theme/palettes';

const SOURCE_ID = 'device';

export function createDeviceOverlay(position: Coordinates | null, colors: Palette): Overlay {
  return {
    id: SOURCE_ID,
    source: { data: points(position ? [[position.lon, position.lat]] : []) },
    layers: [
      {
        id: 'deviceHalo',
        type: 'circle',
        source: SOURCE_ID,
        paint: { 'circle-radius': 26, 'circle-color': colors.accent, 'circle-opacity': 0.2 },
      },
      {
        id: 'deviceDot',
        type: 'circle',
        source: SOURCE_ID,
        paint: {
          'circle-radius': 7,
          'circle-color': colors.accent,
          'circle-stroke-color': colors.onAccent,
          'circle-stroke-width': 3,
        },
      },
    ],
  };
}
