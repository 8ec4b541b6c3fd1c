import { createHash } from 'node:crypto';
import { gzipSync } from 'node:zlib';

import { fastifyEtag } from '@fastify/etag';

import { launchParamsSchema, requireLaunch } from './requireLaunch';
import { sendPrecompressed } from './sendPrecompressed';
import zipCentroids from '../../assets/catalog/zipCentroids.json';
import { type Catalog, catalogSchema } from '../../core/schemas/catalog';
import { launchPointSchema } from '../../core/schemas/launch';
import { searchQuerySchema, searchResponseSchema } from '../../core/schemas/search';
import { createLaunchSearch } from '../../core/search/createLaunchSearch';
import type { ServerContext } from '../context';
import type { App } from '../http/app';

const config = { access: 'public' } as const;

function registerDownloadRoute(app: App, catalog: Catalog): void {
  const gzippedBody = gzipSync(JSON.stringify(catalog));
  // Weak, because it is the same for every content encoding.
  const etag = `W/"${createHash('sha256').update(gzippedBody).digest('base64url')}"`;

  app.register(async (scope) => {
    await scope.register(fastifyEtag);
    scope.get(
      '/catalog',
      // A national catalog is too large to compress per request for a client that refuses gzip.
      { config, compress: false, schema: { response: { 200: catalogSchema } } },
      (_request, reply) =>
        sendPrecompressed(reply.headers({ etag, 'cache-control': 'no-cache' }), gzippedBody),
    );
  });
}

export function registerCatalogRoutes(app: App, { catalog }: ServerContext): void {
  const searchLaunches = createLaunchSearch(catalog, zipCentroids);

  registerDownloadRoute(app, catalog.catalog);

  app.get(
    '/launches',
    { config, schema: { querystring: searchQuerySchema, response: { 200: searchResponseSchema } } },
    (request) => {
      const { q, kind, lat, lon } = request.query;
      const origin = lat === undefined || lon === undefined ? undefined : { lat, lon };
      return { results: searchLaunches({ query: q, kind, origin }) };
    },
  );

  app.get(
    '/launches/:id',
    { config, schema: { params: launchParamsSchema, response: { 200: launchPointSchema } } },
    (request) => requireLaunch(catalog, request.params.id),
  );
}
