import { expect, it } from 'vitest';
import zipcodes from 'zipcodes';

import zipCentroids from '../../assets/catalog/zipCentroids.json';
import { buildZipCentroids } from '../../catalog/zips';
import { getDistanceMi } from '../../core/distance';
import { findZipCentroid } from '../../core/search/zipCentroids';

it('has the bundled zip centroids up to date', () => {
  expect(zipCentroids).toEqual(buildZipCentroids());
});

it('locates every US zip code within 0.1 miles of its published centroid', () => {
  const records = Object.values(zipcodes.codes).filter(
    ({ country, latitude }) => country === 'US' && latitude,
  );
  const misplacedRecords = records.filter(({ zip, latitude, longitude }) => {
    const centroid = findZipCentroid(zipCentroids, zip);
    return !centroid || getDistanceMi(centroid, { lat: latitude, lon: longitude }) > 0.1;
  });
  expect(records.length).toBeGreaterThan(42_000);
  expect(misplacedRecords).toEqual([]);
});

it.each(['00000', '32000', '99999'])('has no centroid for the unassigned code %s', (zip) => {
  expect(findZipCentroid(zipCentroids, zip)).toBeUndefined();
});
