import type { CatalogIndex } from '../catalog/catalogIndex';
import { getDistanceMi } from '../distance';
import { requireDefined } from '../requireDefined';
import type { CatalogLaunch } from '../schemas/catalog';
import type { Coordinates } from '../schemas/primitives';
import type { SearchResult } from '../schemas/search';

export function toSearchResult(
  { waterwaysById }: CatalogIndex,
  launch: CatalogLaunch,
  origin: Coordinates | undefined,
): SearchResult {
  const { id, kind, name, town, state, lat, lon } = launch;
  const waterwayId = requireDefined(launch.waterwayIds[0], `home waterway of launch ${id}`);
  const waterwayName = requireDefined(waterwaysById.get(waterwayId), `waterway ${waterwayId}`).name;
  const distanceMi = origin ? getDistanceMi(origin, launch) : null;
  return { id, kind, name, town, state, lat, lon, waterwayName, distanceMi };
}
