import { describe, expect, it } from 'vitest';
import { stringify } from 'yaml';

import { createTemporaryDirectory } from './temporaryDirectory';
import { buildBundledCatalog } from '../../catalog/guide/buildBundledCatalog';
import { readGuide } from '../../catalog/guide/readGuide';

const STATIONS = {
  PIER1: { name: 'Test pier', kind: 'shore', position: [29.86, -81.26] },
  BUOY1: { name: 'Test buoy', kind: 'buoy', position: [30, -81.08] },
};

function createArea({ ocean = {}, creek = {}, ramp = {} } = {}) {
  const sources = { zones: ['AMZ452'], windStations: ['PIER1'] };
  return stringify({
    name: 'Test Harbor',
    waterways: {
      ocean: {
        name: 'Ocean',
        type: 'nearshore',
        point: [29.92, -81.23],
        ...sources,
        waveStations: ['BUOY1'],
        shelterFactor: 1,
        ...ocean,
      },
      creek: {
        name: 'Creek',
        type: 'river',
        point: [29.94, -81.31],
        ...sources,
        wavesFrom: 'ocean',
        shelterFactor: 0.3,
        ...creek,
      },
    },
    launches: {
      'fl-ramp': {
        name: 'Test Ramp',
        kind: 'ramp',
        address: 'St. Augustine, FL 32084',
        position: [29.912, -81.308],
        waterways: ['creek', 'ocean'],
        ...ramp,
      },
    },
  });
}

async function buildFromFiles(files: Record<string, string>) {
  const directory = await createTemporaryDirectory({
    'stations.yaml': stringify(STATIONS),
    ...files,
  });
  return buildBundledCatalog(await readGuide(directory));
}

function buildFromArea(overrides = {}) {
  return buildFromFiles({ 'fl/harbor.yaml': createArea(overrides) });
}

async function buildLaunch(overrides = {}) {
  return (await buildFromArea(overrides)).launches[0];
}

function createCamera(name: string, position: number[]) {
  return { camera: { name, position, url: 'https://example.test/camera.jpg' } };
}

describe('a valid area', () => {
  it('gives a sheltered waterway the wave sources of its open water', async () => {
    const { waterways } = await buildFromArea();

    expect(waterways.find(({ id }) => id === 'harbor-creek')).toMatchObject({
      shelterFactor: 0.3,
      point: { lat: 29.94, lon: -81.31 },
      waveForecastPoint: { lat: 29.92, lon: -81.23 },
      waveStationIds: ['BUOY1'],
    });
  });

  it("keeps the order of a launch's waterways", async () => {
    const launch = await buildLaunch({ ramp: { waterways: ['ocean', 'creek'] } });

    expect(launch.waterwayIds).toEqual(['harbor-ocean', 'harbor-creek']);
  });

  it('splits the address and keeps a leading zero in the zip', async () => {
    const launch = await buildLaunch({ ramp: { address: 'South Portland, ME 04106' } });

    expect(launch).toMatchObject({ town: 'South Portland', state: 'ME', zip: '04106' });
  });

  it.each([
    ['Pensacola', [30.4, -87.238], 'America/Chicago'],
    ['Eastport', [44.906, -66.985], 'America/New_York'],
    ['Honolulu', [21.317, -157.891], 'Pacific/Honolulu'],
  ])('finds the time zone of %s', async (_town, position, expectedTimeZone) => {
    expect((await buildLaunch({ ramp: { position } })).timeZone).toBe(expectedTimeZone);
  });

  it('links the nearest tide station', async () => {
    expect((await buildLaunch()).tideStationId).toBe('8720554');
  });

  it('prefers the tide station that the launch names', async () => {
    const launch = await buildLaunch({ ramp: { tideStation: '8720576' } });

    expect(launch.tideStationId).toBe('8720576');
  });

  it('links no tide station on the Great Lakes', async () => {
    expect((await buildLaunch({ creek: { zones: ['LEZ144'] } })).tideStationId).toBeNull();
  });

  it("links the nearest camera on the launch's waterways", async () => {
    const launch = await buildLaunch({
      creek: createCamera('Far', [30.1, -81.35]),
      ocean: createCamera('Near', [29.91, -81.28]),
    });

    expect(launch.camera?.name).toBe('Near');
  });

  it('links no camera beyond 25 miles', async () => {
    const launch = await buildLaunch({ ocean: createCamera('Offshore', [29.91, -80.8]) });

    expect(launch.camera).toBeUndefined();
  });
});

describe('an invalid area', () => {
  it.each([
    [
      "a discount on a waterway's own waves",
      { creek: { wavesFrom: undefined, waveStations: [] } },
      'waterways.creek.shelterFactor',
    ],
    ['waves from sheltered water', { creek: { wavesFrom: 'creek' } }, 'waterways.creek.wavesFrom'],
    ['two wave sources', { creek: { waveStations: ['BUOY1'] } }, 'waterways.creek.waveStations'],
    ['no wave source', { ocean: { waveStations: undefined } }, 'waterways.ocean.waveStations'],
    [
      'sheltered nearshore water',
      { creek: { type: 'nearshore' } },
      'waterways.creek.shelterFactor',
    ],
    ['a factor below 0.3', { creek: { shelterFactor: 0.2 } }, 'waterways.creek.shelterFactor'],
    ['no marine zone', { ocean: { zones: [] } }, 'waterways.ocean.zones'],
    [
      'an unknown wind station',
      { creek: { windStations: ['NONE1'] } },
      'waterways.creek.windStations',
    ],
    [
      'an unknown wave station',
      { ocean: { waveStations: ['NONE1'] } },
      'waterways.ocean.waveStations',
    ],
    ['an unknown waterway', { ramp: { waterways: ['lake'] } }, 'launches.fl-ramp.waterways'],
    [
      'a repeated waterway',
      { ramp: { waterways: ['creek', 'creek'] } },
      'launches.fl-ramp.waterways',
    ],
    ['an address without a zip', { ramp: { address: 'Miami, FL' } }, 'launches.fl-ramp.address'],
    ['a latitude out of range', { ramp: { position: [-122, 47] } }, 'launches.fl-ramp.position.0'],
    ['an unknown tide station', { ramp: { tideStation: '1' } }, 'launches.fl-ramp.tideStation'],
    ['a misspelled field', { ramp: { tidestation: '8720576' } }, 'launches.fl-ramp'],
  ])('names the file and the field for %s', async (_case, overrides, expectedField) => {
    await expect(buildFromArea(overrides)).rejects.toThrow(`harbor.yaml: ${expectedField}: `);
  });

  it('names the file and the line for a YAML syntax error', async () => {
    await expect(buildFromFiles({ 'fl/harbor.yaml': 'name: A\nname: B\n' })).rejects.toThrow(
      /harbor\.yaml: .* line 2/,
    );
  });

  it('rejects a launch id that two areas use', async () => {
    const files = { 'fl/north.yaml': createArea(), 'fl/south.yaml': createArea() };

    await expect(buildFromFiles(files)).rejects.toThrow('Duplicate launch id "fl-ramp"');
  });
});
