import type { MapLibreMap } from 'maplibre-gl';
import {
  type CSSProperties,
  type ReactElement,
  useEffect,
  useEffectEvent,
  useImperativeHandle,
  useState,
} from 'react';

import { createBrowserStyle } from './browser/browserStyle';
import { subscribeToMap } from './browser/subscribeToMap';
import { CAMERA_ANIMATION_MS } from './camera';
import type { MapCanvasProps } from './canvasTypes';
import { useTheme } from '../../theme/ThemeContext';

const CONTAINER_STYLE: CSSProperties = { flex: 1, isolation: 'isolate' };

export function MapCanvas({
  ref,
  initialCamera,
  overlays,
  ...events
}: MapCanvasProps): ReactElement {
  const { colors } = useTheme();
  const [container, setContainer] = useState<HTMLElement | null>(null);
  const [map, setMap] = useState<MapLibreMap | null>(null);
  const reportError = useEffectEvent(events.onError);

  useImperativeHandle(ref, () => ({
    moveCamera: (camera) => map?.easeTo({ ...camera, duration: CAMERA_ANIMATION_MS }),
  }));

  useEffect(() => {
    if (!container) return;
    // The dynamic import keeps maplibre-gl and SQLite out of the app's first download.
    const pendingMap = import('./browser/createBrowserMap')
      .then(({ createBrowserMap }) => createBrowserMap(container, initialCamera))
      .catch((error: unknown) => {
        reportError(error);
        return null;
      });
    void pendingMap.then(setMap);
    return () => void pendingMap.then((createdMap) => createdMap?.remove());
  }, [container, initialCamera]);

  useEffect(() => {
    if (map) return subscribeToMap(map, events);
  }, [map, events]);

  useEffect(() => {
    map?.setStyle(createBrowserStyle(colors, overlays));
  }, [map, colors, overlays]);

  return <div ref={setContainer} style={CONTAINER_STYLE} data-testid="map.canvas" />;
}
