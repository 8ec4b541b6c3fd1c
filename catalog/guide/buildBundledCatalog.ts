import type { Catalog } from '../../core/schemas/catalog';
import { assembleCatalog } from '../assembleCatalog';
import type { Guide } from './readGuide';

const CREDITS = [
  'Tide stations: NOAA CO-OPS, through the Neaps tide database',
  'Time zones: timezone-boundary-builder, © OpenStreetMap contributors',
];

export function buildBundledCatalog({ stations, areas }: Guide): Catalog {
  return assembleCatalog({
    credits: CREDITS,
    stations,
    waterways: areas.flatMap((area) => area.waterways),
    launches: areas.flatMap((area) => area.launches),
  });
}
