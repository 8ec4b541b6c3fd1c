import { Linking } from 'react-native';
import { create } from 'zustand';

import type { Coordinates } from '../../core/schemas/primitives';
import {
  getDevicePosition,
  getLocationPermission,
  type LocationPermission,
  requestLocationPermission,
} from '../services/location';

export interface LocationState {
  /** `off` covers a refused permission, disabled location services and a failed fix. */
  status: 'checking' | 'undetermined' | 'locating' | 'available' | 'off';
  /** Kept in memory only, and never sent to the server. */
  position: Coordinates | null;
}

export const useLocationStore = create<LocationState>(() => ({
  status: 'checking',
  position: null,
}));

async function updatePosition(permission: LocationPermission, mayPrompt: boolean): Promise<void> {
  if (permission !== 'granted') {
    const status = permission === 'undetermined' ? 'undetermined' : 'off';
    useLocationStore.setState({ status, position: null });
    return;
  }
  if (!useLocationStore.getState().position) useLocationStore.setState({ status: 'locating' });
  useLocationStore.setState({ status: 'available', position: await getDevicePosition(mayPrompt) });
}

/** Updates the position if the permission was granted earlier. Never prompts or rejects. */
export async function refreshLocation(): Promise<void> {
  try {
    await updatePosition(await getLocationPermission(), false);
  } catch {
    useLocationStore.setState({ status: 'off', position: null });
  }
}

/** Call on a user action only. Opens the system settings once the system will not prompt again. */
export async function requestLocation(): Promise<void> {
  try {
    if ((await getLocationPermission()) === 'blocked') await Linking.openSettings();
    else await updatePosition(await requestLocationPermission(), true);
  } catch {
    useLocationStore.setState({ status: 'off', position: null });
  }
}
