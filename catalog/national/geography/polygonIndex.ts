import CheapRuler from 'cheap-ruler';
import Flatbush from 'flatbush';
import type { MultiPolygon, Polygon } from 'geojson';

import { getBoundsAround } from './geometry';
import type { LonLat } from '../../../core/map/basemap';
import type { Coordinates } from '../../../core/schemas/primitives';

interface Region {
  geometry: Polygon | MultiPolygon;
}

interface Edge<Item> {
  region: Item;
  start: LonLat;
  end: LonLat;
}

export interface RegionMatch<Item> {
  region: Item;
  /** Zero inside the region. */
  distanceKm: number;
  nearestPoint: Coordinates;
}

export interface PolygonIndex<Item> {
  findContaining: (position: Coordinates) => Item[];
  /** Returns the nearest region and those at most `toleranceKm` farther, nearest first. */
  findNearest: (
    position: Coordinates,
    maxDistanceKm: number,
    toleranceKm?: number,
  ) => RegionMatch<Item>[];
  hasEdgeWithin: (position: Coordinates, radiusKm: number) => boolean;
}

function listEdges<Item extends Region>(region: Item): Edge<Item>[] {
  const { geometry } = region;
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  return (rings as LonLat[][]).flatMap((ring) =>
    ring.map((start, index) => ({ region, start, end: ring[index + 1] ?? ring[0] ?? start })),
  );
}

function isCrossedEastward({ lat, lon }: Coordinates, { start, end }: Edge<unknown>): boolean {
  if (start[1] > lat === end[1] > lat) return false;
  return lon < start[0] + ((lat - start[1]) / (end[1] - start[1])) * (end[0] - start[0]);
}

function matchEdge<Item>({ lat, lon }: Coordinates, edge: Edge<Item>): RegionMatch<Item> {
  const ruler = new CheapRuler(lat);
  const { point } = ruler.pointOnLine([edge.start, edge.end], [lon, lat]);
  return {
    region: edge.region,
    distanceKm: ruler.distance([lon, lat], point),
    nearestPoint: { lat: point[1], lon: point[0] },
  };
}

/** Indexes edges, not polygons: a coastal polygon has thousands of them and may be invalid. */
export function createPolygonIndex<Item extends Region>(
  regions: readonly Item[],
): PolygonIndex<Item> {
  const edges = regions.flatMap(listEdges);
  const index = new Flatbush(edges.length);
  for (const { start, end } of edges) {
    const [[x1, y1], [x2, y2]] = [start, end];
    index.add(Math.min(x1, x2), Math.min(y1, y2), Math.max(x1, x2), Math.max(y1, y2));
  }
  index.finish();
  const getEdges = (ids: number[]): Edge<Item>[] => ids.flatMap((id) => edges[id] ?? []);

  function findContaining(position: Coordinates): Item[] {
    const containing = new Set<Item>();
    for (const id of index.search(position.lon, position.lat, 180, position.lat)) {
      const edge = edges[id];
      if (!edge || !isCrossedEastward(position, edge)) continue;
      if (containing.has(edge.region)) containing.delete(edge.region);
      else containing.add(edge.region);
    }
    return [...containing];
  }

  function matchEdgesWithin(position: Coordinates, radiusKm: number): RegionMatch<Item>[] {
    return getEdges(index.search(...getBoundsAround(position, radiusKm)))
      .map((edge) => matchEdge(position, edge))
      .filter(({ distanceKm }) => distanceKm <= radiusKm);
  }

  function findNearest(
    position: Coordinates,
    maxDistanceKm: number,
    toleranceKm = 0,
  ): RegionMatch<Item>[] {
    const [, , east] = getBoundsAround(position, maxDistanceKm);
    // The edge with the nearest bounding box gives an upper bound for the nearest edge.
    const firstMatches = [
      ...findContaining(position).map((region) => ({
        region,
        distanceKm: 0,
        nearestPoint: position,
      })),
      ...getEdges(index.neighbors(position.lon, position.lat, 1, east - position.lon)).map((edge) =>
        matchEdge(position, edge),
      ),
    ];
    if (!firstMatches[0]) return [];

    const matches = [
      ...firstMatches,
      ...matchEdgesWithin(position, firstMatches[0].distanceKm + toleranceKm),
    ].sort((a, b) => a.distanceKm - b.distanceKm);
    const limitKm = Math.min((matches[0]?.distanceKm ?? 0) + toleranceKm, maxDistanceKm);
    return matches
      .filter(({ distanceKm }) => distanceKm <= limitKm)
      .filter((match) => match === matches.find(({ region }) => region === match.region));
  }

  return {
    findContaining,
    findNearest,
    hasEdgeWithin: (position, radiusKm) => matchEdgesWithin(position, radiusKm).length > 0,
  };
}
