import { readFileSync } from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

import { pointToTile } from '@mapbox/tilebelt';
import { VectorTile } from '@mapbox/vector-tile';
import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { point } from '@turf/helpers';
import { PbfReader } from 'pbf';
import initSqlJs, { type Database } from 'sql.js';
import { beforeAll, describe, expect, test } from 'vitest';

import catalog from '../../assets/catalog/catalog.json';
import { createArchive } from '../../catalog/basemap/createArchive';
import { generateTiles } from '../../catalog/basemap/generateTiles';
import { joinRing } from '../../catalog/basemap/joinRing';
import { readShoreSegments } from '../../catalog/basemap/readSegments';
import {
  CAMERA_BOUNDS,
  isInBounds,
  type LonLat,
  MAX_TILE_ZOOM,
  SHORE_LEVEL,
} from '../../core/map/basemap';
import { toMapLabel } from '../../core/map/toMapLabel';

const SEA_LEVEL = 0;
const ANNAPOLIS: LonLat = [-76.49, 38.978];

async function openArchive(content: Buffer) {
  return new (await initSqlJs()).Database(content);
}

function readFeatures(
  archive: Database,
  layerName: string,
  position: LonLat,
  zoom = MAX_TILE_ZOOM,
) {
  const [x, y] = pointToTile(...position, zoom);
  const [result] = archive.exec(
    'SELECT tile_data FROM tiles WHERE zoom_level = ? AND tile_column = ? AND tile_row = ?',
    [zoom, x, 2 ** zoom - 1 - y],
  );
  const layer =
    result && new VectorTile(new PbfReader(gunzipSync(result.values[0][0]))).layers[layerName];
  return Array.from({ length: layer?.length ?? 0 }, (_, index) =>
    layer.feature(index).toGeoJSON(x, y, zoom),
  );
}

describe('the bundled archive', () => {
  const content = readFileSync(path.join(__dirname, '../../assets/map/basemap.mbtiles'));
  let archive: Database;
  beforeAll(async () => {
    archive = await openArchive(content);
  });

  test('is at most 25 MB', () => {
    expect(content.length).toBeLessThanOrEqual(25e6);
  });

  test.each<[string, LonLat, number]>([
    ['Kansas', [-98, 38.5], SHORE_LEVEL.land],
    ['the Atlantic off St. Augustine', [-81.25, 29.9], SEA_LEVEL],
    ['the Chesapeake off Annapolis', [-76.4, 38.96], SEA_LEVEL],
    ['Elliott Bay', [-122.37, 47.61], SEA_LEVEL],
    ['Lake Erie', [-81.7, 41.8], SHORE_LEVEL.lake],
    ['Isle Royale', [-88.95, 47.98], SHORE_LEVEL.lakeIsland],
    ['Oahu', [-158, 21.48], SHORE_LEVEL.land],
    ['Kachemak Bay', [-151.6, 59.57], SEA_LEVEL],
    ['Puerto Rico', [-66.4, 18.25], SHORE_LEVEL.land],
  ])('has the right shore level for %s', (_, position, expectedLevel) => {
    const levels = readFeatures(archive, 'shore', position)
      .filter((polygon) => booleanPointInPolygon(position, polygon))
      .map(({ properties }) => properties.level);

    expect(Math.max(SEA_LEVEL, ...levels)).toBe(expectedLevel);
  });

  test('names towns', () => {
    const towns = readFeatures(archive, 'towns', ANNAPOLIS);

    expect(towns.map(({ properties }) => properties.name)).toContain('Annapolis');
  });

  test('covers every bundled launch', () => {
    expect(
      catalog.launches.filter(({ lon, lat }) => !isInBounds(CAMERA_BOUNDS, [lon, lat])),
    ).toEqual([]);
  });
});

describe('the builder', () => {
  test('writes a feature from its minimum zoom on', async () => {
    const towns = [point(ANNAPOLIS, { name: 'Annapolis', minZoom: 7 })];
    const tiles = generateTiles({ shore: [], rivers: [], borders: [], towns });
    const archive = await openArchive(await createArchive(tiles));

    expect(readFeatures(archive, 'towns', ANNAPOLIS, 6)).toHaveLength(0);
    expect(readFeatures(archive, 'towns', ANNAPOLIS, 7)).toHaveLength(1);
  });

  // prettier-ignore
  test.each([
    {
      name: 'in any order',
      segments: [[[0, 0], [1, 0]], [[1, 1], [0, 0]], [[1, 0], [1, 1]]],
      expected: [[0, 0], [1, 0], [1, 1], [0, 0]],
    },
    {
      name: 'across the antimeridian',
      segments: [[[180, 52], [179, 51], [180, 51]], [[-180, 51], [-179, 51], [-180, 52]]],
      expected: [[180, 52], [179, 51], [180, 51], [181, 51], [180, 52]],
    },
  ])('joins segments $name', ({ segments, expected }) => {
    expect(joinRing(segments)).toEqual(expected);
  });

  test('names a missing source file', async () => {
    await expect(readShoreSegments('missing/binned_GSHHS_f.nc')).rejects.toThrow(
      /^missing\/binned_GSHHS_f\.nc: ENOENT/,
    );
  });

  test('names a source file in another format', async () => {
    await expect(readShoreSegments(__filename)).rejects.toThrow(
      `${__filename}: not a netCDF-4 file`,
    );
  });
});

test.each([
  ['St. Mary’s', "St. Mary's"],
  ['Kāne‘ohe', "Kane'ohe"],
  ['Mayagüez', 'Mayagüez'],
  ['Duluth–Superior', 'Duluth-Superior'],
])('the label for %s is %s', (name, expected) => {
  expect(toMapLabel(name)).toBe(expected);
});
