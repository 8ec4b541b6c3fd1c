import { LRUCache } from 'lru-cache';

import { type CameraFrame, fetchFrame } from './fetchFrame';
import { SECOND_MS } from '../../core/time/durations';
import { requireSubscriber } from '../billing/requireSubscriber';
import type { ServerContext } from '../context';
import type { App } from '../http/app';
import { HttpError } from '../http/httpError';
import { launchParamsSchema, requireLaunch } from '../launches/requireLaunch';

const FRAME_TTL_MS = 30 * SECOND_MS;
const MAX_CACHE_BYTES = 20_000_000;

/** Keyed by camera URL. A null frame caches a failure, which limits retries to one per TTL. */
type FrameCache = LRUCache<string, { frame: CameraFrame | null }>;

function createFrameCache({ clock, log }: ServerContext): FrameCache {
  return new LRUCache({
    ttl: FRAME_TTL_MS,
    ttlResolution: 0,
    perf: clock,
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: ({ frame }) => frame?.body.length ?? 1,
    ignoreFetchAbort: true,
    fetchMethod: async (url) => ({
      frame: await fetchFrame(url, clock.now()).catch((error: unknown) => {
        log.warn(`Camera fetch failed: ${String(error)}`);
        return null;
      }),
    }),
  });
}

export function registerCameraRoutes(app: App, context: ServerContext): void {
  const frameCache = createFrameCache(context);

  app.get(
    '/launches/:id/camera',
    { schema: { params: launchParamsSchema } },
    async (request, reply) => {
      requireSubscriber(request);
      const { cameraUrl } = requireLaunch(context.catalog, request.params.id);
      if (!cameraUrl) throw new HttpError(404, 'camera_not_found', 'No camera near this launch');

      const frame = (await frameCache.fetch(cameraUrl))?.frame;
      if (!frame) throw new HttpError(502, 'camera_offline', 'Camera offline');
      return reply.type(frame.contentType).send(frame.body);
    },
  );
}
