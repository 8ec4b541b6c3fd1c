import { type ReactElement, useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import type { LaunchPress, MapCanvasHandle, Viewport } from './canvasTypes';
import { ControlLayer } from './ControlLayer';
import { MapAttribution } from './MapAttribution';
import { MapButtons } from './MapButtons';
import { MapCanvas } from './MapCanvas';
import { MapLoading } from './MapLoading';
import { MapSummary } from './MapSummary';
import { PinSheet } from './PinSheet';
import { resolvePress } from './resolvePress';
import { useMapCamera } from './useMapCamera';
import { useOverlays } from './useOverlays';
import type { CatalogIndex } from '../../../core/catalog/catalogIndex';
import type { DeviceLocation } from '../../hooks/useDeviceLocation';
import { SPACING } from '../../theme/tokens';

interface LaunchMapProps {
  catalogIndex: CatalogIndex;
  location: DeviceLocation;
  onError: (error: unknown) => void;
}

export function LaunchMap({ catalogIndex, location, onError }: LaunchMapProps): ReactElement {
  const canvasRef = useRef<MapCanvasHandle>(null);
  const [isLoaded, setIsLoaded] = useState(false);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const [selectedIds, setSelectedIds] = useState<string[]>([]);
  const overlays = useOverlays(catalogIndex.catalog, location.position);
  const camera = useMapCamera({ canvasRef, isLoaded, position: location.position });

  async function handleLaunchPress(press: LaunchPress): Promise<void> {
    camera.stopTracking();
    const action = await resolvePress(press);
    if (action.type === 'zoom') camera.moveCamera(action.camera);
    else setSelectedIds(action.launchIds);
  }

  function locateDevice(): void {
    location.requestLocation();
    camera.trackDevice();
  }

  return (
    <>
      <MapCanvas
        ref={canvasRef}
        initialCamera={camera.initialCamera}
        overlays={overlays}
        onLoad={() => setIsLoaded(true)}
        onError={onError}
        onGesture={camera.stopTracking}
        onViewportChange={setViewport}
        // A cluster's id is invalid once a new catalog has replaced the pins.
        onLaunchPress={(press) => void handleLaunchPress(press).catch(console.warn)}
      />
      {!isLoaded && <MapLoading />}
      {isLoaded && viewport && (
        <ControlLayer>
          <View style={styles.controls}>
            <MapSummary viewport={viewport} launches={catalogIndex.catalog.launches} />
            <MapButtons
              camera={viewport}
              locationStatus={location.status}
              onMoveCamera={camera.moveCamera}
              onLocate={locateDevice}
            />
          </View>
          <MapAttribution />
        </ControlLayer>
      )}
      <PinSheet catalogIndex={catalogIndex} launchIds={selectedIds} onSelect={setSelectedIds} />
    </>
  );
}

const styles = StyleSheet.create({
  controls: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    gap: SPACING.md,
    padding: SPACING.md,
    pointerEvents: 'box-none',
  },
});
