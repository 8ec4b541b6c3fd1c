import { expect, test } from 'vitest';

import { parseSettings } from '../../server/settings';

const REQUIRED_VARIABLES = {
  DATABASE_URL: 'postgres://ramp:secret@db:5432/ramp_call',
  SMTP_URL: 'smtps://user:secret@mail.example.com',
  MAIL_FROM: 'Ramp Call <no-reply@example.com>',
  PUBLIC_URL: 'https://app.example.com/',
  CONTACT_EMAIL: 'operator@example.com',
};

test('optional settings default to the real providers and no trusted proxy', () => {
  expect(parseSettings(REQUIRED_VARIABLES)).toMatchObject({
    ndbcUrl: 'https://www.ndbc.noaa.gov',
    coopsUrl: 'https://api.tidesandcurrents.noaa.gov',
    nwsUrl: 'https://api.weather.gov',
    trustedProxies: [],
  });
});

test.each([
  ['PUBLIC_URL', 'https://example.com/app/', { publicUrl: 'https://example.com/app' }],
  ['PUBLIC_URL', 'http://localhost:8081', { publicUrl: 'http://localhost:8081' }],
  [
    'DATABASE_URL',
    'postgresql:///ramp?host=/run/pg',
    { databaseUrl: 'postgresql:///ramp?host=/run/pg' },
  ],
  ['MAIL_FROM', 'no-reply@example.com', { mailFrom: 'no-reply@example.com' }],
  ['PORT', '', { port: 3000 }],
  ['TRUSTED_PROXIES', '10.0.0.0/8, ::1', { trustedProxies: ['10.0.0.0/8', '::1'] }],
])('accepts %s=%s', (name, value, expected) => {
  expect(parseSettings({ ...REQUIRED_VARIABLES, [name]: value })).toMatchObject(expected);
});

test.each(Object.keys(REQUIRED_VARIABLES))('names a missing %s', (name) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: undefined })).toThrow(
    new Error(`${name} is not set`),
  );
});

test.each([
  ['DATABASE_URL', 'mysql://ramp:secret@db', 'must be a postgres:// URL'],
  ['SMTP_URL', 'mail.example.com:587', 'must be an smtp:// or smtps:// URL'],
  ['MAIL_FROM', 'Ramp Call', 'must be an email address'],
  ['PUBLIC_URL', 'app.example.com', 'must be an http:// or https:// URL'],
  ['PORT', '80a', 'must be an integer from 0 to 65535'],
  ['REQUESTS_PER_MINUTE', '0', 'must be an integer from 1 to 1000000000'],
  ['TRUSTED_PROXIES', 'true', 'must be a comma-separated list of IP addresses or CIDR ranges'],
])('names a malformed %s without its value', (name, value, problem) => {
  expect(() => parseSettings({ ...REQUIRED_VARIABLES, [name]: value })).toThrow(
    new Error(`${name} ${problem}`),
  );
});
