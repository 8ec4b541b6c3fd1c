import type { CatalogLaunch } from '../../core/schemas/catalog';
import { linkLaunch, type WaterwayWithCamera } from '../linkLaunch';
import { isTideStationId } from '../tideStations';
import type { AreaFile, GuideLaunch, GuideWaterway } from './schemas';

export interface Area {
  id: string;
  name: string;
  waterways: WaterwayWithCamera[];
  launches: CatalogLaunch[];
}

interface AreaSource extends AreaFile {
  id: string;
  knownStationIds: ReadonlySet<string>;
}

function getWaterway(area: AreaSource, key: string, field: string): GuideWaterway {
  const waterway = area.waterways[key];
  if (!waterway) throw new Error(`${field}: Unknown waterway "${key}"`);
  return waterway;
}

function assertStationsKnown(area: AreaSource, key: string, waterway: GuideWaterway): void {
  for (const field of ['windStations', 'waveStations'] as const) {
    const unknownId = waterway[field]?.find((id) => !area.knownStationIds.has(id));
    if (unknownId) throw new Error(`waterways.${key}.${field}: Unknown station "${unknownId}"`);
  }
}

function resolveWaterway(
  area: AreaSource,
  key: string,
  waterway: GuideWaterway,
): WaterwayWithCamera {
  assertStationsKnown(area, key, waterway);
  const { wavesFrom = key } = waterway;
  const field = `waterways.${key}.wavesFrom`;
  const waveSource = getWaterway(area, wavesFrom, field);
  if (!waveSource.waveStations) {
    throw new Error(`${field}: "${wavesFrom}" is sheltered: its waves would be discounted twice`);
  }
  return {
    id: `${area.id}-${key}`,
    name: waterway.name,
    type: waterway.type,
    shelterFactor: waterway.shelterFactor,
    point: waterway.point,
    waveForecastPoint: waveSource.point,
    marineZones: waterway.zones,
    windStationIds: waterway.windStations,
    waveStationIds: waveSource.waveStations,
    camera: waterway.camera,
  };
}

function resolveLaunch(area: AreaSource, id: string, launch: GuideLaunch): CatalogLaunch {
  const { name, kind, address, position, tideStation } = launch;
  if (tideStation !== undefined && !isTideStationId(tideStation)) {
    throw new Error(`launches.${id}.tideStation: No tide predictions for "${tideStation}"`);
  }
  const waterways = launch.waterways.map((key) =>
    resolveWaterway(area, key, getWaterway(area, key, `launches.${id}.waterways`)),
  );
  return linkLaunch(
    { id, name, kind, ...address, ...position, tideStationId: tideStation },
    waterways,
  );
}

/** Resolves the references of an area file. An error names the field with the broken reference. */
export function resolveArea(area: AreaSource): Area {
  return {
    id: area.id,
    name: area.name,
    waterways: Object.entries(area.waterways).map(([key, waterway]) =>
      resolveWaterway(area, key, waterway),
    ),
    launches: Object.entries(area.launches).map(([id, launch]) => resolveLaunch(area, id, launch)),
  };
}
