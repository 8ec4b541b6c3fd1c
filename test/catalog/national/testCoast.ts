import { resolveArea } from '../../../catalog/guide/resolveArea';
import { areaFileSchema } from '../../../catalog/guide/schemas';
import { buildNationalCatalog } from '../../../catalog/national/buildNationalCatalog';
import { type Bounds, isInBounds } from '../../../core/map/basemap';

/** An invented coast at Florida's coordinates. From east to west: sea, barrier island, lagoon. */
const SEA: Bounds = [-81.1, 29, -80.5, 29.6];
export const LAGOON: Bounds = [-81.19, 29.1, -81.13, 29.3];
const CREEK: Bounds = [-81.16, 29.4, -81.1, 29.401];
const LAKE: Bounds = [-81.13, 29.5, -81.11, 29.52];

export const ON_BEACH = { lat: 29.2, lon: -81.101 };
export const ON_LAGOON = { lat: 29.2, lon: -81.1295 };
export const ON_CREEK = { lat: 29.3995, lon: -81.12 };
export const FAR_UP_CREEK = { lat: 29.3995, lon: -81.155 };
export const ON_LAKE = { lat: 29.51, lon: -81.1095 };

function toPolygon([west, south, east, north]: Bounds) {
  const ring = [
    [west, south],
    [east, south],
    [east, north],
    [west, north],
    [west, south],
  ];
  return { type: 'Polygon' as const, coordinates: [ring] };
}

export function createZone(name = 'Coastal waters out 20 NM', bounds = SEA) {
  return { id: 'AMZ999', name, geometry: toPolygon(bounds) };
}

export function createSite(overrides = {}) {
  return {
    source: 'USGS' as const,
    kind: 'ramp' as const,
    name: 'Heron Landing',
    waterNames: ['Heron Creek'],
    ...ON_CREEK,
    ...overrides,
  };
}

export function createBuoy(id: string, position) {
  return { id, name: `Buoy ${id}`, kind: 'buoy', hasWind: true, hasWaves: true, ...position };
}

/** A guide area with one launch, `fl-guide-ramp`, whose home waterway is a narrow river. */
export function createGuideArea(riverName: string, { lat, lon }) {
  const sharedFields = { zones: ['AMZ999'], windStations: [] };
  const file = areaFileSchema.parse({
    name: 'Test Harbor',
    waterways: {
      sea: {
        ...sharedFields,
        name: 'Atlantic',
        type: 'nearshore',
        point: [lat, -81.02],
        waveStations: [],
        shelterFactor: 1,
      },
      river: {
        ...sharedFields,
        name: riverName,
        type: 'river',
        point: [lat, lon],
        wavesFrom: 'sea',
        shelterFactor: 0.3,
      },
    },
    launches: {
      'fl-guide-ramp': {
        name: 'Guide Ramp',
        kind: 'ramp',
        address: 'Testville, FL 32174',
        position: [lat, lon],
        waterways: ['river', 'sea'],
      },
    },
  });
  return resolveArea({ ...file, id: 'test', knownStationIds: new Set() });
}

/** Builds a catalog of `sites` on the test coast, and resolves each launch's waterways. */
export function buildTestCatalog(
  sites,
  { areas = [], buoys = [], zones = [createZone()], previousLaunches = [] } = {},
) {
  const { catalog, dropped } = buildNationalCatalog({
    guide: { stations: [], areas },
    previousLaunches,
    sources: {
      sites,
      zones,
      buoys,
      shoreline: {
        isWater: ({ lat, lon }) =>
          [SEA, LAGOON, CREEK, LAKE].some((bounds) => isInBounds(bounds, [lon, lat])),
      },
      findAddress: () => ({ town: 'Testville', state: 'FL', zip: '32174' }),
    },
  });
  const launches = catalog.launches.map((launch) => ({
    ...launch,
    waterways: launch.waterwayIds.map((id) =>
      catalog.waterways.find((waterway) => waterway.id === id),
    ),
  }));
  return { launches, reasons: dropped.map(({ reason }) => reason) };
}
