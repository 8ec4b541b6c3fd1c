import { type Bounds, isInBounds, type LonLat } from '../../core/map/basemap';

const DETAILED_REGIONS: Bounds[] = [
  [-126, 24, -66, 50], // Lower 48 states
  [-180, 51, -129, 72], // Alaska
  [-161, 18, -154, 23], // Hawaii
  [-68, 17, -64, 19], // Puerto Rico and the Virgin Islands
];

/** Outside the detailed regions, the map has a coarse shoreline, no rivers and only large cities. */
export function isInDetailedRegion(position: LonLat): boolean {
  return DETAILED_REGIONS.some((bounds) => isInBounds(bounds, position));
}
