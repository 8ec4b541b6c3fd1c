import type { FilterSpecification } from '@maplibre/maplibre-gl-style-spec';
import { featureCollection, point } from '@turf/helpers';

import { LABEL_FONT } from './basemapStyle';
import { MAX_ZOOM } from './camera';
import type { Overlay } from './canvasTypes';
import { PIN_IMAGE_SCALE, PIN_SIZE } from './pinSize';
import { toMapLabel } from '../../../core/map/toMapLabel';
import type { LaunchSummary } from '../../../core/schemas/launch';
import { type Palette, type PaletteName, PALETTES } from '../../theme/palettes';

export const LAUNCH_SOURCE_ID = 'launches';

const CLUSTER_RADIUS = 40;
const NAME_FONT_SIZE = 12;
/** A name that touches its own pin, including the pin's 2 dp of padding, is not drawn. */
const NAME_OFFSET = PIN_SIZE / 2 + 3;
const IS_CLUSTER: FilterSpecification = ['has', 'point_count'];
const IS_PIN: FilterSpecification = ['has', 'launchId'];

function createPinLayers(paletteName: PaletteName): Overlay['layers'] {
  const colors = PALETTES[paletteName];
  return [
    {
      id: 'pinNames',
      type: 'symbol',
      source: LAUNCH_SOURCE_ID,
      filter: IS_PIN,
      minzoom: 9,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': LABEL_FONT,
        'text-size': NAME_FONT_SIZE,
        'text-max-width': 9,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': NAME_OFFSET / NAME_FONT_SIZE,
        'text-padding': 0,
      },
      paint: { 'text-color': colors.text, 'text-halo-color': colors.card, 'text-halo-width': 1.2 },
    },
    {
      id: 'pins',
      type: 'symbol',
      source: LAUNCH_SOURCE_ID,
      filter: IS_PIN,
      layout: {
        'icon-image': [
          'match',
          ['get', 'kind'],
          'marina',
          `marina-${paletteName}`,
          `ramp-${paletteName}`,
        ],
        'icon-size': 1 / PIN_IMAGE_SCALE,
        'icon-allow-overlap': true,
      },
    },
  ];
}

function createClusterLayers(colors: Palette): Overlay['layers'] {
  return [
    {
      id: 'clusters',
      type: 'circle',
      source: LAUNCH_SOURCE_ID,
      filter: IS_CLUSTER,
      paint: {
        'circle-radius': ['step', ['get', 'point_count'], 14, 10, 15, 100, 18],
        'circle-color': colors.card,
        'circle-stroke-color': colors.accent,
        'circle-stroke-width': 3,
      },
    },
    {
      id: 'clusterCounts',
      type: 'symbol',
      source: LAUNCH_SOURCE_ID,
      filter: IS_CLUSTER,
      layout: {
        'text-field': ['to-string', ['get', 'point_count']],
        'text-font': LABEL_FONT,
        'text-size': 13,
        'text-allow-overlap': true,
        // Circles take no part in label collision, so the count reserves their space.
        'text-padding': 10,
      },
      paint: { 'text-color': colors.text },
    },
  ];
}

export function createLaunchOverlay(launches: LaunchSummary[], paletteName: PaletteName): Overlay {
  const pins = launches.map(({ id, kind, name, lon, lat }) =>
    point([lon, lat], { launchId: id, kind, name: toMapLabel(name) }),
  );
  return {
    id: LAUNCH_SOURCE_ID,
    source: {
      data: featureCollection(pins),
      cluster: true,
      clusterRadius: CLUSTER_RADIUS,
      // Launches that share a site stay clustered, so that no pin hides another.
      clusterMaxZoom: MAX_ZOOM,
    },
    layers: [...createPinLayers(paletteName), ...createClusterLayers(PALETTES[paletteName])],
  };
}
