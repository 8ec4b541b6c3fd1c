import { distance } from '@turf/distance';
import type { Feature, Point } from 'geojson';

import { MAX_ZOOM } from './camera';
import type { CameraPosition, LaunchPress } from './canvasTypes';
import { findNearest } from './findNearest';
import type { LonLat } from '../../../core/map/basemap';
import { requireDefined } from '../../../core/requireDefined';

type PinProperties = { launchId: string };
type ClusterProperties = { cluster_id: number; point_count: number };
type LaunchFeature = Feature<Point, PinProperties | ClusterProperties>;

type PressAction =
  { type: 'select'; launchIds: string[] } | { type: 'zoom'; camera: CameraPosition };

/** At its expansion zoom, a cluster's parts have only just separated. */
const EXTRA_EXPANSION_ZOOM = 1;

function findNearestFeature({ features, position }: LaunchPress): LaunchFeature {
  const nearest = findNearest(features as LaunchFeature[], ({ geometry }) =>
    distance(geometry, position),
  );
  return requireDefined(nearest, 'pressed map feature');
}

/** A pin is selected. A cluster is zoomed into, or has its launches selected if it never splits. */
export async function resolvePress(press: LaunchPress): Promise<PressAction> {
  const { geometry, properties } = findNearestFeature(press);
  if ('launchId' in properties) return { type: 'select', launchIds: [properties.launchId] };

  const { cluster_id: clusterId, point_count: launchCount } = properties;
  const expansionZoom = await press.source.getClusterExpansionZoom(clusterId);
  if (expansionZoom <= MAX_ZOOM) {
    const center = geometry.coordinates as LonLat;
    return { type: 'zoom', camera: { center, zoom: expansionZoom + EXTRA_EXPANSION_ZOOM } };
  }

  const pins = await press.source.getClusterLeaves(clusterId, launchCount, 0);
  return {
    type: 'select',
    launchIds: pins.map((pin) => (pin.properties as PinProperties).launchId),
  };
}
