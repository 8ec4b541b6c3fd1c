import initSqlJs from 'sql.js';

import type { Tile } from './generateTiles';
import { MAX_TILE_ZOOM, toTileRow } from '../../core/map/basemap';

/** `tiles` is a view, so that the thousands of identical inland tiles share one row of data. */
const SCHEMA = `
  CREATE TABLE metadata (name TEXT PRIMARY KEY, value TEXT);
  CREATE TABLE images (tile_id INTEGER PRIMARY KEY, tile_data BLOB);
  CREATE TABLE map (
    zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_id INTEGER,
    PRIMARY KEY (zoom_level, tile_column, tile_row)
  ) WITHOUT ROWID;
  CREATE VIEW tiles AS
    SELECT zoom_level, tile_column, tile_row, tile_data FROM map JOIN images USING (tile_id);`;

const METADATA = {
  name: 'Ramp Call basemap',
  format: 'pbf',
  minzoom: '0',
  maxzoom: String(MAX_TILE_ZOOM),
  bounds: '-180,-85,180,85',
  attribution: 'GSHHG 2.3.7, modified (LGPL-3.0-or-later); GeoNames (CC BY 4.0)',
  json: JSON.stringify({
    vector_layers: [
      { id: 'shore', fields: { level: 'Number' } },
      { id: 'rivers', fields: {} },
      { id: 'borders', fields: { level: 'Number' } },
      { id: 'towns', fields: { name: 'String', population: 'Number' } },
    ],
  }),
};

/** Returns an MBTiles 1.3 file. */
export async function createArchive(tiles: Iterable<Tile>): Promise<Buffer> {
  const { Database } = await initSqlJs();
  const database = new Database().run(SCHEMA).run('BEGIN');
  for (const entry of Object.entries(METADATA)) {
    database.run('INSERT INTO metadata VALUES (?, ?)', entry);
  }

  const idsByContent = new Map<string, number>();
  for (const { zoom, x, y, data } of tiles) {
    const content = data.toString('base64');
    const id = idsByContent.get(content) ?? idsByContent.size;
    idsByContent.set(content, id);
    database.run('INSERT OR IGNORE INTO images VALUES (?, ?)', [id, data]);
    database.run('INSERT INTO map VALUES (?, ?, ?, ?)', [zoom, x, toTileRow(zoom, y), id]);
  }
  return Buffer.from(database.run('COMMIT').run('VACUUM').export());
}
