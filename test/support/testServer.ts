import { createApiClients } from './apiClient';
import { createTestDatabase } from './database';
import { createDrivableClock, type DrivableClock } from '../../dev/drivableClock';
import { startFakes } from '../../dev/server/startFakes';
import { createServer } from '../../server/createServer';
import { parseSettings } from '../../server/settings';

type TestServerOptions = Partial<Omit<Parameters<typeof createServer>[0], 'settings' | 'clock'>> & {
  clock?: DrivableClock;
  /** Overrides settings, by the names of their environment variables. */
  environment?: Record<string, string>;
};

/** Starts a throwaway database and the fakes, and returns settings for them. */
export async function startTestServices(clock = createDrivableClock()) {
  const [database, { mail: inbox, ...fakes }] = await Promise.all([
    createTestDatabase(),
    startFakes(clock),
  ]);
  const environment = {
    DATABASE_URL: database.url,
    SMTP_URL: inbox.url,
    MAIL_FROM: 'Ramp Call <no-reply@example.com>',
    PUBLIC_URL: 'https://app.example.com',
    CONTACT_EMAIL: 'operator@example.com',
    PORT: '0',
    REQUESTS_PER_MINUTE: '1000000000',
    LOG_LEVEL: 'silent',
    ...fakes.noaa.environment,
  };
  async function close() {
    await Promise.all([database.drop(), fakes.close()]);
  }
  return { ...fakes, clock, databaseUrl: database.url, inbox, environment, close };
}

export type TestServices = Awaited<ReturnType<typeof startTestServices>>;

/** Starts a server in this process. Several can share `services`. */
export async function startServerInstance(
  services: TestServices,
  { environment, ...dependencies }: TestServerOptions = {},
) {
  const settings = parseSettings({ ...services.environment, ...environment });
  const { app, context } = await createServer({
    ...services.dependencies,
    isCronEnabled: false,
    ...dependencies,
    settings,
  });
  const url = await app.listen({ host: settings.host, port: settings.port });
  return { app, context, url, ...createApiClients({ baseURL: url }), close: () => app.close() };
}

/** Starts a server with services of its own. */
export async function startTestServer({ clock, ...options }: TestServerOptions = {}) {
  const services = await startTestServices(clock);
  const instance = await startServerInstance(services, options).catch(async (error) => {
    await services.close();
    throw error;
  });
  async function close() {
    await instance.close();
    await services.close();
  }
  return { ...services, ...instance, close };
}

export type TestServer = Awaited<ReturnType<typeof startTestServer>>;
