export type LonLat = [lon: number, lat: number];

/** West, south, east and north, in degrees. */
export type Bounds = [number, number, number, number];

/** The area in which the camera's center may lie. Tiles cover it with a margin at every zoom. */
export const CAMERA_BOUNDS: Bounds = [-179, 17, -64, 72];

/** The renderer scales these tiles for higher zooms: the source data has no further detail. */
export const MAX_TILE_ZOOM = 10;

/** `shore` polygons and `borders` have a `level`. `towns` have a `name` and a `population`. */
export type TileLayerName = 'shore' | 'rivers' | 'borders' | 'towns';

/** Each level's polygons lie inside those of the level before it. */
export const SHORE_LEVEL = { land: 1, lake: 2, lakeIsland: 3 } as const;

export const BORDER_LEVEL = { country: 1, state: 2 } as const;

export function isInBounds([west, south, east, north]: Bounds, [lon, lat]: LonLat): boolean {
  return lon >= west && lon < east && lat >= south && lat < north;
}

/** MBTiles rows count from the south, and a tile's `y` from the north. */
export function toTileRow(zoom: number, y: number): number {
  return 2 ** zoom - 1 - y;
}
