import { decode } from '@googlemaps/polyline-codec';

import type { Coordinates } from '../schemas/primitives';

export const ZIP_PREFIX_LENGTH = 3;

/** Decimal places of a centroid's degrees: about 100 m. */
export const CENTROID_PRECISION = 3;

interface ZipGroup {
  /** The last two digits of each zip code, concatenated. */
  suffixes: string;
  /** The centroids in the order of `suffixes`, as an encoded polyline. */
  centroids: string;
}

/** Keyed by three-digit prefix, so that a look-up decodes at most 100 centroids. */
export type ZipCentroids = Readonly<Record<string, ZipGroup>>;

export function findZipCentroid(zipCentroids: ZipCentroids, zip: string): Coordinates | undefined {
  const group = zipCentroids[zip.slice(0, ZIP_PREFIX_LENGTH)];
  if (!group) return undefined;

  const suffixes: string[] = group.suffixes.match(/\d\d/g) ?? [];
  const index = suffixes.indexOf(zip.slice(ZIP_PREFIX_LENGTH));
  const centroid = decode(group.centroids, CENTROID_PRECISION)[index];
  return centroid && { lat: centroid[0], lon: centroid[1] };
}
