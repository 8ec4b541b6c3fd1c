import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import { addProtocol, LngLat, MapLibreMap, setWorkerUrl } from 'maplibre-gl';

import { TILE_PROTOCOL } from './browserStyle';
import { handleTileRequest, openArchive } from './tileProtocol';
import { constrainCamera } from '../camera';
import type { CameraPosition } from '../canvasTypes';
import { PIN_IMAGES } from '../pinImages';

// The Metro configuration copies this file into `public/`.
setWorkerUrl('/maplibre-gl-worker.mjs');
addProtocol(TILE_PROTOCOL, handleTileRequest);

/** Returns a map without a style. Rejects when the tiles or WebGL are unavailable. */
export async function createBrowserMap(
  container: HTMLElement,
  camera: CameraPosition,
): Promise<MapLibreMap> {
  await openArchive();
  const map = new MapLibreMap({
    container,
    ...camera,
    attributionControl: false,
    dragRotate: false,
    maxPitch: 0,
    // Limits the center, as on phones. `maxBounds` would limit the edges and crop the nation.
    transformConstrain(lngLat, requestedZoom) {
      const { center, zoom } = constrainCamera({ center: lngLat.toArray(), zoom: requestedZoom });
      return { center: LngLat.convert(center), zoom };
    },
  });
  map.touchZoomRotate.disableRotation();
  map.keyboard.disableRotation();
  map.setMissingStyleImageResolver(async (name) => {
    const { uri } = Asset.fromModule(PIN_IMAGES[name as keyof typeof PIN_IMAGES]);
    const image = await map.loadImage(uri);
    if (!map.hasImage(name)) map.addImage(name, image.data);
  });
  return map;
}
