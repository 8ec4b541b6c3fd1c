import type { Site } from './site';
import {
  findWaterNameInSiteName,
  getWaterKind,
  mentionsWater,
  parseWaterNames,
} from './waterNames';
import { listTideStationNames } from '../../tideStations';
import { isPathOverWater } from '../geography/exposure';
import { findZoneEntrance } from '../geography/findZoneEntrance';
import { getDistanceKm, interpolatePosition } from '../geography/geometry';
import type { RegionMatch } from '../geography/polygonIndex';
import type { ZoneWater } from '../geography/zoneWaters';
import type { LinkContext } from '../linkContext';

/** Farther up an estuary, the zone's forecast and warnings no longer describe the water. */
const MAX_ZONE_DISTANCE_KM = 25;
/** Zone outlines are too coarse to tell which side of a narrow island a site is on. */
const ZONE_TOLERANCE_KM = 0.3;
const NEIGHBOR_RADIUS_KM = 0.75;
const ACROSS_WATER_RADIUS_KM = 3;
const TIDE_STATION_NAME_RADIUS_KM = 1.5;
/** A site this near a zone is coastal without further evidence. */
const COAST_DISTANCE_KM = { namedWater: 3, unknownWater: 1 };
/** Farther inland, a lake's outlet is likely to have a dam or a lock. */
const MAX_COASTAL_LAKE_DISTANCE_KM = 3;
const TIDAL_RADIUS_KM = 3;
const SAME_NAME_RADIUS_KM = 10;
/** How much farther than the nearest zone the sea can be and still be where a creek leads. */
const AMBIGUOUS_OUTLET_TOLERANCE_KM = 6;

export interface CoastalSite extends Site {
  /** The zone that the site's water leads to, the nearest zone and any about as near. */
  zoneMatches: RegionMatch<ZoneWater>[];
}

/** Returns the nearest record that names its water and is next to `site` or in sight over water. */
function findNeighbor(
  site: Site,
  { sitesWithWaterNames, shoreline }: LinkContext,
): Site | undefined {
  return sitesWithWaterNames.findWithin(site, ACROSS_WATER_RADIUS_KM).find((neighbor) => {
    const midpoint = interpolatePosition(site, neighbor, 0.5);
    return (
      getDistanceKm(site, neighbor) <= NEIGHBOR_RADIUS_KM ||
      (shoreline.isWater(midpoint) &&
        [site, neighbor].every((end) => isPathOverWater(end, midpoint, shoreline)))
    );
  });
}

function inferWater(site: Site, context: LinkContext): Pick<Site, 'waterNames' | 'waterClass'> {
  if (site.waterNames.length > 0) return site;
  // A marina's name is a brand, and need not be that of its water.
  const ownWaterName = site.kind === 'ramp' ? findWaterNameInSiteName(site.name) : undefined;
  if (ownWaterName && getWaterKind(ownWaterName) === 'lake') return { waterNames: [ownWaterName] };

  const neighbor = findNeighbor(site, context);
  if (neighbor)
    return { waterNames: neighbor.waterNames, waterClass: site.waterClass ?? neighbor.waterClass };
  if (ownWaterName) return { waterNames: [ownWaterName] };
  // In a station's name, "Port Reading" is a town.
  const namesByStation = listTideStationNames(site, TIDE_STATION_NAME_RADIUS_KM).map(
    (stationName) => parseWaterNames(stationName).filter((name) => !name.startsWith('Port ')),
  );
  return { waterNames: namesByStation.find((names) => names.length > 0) ?? [] };
}

/** Whether a nearby zone, tide station or guide waterway has the name `waterName`. */
function isKnownCoastalWater(waterName: string, site: CoastalSite, context: LinkContext): boolean {
  const guideWaterways = context.guideLaunches
    .findWithin(site, SAME_NAME_RADIUS_KM)
    .flatMap(({ waterways }) => waterways);
  return [
    ...site.zoneMatches.map(({ region }) => region.waterName),
    ...guideWaterways.map(({ name }) => name),
    ...listTideStationNames(site, SAME_NAME_RADIUS_KM),
  ].some((name) => mentionsWater(name, waterName));
}

/** Distance alone cannot decide: lakes lie just behind beaches, and tidal rivers run far inland. */
function isCoastal(site: CoastalSite, zoneDistanceKm: number, context: LinkContext): boolean {
  if (site.waterClass) return site.waterClass === 'tidal';
  const isKnown = (waterName: string): boolean => isKnownCoastalWater(waterName, site, context);
  const isConnected = (): boolean =>
    findZoneEntrance(site, context.zones, context.shoreline) !== undefined;

  const lakeNames = site.waterNames.filter((name) => getWaterKind(name) === 'lake');
  const kinds = site.waterNames.map(getWaterKind);
  if (lakeNames.length > 0 && !kinds.includes('sea')) {
    return (
      lakeNames.some(isKnown) || (zoneDistanceKm <= MAX_COASTAL_LAKE_DISTANCE_KM && isConnected())
    );
  }
  if (kinds.includes('sea') || kinds.includes('icw')) return true;
  return (
    zoneDistanceKm <= COAST_DISTANCE_KM[kinds.length > 0 ? 'namedWater' : 'unknownWater'] ||
    listTideStationNames(site, TIDAL_RADIUS_KM).length > 0 ||
    site.waterNames.some(isKnown) ||
    isConnected()
  );
}

/** A creek too narrow for the shoreline data could lead to either side of a peninsula. */
function addNearbySeaZone(site: CoastalSite, zones: LinkContext['zones']): CoastalSite {
  const isSea = ({ region }: RegionMatch<ZoneWater>): boolean => region.type === 'nearshore';
  const isOnNamedZone = site.zoneMatches.some(({ region }) =>
    site.waterNames.some((waterName) => mentionsWater(region.waterName, waterName)),
  );
  if (isOnNamedZone || site.zoneMatches.some(isSea)) return site;

  const seaMatch = zones
    .findNearest(site, MAX_ZONE_DISTANCE_KM, AMBIGUOUS_OUTLET_TOLERANCE_KM)
    .find(isSea);
  return seaMatch ? { ...site, zoneMatches: [...site.zoneMatches, seaMatch] } : site;
}

/** The nearest zone can be across a peninsula from the one that the site's water leads to. */
function addConnectedZones(site: CoastalSite, { zones, shoreline }: LinkContext): CoastalSite {
  const isBesideZone = site.zoneMatches.some(({ distanceKm }) => distanceKm <= ZONE_TOLERANCE_KM);
  if (isBesideZone) return site;
  const entrance = findZoneEntrance(site, zones, shoreline);
  if (!entrance) return addNearbySeaZone(site, zones);
  const connectedMatches = zones
    .findContaining(entrance)
    .filter((zone) => site.zoneMatches.every(({ region }) => region.waterName !== zone.waterName))
    .map((region) => ({
      region,
      distanceKm: getDistanceKm(site, entrance),
      nearestPoint: entrance,
    }));
  return { ...site, zoneMatches: [...connectedMatches, ...site.zoneMatches] };
}

/** Adds the marine zones and the water names of `site`. Returns undefined for an inland site. */
export function locateSite(site: Site, context: LinkContext): CoastalSite | undefined {
  const zoneMatches = context.zones.findNearest(site, MAX_ZONE_DISTANCE_KM, ZONE_TOLERANCE_KM);
  if (!zoneMatches[0]) return undefined;
  const locatedSite = { ...site, ...inferWater(site, context), zoneMatches };
  return isCoastal(locatedSite, zoneMatches[0].distanceKm, context)
    ? addConnectedZones(locatedSite, context)
    : undefined;
}
