import AsyncStorage from '@react-native-async-storage/async-storage';
import NetInfo, { type NetInfoState } from '@react-native-community/netinfo';
import { act } from '@testing-library/react-native';
import { AppState, type AppStateStatus, Linking } from 'react-native';

const appStateListeners = new Set<(state: AppStateStatus) => void>();
const connectionListeners = new Set<(state: NetInfoState) => void>();
const urlListeners = new Set<(event: { url: string }) => void>();

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return { remove: () => listeners.delete(listener) };
}

(AppState.addEventListener as jest.Mock).mockImplementation((_, listener) =>
  addListener(appStateListeners, listener),
);
(NetInfo.addEventListener as jest.Mock).mockImplementation(
  (listener) => addListener(connectionListeners, listener).remove,
);
(Linking.addEventListener as jest.Mock).mockImplementation((_, listener) =>
  addListener(urlListeners, listener),
);

/** Advances the fake clock, and settles the promises and renders that follow. */
export async function advanceTime(durationMs: number) {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
}

async function emitEvent<Event>(listeners: Set<(event: Event) => void>, event: Event) {
  act(() => [...listeners].forEach((listener) => listener(event)));
  await advanceTime(0);
}

export function resumeApp() {
  return emitEvent(appStateListeners, 'active');
}

/** Reports the connection state to the app. Use `api.setFault` to make requests fail. */
export function setConnected(isConnected: boolean, { isInternetReachable = isConnected } = {}) {
  const state = { isConnected, isInternetReachable } as NetInfoState;
  return emitEvent(connectionListeners, state);
}

/** Opens a link while the app is running. */
export function openUrl(url: string) {
  return emitEvent(urlListeners, { url });
}

export async function readStorageEntries() {
  return (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())) as [string, string][];
}
