import type { Coordinates } from '../../../core/schemas/primitives';

interface FakeLocation {
  permission: 'undetermined' | 'granted' | 'denied';
  /** The permission after the system prompt. */
  promptAnswer: 'granted' | 'denied';
  /** Null makes every fix fail, as it does with location services off. */
  position: Coordinates | null;
}

/** The current test's location hardware. Set its fields before the app reads them. */
export let deviceLocation: FakeLocation;

export function resetDeviceLocation() {
  deviceLocation = { permission: 'undetermined', promptAnswer: 'granted', position: null };
}

async function getForegroundPermissionsAsync() {
  return { status: deviceLocation.permission, canAskAgain: deviceLocation.permission !== 'denied' };
}

export const expoLocationMock = {
  ...jest.requireActual('expo-location'),
  getForegroundPermissionsAsync,
  requestForegroundPermissionsAsync() {
    if (deviceLocation.permission === 'undetermined') {
      deviceLocation.permission = deviceLocation.promptAnswer;
    }
    return getForegroundPermissionsAsync();
  },
  getLastKnownPositionAsync: async () => null,
  async getCurrentPositionAsync() {
    const { position } = deviceLocation;
    if (!position) throw new Error('Location services are disabled');
    return { coords: { latitude: position.lat, longitude: position.lon } };
  },
};
