import { getBoundsAround } from './geometry';
import type { PolygonIndex } from './polygonIndex';
import type { Shoreline } from './shoreline';
import type { Coordinates } from '../../../core/schemas/primitives';

const CELL_SIZE_KM = 0.1;
/** The site itself is ashore, so the search starts from the cells around it. */
const START_OFFSETS = [-2, -1, 0, 1, 2];
const NEIGHBOR_OFFSETS = [-1, 0, 1];
const MAX_WATER_CELL_COUNT = 6000;
/** A zone lookup costs far more than a shoreline lookup, and a zone spans many cells. */
const ZONE_LOOKUP_INTERVAL = 25;

/** Returns where the water beside `site` enters a marine zone, by a flood fill of the shoreline. */
export function findZoneEntrance(
  site: Coordinates,
  zones: PolygonIndex<unknown>,
  shoreline: Shoreline,
): Coordinates | undefined {
  const [, , east, north] = getBoundsAround(site, CELL_SIZE_KM);
  const visitedKeys = new Set<number>();
  const waterCells: { column: number; row: number; position: Coordinates }[] = [];

  function visitCell(column: number, row: number): void {
    const key = row * 2 * MAX_WATER_CELL_COUNT + column;
    if (visitedKeys.has(key)) return;
    visitedKeys.add(key);
    const position = {
      lat: site.lat + row * (north - site.lat),
      lon: site.lon + column * (east - site.lon),
    };
    if (shoreline.isWater(position)) waterCells.push({ column, row, position });
  }

  function visitBlock(column: number, row: number, offsets: number[]): void {
    for (const x of offsets) for (const y of offsets) visitCell(column + x, row + y);
  }

  visitBlock(0, 0, START_OFFSETS);
  for (const [index, { column, row, position }] of waterCells.entries()) {
    if (index > MAX_WATER_CELL_COUNT) break;
    if (index % ZONE_LOOKUP_INTERVAL === 0 && zones.findContaining(position).length > 0)
      return position;
    visitBlock(column, row, NEIGHBOR_OFFSETS);
  }
  return undefined;
}
