import { execFile } from 'node:child_process';
import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';

import { stationsById as tideStationsById } from '@neaps/tide-database';
import { describe, expect, it } from 'vitest';
import zipcodes from 'zipcodes';

import { createTemporaryDirectory } from './temporaryDirectory';
import { readGuide } from '../../catalog/guide/readGuide';
import { createCatalogIndex } from '../../core/catalog/catalogIndex';
import { getDistanceMi } from '../../core/distance';
import { catalogSchema } from '../../core/schemas/catalog';

const COASTAL_STATES =
  'AK AL CA CT DE FL GA HI IL IN LA MA MD ME MI MN MS NC NH NJ NY OH OR PA RI SC TX VA WA WI';

/** Towns whose mail goes through a post office of another name. */
const POSTAL_TOWNS: Record<string, string> = {
  'Baltimore 21226': 'Curtis Bay',
  'Charleston 97420': 'Coos Bay',
  'Coral Gables 33156': 'Miami',
  'Gulfport 33707': 'St. Petersburg',
  'Jacksonville 32233': 'Atlantic Beach',
  'Lake Park 33403': 'West Palm Beach',
  'Lantana 33462': 'Lake Worth',
  'Marblehead 43440': 'Lakeside Marblehead',
  'Matlacha 33993': 'Cape Coral',
  'Micco 32976': 'Sebastian',
  'Palm Beach Shores 33404': 'West Palm Beach',
  'Panama City Beach 32408': 'Panama City',
  'Rehoboth Beach 19971': 'Rehoboth Bch',
  'Riviera Beach 33404': 'West Palm Beach',
  'Ship Bottom 08008': 'Beach Haven',
  'Thunderbolt 31404': 'Savannah',
  'Tierra Verde 33715': 'St. Petersburg',
  'Warwick 02818': 'East Greenwich',
};

/** Zips that extend more than 10 miles from their center. */
const LARGE_ZIPS = new Set('32348 32963 36542 49686 70357 78418 78597 97420 99801'.split(' '));

const catalogText = await readFile('assets/catalog/catalog.json', 'utf8');
const catalog = catalogSchema.parse(JSON.parse(catalogText));
const { launches, waterways, stations } = catalog;
const { waterwaysById, stationsById } = createCatalogIndex(catalog);

function normalizeTown(town: string) {
  return town.replace('St. ', 'Saint ').replace(/\W/g, '').toLowerCase();
}

function toCoordinates({ latitude, longitude }) {
  return { lat: latitude, lon: longitude };
}

function countLaunches(state: string) {
  return launches.filter((launch) => launch.state === state).length;
}

describe('the committed catalog', () => {
  it('equals a fresh build', async () => {
    const outputPath = join(await createTemporaryDirectory(), 'catalog.json');

    await promisify(execFile)('npm', ['run', 'catalog', '--', '--out', outputPath]);

    expect(JSON.parse(await readFile(outputPath, 'utf8'))).toEqual(JSON.parse(catalogText));
  });

  // Favorites and trips store these ids.
  it('has exactly the launch ids in launchIds.txt', async () => {
    const expectedIds = (await readFile('test/catalog/launchIds.txt', 'utf8')).trim().split('\n');

    expect(launches.map(({ id }) => id)).toEqual(expectedIds.sort());
  });
});

describe('coverage', () => {
  it('has at least 100 areas', async () => {
    expect((await readGuide()).areas.length).toBeGreaterThanOrEqual(100);
  });

  it('has at least 400 launches', () => {
    expect(launches.length).toBeGreaterThanOrEqual(400);
  });

  it('has a ramp in every state with an ocean, Gulf or Great Lakes shore', () => {
    const rampStates = launches.filter(({ kind }) => kind === 'ramp').map(({ state }) => state);

    expect(new Set(rampStates)).toEqual(new Set(COASTAL_STATES.split(' ')));
  });

  it('is densest in Florida', () => {
    expect(countLaunches('FL')).toBe(Math.max(...COASTAL_STATES.split(' ').map(countLaunches)));
  });

  it('has both ramps and marinas in zip 32080', () => {
    const kinds = launches.filter(({ zip }) => zip === '32080').map(({ kind }) => kind);

    expect(new Set(kinds)).toEqual(new Set(['ramp', 'marina']));
  });
});

