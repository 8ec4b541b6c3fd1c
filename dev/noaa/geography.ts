import { createCatalogIndex } from '../../core/catalog/catalogIndex';
import { requireDefined } from '../../core/requireDefined';
import type { Catalog } from '../../core/schemas/catalog';
import type { Station } from '../../core/schemas/launch';
import type { Coordinates } from '../../core/schemas/primitives';

export interface Zone {
  id: string;
  scope: 'marine' | 'land';
  name: string;
  timeZone: string;
}

export interface Geography {
  zones: Zone[];
  /** The zone of the nearest launch (land) or waterway point (marine). */
  findZone: (position: Coordinates) => Zone;
  /** A station that the catalog lacks is a buoy at `DEFAULT_STATION`'s position. */
  findStation: (stationId: string) => Pick<Station, 'kind' | 'lat' | 'lon'>;
}

const DEFAULT_STATION = { kind: 'buoy', lat: 30, lon: -81 } as const;

function getSquaredDegrees(from: Coordinates, to: Coordinates): number {
  return (from.lat - to.lat) ** 2 + (from.lon - to.lon) ** 2;
}

/** Takes marine zones from the catalog, and gives each of its states a single land zone. */
export function createGeography(catalog: Catalog): Geography {
  const { stationsById, waterwaysById } = createCatalogIndex(catalog);
  const zonesById = new Map<string, Zone>();
  const zoneIdsByPosition = new Map<Coordinates, string>();

  for (const launch of catalog.launches) {
    const { state, timeZone } = launch;
    const landZoneId = `${state}Z001`;
    zonesById.set(landZoneId, {
      id: landZoneId,
      scope: 'land',
      name: `Coastal ${state}`,
      timeZone,
    });
    zoneIdsByPosition.set(launch, landZoneId);

    for (const waterwayId of launch.waterwayIds) {
      const waterway = requireDefined(waterwaysById.get(waterwayId), `waterway ${waterwayId}`);
      for (const id of waterway.marineZones) {
        zonesById.set(id, { id, scope: 'marine', name: waterway.name, timeZone });
        zoneIdsByPosition.set(waterway.point, id).set(waterway.waveForecastPoint, id);
      }
    }
  }

  const sites = [...zoneIdsByPosition].map(([{ lat, lon }, zoneId]) => ({ lat, lon, zoneId }));
  return {
    zones: [...zonesById.values()],
    findZone: (position) => {
      const { zoneId } = sites.reduce((nearest, site) =>
        getSquaredDegrees(site, position) < getSquaredDegrees(nearest, position) ? site : nearest,
      );
      return requireDefined(zonesById.get(zoneId), `zone ${zoneId}`);
    },
    findStation: (stationId) => stationsById.get(stationId) ?? DEFAULT_STATION,
  };
}
