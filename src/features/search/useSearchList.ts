import { useMemo } from 'react';

import { createSection, listFavoriteItems, type ListItem, toResultItem } from './listItems';
import zipCentroids from '../../../assets/catalog/zipCentroids.json';
import type { CatalogIndex } from '../../../core/catalog/catalogIndex';
import {
  createLaunchSearch,
  type LaunchSearch,
  type SearchRequest,
} from '../../../core/search/createLaunchSearch';
import { translate } from '../../i18n/translate';
import { selectActiveFavorite, useAccountStore } from '../../store/accountStore';

const MAX_NEARBY_COUNT = 15;

interface SearchList {
  items: ListItem[];
  /** The query matches only launches of the kind that the filter excludes. */
  isEmptiedByFilter: boolean;
}

/** Outlives the screen, so that each catalog is indexed once. */
const searchesByCatalog = new WeakMap<CatalogIndex, LaunchSearch>();

function getLaunchSearch(catalogIndex: CatalogIndex): LaunchSearch {
  const search =
    searchesByCatalog.get(catalogIndex) ?? createLaunchSearch(catalogIndex, zipCentroids);
  searchesByCatalog.set(catalogIndex, search);
  return search;
}

/**
 * Lists the matches of a query, or the saved and nearby launches for an empty one.
 * The active launch is the fallback for the request's `origin`.
 */
export function useSearchList(
  catalogIndex: CatalogIndex,
  { query, kind, origin }: SearchRequest,
): SearchList {
  const favorites = useAccountStore((state) => state.favorites);
  const activeLaunch = useAccountStore(selectActiveFavorite)?.launch ?? undefined;

  return useMemo(() => {
    const searchLaunches = getLaunchSearch(catalogIndex);
    const request = { query, kind, origin: origin ?? activeLaunch };
    if (query !== '') {
      const items = searchLaunches(request).map(toResultItem);
      const isEmptiedByFilter =
        items.length === 0 && kind !== undefined && searchLaunches({ query }).length > 0;
      return { items, isEmptiedByFilter };
    }

    const nearbyLaunches = (request.origin ? searchLaunches(request) : [])
      .filter(({ id }) => favorites.every(({ launchId }) => launchId !== id))
      .slice(0, MAX_NEARBY_COUNT);
    const nearbyTitle =
      !origin && activeLaunch
        ? translate('search.nearLaunch', { name: activeLaunch.name })
        : translate('search.nearby');
    const favoriteItems = listFavoriteItems(favorites, request);
    const items = [
      ...createSection(translate('search.saved'), favoriteItems),
      ...createSection(nearbyTitle, nearbyLaunches.map(toResultItem)),
    ];
    return { items, isEmptiedByFilter: false };
  }, [catalogIndex, query, kind, origin, favorites, activeLaunch]);
}