describe('every launch', () => {
  it('is in the state of its zip', () => {
    for (const { id, zip, state } of launches) {
      expect.soft(zipcodes.lookup(zip)?.state, id).toBe(state);
    }
  });

  it('is in the town of its zip', () => {
    for (const { id, zip, town } of launches) {
      const expectedTown = normalizeTown(zipcodes.lookup(zip).city);
      expect.soft(normalizeTown(POSTAL_TOWNS[`${town} ${zip}`] ?? town), id).toBe(expectedTown);
    }
  });

  it('is near the center of its zip', () => {
    for (const launch of launches) {
      const distanceMi = getDistanceMi(launch, toCoordinates(zipcodes.lookup(launch.zip)));
      expect.soft(distanceMi, launch.id).toBeLessThan(LARGE_ZIPS.has(launch.zip) ? 20 : 10);
    }
  });

  it('is within 20 miles of its home waterway', () => {
    for (const launch of launches) {
      const { point } = waterwaysById.get(launch.waterwayIds[0]);
      expect.soft(getDistanceMi(launch, point), launch.id).toBeLessThan(20);
    }
  });

  it('is within 30 miles of each of its waterways', () => {
    for (const launch of launches) {
      for (const { point } of launch.waterwayIds.map((id) => waterwaysById.get(id))) {
        expect.soft(getDistanceMi(launch, point), launch.id).toBeLessThan(30);
      }
    }
  });

  it('is within 20 miles of its tide station', () => {
    for (const launch of launches.filter(({ tideStationId }) => tideStationId !== null)) {
      const station = tideStationsById.get(`noaa/${launch.tideStationId}`);
      expect.soft(getDistanceMi(launch, toCoordinates(station)), launch.id).toBeLessThan(20);
    }
  });
});

describe('every waterway', () => {
  it('is reached from a launch', () => {
    const reachedIds = launches.flatMap(({ waterwayIds }) => waterwayIds);

    expect(new Set(reachedIds)).toEqual(new Set(waterwaysById.keys()));
  });

  it('has a name of at most 36 characters, to fit a card', () => {
    expect(waterways.filter(({ name }) => name.length > 36)).toEqual([]);
  });

  it('of type bay keeps at least 0.7 of the wave height', () => {
    const bays = waterways.filter(({ type }) => type === 'bay');

    expect(Math.min(...bays.map(({ shelterFactor }) => shelterFactor))).toBe(0.7);
  });

  it('of type bay or nearshore ranks no harbor gauge first for wind', () => {
    const firstStationNames = waterways
      .filter(({ type }) => type === 'bay' || type === 'nearshore')
      .flatMap(({ windStationIds }) => stationsById.get(windStationIds[0])?.name ?? []);

    expect(firstStationNames.filter((name) => name.endsWith(' gauge'))).toEqual([]);
  });

  it.each([
    ['windStationIds', 45],
    ['waveStationIds', 50],
  ])('has its %s within %i miles', (field, maxDistanceMi) => {
    for (const waterway of waterways) {
      for (const stationId of waterway[field]) {
        const distanceMi = getDistanceMi(waterway.point, stationsById.get(stationId));
        expect.soft(distanceMi, `${waterway.id} ${stationId}`).toBeLessThan(maxDistanceMi);
      }
    }
  });
});

describe('every station', () => {
  it('is used by a waterway', () => {
    const usedIds = waterways.flatMap((waterway) => [
      ...waterway.windStationIds,
      ...waterway.waveStationIds,
    ]);

    expect(new Set(usedIds)).toEqual(new Set(stationsById.keys()));
  });

  it('has a distinct name', () => {
    const names = stations.map(({ name }) => name);

    expect(names).toEqual([...new Set(names)]);
  });
});
