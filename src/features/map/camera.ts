import type { CameraPosition } from './canvasTypes';
import { CAMERA_BOUNDS, isInBounds, type LonLat } from '../../../core/map/basemap';
import type { Coordinates } from '../../../core/schemas/primitives';

export const MIN_ZOOM = 1.5;
export const MAX_ZOOM = 14;
export const CAMERA_ANIMATION_MS = 300;

/** About 8 miles across a phone. */
const HARBOR_ZOOM = 11;

const NATION_CENTER: LonLat = [-96, 38];
/** The size of the lower 48 states at zoom 0, in dp, with room for the coastal clusters. */
const NATION_SIZE = { width: 92, height: 80 };

/** Returns null for a position outside the area that the map covers. */
export function getHarborCamera(position: Coordinates | null): CameraPosition | null {
  if (!position) return null;
  const center: LonLat = [position.lon, position.lat];
  return isInBounds(CAMERA_BOUNDS, center) ? { center, zoom: HARBOR_ZOOM } : null;
}

export function getNationCamera(window: { width: number; height: number }): CameraPosition {
  const scale = Math.min(window.width / NATION_SIZE.width, window.height / NATION_SIZE.height);
  return { center: NATION_CENTER, zoom: Math.log2(scale) };
}

function clampValue(value: number, min: number, max: number): number {
  return Math.min(Math.max(value, min), max);
}

export function constrainCamera({ center: [lon, lat], zoom }: CameraPosition): CameraPosition {
  const [west, south, east, north] = CAMERA_BOUNDS;
  return {
    center: [clampValue(lon, west, east), clampValue(lat, south, north)],
    zoom: clampValue(zoom, MIN_ZOOM, MAX_ZOOM),
  };
}
