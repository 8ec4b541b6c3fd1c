import { getBoundsAround, sortWithinRadius } from './geometry';
import type { PolygonIndex, RegionMatch } from './polygonIndex';
import type { Shoreline } from './shoreline';
import type { ZoneWater } from './zoneWaters';
import type { Coordinates } from '../../../core/schemas/primitives';

interface Grid {
  linesPerDegree: number;
  /** The least distance from the zone's edge. */
  clearanceKm: number;
  searchRadiusKm: number;
}

/** The width of a forecast cell, so that the point's cell has no land in it. */
const OPEN_CLEARANCE_KM = 2.5;

const OPEN_GRID: Grid = { linesPerDegree: 25, clearanceKm: OPEN_CLEARANCE_KM, searchRadiusKm: 10 };
const CONFINED_GRIDS: Grid[] = [
  { linesPerDegree: 50, clearanceKm: 1, searchRadiusKm: 8 },
  { linesPerDegree: 100, clearanceKm: 0.3, searchRadiusKm: 5 },
  { linesPerDegree: 500, clearanceKm: 0.05, searchRadiusKm: 2 },
];

/** For a site far up a river or estuary that the zone also covers. */
const DISTANT_OPEN_GRID: Grid = {
  linesPerDegree: 25,
  clearanceKm: OPEN_CLEARANCE_KM,
  searchRadiusKm: 30,
};
const DISTANT_CONFINED_GRID: Grid = { linesPerDegree: 100, clearanceKm: 0.3, searchRadiusKm: 30 };

const GRIDS_BY_ZONE_TYPE: Record<ZoneWater['type'], Grid[]> = {
  nearshore: [OPEN_GRID, DISTANT_OPEN_GRID, ...CONFINED_GRIDS, DISTANT_CONFINED_GRID],
  bay: [OPEN_GRID, ...CONFINED_GRIDS, DISTANT_OPEN_GRID, DISTANT_CONFINED_GRID],
};

export interface ForecastPoint {
  point: Coordinates;
  /** The zone is narrow here, so its wave forecast is already that of sheltered water. */
  isConfined: boolean;
}

function listGridLines(min: number, max: number, { linesPerDegree }: Grid): number[] {
  const firstIndex = Math.ceil(min * linesPerDegree);
  const length = Math.floor(max * linesPerDegree) - firstIndex + 1;
  return Array.from({ length }, (_, index) => (firstIndex + index) / linesPerDegree);
}

/** Nearest first. */
function listGridPoints(center: Coordinates, grid: Grid): Coordinates[] {
  const [west, south, east, north] = getBoundsAround(center, grid.searchRadiusKm);
  const points = listGridLines(south, north, grid).flatMap((lat) =>
    listGridLines(west, east, grid).map((lon) => ({ lat, lon })),
  );
  return sortWithinRadius(points, center, grid.searchRadiusKm);
}

/**
 * Returns a point on the water, well inside the matched zone. Points lie on a fixed grid, so that
 * neighboring launches share a waterway whose id does not depend on which launches exist.
 */
export function findForecastPoint(
  { region: zone, nearestPoint }: RegionMatch<ZoneWater>,
  zones: PolygonIndex<ZoneWater>,
  shoreline: Shoreline,
): ForecastPoint | undefined {
  for (const grid of GRIDS_BY_ZONE_TYPE[zone.type]) {
    const point = listGridPoints(nearestPoint, grid).find(
      (candidate) =>
        shoreline.isWater(candidate) &&
        zones.findContaining(candidate).includes(zone) &&
        !zones.hasEdgeWithin(candidate, grid.clearanceKm),
    );
    if (point) return { point, isConfined: grid.clearanceKm < OPEN_CLEARANCE_KM };
  }
  return undefined;
}
