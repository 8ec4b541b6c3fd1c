import {
  configure,
  fetch as fetchNetworkState,
  type NetInfoState,
} from '@react-native-community/netinfo';

/** Points NetInfo's reachability probe at our API. Its default is a third party's server. */
export function configureConnectivity(apiUrl: string): void {
  configure({
    reachabilityUrl: `${apiUrl.replace(/\/$/, '')}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  // Until NetInfo has a state, each new listener would send its own probe.
  void fetchNetworkState();
}

/** Includes a connection that carries no data, as at the edge of cellular coverage. */
export function isOfflineState({ isConnected, isInternetReachable }: NetInfoState): boolean {
  return isConnected === false || isInternetReachable === false;
}
