import { useEffect } from 'react';

import { useResumeOrReconnect } from './useResumeOrReconnect';
import {
  type LocationState,
  refreshLocation,
  requestLocation,
  useLocationStore,
} from '../store/locationStore';

export interface DeviceLocation extends LocationState {
  /** Asks for the permission. Nothing prompts before this is called. */
  requestLocation: () => void;
}

export function useDeviceLocation(): DeviceLocation {
  useEffect(() => {
    void refreshLocation();
  }, []);
  useResumeOrReconnect(refreshLocation);
  return { ...useLocationStore(), requestLocation: () => void requestLocation() };
}
