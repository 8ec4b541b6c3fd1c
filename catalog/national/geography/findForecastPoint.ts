import type { WaterGeometry } from './exposure';
import { getBoundsAround, sortWithinRadius } from './geometry';
import type { PolygonIndex, RegionMatch } from './polygonIndex';
import type { ZoneWater } from './zoneWaters';
import type { Coordinates } from '../../../core/schemas/primitives';

interface Grid {
  linesPerDegree: number;
  /** The least distance from the zone's edge. */
  clearanceKm: number;
  searchRadiusKm: number;
  minOpenBearingCount?: number;
  ignoresShoreline?: boolean;
}

/** The width of a forecast cell, so that the point's cell has no land in it. */
const OPEN_CLEARANCE_KM = 2.5;

const OPEN_GRID: Grid = { linesPerDegree: 25, clearanceKm: OPEN_CLEARANCE_KM, searchRadiusKm: 10 };

/**
 * Tried in order. A sea zone can also cover rivers and wide lagoons, whose forecast would understate
 * the sea's waves, so its point must be open on half of all bearings.
 */
const SEA_GRIDS: Grid[] = [10, 30, 70].map((searchRadiusKm) => ({
  ...OPEN_GRID,
  searchRadiusKm,
  minOpenBearingCount: 12,
}));

/** Tried in order. Distant wide water precedes a near arm, whose forecast would understate it. */
const ENCLOSED_WATER_GRIDS: Grid[] = [
  OPEN_GRID,
  { linesPerDegree: 50, clearanceKm: 1, searchRadiusKm: 8 },
  { ...OPEN_GRID, searchRadiusKm: 25 },
  { linesPerDegree: 50, clearanceKm: 1, searchRadiusKm: 20 },
  { linesPerDegree: 100, clearanceKm: 0.3, searchRadiusKm: 5 },
  { linesPerDegree: 500, clearanceKm: 0.05, searchRadiusKm: 2 },
  { linesPerDegree: 100, clearanceKm: 0.3, searchRadiusKm: 30 },
  // For a river zone that the shoreline lacks.
  { linesPerDegree: 200, clearanceKm: 0.1, searchRadiusKm: 10, ignoresShoreline: true },
];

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
  { shoreline, countOpenBearings }: WaterGeometry,
): ForecastPoint | undefined {
  for (const grid of [...(zone.isSea ? SEA_GRIDS : []), ...ENCLOSED_WATER_GRIDS]) {
    const point = listGridPoints(nearestPoint, grid).find(
      (candidate) =>
        (grid.ignoresShoreline || shoreline.isWater(candidate)) &&
        zones.findContaining(candidate).includes(zone) &&
        !zones.hasEdgeWithin(candidate, grid.clearanceKm) &&
        (!grid.minOpenBearingCount || countOpenBearings(candidate) >= grid.minOpenBearingCount),
    );
    if (point) return { point, isConfined: grid.clearanceKm < OPEN_CLEARANCE_KM };
  }
  return undefined;
}
