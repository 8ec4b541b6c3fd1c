import { Asset } from 'expo-asset';
import type { GetResourceResponse, RequestParameters } from 'maplibre-gl';
import pMemoize from 'p-memoize';
import initSqlJs, { type Database } from 'sql.js';
import sqliteWasm from 'sql.js/dist/sql-wasm-browser.wasm';

import { TILES_URL } from './browserStyle';
import tileArchive from '../../../../assets/map/basemap.mbtiles';
import { MAX_TILE_ZOOM, toTileRow } from '../../../../core/map/basemap';

const TILE_JSON = { tiles: [`${TILES_URL}/{z}/{x}/{y}`], maxzoom: MAX_TILE_ZOOM };
const TILE_QUERY =
  'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?';

async function fetchAsset(assetModule: number): Promise<ArrayBuffer> {
  const response = await fetch(Asset.fromModule(assetModule).uri);
  if (!response.ok) throw new Error(`GET ${response.url} returned status ${response.status}.`);
  return response.arrayBuffer();
}

/** Downloads the archive once. A failure is not cached. */
export const openArchive = pMemoize(async (): Promise<Database> => {
  const [wasmBinary, archive] = await Promise.all([
    fetchAsset(sqliteWasm),
    fetchAsset(tileArchive),
  ]);
  const sqlite = await initSqlJs({ wasmBinary });
  return new sqlite.Database(new Uint8Array(archive));
});

/** An absent tile is open water, and yields an empty buffer. */
async function readTile(zoom: number, x: number, y: number): Promise<ArrayBuffer> {
  const [result] = (await openArchive()).exec(TILE_QUERY, [zoom, x, toTileRow(zoom, y)]);
  const gzippedTile = result?.values[0]?.[0];
  if (!(gzippedTile instanceof Uint8Array)) return new ArrayBuffer(0);
  const stream = new Blob([gzippedTile.slice()]).stream();
  return new Response(stream.pipeThrough(new DecompressionStream('gzip'))).arrayBuffer();
}

/** Gives maplibre-gl the `mbtiles://` protocol that MapLibre Native has built in. */
export async function handleTileRequest({
  url,
}: RequestParameters): Promise<GetResourceResponse<object>> {
  if (url === TILES_URL) return { data: TILE_JSON };
  const [zoom, x, y] = url.split('/').slice(-3);
  return { data: await readTile(Number(zoom), Number(x), Number(y)) };
}
