import type { GeoJSONSource, MapLibreMap, MapMouseEvent } from 'maplibre-gl';

import type { MapCanvasEvents, Viewport } from '../canvasTypes';
import { LAUNCH_SOURCE_ID } from '../launchOverlay';

/** Extends the smallest cluster to a 48 px target. */
const HIT_SLOP = 7;

function readViewport(map: MapLibreMap): Viewport {
  const [southwest, northeast] = map.getBounds().toArray();
  const center = map.getCenter().toArray();
  return { center, zoom: map.getZoom(), bounds: [...southwest, ...northeast] };
}

/** Returns a function that unsubscribes. */
export function subscribeToMap(map: MapLibreMap, events: MapCanvasEvents): () => void {
  const reportViewport = (): void => events.onViewportChange(readViewport(map));

  function handleClick({ point: { x, y }, lngLat }: MapMouseEvent): void {
    const source = map.getSource<GeoJSONSource>(LAUNCH_SOURCE_ID);
    const features = map
      .queryRenderedFeatures([
        [x - HIT_SLOP, y - HIT_SLOP],
        [x + HIT_SLOP, y + HIT_SLOP],
      ])
      .filter((feature) => feature.source === LAUNCH_SOURCE_ID);
    if (source && features.length > 0) {
      events.onLaunchPress({ position: lngLat.toArray(), features, source });
    }
  }

  const subscriptions = [
    map.on('load', events.onLoad),
    map.on('load', reportViewport),
    map.on('moveend', reportViewport),
    map.on('movestart', ({ originalEvent }) => originalEvent && events.onGesture()),
    map.on('click', handleClick),
    map.on('error', ({ error }) => events.onError(error)),
  ];
  return () => subscriptions.forEach((subscription) => subscription.unsubscribe());
}
