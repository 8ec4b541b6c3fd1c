import * as z from 'zod';

import { type CatalogIndex, findLaunchPoint } from '../../core/catalog/catalogIndex';
import type { LaunchPoint } from '../../core/schemas/launch';
import { HttpError } from '../http/httpError';

export const launchParamsSchema = z.object({ id: z.string() });

/** Throws a 404 error when the catalog has no launch with `launchId`. */
export function requireLaunch(catalog: CatalogIndex, launchId: string): LaunchPoint {
  const launch = findLaunchPoint(catalog, launchId);
  if (!launch) throw new HttpError(404, 'launch_not_found', "We couldn't find that launch.");
  return launch;
}
