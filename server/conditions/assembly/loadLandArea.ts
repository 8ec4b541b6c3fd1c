import type { LaunchSummary } from '../../../core/schemas/launch';
import type { Coordinates } from '../../../core/schemas/primitives';
import type { FeedReader } from '../cache/feedReader';
import { formatPointKey, type PointMetadata, pointsFeed } from '../feeds/nwsPoints';

/** What land alerts are matched against. */
export interface LandArea {
  /** The launch and its neighboring points. */
  points: Coordinates[];
  /** Forecast zones and counties. */
  zoneIds: string[];
  /** False when the launch may be in a zone that `zoneIds` lacks. */
  isResolved: boolean;
  state: string;
}

/** About 0.7 mi: the precision of an alert polygon, which is also clipped to the shoreline. */
const NEIGHBOR_OFFSET_DEG = 0.01;

function listNeighborPoints({ lat, lon }: Coordinates): Coordinates[] {
  return [
    { lat: lat + NEIGHBOR_OFFSET_DEG, lon },
    { lat: lat - NEIGHBOR_OFFSET_DEG, lon },
    { lat, lon: lon + NEIGHBOR_OFFSET_DEG },
    { lat, lon: lon - NEIGHBOR_OFFSET_DEG },
  ];
}

type Lookup = PointMetadata | undefined;

function lookUpPoints(reader: FeedReader, points: Coordinates[]): Promise<Lookup[]> {
  return Promise.all(
    points.map(async (point) => (await reader.read(pointsFeed, formatPointKey(point)))?.value),
  );
}

function isOnWater(lookup: Lookup): boolean {
  return lookup?.landZoneId === null;
}

/** A ramp is at the water's edge, so its own point often resolves to a marine zone. */
async function lookUpNearestLand(reader: FeedReader, launch: Coordinates): Promise<Lookup[]> {
  const [ownLookup] = await lookUpPoints(reader, [launch]);
  if (!isOnWater(ownLookup)) return [ownLookup];

  const neighborLookups = await lookUpPoints(reader, listNeighborPoints(launch));
  const town = ownLookup?.nearestTown;
  return town && neighborLookups.every(isOnWater) ? lookUpPoints(reader, [town]) : neighborLookups;
}

export async function loadLandArea(reader: FeedReader, launch: LaunchSummary): Promise<LandArea> {
  const lookups = await lookUpNearestLand(reader, launch);
  return {
    points: [launch, ...listNeighborPoints(launch)],
    zoneIds: lookups.flatMap((lookup) => [lookup?.landZoneId ?? [], lookup?.countyId ?? []].flat()),
    isResolved:
      !lookups.includes(undefined) &&
      lookups.some((lookup) => lookup?.landZoneId && lookup.countyId),
    state: launch.state,
  };
}
