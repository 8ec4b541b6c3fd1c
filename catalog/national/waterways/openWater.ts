import { selectStations } from './stations';
import type { Waterway } from '../../../core/schemas/launch';
import type { Coordinates } from '../../../core/schemas/primitives';
import { isSheltered } from '../../../core/verdict/limits';
import { isRepresentative } from '../geography/exposure';
import { findForecastPoint } from '../geography/findForecastPoint';
import { getDistanceKm } from '../geography/geometry';
import type { RegionMatch } from '../geography/polygonIndex';
import type { ZoneWater } from '../geography/zoneWaters';
import type { LinkContext } from '../linkContext';

/** Fits a card. */
export const MAX_WATERWAY_NAME_LENGTH = 36;
const GUIDE_LAUNCH_RADIUS_KM = 30;
const MAX_GUIDE_POINT_DISTANCE_KM = 8;

/** The water of a marine zone near a site. Its waves are never discounted. */
export interface OpenWater {
  waterway: Waterway;
  zone: ZoneWater;
  isConfined: boolean;
}

export type FindOpenWater = (zoneMatch: RegionMatch<ZoneWater>) => OpenWater | undefined;

function findGuideWaterway(
  point: Coordinates,
  zone: ZoneWater,
  context: LinkContext,
): Waterway | undefined {
  const launches = context.guideLaunches.findWithin(point, GUIDE_LAUNCH_RADIUS_KM);
  return [...new Set(launches.flatMap(({ waterways }) => waterways))]
    .filter(
      (waterway) =>
        !isSheltered(waterway.type) &&
        waterway.shelterFactor === 1 &&
        waterway.marineZones[0] === zone.id &&
        getDistanceKm(point, waterway.point) <= MAX_GUIDE_POINT_DISTANCE_KM,
    )
    .sort((a, b) => getDistanceKm(point, a.point) - getDistanceKm(point, b.point))
    .find(
      (waterway) =>
        context.zones.findContaining(waterway.point).includes(zone) &&
        isRepresentative(waterway.point, point, context),
    );
}

function createWaterway(
  id: string,
  point: Coordinates,
  zone: ZoneWater,
  context: LinkContext,
): Waterway {
  const name = `${zone.waterName}, off ${context.findAddress(point).town}`;
  return {
    id,
    name: name.length <= MAX_WATERWAY_NAME_LENGTH ? name : zone.waterName,
    type: zone.type,
    shelterFactor: 1,
    point,
    waveForecastPoint: point,
    marineZones: [zone.id],
    ...selectStations(point, context.stations, context),
  };
}

/** Returns, for example, "amz452-30040-81280". */
function createWaterwayId(zone: ZoneWater, { lat, lon }: Coordinates): string {
  const millidegrees = [lat, lon].map((degrees) => Math.round(Math.abs(degrees) * 1000));
  return [zone.id.toLowerCase(), ...millidegrees].join('-');
}

export function createOpenWaterFinder(context: LinkContext): FindOpenWater {
  const waterwaysById = new Map<string, Waterway>();
  return (zoneMatch) => {
    const forecastPoint = findForecastPoint(zoneMatch, context.zones, context);
    if (!forecastPoint) return undefined;

    const { point, isConfined } = forecastPoint;
    const zone = zoneMatch.region;
    const id = createWaterwayId(zone, point);
    const waterway =
      waterwaysById.get(id) ??
      findGuideWaterway(point, zone, context) ??
      createWaterway(id, point, zone, context);
    waterwaysById.set(id, waterway);
    return { waterway, zone, isConfined };
  };
}
