import type { FastifyInstance } from 'fastify';
import * as z from 'zod';

import type { NoaaContext } from './context';
import type { Geography, Zone } from './geography';
import { buildAlertFeatures } from './nwsAlerts';
import { buildGridProperties, getGridCell } from './nwsGrid';
import { formatNwsTime, NWS_OFFICE_ID, NWS_ORIGIN } from './wireFormat';
import { coordinatesSchema, type Coordinates } from '../../core/schemas/primitives';

/** The real service accepts at most four decimals. */
const pointSchema = z
  .string()
  .regex(/^-?\d+(\.\d{1,4})?,-?\d+(\.\d{1,4})?$/)
  .transform((text) => text.split(',').map(Number))
  .transform(([lat, lon]) => ({ lat, lon }))
  .pipe(coordinatesSchema);

const gridCellSchema = z.object({ gridX: z.coerce.number().int(), gridY: z.coerce.number().int() });

// Strict, because the real service answers 400 to an unknown query parameter.
const zonesQuerySchema = z.strictObject({
  type: z.string(),
  point: pointSchema.optional(),
  include_geometry: z.literal('false').optional(),
});

const alertsQuerySchema = z
  .strictObject({
    status: z.literal('actual').optional(),
    zone: z.string().optional(),
    point: pointSchema.optional(),
    region_type: z.enum(['land', 'marine']).optional(),
  })
  .refine(
    ({ zone, point, region_type }) => [zone, point, region_type].filter(Boolean).length <= 1,
    'zone, point and region_type are mutually exclusive',
  );

function filterZones(geography: Geography, query: z.infer<typeof alertsQuerySchema>): Zone[] {
  const { point, zone, region_type } = query;
  if (point) return [geography.findZone(point)];
  if (zone) return geography.zones.filter(({ id }) => zone.split(',').includes(id));
  if (region_type) return geography.zones.filter(({ scope }) => scope === region_type);
  return geography.zones;
}

function buildPointFeature(position: Coordinates, zone: Zone): object {
  const cell = getGridCell(position);
  const countyId = `${zone.id.slice(0, 2)}C001`;
  return {
    id: `${NWS_ORIGIN}/points/${position.lat},${position.lon}`,
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [position.lon, position.lat] },
    properties: {
      type: zone.scope,
      cwa: NWS_OFFICE_ID,
      gridId: NWS_OFFICE_ID,
      ...cell,
      forecastGridData: `${NWS_ORIGIN}/gridpoints/${NWS_OFFICE_ID}/${cell.gridX},${cell.gridY}`,
      forecastZone: `${NWS_ORIGIN}/zones/forecast/${zone.id}`,
      county: zone.scope === 'land' ? `${NWS_ORIGIN}/zones/county/${countyId}` : undefined,
      timeZone: zone.timeZone,
    },
  };
}

function buildZoneFeature({ id, name, timeZone }: Zone): object {
  return {
    id: `${NWS_ORIGIN}/zones/forecast/${id}`,
    type: 'Feature',
    geometry: null,
    properties: {
      id,
      type: 'coastal',
      name,
      effectiveDate: '2020-01-01T00:00:00+00:00',
      expirationDate: '2200-01-01T00:00:00+00:00',
      cwa: [NWS_OFFICE_ID],
      timeZone: [timeZone],
    },
  };
}

export function registerNwsRoutes(app: FastifyInstance, context: NoaaContext): void {
  const { clock, geography, state } = context;

  app.addHook('preHandler', async (_request, reply) => {
    reply.type('application/geo+json');
  });

  app.setErrorHandler((error, _request, reply) => {
    if (!(error instanceof z.ZodError)) throw error;
    return reply
      .code(400)
      .type('application/problem+json')
      .send({
        type: `${NWS_ORIGIN}/problems/InvalidParameter`,
        title: 'Invalid Parameter',
        status: 400,
        detail: z.prettifyError(error),
      });
  });

  app.get<{ Params: { point: string } }>('/points/:point', (request) => {
    const position = pointSchema.parse(request.params.point);
    return buildPointFeature(position, geography.findZone(position));
  });

  app.get('/gridpoints/:officeId/:gridX(^\\d+),:gridY', (request) => ({
    type: 'Feature',
    geometry: null,
    properties: buildGridProperties(context, gridCellSchema.parse(request.params)),
  }));

  app.get('/zones', (request) => {
    const { point } = zonesQuerySchema.parse(request.query);
    const zones = filterZones(geography, { point }).filter(
      ({ id, scope }) => scope === 'marine' && !state.retiredZoneIds.includes(id),
    );
    return { type: 'FeatureCollection', features: zones.map(buildZoneFeature) };
  });

  app.get('/alerts/active', (request) => {
    const zones = filterZones(geography, alertsQuerySchema.parse(request.query));
    return {
      type: 'FeatureCollection',
      features: buildAlertFeatures(state.alerts, zones, clock.now()),
      title: 'Current watches, warnings, and advisories',
      updated: formatNwsTime(clock.now()),
    };
  });
}
