import { afterEach, beforeEach, describe, expect, test } from 'vitest';

import { startFakeNoaa, type FakeNoaa } from '../../dev/noaa/startFakeNoaa';
import { getTypicalWeather } from '../../dev/noaa/weather';

const NOW = Date.parse('2027-06-12T12:05:00Z');
const STATION_PATH = '/data/realtime2/ANY01.txt';
const ALERTS_PATH = '/alerts/active?status=actual';
const TIDES_PATH =
  '/api/prod/datagetter?product=predictions&interval=hilo&station=1&datum=MLLW' +
  '&begin_date=20270612&range=24&time_zone=gmt&units=metric&format=json';

let noaa: FakeNoaa;
beforeEach(async () => {
  noaa = await startFakeNoaa({ clock: { now: () => NOW } });
});
afterEach(() => noaa.close());

const fetchPath = (path: string, init?: RequestInit) => fetch(noaa.url + path, init);
const fetchText = async (path: string) => (await fetchPath(path)).text();
const fetchJson = async (path: string) => (await fetchPath(path)).json();

describe('NDBC', () => {
  test('writes the newest row in metric columns', async () => {
    noaa.setWeather({ windKt: 8, gustKt: null, waveFt: 2, waterTemperatureF: 50 });

    expect((await fetchText(STATION_PATH)).split('\n')[2]).toBe(
      '2027 06 12 12 00  90  4.1   MM   0.6     8    MM  MM 1016.0    MM  10.0    MM  1.6   MM    MM',
    );
  });

  test('answers a Range request with those bytes', async () => {
    const response = await fetchPath(STATION_PATH, { headers: { range: 'bytes=0-2' } });

    expect([response.status, await response.text()]).toEqual([206, '#YY']);
  });

  test('has no file for a lower-case station id', async () => {
    expect((await fetchPath(STATION_PATH.toLowerCase())).status).toBe(404);
  });
});

test('CO-OPS alternates highs and lows around the set high tide', async () => {
  noaa.setHighTide(Date.parse('2027-06-12T14:00:00Z'));

  expect((await fetchJson(TIDES_PATH)).predictions).toMatchObject([
    { t: '2027-06-12 01:34', type: 'H' },
    { t: '2027-06-12 07:47', type: 'L' },
    { t: '2027-06-12 14:00', type: 'H' },
    { t: '2027-06-12 20:13', type: 'L' },
  ]);
});

describe('NWS', () => {
  test('merges equal forecast hours into one interval', async () => {
    noaa.setWeather({ windKt: 10 });
    const { forecastGridData } = (await fetchJson('/points/29.9,-81.2')).properties;

    const { properties } = await fetchJson(new URL(forecastGridData).pathname);

    expect(properties.windSpeed).toEqual({
      uom: 'wmoUnit:km_h-1',
      values: [{ validTime: '2027-06-12T06:00:00+00:00/P7DT18H', value: 18.52 }],
    });
  });

  test('reissues an alert as an update of the same VTEC event', async () => {
    const eventNumber = noaa.issueAlert({ event: 'Small Craft Advisory' });
    const [original] = (await fetchJson(ALERTS_PATH)).features;

    noaa.reissueAlert(eventNumber);

    expect((await fetchJson(ALERTS_PATH)).features[0].properties).toMatchObject({
      id: expect.not.stringContaining(original.properties.id),
      references: [{ identifier: original.properties.id }],
      parameters: { VTEC: ['/O.CON.KSMP.SC.Y.0001.270612T1100Z-270612T2300Z/'] },
    });
  });

  test.each([
    ['zone=FLZ001,MDZ001', 1],
    ['zone=MDZ001', 0],
    ['region_type=land', 1],
    ['region_type=marine', 0],
    ['point=41.45,-82.72', 0],
  ])('filters alerts by %s', async (filter, expectedCount) => {
    noaa.issueAlert({ event: 'Tornado Warning', zoneIds: ['FLZ001'] });

    expect((await fetchJson(`${ALERTS_PATH}&${filter}`)).features).toHaveLength(expectedCount);
  });

  test.each(['/points/29.91234,-81.2', '/alerts/active?limit=5'])('refuses %s', async (path) => {
    expect((await fetchPath(path)).status).toBe(400);
  });
});

describe('faults', () => {
  test.each([
    ['down', 503],
    ['throttle', 429],
  ] as const)('%s answers with status %i', async (fault, expectedStatus) => {
    noaa.setFault('nws', fault);

    expect((await fetchPath(ALERTS_PATH)).status).toBe(expectedStatus);
  });

  test.each(['garbage', 'truncate'] as const)('%s sends invalid JSON', async (fault) => {
    noaa.setFault('nws', fault);

    await expect(fetchJson(ALERTS_PATH)).rejects.toThrow(SyntaxError);
  });

  test('disconnect closes the connection after the headers', async () => {
    noaa.setFault('nws', 'disconnect');
    const response = await fetchPath(ALERTS_PATH);

    await expect(response.text()).rejects.toThrow('terminated');
  });

  test.each(['hang', 'endless'] as const)('%s never completes the response', async (fault) => {
    noaa.setFault('nws', fault);
    const response = fetchPath(ALERTS_PATH, { signal: AbortSignal.timeout(200) });

    await expect(response.then((result) => result.text())).rejects.toThrow(/aborted/);
  });

  test('a fault affects only its provider', async () => {
    noaa.setFault('nws', 'down');

    expect((await fetchPath(STATION_PATH)).status).toBe(200);
  });
});

test.each([
  ['St. Augustine', { lat: 29.9, lon: -81.3 }, '-04:00'],
  ['Honolulu', { lat: 21.3, lon: -157.9 }, '-10:00'],
])('the typical day in %s builds from a calm morning', (_name, position, utcOffset) => {
  const morning = Date.parse(`2027-06-12T08:00:00${utcOffset}`);
  const afternoon = Date.parse(`2027-06-12T16:00:00${utcOffset}`);

  expect(getTypicalWeather(position, morning, morning).windKt).toBeLessThan(6);
  expect(getTypicalWeather(position, afternoon, morning).windKt).toBeGreaterThan(14);
});
