import type { LayerSpecification, StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import { BORDER_LEVEL, SHORE_LEVEL, type TileLayerName } from '../../../core/map/basemap';
import type { Palette } from '../../theme/palettes';

export interface BasemapUrls {
  tiles: string;
  glyphs: string;
}

/** The only font in the glyph file. */
export const LABEL_FONT = ['Inter SemiBold'];

const SOURCE_ID = 'basemap';

function selectTileLayer(name: TileLayerName): { source: string; 'source-layer': string } {
  return { source: SOURCE_ID, 'source-layer': name };
}

function createShoreFill(level: keyof typeof SHORE_LEVEL, color: string): LayerSpecification {
  return {
    id: level,
    type: 'fill',
    ...selectTileLayer('shore'),
    filter: ['==', ['get', 'level'], SHORE_LEVEL[level]],
    paint: { 'fill-color': color, 'fill-antialias': false },
  };
}

function createTerrainLayers(colors: Palette): LayerSpecification[] {
  return [
    { id: 'sea', type: 'background', paint: { 'background-color': colors.mapWater } },
    createShoreFill('land', colors.mapLand),
    {
      id: 'rivers',
      type: 'line',
      ...selectTileLayer('rivers'),
      layout: { 'line-cap': 'round', 'line-join': 'round' },
      paint: {
        'line-color': colors.mapWater,
        'line-width': ['interpolate', ['linear'], ['zoom'], 5, 0.8, 13, 4],
      },
    },
    createShoreFill('lake', colors.mapWater),
    createShoreFill('lakeIsland', colors.mapLand),
    {
      id: 'shoreline',
      type: 'line',
      ...selectTileLayer('shore'),
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': colors.mapShore,
        'line-width': ['interpolate', ['linear'], ['zoom'], 3, 0.2, 11, 1],
      },
    },
  ];
}

function createPoliticalLayers(colors: Palette): LayerSpecification[] {
  return [
    {
      id: 'borders',
      type: 'line',
      ...selectTileLayer('borders'),
      paint: {
        'line-color': colors.mapBorder,
        'line-width': ['match', ['get', 'level'], BORDER_LEVEL.country, 1.2, 0.6],
      },
    },
    {
      id: 'towns',
      type: 'symbol',
      ...selectTileLayer('towns'),
      layout: {
        'symbol-sort-key': ['-', 0, ['get', 'population']],
        'text-field': ['get', 'name'],
        'text-font': LABEL_FONT,
        'text-size': ['step', ['get', 'population'], 11, 10_000, 12, 250_000, 13],
        'text-max-width': 8,
        'text-padding': 6,
      },
      paint: {
        'text-color': colors.muted,
        'text-halo-color': colors.mapLand,
        'text-halo-width': 1,
      },
    },
  ];
}

export function createBasemapStyle(urls: BasemapUrls, colors: Palette): StyleSpecification {
  return {
    version: 8,
    glyphs: urls.glyphs,
    sources: { [SOURCE_ID]: { type: 'vector', url: urls.tiles } },
    layers: [...createTerrainLayers(colors), ...createPoliticalLayers(colors)],
  };
}
