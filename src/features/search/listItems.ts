import { getDistanceMi } from '../../../core/distance';
import type { Favorite } from '../../../core/schemas/account';
import type { LaunchSummary } from '../../../core/schemas/launch';
import type { Coordinates } from '../../../core/schemas/primitives';
import type { SearchRequest } from '../../../core/search/createLaunchSearch';

export interface ListedLaunch extends LaunchSummary {
  /** Omitted for a favorite, whose row also holds the remove button. */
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

function toFavoriteItem(favorite: Favorite, origin: Coordinates | undefined): ListItem {
  const { launchId: key, launch } = favorite;
  if (!launch) return { type: 'unlistedFavorite', key, favorite };

  const distanceMi = origin ? getDistanceMi(origin, launch) : null;
  return { type: 'favorite', key, launch: { ...launch, distanceMi } };
}

export function listFavoriteItems(
  favorites: readonly Favorite[],
  { kind, origin }: SearchRequest,
): ListItem[] {
  return favorites
    .filter(({ launch }) => kind === undefined || launch?.kind === kind)
    .map((favorite) => toFavoriteItem(favorite, origin));
}
