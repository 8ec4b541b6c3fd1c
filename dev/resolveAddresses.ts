import Constants from 'expo-constants';
import { Platform } from 'react-native';

import { getDevPorts, type DevAddresses } from './addresses';

declare global {
  /** Set by browser tests, whose servers listen on ephemeral ports. */
  var rampCallDevAddresses: DevAddresses | undefined;
}

/** Uses the host that served the bundle, which a phone on the same network can also reach. */
export function resolveAddresses(): DevAddresses {
  if (globalThis.rampCallDevAddresses) return globalThis.rampCallDevAddresses;

  const bundlerHost = Platform.OS === 'web' ? location.host : Constants.expoConfig?.hostUri;
  const { hostname, port } = new URL(`http://${bundlerHost ?? 'localhost'}`);
  const ports = getDevPorts(port);
  return {
    apiUrl: `http://${hostname}:${ports.api}`,
    controlUrl: `http://${hostname}:${ports.control}`,
  };
}
