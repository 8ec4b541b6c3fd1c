import type { CatalogIndex } from '../../../core/catalog/catalogIndex';
import { getDistanceMi } from '../../../core/distance';
import type { Favorite } from '../../../core/schemas/account';
import type { LaunchSummary } from '../../../core/schemas/launch';
import type { Coordinates } from '../../../core/schemas/primitives';
import type { SearchRequest } from '../../../core/search/createLaunchSearch';
import { toSearchResult } from '../../../core/search/toSearchResult';

export interface ListedLaunch extends LaunchSummary {
  /** Undefined for a favorite that is missing from this device's copy of the catalog. */
  waterwayName?: string;
  distanceMi: number | null;
}

export type ListItem = { key: string } & (
  | { type: 'heading'; title: string }
  | { type: 'result' | 'favorite'; launch: ListedLaunch }
  | { type: 'unlistedFavorite'; favorite: Favorite }
);

export function toResultItem(launch: ListedLaunch): ListItem {
  return { type: 'result', key: launch.id, launch };
}

/** Returns `items` under a heading, or nothing when there are none. */
export function createSection(title: string, items: ListItem[]): ListItem[] {
  return items.length > 0 ? [{ type: 'heading', key: title, title }, ...items] : [];
}

function toFavoriteItem(
  catalogIndex: CatalogIndex,
  favorite: Favorite,
  origin: Coordinates | undefined,
): ListItem {
  const { launchId: key, launch: summary } = favorite;
  if (!summary) return { type: 'unlistedFavorite', key, favorite };

  const catalogLaunch = catalogIndex.launchesById.get(summary.id);
  const launch = catalogLaunch
    ? toSearchResult(catalogIndex, catalogLaunch, origin)
    : { ...summary, distanceMi: origin ? getDistanceMi(origin, summary) : null };
  return { type: 'favorite', key, launch };
}

export function listFavoriteItems(
  catalogIndex: CatalogIndex,
  favorites: readonly Favorite[],
  { kind, origin }: SearchRequest,
): ListItem[] {
  return favorites
    .filter(({ launch }) => kind === undefined || launch?.kind === kind)
    .map((favorite) => toFavoriteItem(catalogIndex, favorite, origin));
}
