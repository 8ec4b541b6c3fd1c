import type { Catalog } from '../../../core/schemas/catalog';
import { type Station, stationIdSchema, type Waterway } from '../../../core/schemas/launch';
import type { Coordinates } from '../../../core/schemas/primitives';
import { isSheltered } from '../../../core/verdict/limits';
import { readLatestObservations } from '../../sources/ndbcObservations';
import { readNdbcStations } from '../../sources/ndbcStations';
import { isRepresentative, type WaterGeometry } from '../geography/exposure';
import type { PointIndex } from '../geography/pointIndex';
import { cleanName } from '../sites/siteNames';

const MAX_WIND_DISTANCE_KM = 25;
const MAX_WAVE_DISTANCE_KM = 40;
const MAX_STATION_COUNT = 2;

export interface OpenWaterStation extends Station {
  hasWind: boolean;
  hasWaves: boolean;
}

/** Returns "Grays Reef buoy" for "GRAYS REEF - 40 NM Southeast of Savannah, GA". */
function getBuoyName(id: string, publishedName: string): string {
  const [location = ''] = publishedName.split(/- |,| \d+ ?NM\b/i);
  return `${cleanName(location.replace(/\bbuoy\b/gi, '')) || id} buoy`;
}

/** Reads the NDBC buoys in `directory`, with what each one measured in the latest observations. */
export async function readBuoys(directory: string): Promise<OpenWaterStation[]> {
  const stationsById = new Map(
    (await readNdbcStations(directory)).map((station) => [station.id, station]),
  );
  return (await readLatestObservations(directory)).flatMap(({ id, hasWind, hasWaves }) => {
    const station = stationsById.get(id);
    if (station?.type !== 'buoy' || !stationIdSchema.safeParse(id).success) return [];
    const { lat, lon, name } = station;
    return { id, name: getBuoyName(id, name), kind: 'buoy', lat, lon, hasWind, hasWaves };
  });
}

/**
 * Returns `buoys` and the stations that the guide trusts for open water. Other shore stations are
 * omitted, because no public list tells an exposed pier from a gauge behind a warehouse.
 */
export function listOpenWaterStations(
  buoys: readonly OpenWaterStation[],
  bundled: Catalog,
): OpenWaterStation[] {
  const openWaterways = bundled.waterways.filter(({ type }) => !isSheltered(type));
  const windIds = new Set(openWaterways.map(({ windStationIds }) => windStationIds[0]));
  const waveIds = new Set(openWaterways.flatMap(({ waveStationIds }) => waveStationIds));
  const stationsById = new Map(buoys.map((buoy) => [buoy.id, buoy]));
  for (const station of bundled.stations) {
    const buoy = stationsById.get(station.id);
    stationsById.set(station.id, {
      ...station,
      hasWind: windIds.has(station.id) || Boolean(buoy?.hasWind),
      hasWaves: waveIds.has(station.id) || Boolean(buoy?.hasWaves),
    });
  }
  return [...stationsById.values()];
}

/** Selects the nearest stations on the same water as `point`. With none, the forecast is used. */
export function selectStations(
  point: Coordinates,
  stations: PointIndex<OpenWaterStation>,
  geometry: WaterGeometry,
): Pick<Waterway, 'windStationIds' | 'waveStationIds'> {
  const selectIds = (sensor: 'hasWind' | 'hasWaves', radiusKm: number): string[] =>
    stations
      .findWithin(point, radiusKm)
      .filter((station) => station[sensor] && isRepresentative(station, point, geometry))
      .slice(0, MAX_STATION_COUNT)
      .map(({ id }) => id);
  return {
    windStationIds: selectIds('hasWind', MAX_WIND_DISTANCE_KM),
    waveStationIds: selectIds('hasWaves', MAX_WAVE_DISTANCE_KM),
  };
}
