import { lineString } from '@turf/helpers';
import type { Feature } from 'geojson';

import type { Segment } from './readSegments';
import { isInDetailedRegion } from './regions';
import { BORDER_LEVEL } from '../../core/map/basemap';

/**
 * Levels 1 to 4 are permanent rivers, largest first, and 8 and 9 are shipping canals. The others
 * are outlines that the shore file also has, intermittent rivers and irrigation canals.
 */
const RIVER_MIN_ZOOM_BY_LEVEL: Record<number, number> = { 1: 5, 2: 6, 3: 7, 4: 8, 8: 7, 9: 8 };

/** Omits the provinces of Central and South America, which clutter the national view. */
const MIN_STATE_LATITUDE = 17;

export function buildRivers(segments: Segment[]): Feature[] {
  return segments.flatMap(({ level, positions }) => {
    const minZoom = RIVER_MIN_ZOOM_BY_LEVEL[level];
    if (minZoom === undefined || !positions.some(isInDetailedRegion)) return [];
    return lineString(positions, { minZoom });
  });
}

function isShownBorder({ level, positions }: Segment): boolean {
  if (level === BORDER_LEVEL.country) return true;
  return level === BORDER_LEVEL.state && positions.some(([, lat]) => lat > MIN_STATE_LATITUDE);
}

export function buildBorders(segments: Segment[]): Feature[] {
  return segments
    .filter(isShownBorder)
    .map(({ level, positions }) => lineString(positions, { level }));
}
