import type { FindAddress } from './geography/addresses';
import { createOpenBearingCounter, type WaterGeometry } from './geography/exposure';
import { createPointIndex, type PointIndex } from './geography/pointIndex';
import { createPolygonIndex, type PolygonIndex } from './geography/polygonIndex';
import { listZoneWaters, type ZoneWater } from './geography/zoneWaters';
import type { NationalSources } from './readNationalSources';
import type { Site } from './sites/site';
import { type OpenWaterStation, listOpenWaterStations } from './waterways/stations';
import { createCatalogIndex, findLaunchPoint } from '../../core/catalog/catalogIndex';
import type { Catalog } from '../../core/schemas/catalog';
import type { LaunchPoint } from '../../core/schemas/launch';

/** The spatial indexes that locate a site and link it to its waterways. */
export interface LinkContext extends WaterGeometry {
  zones: PolygonIndex<ZoneWater>;
  stations: PointIndex<OpenWaterStation>;
  guideLaunches: PointIndex<LaunchPoint>;
  sitesWithWaterNames: PointIndex<Site>;
  findAddress: FindAddress;
}

export function createLinkContext(
  sources: NationalSources,
  sites: readonly Site[],
  bundled: Catalog,
): LinkContext {
  const bundledIndex = createCatalogIndex(bundled);
  return {
    shoreline: sources.shoreline,
    findAddress: sources.findAddress,
    countOpenBearings: createOpenBearingCounter(sources.shoreline),
    zones: createPolygonIndex(listZoneWaters(sources.zones)),
    stations: createPointIndex(listOpenWaterStations(sources.buoys, bundled)),
    guideLaunches: createPointIndex(
      bundled.launches.flatMap(({ id }) => findLaunchPoint(bundledIndex, id) ?? []),
    ),
    sitesWithWaterNames: createPointIndex(sites.filter(({ waterNames }) => waterNames.length > 0)),
  };
}
