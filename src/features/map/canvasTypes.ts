import type {
  CircleLayerSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { Ref } from 'react';

import type { Bounds, LonLat } from '../../../core/map/basemap';

export interface CameraPosition {
  center: LonLat;
  zoom: number;
}

export interface Viewport extends CameraPosition {
  bounds: Bounds;
}

/** A GeoJSON source and the layers that draw it over the basemap. */
export interface Overlay {
  id: string;
  source: {
    data: FeatureCollection;
    cluster?: boolean;
    clusterRadius?: number;
    clusterMaxZoom?: number;
  };
  layers: (CircleLayerSpecification | SymbolLayerSpecification)[];
}

export interface MapCanvasHandle {
  moveCamera: (camera: CameraPosition) => void;
}

export interface LaunchPress {
  position: LonLat;
  /** The launch overlay's pins and clusters inside the press's hit area. */
  features: Feature[];
  source: {
    getClusterExpansionZoom: (clusterId: number) => Promise<number>;
    getClusterLeaves: (clusterId: number, limit: number, offset: number) => Promise<Feature[]>;
  };
}

export interface MapCanvasEvents {
  onLoad: () => void;
  onError: (error: unknown) => void;
  /** The user started to pan or zoom. */
  onGesture: () => void;
  /** Called after loading and at the end of each camera movement. */
  onViewportChange: (viewport: Viewport) => void;
  onLaunchPress: (press: LaunchPress) => void;
}

/** Implemented by MapLibre Native on phones and by maplibre-gl in a browser. */
export interface MapCanvasProps extends MapCanvasEvents {
  /** Usable after `onLoad`. */
  ref: Ref<MapCanvasHandle>;
  /** Must not change while the canvas is mounted. */
  initialCamera: CameraPosition;
  /** Bottom to top. */
  overlays: Overlay[];
}
