import type { CatalogIndex } from '../catalog/catalogIndex';
import { requireDefined } from '../requireDefined';
import type { CatalogLaunch } from '../schemas/catalog';
import type { LaunchKind } from '../schemas/launch';
import type { Coordinates } from '../schemas/primitives';
import type { SearchResult } from '../schemas/search';
import { matchQuery, type QueryMatches } from './matchQuery';
import { getNearness, getNearnessAtDistance, toUnitVector } from './nearness';
import { parseQuery } from './parseQuery';
import { createTextIndex } from './textIndex';
import { toSearchResult } from './toSearchResult';
import { findZipCentroid, type ZipCentroids } from './zipCentroids';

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

/** Nearness spans 2, so these weights order by score, then by zip code, then by nearness. */
const IN_ZIP_WEIGHT = 2;
const SCORE_WEIGHT = 4;

/** Finds the cutoff with a native numeric sort, which is far faster than a comparator on Hermes. */
function selectHighest(
  items: readonly number[],
  getRank: (item: number) => number,
  maxCount: number,
): number[] {
  const ranks = items.map(getRank);
  const cutoff = new Float64Array(ranks).sort()[ranks.length - maxCount] ?? -Infinity;
  return items
    .filter((_, position) => (ranks[position] ?? -Infinity) >= cutoff)
    .map((item) => ({ item, rank: getRank(item) }))
    .sort((a, b) => b.rank - a.rank)
    .slice(0, maxCount)
    .map(({ item }) => item);
}

export function createLaunchSearch(
  catalogIndex: CatalogIndex,
  zipCentroids: ZipCentroids,
): LaunchSearch {
  const { launches } = catalogIndex.catalog;
  const textIndex = createTextIndex(catalogIndex);
  const vectors = launches.map(toUnitVector);
  const allLaunches: QueryMatches = { launchIndexes: [...launches.keys()], getScore: () => 0 };

  function getLaunch(launchIndex: number): CatalogLaunch {
    return requireDefined(launches[launchIndex], 'launch of a search match');
  }

  /** Without an origin, ties keep the catalog's order. */
  function createNearnessGetter(origin: Coordinates | undefined): (launchIndex: number) => number {
    if (!origin) return (launchIndex) => -launchIndex / launches.length;
    const originVector = toUnitVector(origin);
    return (launchIndex) =>
      getNearness(originVector, requireDefined(vectors[launchIndex], 'launch position'));
  }

  function rankMatches(matches: QueryMatches, origin: Coordinates | undefined): SearchResult[] {
    const getLaunchNearness = createNearnessGetter(origin);
    return selectHighest(
      matches.launchIndexes,
      (index) => matches.getScore(index) * SCORE_WEIGHT + getLaunchNearness(index),
      MAX_RESULT_COUNT,
    ).map((index) => toSearchResult(catalogIndex, getLaunch(index), origin));
  }

  function rankMatchesAroundZip(matches: QueryMatches, zip: string): SearchResult[] {
    // A launch's own position locates a zip code that is newer than the centroid table.
    const center =
      findZipCentroid(zipCentroids, zip) ?? launches.find((launch) => launch.zip === zip);
    if (!center) return [];

    const getLaunchNearness = createNearnessGetter(center);
    const getZipNearness = (index: number): number =>
      getLaunchNearness(index) + (launches[index]?.zip === zip ? IN_ZIP_WEIGHT : 0);
    return selectHighest(
      matches.launchIndexes.filter((index) => getZipNearness(index) >= MIN_ZIP_NEARNESS),
      (index) => matches.getScore(index) * SCORE_WEIGHT + getZipNearness(index),
      launches.length,
    ).map((index) => toSearchResult(catalogIndex, getLaunch(index), center));
  }

  return ({ query, kind, origin }) => {
    const { zip, words } = parseQuery(query);
    const matchesEveryLaunch = zip ? words.length === 0 : query.trim() === '';
    const { launchIndexes, getScore } = matchesEveryLaunch
      ? allLaunches
      : matchQuery(textIndex, words);
    const matches = {
      launchIndexes: kind
        ? launchIndexes.filter((index) => launches[index]?.kind === kind)
        : launchIndexes,
      getScore,
    };
    return zip ? rankMatchesAroundZip(matches, zip) : rankMatches(matches, origin);
  };
}
