import { fastify, type FastifyInstance } from 'fastify';

import type { NoaaContext } from './context';
import { registerCoopsRoutes } from './coopsRoutes';
import { injectFault } from './faults';
import { createGeography } from './geography';
import { registerNdbcRoutes } from './ndbcRoutes';
import { registerNwsRoutes } from './nwsRoutes';
import { PROVIDERS, type Fault, type Provider } from './providers';
import { createDefaultState } from './state';
import { createWeatherControls, type WeatherControls } from './weatherControls';
import bundledCatalog from '../../assets/catalog/catalog.json';
import { catalogSchema, type Catalog } from '../../core/schemas/catalog';

interface FakeNoaaOptions {
  clock: NoaaContext['clock'];
  /** The source of zones and station positions. Default: the bundled catalog. */
  catalog?: Catalog;
}

export interface FakeNoaa extends WeatherControls {
  /** One loopback origin serves all three providers. */
  url: string;
  /** The server settings that point the production fetchers at this fake. */
  environment: { NDBC_URL: string; COOPS_URL: string; NWS_URL: string };
  /** Every request so far, oldest first. `path` includes the query string. */
  requests: readonly { provider: Provider; path: string }[];
  faults: Readonly<Record<Provider, Fault | null>>;
  /** Null restores normal responses. */
  setFault: (provider: Provider, fault: Fault | null) => void;
  getRequestCount: (provider: Provider) => number;
  close: () => Promise<void>;
}

const ROUTE_REGISTRARS: Record<Provider, (app: FastifyInstance, context: NoaaContext) => void> = {
  ndbc: registerNdbcRoutes,
  coops: registerCoopsRoutes,
  nws: registerNwsRoutes,
};

/** Starts an HTTP server that speaks the wire formats of NDBC, CO-OPS and api.weather.gov. */
export async function startFakeNoaa({
  clock,
  catalog = catalogSchema.parse(bundledCatalog),
}: FakeNoaaOptions): Promise<FakeNoaa> {
  const state = createDefaultState(clock.now());
  const context = { clock, state, geography: createGeography(catalog) };
  const requests: FakeNoaa['requests'][number][] = [];
  const faults: Record<Provider, Fault | null> = { ndbc: null, coops: null, nws: null };

  const app = fastify({ forceCloseConnections: true });
  for (const provider of PROVIDERS) {
    app.register((scope, _options, done) => {
      scope.addHook('onSend', async (request, reply, body: string) => {
        requests.push({ provider, path: request.url });
        const fault = faults[provider];
        return fault ? injectFault(reply, { provider, fault, body }) : body;
      });
      ROUTE_REGISTRARS[provider](scope, context);
      done();
    });
  }
  const url = await app.listen({ host: '127.0.0.1', port: 0 });

  return {
    ...createWeatherControls(context),
    url,
    environment: { NDBC_URL: url, COOPS_URL: url, NWS_URL: url },
    requests,
    faults,
    setFault: (provider, fault) => {
      faults[provider] = fault;
    },
    getRequestCount: (provider) =>
      requests.filter((request) => request.provider === provider).length,
    close: () => app.close(),
  };
}
