import * as z from 'zod';

const httpUrlSchema = z
  .url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' })
  .transform((url) => url.replace(/\/$/, ''));

const proxyAddressSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be a comma-separated list of IP addresses or CIDR ranges',
);

const LOG_LEVELS = ['debug', 'info', 'warn', 'error', 'silent'] as const;

function createIntegerSchema(min: number, max: number): z.ZodType<number> {
  const message = `must be an integer from ${min} to ${max}`;
  return z.coerce.number(message).int(message).min(min, message).max(max, message);
}

const settingsSchema = z
  .object({
    DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
    SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
    MAIL_FROM: z
      .string()
      .regex(/^([^\s<>@]+@[^\s<>@]+|[^<>]*<[^\s<>@]+@[^\s<>@]+>)$/, 'must be an email address'),
    PUBLIC_URL: httpUrlSchema,
    CONTACT_EMAIL: z.email({ pattern: z.regexes.html5Email, error: 'must be an email address' }),
    HOST: z.string().default('127.0.0.1'),
    PORT: createIntegerSchema(0, 65_535).default(3000),
    CATALOG_PATH: z.string().optional(),
    REQUESTS_PER_MINUTE: createIntegerSchema(1, 1_000_000_000).default(600),
    TRUSTED_PROXIES: z
      .string()
      .transform((list) => list.split(',').map((address) => address.trim()))
      .pipe(z.array(proxyAddressSchema))
      .default([]),
    LOG_LEVEL: z.enum(LOG_LEVELS, `must be one of ${LOG_LEVELS.join(', ')}`).default('info'),
    NDBC_URL: httpUrlSchema.default('https://www.ndbc.noaa.gov'),
    COOPS_URL: httpUrlSchema.default('https://api.tidesandcurrents.noaa.gov'),
    NWS_URL: httpUrlSchema.default('https://api.weather.gov'),
  })
  .transform((variables) => ({
    databaseUrl: variables.DATABASE_URL,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL,
    contactEmail: variables.CONTACT_EMAIL,
    host: variables.HOST,
    port: variables.PORT,
    catalogPath: variables.CATALOG_PATH,
    requestsPerMinute: variables.REQUESTS_PER_MINUTE,
    trustedProxies: variables.TRUSTED_PROXIES,
    logLevel: variables.LOG_LEVEL,
    ndbcUrl: variables.NDBC_URL,
    coopsUrl: variables.COOPS_URL,
    nwsUrl: variables.NWS_URL,
  }));
export type Settings = z.output<typeof settingsSchema>;

/**
 * Throws a one-line error that names each missing or malformed variable. The error omits values,
 * which may hold credentials. An empty variable counts as missing.
 */
export function parseSettings(environment: Record<string, string | undefined>): Settings {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = settingsSchema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return `${name} ${name in variables ? issue.message : 'is not set'}`;
  });
  throw new Error(problems.join('; '));
}
