import { createPersistedStore } from './createPersistedStore';
import { registerUserStore } from './userData';
import { type RouteInput, routeListSchema, type SavedRoute } from '../../core/schemas/route';
import * as routeApi from '../services/api/routeApi';

interface RouteState {
  /** The routes of all launches, newest first. */
  routes: SavedRoute[];
  hasRefreshFailed: boolean;
}

export const useRouteStore = createPersistedStore<RouteState>({
  name: 'routes',
  version: 1,
  schema: routeListSchema,
  initialState: { routes: [], hasRefreshFailed: false },
});
registerUserStore(useRouteStore);

/** Never rejects. Discards a response that predates a save or a deletion. */
export async function refreshRoutes(): Promise<void> {
  const initialRoutes = useRouteStore.getState().routes;
  const fetchedRoutes = await routeApi.fetchRoutes().catch(() => null);
  if (useRouteStore.getState().routes !== initialRoutes) return;
  useRouteStore.setState({
    routes: fetchedRoutes ?? initialRoutes,
    hasRefreshFailed: !fetchedRoutes,
  });
}

export async function saveRoute(input: RouteInput): Promise<void> {
  const route = await routeApi.createRoute(input);
  // The server returns the stored route when an equal one exists.
  useRouteStore.setState(({ routes }) => ({
    routes: [route, ...routes.filter(({ id }) => id !== route.id)],
  }));
}

export async function deleteRoute(routeId: string): Promise<void> {
  await routeApi.deleteRoute(routeId);
  useRouteStore.setState(({ routes }) => ({ routes: routes.filter(({ id }) => id !== routeId) }));
}
