import { gzipSync } from 'node:zlib';

import { pointToTile } from '@mapbox/tilebelt';
import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import { featureCollection } from '@turf/helpers';
import type { Feature } from 'geojson';

import { CAMERA_BOUNDS, MAX_TILE_ZOOM, type TileLayerName } from '../../core/map/basemap';

/** `y` counts from the north. */
interface TileId {
  zoom: number;
  x: number;
  y: number;
}

export interface Tile extends TileId {
  /** A gzipped Mapbox Vector Tile. */
  data: Buffer;
}

/** At `MAX_TILE_ZOOM` this is a grid of about 4 m. */
const TILE_EXTENT = 8192;
/** In extent units. A tile is 512 px wide, so 16 units are a pixel. */
const TOLERANCE = 6;
/** Covers half of a window 2,048 px wide whose center is on the edge of `CAMERA_BOUNDS`. */
const MARGIN_TILE_COUNT = 2;

function* listTileIds(zoom: number): Generator<TileId> {
  const [west, south, east, north] = CAMERA_BOUNDS;
  const [minX, minY] = pointToTile(west, north, zoom);
  const [maxX, maxY] = pointToTile(east, south, zoom);
  const clampIndex = (index: number): number => Math.min(Math.max(index, 0), 2 ** zoom - 1);

  for (
    let x = clampIndex(minX - MARGIN_TILE_COUNT);
    x <= clampIndex(maxX + MARGIN_TILE_COUNT);
    x++
  ) {
    for (
      let y = clampIndex(minY - MARGIN_TILE_COUNT);
      y <= clampIndex(maxY + MARGIN_TILE_COUNT);
      y++
    ) {
      yield { zoom, x, y };
    }
  }
}

/** Returns null for a tile without features, which the map draws as open water. */
function encodeTile(indexes: [string, GeoJSONVT][], { zoom, x, y }: TileId): Buffer | null {
  const layers = indexes.flatMap(([name, index]) => {
    const allFeatures = index.getTile(zoom, x, y)?.features ?? [];
    const features = allFeatures.filter(({ tags }) => zoom >= Number(tags?.minZoom ?? 0));
    return features.length > 0 ? [[name, { features }] as const] : [];
  });
  if (layers.length === 0) return null;
  return gzipSync(fromGeojsonVt(Object.fromEntries(layers), { version: 2, extent: TILE_EXTENT }));
}

/** A feature with a `minZoom` property is omitted from the tiles below that zoom. */
export function* generateTiles(layers: Record<TileLayerName, Feature[]>): Generator<Tile> {
  // The index does not simplify its own maximum zoom, so that lies beyond the last one in use.
  const options = { maxZoom: MAX_TILE_ZOOM + 1, extent: TILE_EXTENT, tolerance: TOLERANCE };
  const indexes = Object.entries(layers).map(([name, features]): [string, GeoJSONVT] => [
    name,
    new GeoJSONVT(featureCollection(features), options),
  ]);

  for (let zoom = 0; zoom <= MAX_TILE_ZOOM; zoom++) {
    for (const tileId of listTileIds(zoom)) {
      const data = encodeTile(indexes, tileId);
      if (data) yield { ...tileId, data };
    }
  }
}
