import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  type GeoJSONSourceRef,
  Images,
  Layer,
  Map as NativeMap,
  type MapRef,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { useAssets } from 'expo-asset';
import { type ReactElement, useEffect, useImperativeHandle, useMemo, useRef } from 'react';
import type { NativeSyntheticEvent } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { type BasemapUrls, createBasemapStyle } from './basemapStyle';
import { CAMERA_ANIMATION_MS, MAX_ZOOM, MIN_ZOOM } from './camera';
import type { LaunchPress, MapCanvasProps, Overlay } from './canvasTypes';
import { LAUNCH_SOURCE_ID } from './launchOverlay';
import { PIN_IMAGES } from './pinImages';
import tileArchive from '../../../assets/map/basemap.mbtiles';
import glyphs from '../../../assets/map/glyphs.pbf';
import { CAMERA_BOUNDS } from '../../../core/map/basemap';
import { useTheme } from '../../theme/ThemeContext';

export function MapCanvas({
  ref,
  initialCamera,
  overlays,
  onLoad,
  onError,
  onGesture,
  onViewportChange,
  onLaunchPress,
}: MapCanvasProps): ReactElement | null {
  const { colors } = useTheme();
  const urls = useBasemapUrls(onError);
  const mapRef = useRef<MapRef>(null);
  const cameraRef = useRef<CameraRef>(null);
  const duration = useReducedMotion() ? 0 : CAMERA_ANIMATION_MS;

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => cameraRef.current?.easeTo({ ...camera, duration }),
  }));

  function handleLoad(): void {
    onLoad();
    mapRef.current?.getViewState().then(onViewportChange, console.warn);
  }

  if (!urls) return null;
  return (
    <NativeMap
      ref={mapRef}
      mapStyle={createBasemapStyle(urls, colors)}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingMap={handleLoad}
      onDidFailLoadingMap={() => onError(new Error('MapLibre Native failed to load the style.'))}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onGesture();
      }}
      onRegionDidChange={({ nativeEvent }) => onViewportChange(nativeEvent)}
      testID="map.canvas"
    >
      <Camera
        ref={cameraRef}
        initialViewState={initialCamera}
        minZoom={MIN_ZOOM}
        maxZoom={MAX_ZOOM}
        maxBounds={CAMERA_BOUNDS}
      />
      <Images images={PIN_IMAGES} />
      {overlays.map((overlay) => (
        <OverlaySource
          key={overlay.id}
          overlay={overlay}
          onPress={overlay.id === LAUNCH_SOURCE_ID ? onLaunchPress : undefined}
        />
      ))}
    </NativeMap>
  );
}

/** MapLibre Native needs real files, so on Android `useAssets` copies them out of the APK. */
function useBasemapUrls(onError: (error: Error) => void): BasemapUrls | null {
  const [assets = [], error] = useAssets([tileArchive, glyphs]);
  useEffect(() => {
    if (error) onError(error);
  }, [error, onError]);

  const [archiveUri, glyphsUri] = assets.map(({ localUri }) => localUri);
  if (!archiveUri || !glyphsUri) return null;
  return { tiles: archiveUri.replace(/^file:/, 'mbtiles:'), glyphs: glyphsUri };
}

interface OverlaySourceProps {
  overlay: Overlay;
  onPress?: (press: LaunchPress) => void;
}

function OverlaySource({
  overlay: { id, source, layers },
  onPress,
}: OverlaySourceProps): ReactElement {
  const sourceRef = useRef<GeoJSONSourceRef>(null);
  // `GeoJSONSource` would serialize an object again on every render.
  const data = useMemo(() => JSON.stringify(source.data), [source.data]);

  function handlePress({ nativeEvent }: NativeSyntheticEvent<PressEventWithFeatures>): void {
    if (!sourceRef.current) return;
    const { lngLat, features } = nativeEvent;
    onPress?.({ position: lngLat, features, source: sourceRef.current });
  }

  return (
    <GeoJSONSource {...source} ref={sourceRef} id={id} data={data} onPress={onPress && handlePress}>
      {layers.map((layer) => (
        <Layer key={layer.id} {...layer} />
      ))}
    </GeoJSONSource>
  );
}
