import { lineString, polygon } from '@turf/helpers';
import { polygonSmooth } from '@turf/polygon-smooth';
import { simplify } from '@turf/simplify';
import type { Feature } from 'geojson';

import { joinRing } from './joinRing';
import type { ShoreSegment } from './readSegments';
import { isInDetailedRegion } from './regions';
import { appendToGroup } from '../../core/appendToGroup';
import { type LonLat, SHORE_LEVEL } from '../../core/map/basemap';

/** About 35 m, which removes the stair steps that the source's grid leaves in a shoreline. */
const DETAILED_TOLERANCE_DEGREES = 0.0003;
const COARSE_TOLERANCE_DEGREES = 0.02;
const MIN_RING_LENGTH = 4;
/** Antarctica's outline circles the pole, so it forms no ring. */
const MIN_LATITUDE = -60;

function simplifySegment({ positions }: ShoreSegment): LonLat[] {
  const isDetailed = positions.some(isInDetailedRegion);
  const tolerance = isDetailed ? DETAILED_TOLERANCE_DEGREES : COARSE_TOLERANCE_DEGREES;
  return simplify(lineString(positions), { tolerance, mutate: true }).geometry
    .coordinates as LonLat[];
}

/** Polygons have no holes: the map style paints each level over the one before it. */
export function buildShore(segments: ShoreSegment[]): Feature[] {
  const segmentsByPolygon = new Map<number, ShoreSegment[]>();
  for (const segment of segments) {
    const isAntarctic = segment.positions.some(([, lat]) => lat < MIN_LATITUDE);
    if (isAntarctic || segment.level > SHORE_LEVEL.lakeIsland) continue;
    appendToGroup(segmentsByPolygon, segment.polygonId, segment);
  }

  return [...segmentsByPolygon.values()].flatMap((polygonSegments) => {
    const ring = joinRing(polygonSegments.map(simplifySegment));
    if (ring.length < MIN_RING_LENGTH) return [];
    const outline = polygon([ring], { level: polygonSegments[0]?.level });
    return polygonSmooth(outline, { iterations: 2 }).features;
  });
}
