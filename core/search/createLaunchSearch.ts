import type { CatalogIndex } from '../catalog/catalogIndex';
import { requireDefined } from '../requireDefined';
import { matchQuery, type QueryMatches } from './matchQuery';
import { createNearnessGetter, getNearnessAtDistance, toUnitVector } from './nearness';
import { parseQuery } from './parseQuery';
import { selectBest } from './selectBest';
import { createTextIndex } from './textIndex';
import { toSearchResult } from './toSearchResult';
import { findZipCentroid, type ZipCentroids } from './zipCentroids';
import type { LaunchKind } from '../schemas/launch';
import type { Coordinates } from '../schemas/primitives';
import type { SearchResult } from '../schemas/search';

export interface SearchRequest {
  /** A blank query matches every launch. */
  query: string;
  kind?: LaunchKind;
  /** Distances are measured from here, unless the query has a zip code. */
  origin?: Coordinates;
}

/** Returns the best matches first, and the nearest first among equal matches. */
export type LaunchSearch = (request: SearchRequest) => SearchResult[];

/** A zip code search is limited by its radius instead. */
const MAX_RESULT_COUNT = 50;
const ZIP_RADIUS_MI = 50;
const MIN_ZIP_NEARNESS = getNearnessAtDistance(ZIP_RADIUS_MI);

/** Nearness spans 2, so this puts the launches in a zip code ahead of all others. */
const IN_ZIP_BONUS = 2;

function filterMatches(
  { launchIndexes, scores }: QueryMatches,
  predicate: (launchIndex: number) => boolean,
): QueryMatches {
  return { launchIndexes: launchIndexes.filter(predicate), scores };
}

export function createLaunchSearch(
  catalogIndex: CatalogIndex,
  zipCentroids: ZipCentroids,
): LaunchSearch {
  const { launches } = catalogIndex.catalog;
  const textIndex = createTextIndex(catalogIndex);
  const vectors = launches.map(toUnitVector);
  const allLaunches: QueryMatches = {
    launchIndexes: [...launches.keys()],
    scores: new Uint16Array(launches.length),
  };

  function toResults(launchIndexes: number[], origin: Coordinates | undefined): SearchResult[] {
    return launchIndexes.map((index) =>
      toSearchResult(catalogIndex, requireDefined(launches[index], `launch ${index}`), origin),
    );
  }

  function rankMatches(matches: QueryMatches, origin: Coordinates | undefined): SearchResult[] {
    // Without an origin, ties keep the catalog's order.
    const getNearness = origin ? createNearnessGetter(vectors, origin) : (index: number) => -index;
    return toResults(selectBest(matches, getNearness, MAX_RESULT_COUNT), origin);
  }

  function rankMatchesAroundZip(matches: QueryMatches, zip: string): SearchResult[] {
    // A launch's own position locates a zip code that is newer than the centroid table.
    const center =
      findZipCentroid(zipCentroids, zip) ?? launches.find((launch) => launch.zip === zip);
    if (!center) return [];

    const getCenterNearness = createNearnessGetter(vectors, center);
    const getNearness = (index: number): number =>
      getCenterNearness(index) + (launches[index]?.zip === zip ? IN_ZIP_BONUS : 0);
    const nearbyMatches = filterMatches(matches, (index) => getNearness(index) >= MIN_ZIP_NEARNESS);
    return toResults(selectBest(nearbyMatches, getNearness, Infinity), center);
  }

  return ({ query, kind, origin }) => {
    const { zip, words } = parseQuery(query);
    const textMatches = words ? matchQuery(textIndex, words) : allLaunches;
    const matches = kind
      ? filterMatches(textMatches, (index) => launches[index]?.kind === kind)
      : textMatches;
    return zip ? rankMatchesAroundZip(matches, zip) : rankMatches(matches, origin);
  };
}
