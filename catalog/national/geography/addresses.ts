import { find as findTimeZones } from 'geo-tz/all';
import type { MultiPolygon, Polygon } from 'geojson';
import { feature } from 'topojson-client';
import type { GeometryCollection, Topology } from 'topojson-specification';

import { createPointIndex } from './pointIndex';
import { createPolygonIndex } from './polygonIndex';
import { listZipAnchors, type ZipAnchor } from './zipAnchors';
import { requireDefined } from '../../../core/requireDefined';
import type { Coordinates } from '../../../core/schemas/primitives';
import { STATE_NAMES } from '../../../core/search/stateNames';
import { parseTextFile } from '../../parseFile';
import { polygonalGeometrySchema } from '../../sources/geoJson';

const US_TIME_ZONE_PATTERN =
  /^(America\/(New_York|Detroit|Indiana\/.*|Chicago|Menominee|Los_Angeles|Anchorage|Juneau|Sitka|Metlakatla|Yakutat|Nome|Adak|Puerto_Rico|St_Thomas)|Pacific\/Honolulu)$/;
/** The state outlines omit small islands. */
const MAX_STATE_DISTANCE_KM = 150;
/** A published zip whose center is farther away is a typing error or the owner's office. */
const MAX_PUBLISHED_ZIP_DISTANCE_KM = 30;

interface PartialAddress extends Coordinates {
  state?: string;
  zip?: string;
}

/** Completes the address of a position, keeping its published `state` and `zip` where plausible. */
export type FindAddress = (position: PartialAddress) => Omit<ZipAnchor, keyof Coordinates>;

interface StateOutline {
  state: string | undefined;
  geometry: Polygon | MultiPolygon;
}

/** Uses time zone borders, which follow the middle of a boundary river, unlike the state outlines. */
export function isOnUsCoast({ lat, lon }: Coordinates): boolean {
  return findTimeZones(lat, lon).some((timeZone) => US_TIME_ZONE_PATTERN.test(timeZone));
}

const STATE_CODES = new Map(
  Object.entries(STATE_NAMES).map(([code, name]) => [name.toLowerCase(), code]),
);

export function findStateCode(stateName: string): string | undefined {
  return STATE_CODES.get(stateName.toLowerCase());
}

function readStateOutlines(): Promise<StateOutline[]> {
  return parseTextFile(require.resolve('us-atlas/states-10m.json'), (text) => {
    const atlas = JSON.parse(text) as Topology<{ states: GeometryCollection<{ name: string }> }>;
    return feature(atlas, atlas.objects.states).features.map(({ properties, geometry }) => ({
      state: findStateCode(properties.name),
      geometry: polygonalGeometrySchema.parse(geometry),
    }));
  });
}

export async function createAddressFinder(): Promise<FindAddress> {
  const states = createPolygonIndex(await readStateOutlines());
  const anchors = createPointIndex(listZipAnchors());

  function findNearestAnchor(position: PartialAddress): ZipAnchor | undefined {
    const expectedState =
      position.state ?? states.findNearest(position, MAX_STATE_DISTANCE_KM)[0]?.region.state;
    return anchors.findNearest(position, ({ state }) => state === (expectedState ?? state));
  }

  function findPublishedAnchor(position: PartialAddress): ZipAnchor | undefined {
    if (!position.zip) return undefined;
    return anchors
      .findWithin(position, MAX_PUBLISHED_ZIP_DISTANCE_KM)
      .find(({ zip }) => zip === position.zip);
  }

  return (position) => {
    const anchor = findPublishedAnchor(position) ?? findNearestAnchor(position);
    const { town, state, zip } = requireDefined(
      anchor,
      `zip near ${position.lat}, ${position.lon}`,
    );
    return { town: town.replace(/\bSaint /, 'St. '), state, zip };
  };
}
