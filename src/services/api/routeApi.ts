import { requestJson, sendRequest } from './client';
import {
  type RouteInput,
  routeListSchema,
  routeSchema,
  type SavedRoute,
} from '../../../core/schemas/route';

export async function fetchRoutes(): Promise<SavedRoute[]> {
  return (await requestJson(routeListSchema, { url: '/routes' })).routes;
}

export function createRoute(input: RouteInput): Promise<SavedRoute> {
  return requestJson(routeSchema, { method: 'POST', url: '/routes', data: input });
}

/** Also resolves for a route that another device has already deleted. */
export async function deleteRoute(routeId: string): Promise<void> {
  await sendRequest({
    method: 'DELETE',
    url: `/routes/${routeId}`,
    validateStatus: (status) => status === 204 || status === 404,
  });
}
