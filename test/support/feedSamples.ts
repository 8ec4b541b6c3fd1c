import { HOUR_MS, MINUTE_MS } from '../../core/time/durations';

export const SAMPLE_TIME = Date.parse('2027-05-15T14:00:00Z');

export const formatSampleTime = (hourOffset: number) =>
  new Date(SAMPLE_TIME + hourOffset * HOUR_MS).toISOString();

const STATION_COLUMNS = 'WDIR WSPD GST WVHT DPD APD MWD PRES ATMP WTMP DEWP VIS PTDY TIDE';

/** Omitted columns are missing. */
export function buildStationRow(ageMinutes: number, cells: Record<string, string>) {
  const time = new Date(SAMPLE_TIME - ageMinutes * MINUTE_MS).toISOString().slice(0, 16);
  const values = STATION_COLUMNS.split(' ').map((column) => cells[column] ?? 'MM');
  return [...time.split(/\D/), ...values].join(' ');
}

export function buildStationFile(...rows: string[]) {
  const units = '#yr mo dy hr mn degT m/s m/s m sec sec degT hPa degC degC degC nmi hPa ft';
  return [`#YY  MM DD hh mm ${STATION_COLUMNS}`, units, ...rows, ''].join('\n');
}

export function buildPrediction(hourOffset: number, type: string, meters = '1.524') {
  return { t: formatSampleTime(hourOffset).slice(0, 16).replace('T', ' '), v: meters, type };
}

/** Each value is [hour offset from `SAMPLE_TIME`, ISO 8601 duration, value]. */
export function buildLayer(uom: string | undefined, ...values: [number, string, unknown][]) {
  return {
    uom,
    values: values.map(([hourOffset, duration, value]) => ({
      validTime: `${formatSampleTime(hourOffset)}/${duration}`,
      value,
    })),
  };
}

/** By default, 5 kt and 1 ft for eight days. */
export function buildGridBody(properties: object = {}) {
  return JSON.stringify({
    properties: {
      updateTime: formatSampleTime(-1),
      windSpeed: buildLayer('wmoUnit:km_h-1', [-7, 'P8D', 9.26]),
      waveHeight: buildLayer('wmoUnit:m', [-7, 'P8D', 0.3048]),
      ...properties,
    },
  });
}

export function buildPointBody(zoneId: string, countyId?: string, properties: object = {}) {
  return JSON.stringify({
    properties: {
      gridId: 'JAX',
      gridX: 80,
      gridY: 44,
      forecastZone: `https://api.weather.gov/zones/forecast/${zoneId}`,
      county: countyId && `https://api.weather.gov/zones/county/${countyId}`,
      ...properties,
    },
  });
}

/** By default, in force from an hour before `SAMPLE_TIME` until six hours after it. */
export function buildAlertFeature(
  event: string,
  zoneIds: string[],
  { geometry = null, vtec, ...properties }: Record<string, unknown> = {},
) {
  return {
    geometry,
    properties: {
      event,
      geocode: { UGC: zoneIds },
      status: 'Actual',
      messageType: 'Alert',
      category: 'Met',
      severity: 'Minor',
      headline: `${event} issued by NWS Jacksonville FL`,
      description: 'Description.',
      instruction: null,
      sent: formatSampleTime(-2),
      effective: formatSampleTime(-2),
      onset: formatSampleTime(-1),
      expires: formatSampleTime(2),
      ends: formatSampleTime(6),
      parameters: vtec ? { VTEC: [`/${vtec}.270515T1300Z-270515T2000Z/`] } : {},
      ...properties,
    },
  };
}

export const buildCollectionBody = (...features: unknown[]) =>
  JSON.stringify({ type: 'FeatureCollection', features });

export const buildZonesBody = (...zoneIds: string[]) =>
  buildCollectionBody(...zoneIds.map((id) => ({ properties: { id } })));

/** A good answer from every feed, by path prefix. Together they give a Go. */
export function buildCalmResponses() {
  const predictions = Array.from({ length: 32 }, (_, index) =>
    buildPrediction(index * 6 - 33, index % 2 === 0 ? 'H' : 'L'),
  );
  return {
    '/data/realtime2': buildStationFile(buildStationRow(10, { WSPD: '3.0', WVHT: '0.3' })),
    '/api/prod/datagetter': JSON.stringify({ predictions }),
    '/points': buildPointBody('FLZ133', 'FLC109'),
    '/gridpoints': buildGridBody(),
    '/alerts': buildCollectionBody(),
    '/zones': buildZonesBody('AMZ452', 'AMZ454'),
  };
}
