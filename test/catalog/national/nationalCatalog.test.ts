import { mkdtemp, readFile, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { booleanPointInPolygon } from '@turf/boolean-point-in-polygon';
import { beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';
import zipcodes from 'zipcodes';

import bundledCatalog from '../../../assets/catalog/catalog.json';
import { createPointIndex } from '../../../catalog/national/geography/pointIndex';
import { readSites } from '../../../catalog/national/sites/readSites';
import { writeNationalCatalog } from '../../../catalog/national/writeNationalCatalog';
import { readMarineZones } from '../../../catalog/sources/marineZones';
import { createCatalogIndex, findLaunchPoint } from '../../../core/catalog/catalogIndex';
import { catalogSchema } from '../../../core/schemas/catalog';
import { isSheltered } from '../../../core/verdict/limits';
import { getWaterwayNames } from '../../../core/voice/waterwayNames';
import { startTestServer } from '../../support/testServer';

const BUILD_TIMEOUT_MS = 300_000;
const sourcesDirectory = process.env.LAUNCH_SOURCES;
const bundled = createCatalogIndex(catalogSchema.parse(bundledCatalog));

describe.skipIf(!sourcesDirectory)("the national catalog from the publishers' files", () => {
  let outputPath;
  let index;
  let addedLaunches;
  let addedWaterways;

  beforeAll(async () => {
    const outputDirectory = await mkdtemp(join(tmpdir(), 'ramp-call-'));
    outputPath = join(outputDirectory, 'national.json');
    const catalog = await writeNationalCatalog(sourcesDirectory, outputPath, vi.fn());
    index = createCatalogIndex(catalog);
    addedLaunches = catalog.launches
      .filter(({ id }) => !bundled.launchesById.has(id))
      .map(({ id }) => findLaunchPoint(index, id));
    addedWaterways = catalog.waterways.filter(({ id }) => !bundled.waterwaysById.has(id));
    return () => rm(outputDirectory, { recursive: true });
  }, BUILD_TIMEOUT_MS);

  it('has at least 4,000 launches', () => {
    expect(index.catalog.launches.length).toBeGreaterThanOrEqual(4000);
  });

  it("has each of the guide's launches unchanged", () => {
    for (const { id } of bundledCatalog.launches) {
      expect(findLaunchPoint(index, id)).toEqual(findLaunchPoint(bundled, id));
    }
  });

  it('reports each record that it does not add', async () => {
    const reportLines = (await readFile(`${outputPath}.dropped.jsonl`, 'utf8')).trim().split('\n');

    expect(reportLines.length + addedLaunches.length).toBe(
      (await readSites(sourcesDirectory)).length,
    );
  });

  it('has each added forecast point inside its zone', async () => {
    const zones = await readMarineZones(sourcesDirectory);
    const isInZone = ({ point, marineZones }) =>
      zones.some(
        ({ id, geometry }) =>
          id === marineZones[0] && booleanPointInPolygon([point.lon, point.lat], geometry),
      );

    expect(addedWaterways.filter((waterway) => !isInZone(waterway)).map(({ id }) => id)).toEqual(
      [],
    );
  });

  it('discounts waves only from the point of undiscounted open water', () => {
    const openWaterPoints = new Set(
      index.catalog.waterways
        .filter(({ type, shelterFactor }) => !isSheltered(type) && shelterFactor === 1)
        .map(({ point }) => JSON.stringify(point)),
    );

    expect(
      addedWaterways.filter(
        ({ waveForecastPoint }) => !openWaterPoints.has(JSON.stringify(waveForecastPoint)),
      ),
    ).toEqual([]);
  });

  it('forecasts the Atlantic at Cape Canaveral at sea, not in the lagoon', () => {
    const { waterways } = addedLaunches.find(({ name }) => name.startsWith('Port St. John'));

    expect(waterways.find(({ type }) => type === 'nearshore').point.lon).toBeGreaterThan(-80.65);
  });

  it("gives Town Cove the Atlantic's warnings, although Cape Cod Bay is nearer", () => {
    const homeZoneIds = addedLaunches
      .filter(({ town, waterways }) => town === 'Orleans' && waterways[0].name === 'Town Cove')
      .map(({ marineZone }) => marineZone);

    expect(new Set(homeZoneIds)).toEqual(new Set(['ANZ254']));
  });

  it('has each station that a launch uses', () => {
    expect(
      addedLaunches.flatMap(({ buoyIds }) => buoyIds).filter((id) => !index.stationsById.has(id)),
    ).toEqual([]);
  });

  it.each(['title', 'noun'])('gives each waterway of a launch a distinct %s', (field) => {
    const hasDuplicate = ({ waterways }) =>
      new Set(waterways.map((waterway) => getWaterwayNames(waterway, waterways)[field])).size <
      waterways.length;

    expect(addedLaunches.filter(hasDuplicate)).toEqual([]);
  });

  it('has waterway names that fit a card', () => {
    expect(addedWaterways.filter(({ name }) => name.length > 36)).toEqual([]);
  });

  it('has no two launches of one name within 500 m', () => {
    const launches = createPointIndex<{ name: string; lat: number; lon: number }>(
      index.catalog.launches,
    );
    const isRepeated = (launch) =>
      launches.findWithin(launch, 0.5).filter(({ name }) => name === launch.name).length > 1;

    expect(addedLaunches.filter(isRepeated)).toEqual([]);
  });

  it('has each launch in the state of its zip', () => {
    expect(addedLaunches.filter(({ zip, state }) => zipcodes.lookup(zip).state !== state)).toEqual(
      [],
    );
  });

  it.each([
    ['the Great Lakes', false, /^(L|SL)/],
    ['the Northeast and Pacific coasts', true, /^(AN|P)/],
  ])('has tides on %s: %s', (_region, expected, zonePattern) => {
    const launches = addedLaunches.filter(({ marineZone }) => zonePattern.test(marineZone));

    expect(new Set(launches.map(({ tideStationId }) => tideStationId !== null))).toEqual(
      new Set([expected]),
    );
  });

  it('has no tides at the head of Albemarle Sound', () => {
    expect(addedLaunches.find(({ town }) => town === 'Edenton').tideStationId).toBeNull();
  });

  it.each([
    ['Lake Okeechobee', { lat: 26.95, lon: -80.83 }, 35],
    ['Sebago Lake', { lat: 43.85, lon: -70.57 }, 10],
    ['Lake Sammamish', { lat: 47.59, lon: -122.09 }, 7],
    ['Bimini', { lat: 25.73, lon: -79.29 }, 20],
    ['Victoria, British Columbia', { lat: 48.43, lon: -123.37 }, 10],
  ])('has no launch at %s', (_name, position, radiusKm) => {
    expect(createPointIndex(addedLaunches).findWithin(position, radiusKm)).toEqual([]);
  });

  it('is served through CATALOG_PATH', async () => {
    const server = await startTestServer({
      catalog: undefined,
      environment: { CATALOG_PATH: outputPath },
    });
    onTestFinished(server.close);
    const [launch] = addedLaunches;

    const response = await server.visitor.get(`/launches/${launch.id}/status`);

    expect(response.data).toMatchObject({ conditions: { launch } });
  });
});
