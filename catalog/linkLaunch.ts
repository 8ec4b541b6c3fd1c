import { find as findTimeZones } from 'geo-tz';

import { findTideStationId } from './tideStations';
import { getDistanceMi } from '../core/distance';
import { requireDefined } from '../core/requireDefined';
import type { Camera, CatalogLaunch } from '../core/schemas/catalog';
import type { LaunchSummary, Waterway } from '../core/schemas/launch';
import type { Coordinates } from '../core/schemas/primitives';

const MAX_CAMERA_DISTANCE_MI = 25;

export interface WaterwayWithCamera extends Waterway {
  camera?: Camera;
}

export interface UnlinkedLaunch extends LaunchSummary {
  zip: string;
  /** Defaults to the nearest station. */
  tideStationId?: string;
}

function findNearestCamera(
  position: Coordinates,
  waterways: readonly WaterwayWithCamera[],
): Camera | undefined {
  return waterways
    .flatMap(({ camera }) => camera ?? [])
    .sort((a, b) => getDistanceMi(position, a) - getDistanceMi(position, b))
    .find((camera) => getDistanceMi(position, camera) <= MAX_CAMERA_DISTANCE_MI);
}

/** Links `launch` to `waterways` (home waterway first), a time zone, a tide station and a camera. */
export function linkLaunch(
  launch: UnlinkedLaunch,
  waterways: readonly WaterwayWithCamera[],
): CatalogLaunch {
  const { id, lat, lon } = launch;
  const homeWaterway = requireDefined(waterways[0], `home waterway of launch ${id}`);
  return {
    ...launch,
    timeZone: requireDefined(findTimeZones(lat, lon)[0], `time zone of launch ${id}`),
    tideStationId: launch.tideStationId ?? findTideStationId({ lat, lon }, homeWaterway),
    waterwayIds: waterways.map((waterway) => waterway.id),
    camera: findNearestCamera(launch, waterways),
  };
}
