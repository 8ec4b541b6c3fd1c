import { convertLength } from '@turf/helpers';
import { beforeAll, describe, expect, it } from 'vitest';

import bundledCatalog from '../../assets/catalog/catalog.json';
import { readFwcRamps } from '../../catalog/sources/fwcRamps';
import { getZoneDistanceKm, readMarineZones } from '../../catalog/sources/marineZones';
import { readNdbcStations } from '../../catalog/sources/ndbcStations';
import { readOsmMarinas, readOsmSlipways } from '../../catalog/sources/osmSites';
import { readUsgsRamps } from '../../catalog/sources/usgsRamps';
import { getDistanceMi } from '../../core/distance';

const sourcesDirectory = process.env.LAUNCH_SOURCES;
const { launches, waterways, stations } = bundledCatalog;

function getDistanceMeters(from, to) {
  return convertLength(getDistanceMi(from, to), 'miles', 'meters');
}

describe.skipIf(!sourcesDirectory)("the guide against the publishers' files", () => {
  let records;
  let zonesById;
  let ndbcStationsById;

  beforeAll(async () => {
    const readers = [readUsgsRamps, readFwcRamps, readOsmMarinas, readOsmSlipways];
    records = (await Promise.all(readers.map((read) => read(sourcesDirectory)))).flat();
    const zones = await readMarineZones(sourcesDirectory);
    zonesById = new Map(zones.map((zone) => [zone.id, zone]));
    const ndbcStations = await readNdbcStations(sourcesDirectory);
    ndbcStationsById = new Map(ndbcStations.map((station) => [station.id, station]));
  });

  it('has each launch within 500 m of a public record', () => {
    for (const launch of launches) {
      const distances = records
        .filter((record) => Math.abs(record.lat - launch.lat) < 0.01)
        .map((record) => getDistanceMeters(launch, record));
      expect.soft(Math.min(...distances), launch.id).toBeLessThan(500);
    }
  });

  it('uses only zones that exist', () => {
    const zoneIds = waterways.flatMap(({ marineZones }) => marineZones);

    expect(zoneIds.filter((id) => !zonesById.has(id))).toEqual([]);
  });

  // Most inside waters have no zone of their own and take the adjacent one.
  it.each([
    ['nearshore', 0],
    ['bay', 5],
    ['icw', 10],
    ['river', 10],
  ])('has each %s point at most %i km outside its first zone', (type, maxDistanceKm) => {
    for (const waterway of waterways.filter((candidate) => candidate.type === type)) {
      const distanceKm = getZoneDistanceKm(waterway.point, zonesById.get(waterway.marineZones[0]));
      expect.soft(distanceKm, waterway.id).toBeLessThanOrEqual(maxDistanceKm);
    }
  });

  it('uses only stations that exist', () => {
    expect(stations.filter(({ id }) => !ndbcStationsById.has(id))).toEqual([]);
  });

  it('has each station within 1 km of its published position', () => {
    for (const station of stations) {
      const distanceMeters = getDistanceMeters(station, ndbcStationsById.get(station.id));
      expect.soft(distanceMeters, station.id).toBeLessThan(1000);
    }
  });

  it('marks each published buoy as a buoy', () => {
    const buoys = stations.filter(({ id }) => ndbcStationsById.get(id).type === 'buoy');

    expect(new Set(buoys.map(({ kind }) => kind))).toEqual(new Set(['buoy']));
  });
});
