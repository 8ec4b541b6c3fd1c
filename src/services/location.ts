import {
  Accuracy,
  getCurrentPositionAsync,
  getForegroundPermissionsAsync,
  getLastKnownPositionAsync,
  type LocationObject,
  PermissionStatus,
  type PermissionResponse,
  requestForegroundPermissionsAsync,
} from 'expo-location';
import pTimeout from 'p-timeout';

import type { Coordinates } from '../../core/schemas/primitives';
import { MINUTE_MS } from '../../core/time/durations';

/** `blocked` can only be changed in the system settings. */
export type LocationPermission = 'granted' | 'undetermined' | 'denied' | 'blocked';

const MAX_POSITION_AGE_MS = 5 * MINUTE_MS;
const POSITION_TIMEOUT_MS = 15_000;

function toLocationPermission({ status, canAskAgain }: PermissionResponse): LocationPermission {
  return status === PermissionStatus.DENIED && !canAskAgain ? 'blocked' : status;
}

/** Never shows the system prompt. */
export async function getLocationPermission(): Promise<LocationPermission> {
  return toLocationPermission(await getForegroundPermissionsAsync());
}

export async function requestLocationPermission(): Promise<LocationPermission> {
  return toLocationPermission(await requestForegroundPermissionsAsync());
}

function getCurrentFix(mayShowUserSettingsDialog: boolean): Promise<LocationObject> {
  const fix = getCurrentPositionAsync({ accuracy: Accuracy.Balanced, mayShowUserSettingsDialog });
  return pTimeout(fix, { milliseconds: POSITION_TIMEOUT_MS });
}

/**
 * Rejects when location services are off or no position arrives in time.
 * With `mayPrompt`, Android offers to switch location services on.
 */
export async function getDevicePosition(mayPrompt: boolean): Promise<Coordinates> {
  const recentFix = await getLastKnownPositionAsync({ maxAge: MAX_POSITION_AGE_MS });
  const { coords } = recentFix ?? (await getCurrentFix(mayPrompt));
  return { lat: coords.latitude, lon: coords.longitude };
}
