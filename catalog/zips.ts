import { join } from 'node:path';

import { encode } from '@googlemaps/polyline-codec';
import writeFileAtomic from 'write-file-atomic';
import zipcodes, { type ZipCode } from 'zipcodes';

import { appendToGroup } from '../core/appendToGroup';
import {
  CENTROID_PRECISION,
  ZIP_PREFIX_LENGTH,
  type ZipCentroids,
} from '../core/search/zipCentroids';

const ZIP_CENTROIDS_PATH = join(__dirname, '../assets/catalog/zipCentroids.json');

/** The package also lists Canadian codes, and puts most military codes at 0° N, 0° E. */
export function hasUsCentroid({ country, latitude, longitude }: ZipCode): boolean {
  return country === 'US' && Boolean(latitude) && Boolean(longitude);
}

export function buildZipCentroids(): ZipCentroids {
  const recordsByPrefix = new Map<string, ZipCode[]>();
  for (const record of Object.values(zipcodes.codes).filter(hasUsCentroid)) {
    appendToGroup(recordsByPrefix, record.zip.slice(0, ZIP_PREFIX_LENGTH), record);
  }
  return Object.fromEntries(
    [...recordsByPrefix].map(([prefix, records]) => [
      prefix,
      {
        suffixes: records.map(({ zip }) => zip.slice(ZIP_PREFIX_LENGTH)).join(''),
        centroids: encode(
          records.map(({ latitude, longitude }) => [latitude, longitude]),
          CENTROID_PRECISION,
        ),
      },
    ]),
  );
}

export async function writeZipCentroids(): Promise<void> {
  await writeFileAtomic(ZIP_CENTROIDS_PATH, `${JSON.stringify(buildZipCentroids())}\n`);
}
