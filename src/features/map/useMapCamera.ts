import { type RefObject, useEffect, useMemo, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { constrainCamera, getHarborCamera, getNationCamera } from './camera';
import type { CameraPosition, MapCanvasHandle } from './canvasTypes';
import type { Favorite } from '../../../core/schemas/account';
import type { Coordinates } from '../../../core/schemas/primitives';
import { translate } from '../../i18n/translate';
import { useAccountStore } from '../../store/accountStore';
import { showToast } from '../../ui/toast';

interface MapCameraOptions {
  canvasRef: RefObject<MapCanvasHandle | null>;
  isLoaded: boolean;
  position: Coordinates | null;
}

interface MapCamera {
  initialCamera: CameraPosition;
  moveCamera: (camera: CameraPosition) => void;
  /** Centers on the device as soon as its position is known. */
  trackDevice: () => void;
  stopTracking: () => void;
}

function selectLastSavedLaunch({ favorites }: { favorites: Favorite[] }): Coordinates | null {
  const listedFavorites = favorites.filter(({ launch }) => launch !== null);
  return listedFavorites.sort((a, b) => a.addedAt - b.addedAt).at(-1)?.launch ?? null;
}

/**
 * Centers on the device, else the last saved launch, else the nation. A position that arrives
 * later moves the camera only if the user has not touched the map.
 */
export function useMapCamera({ canvasRef, isLoaded, position }: MapCameraOptions): MapCamera {
  const windowSize = useWindowDimensions();
  const lastSavedLaunch = useAccountStore(selectLastSavedLaunch);
  const targets = useMemo(() => {
    const device = getHarborCamera(position);
    return { device, automatic: device ?? getHarborCamera(lastSavedLaunch), off: null };
  }, [position, lastSavedLaunch]);

  const [initialCamera] = useState(targets.automatic ?? getNationCamera(windowSize));
  const [trackingMode, setTrackingMode] = useState<keyof typeof targets>('automatic');
  const target = targets[trackingMode];

  useEffect(() => {
    if (isLoaded && target) canvasRef.current?.moveCamera(target);
  }, [canvasRef, isLoaded, target]);

  const isDeviceOffMap = trackingMode === 'device' && position !== null && target === null;
  useEffect(() => {
    if (isDeviceOffMap) showToast(translate('search.noMatch.coverage'));
  }, [isDeviceOffMap]);

  return {
    initialCamera,
    moveCamera(camera) {
      setTrackingMode('off');
      canvasRef.current?.moveCamera(constrainCamera(camera));
    },
    trackDevice: () => setTrackingMode('device'),
    stopTracking: () => setTrackingMode('off'),
  };
}
