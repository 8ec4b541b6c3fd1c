import { join } from 'node:path';
import { gunzipSync } from 'node:zlib';

import { pointToTileFraction } from '@mapbox/tilebelt';
import { VectorTile } from '@mapbox/vector-tile';
import { PbfReader } from 'pbf';
import initSqlJs, { type Database } from 'sql.js';

import { appendToGroup } from '../../../core/appendToGroup';
import { MAX_TILE_ZOOM, toTileRow } from '../../../core/map/basemap';
import type { Coordinates } from '../../../core/schemas/primitives';
import { parseFile } from '../../parseFile';

const BASEMAP_PATH = join(__dirname, '../../../assets/map/basemap.mbtiles');
const TILE_QUERY =
  'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';
/** Scanlines are about 60 m apart. */
const SCANLINES_PER_TILE = 512;

export interface Shoreline {
  isWater: (position: Coordinates) => boolean;
}

/** Coordinates are fractions of the tile's size. */
type Ring = { x: number; y: number }[];

/** For each scanline index, the x coordinates at which the shore crosses it. */
type ShoreCrossings = Map<number, number[]>;

function readShoreRings(archive: Database, tileX: number, tileY: number): Ring[] {
  const [result] = archive.exec(TILE_QUERY, [
    MAX_TILE_ZOOM,
    tileX,
    toTileRow(MAX_TILE_ZOOM, tileY),
  ]);
  const data = result?.values[0]?.[0];
  if (!(data instanceof Uint8Array)) return [];
  const layer = new VectorTile(new PbfReader(gunzipSync(data))).layers.shore;
  if (!layer) return [];
  return Array.from({ length: layer.length }, (_, index) => layer.feature(index).loadGeometry())
    .flat()
    .map((ring) => ring.map(({ x, y }) => ({ x: x / layer.extent, y: y / layer.extent })));
}

function findCrossings(rings: Ring[]): ShoreCrossings {
  const crossings: ShoreCrossings = new Map();
  for (const ring of rings) {
    for (const [index, start] of ring.entries()) {
      const end = ring[index + 1] ?? start;
      const firstScanline = Math.ceil(Math.min(start.y, end.y) * SCANLINES_PER_TILE);
      const endScanline = Math.ceil(Math.max(start.y, end.y) * SCANLINES_PER_TILE);
      for (let scanline = firstScanline; scanline < endScanline; scanline++) {
        const fraction = (scanline / SCANLINES_PER_TILE - start.y) / (end.y - start.y);
        appendToGroup(crossings, scanline, start.x + fraction * (end.x - start.x));
      }
    }
  }
  return crossings;
}

/** Reads the shoreline of the app's basemap. Marine zones omit most inside waters, but it has them. */
export async function readShoreline(): Promise<Shoreline> {
  const sqlite = await initSqlJs();
  const archive = await parseFile(BASEMAP_PATH, (content) => new sqlite.Database(content));
  const crossingsByTile = new Map<number, ShoreCrossings>();

  function getCrossings(tileX: number, tileY: number): ShoreCrossings {
    const key = tileY * 2 ** MAX_TILE_ZOOM + tileX;
    let crossings = crossingsByTile.get(key);
    if (!crossings) {
      crossings = findCrossings(readShoreRings(archive, tileX, tileY));
      crossingsByTile.set(key, crossings);
    }
    return crossings;
  }

  return {
    // Land, lakes and lake islands are nested, so water lies behind an even number of shores.
    isWater({ lat, lon }) {
      const [x, y] = pointToTileFraction(lon, lat, MAX_TILE_ZOOM);
      const scanline = Math.round((y % 1) * SCANLINES_PER_TILE);
      const crossings = getCrossings(Math.floor(x), Math.floor(y)).get(scanline) ?? [];
      const offset = x % 1;
      return crossings.reduce((count, crossing) => count + Number(crossing < offset), 0) % 2 === 0;
    },
  };
}
