import slugify from '@sindresorhus/slugify';

import { MAX_WATERWAY_NAME_LENGTH, type OpenWater } from './openWater';
import type { SiteExposure } from './siteExposure';
import type { Waterway } from '../../../core/schemas/launch';
import { isSheltered } from '../../../core/verdict/limits';
import { getDistanceKm } from '../geography/geometry';
import type { LinkContext } from '../linkContext';
import type { Site } from '../sites/site';
import { getWaterKind, ICW_NAME, mentionsWater, type WaterKind } from '../sites/waterNames';

/** From its bank, a straight channel has a fetch of about 2.5 times its width. */
const MAX_FETCH_KM = { narrowChannel: 1.5, wideChannel: 3 };
const SHELTER_FACTORS = { narrowChannel: 0.3, wideChannel: 0.5, bay: 0.7 };
/** Most exposed first. */
const INSIDE_WATER_KINDS: WaterKind[] = ['inlet', 'bay', 'lake', 'icw', 'river'];
const GUIDE_SAME_NAME_RADIUS_KM = 8;
const GUIDE_NEIGHBOR_RADIUS_KM = 1;

function getMinShelterFactor(fetchKm: number): number {
  if (fetchKm <= MAX_FETCH_KM.narrowChannel) return SHELTER_FACTORS.narrowChannel;
  return fetchKm <= MAX_FETCH_KM.wideChannel ? SHELTER_FACTORS.wideChannel : SHELTER_FACTORS.bay;
}

function isExposedEnough({ type, shelterFactor }: Waterway, fetchKm: number): boolean {
  const isTooWide = isSheltered(type) && fetchKm > MAX_FETCH_KM.wideChannel;
  return !isTooWide && shelterFactor >= getMinShelterFactor(fetchKm);
}

/** Of the names of a site's water, returns the most exposed one short of the sea. */
function selectWaterName({ waterNames }: Site): string | undefined {
  return INSIDE_WATER_KINDS.flatMap(
    (kind) => waterNames.findLast((name) => getWaterKind(name) === kind) ?? [],
  )[0];
}

/** Returns the waterways of a guide launch on the same water as `site`, that water first. */
export function findGuideWaterways(
  site: Site,
  { fetchKm, facesOpenWater }: SiteExposure,
  context: LinkContext,
): Waterway[] | undefined {
  if (facesOpenWater) return undefined;
  const waterName = selectWaterName(site);
  const isNamedWater = ({ name, type }: Waterway): boolean =>
    waterName === ICW_NAME
      ? type === 'icw'
      : waterName !== undefined && mentionsWater(name, waterName);

  for (const launch of context.guideLaunches.findWithin(site, GUIDE_SAME_NAME_RADIUS_KM)) {
    const isNeighbor =
      site.waterNames.length === 0 && getDistanceKm(site, launch) <= GUIDE_NEIGHBOR_RADIUS_KM;
    const home = isNeighbor ? launch.waterways[0] : launch.waterways.find(isNamedWater);
    if (home && isExposedEnough(home, fetchKm)) return [...new Set([home, ...launch.waterways])];
  }
  return undefined;
}

function getShelterFactor(
  kind: WaterKind | undefined,
  type: Waterway['type'],
  { fetchKm, facesOpenWater }: SiteExposure,
  source: OpenWater,
): number {
  // Current makes an inlet at least as rough as the water outside it.
  if (kind === 'inlet' || facesOpenWater || source.isConfined) return 1;
  if (isSheltered(type)) return getMinShelterFactor(fetchKm);
  return source.zone.type === 'nearshore' ? SHELTER_FACTORS.bay : 1;
}

/**
 * Creates the river, ICW reach or bay that `site` is on, scaled from the open water outside it.
 * Returns undefined when the site's water has no usable name.
 */
export function createInsideWaterway(
  site: Site,
  exposure: SiteExposure,
  source: OpenWater,
): Waterway | undefined {
  const name = selectWaterName(site);
  if (!name || name.length > MAX_WATERWAY_NAME_LENGTH) return undefined;

  const kind = getWaterKind(name);
  const isNarrow = !exposure.facesOpenWater && exposure.fetchKm <= MAX_FETCH_KM.wideChannel;
  const type = isNarrow && (kind === 'river' || kind === 'icw') ? kind : 'bay';
  const shelterFactor = getShelterFactor(kind, type, exposure, source);
  const id = slugify(`${source.waterway.id} ${name} ${type} ${shelterFactor * 100}`, {
    decamelize: false,
  });
  return { ...source.waterway, id, name, type, shelterFactor };
}
