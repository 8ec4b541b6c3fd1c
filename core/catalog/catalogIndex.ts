import { getDistanceMi } from '../distance';
import { requireDefined } from '../requireDefined';
import type { Catalog, CatalogLaunch } from '../schemas/catalog';
import type { LaunchPoint, Station, Waterway } from '../schemas/launch';

export interface CatalogIndex {
  catalog: Catalog;
  launchesById: ReadonlyMap<string, CatalogLaunch>;
  waterwaysById: ReadonlyMap<string, Waterway>;
  stationsById: ReadonlyMap<string, Station>;
}

export function indexById<Item extends { id: string }>(items: readonly Item[]): Map<string, Item> {
  return new Map(items.map((item) => [item.id, item]));
}

export function createCatalogIndex(catalog: Catalog): CatalogIndex {
  return {
    catalog,
    launchesById: indexById(catalog.launches),
    waterwaysById: indexById(catalog.waterways),
    stationsById: indexById(catalog.stations),
  };
}

/** Returns the launch with its references resolved, or undefined for an unknown `launchId`. */
export function findLaunchPoint(index: CatalogIndex, launchId: string): LaunchPoint | undefined {
  const launch = index.launchesById.get(launchId);
  if (!launch) return undefined;

  const { waterwayIds, camera, ...fields } = launch;
  const waterways = waterwayIds.map((id) =>
    requireDefined(index.waterwaysById.get(id), `waterway ${id} of launch ${launchId}`),
  );
  const stationIds = waterways.flatMap((waterway) => [
    ...waterway.windStationIds,
    ...waterway.waveStationIds,
  ]);
  return {
    waterways,
    buoyIds: [...new Set(stationIds)],
    marineZone: requireDefined(waterways[0]?.marineZones[0], `marine zone of launch ${launchId}`),
    cameraUrl: camera?.url ?? null,
    cameraName: camera?.name ?? null,
    cameraDistanceMi: camera ? getDistanceMi(launch, camera) : null,
    ...fields,
  };
}
