import { round } from '@turf/helpers';

import { createLinkContext } from './linkContext';
import type { NationalSources } from './readNationalSources';
import { assignLaunchIds } from './sites/assignLaunchIds';
import { compareSites } from './sites/findDuplicates';
import { selectSites } from './sites/selectSites';
import { type DroppedSite, hasPosition } from './sites/site';
import { listWaterways } from './waterways/listWaterways';
import { createOpenWaterFinder } from './waterways/openWater';
import { indexById } from '../../core/catalog/catalogIndex';
import type { Catalog } from '../../core/schemas/catalog';
import type { LaunchSummary, Waterway } from '../../core/schemas/launch';
import { assembleCatalog } from '../assembleCatalog';
import { buildBundledCatalog } from '../guide/buildBundledCatalog';
import type { Guide } from '../guide/readGuide';
import { linkLaunch, type UnlinkedLaunch } from '../linkLaunch';

const CREDITS = [
  'Boat ramps: U.S. Geological Survey',
  'Florida boat ramps: Florida Fish and Wildlife Conservation Commission (FWC-FWRI)',
  'Marinas and ramps: © OpenStreetMap contributors, Open Database License',
];
/** About 1 m. */
const COORDINATE_DECIMALS = 5;
const PROGRESS_INTERVAL = 1000;

interface BuildRequest {
  guide: Guide;
  sources: NationalSources;
  /** The launches of the catalog being replaced, whose ids carry over. */
  previousLaunches?: readonly LaunchSummary[];
  reportProgress?: (message: string) => void;
}

export interface NationalBuild {
  catalog: Catalog;
  dropped: DroppedSite[];
}

function extendCatalog(
  bundled: Catalog,
  launches: readonly (UnlinkedLaunch & { waterways: Waterway[] })[],
  { guide, sources }: BuildRequest,
): Catalog {
  // The guide's entries come last and so take precedence. Its waterways have the cameras.
  const waterwaysById = indexById(
    [...launches, ...guide.areas].flatMap(({ waterways }) => waterways),
  );
  const waterways = [...waterwaysById.values()];
  const stationIds = new Set(
    waterways.flatMap((waterway) => [...waterway.windStationIds, ...waterway.waveStationIds]),
  );
  const buoys = sources.buoys.filter(({ id }) => stationIds.has(id));
  const linkedLaunches = launches.map((launch) =>
    linkLaunch(
      launch,
      launch.waterways.flatMap(({ id }) => waterwaysById.get(id) ?? []),
    ),
  );
  return assembleCatalog({
    credits: [...CREDITS, ...bundled.credits],
    stations: [...indexById([...buoys, ...bundled.stations]).values()],
    waterways,
    launches: [...bundled.launches, ...linkedLaunches],
  });
}

/** Returns the guide's catalog, unchanged, plus the launches in `sources`. */
export function buildNationalCatalog({
  guide,
  sources,
  previousLaunches = [],
  reportProgress,
}: BuildRequest): NationalBuild {
  const bundled = buildBundledCatalog(guide);
  const sites = sources.sites.filter(hasPosition).sort(compareSites);
  const context = createLinkContext(sources, sites, bundled);

  reportProgress?.(`Selecting coastal launches from ${sites.length} records`);
  const { selected, dropped } = selectSites(sites, bundled.launches, context);
  for (const site of sources.sites) {
    if (!hasPosition(site)) dropped.push({ site, reason: 'no position' });
  }

  const findOpenWater = createOpenWaterFinder(context);
  const launches = selected.flatMap((site, index) => {
    if (index % PROGRESS_INTERVAL === 0)
      reportProgress?.(`Linking launches: ${index} of ${selected.length}`);
    const waterways = listWaterways(site, findOpenWater, context);
    if (waterways.length === 0) {
      dropped.push({ site, reason: 'no forecast point' });
      return [];
    }
    const position = {
      lat: round(site.lat, COORDINATE_DECIMALS),
      lon: round(site.lon, COORDINATE_DECIMALS),
    };
    return {
      name: site.name,
      kind: site.kind,
      ...position,
      ...context.findAddress(site),
      waterways,
    };
  });

  reportProgress?.('Adding ids, tide stations and time zones');
  const guideLaunchesById = indexById(bundled.launches);
  const newLaunches = assignLaunchIds(
    launches,
    previousLaunches.filter(({ id }) => !guideLaunchesById.has(id)),
  );
  return { catalog: extendCatalog(bundled, newLaunches, { guide, sources }), dropped };
}
