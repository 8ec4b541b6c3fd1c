import { configure } from '@react-native-community/netinfo';

/** Points NetInfo's reachability probe at our API. Its default is a third party's server. */
export function configureConnectivity(apiUrl: string): void {
  configure({
    reachabilityUrl: `${apiUrl.replace(/\/$/, '')}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
}
