import NetInfo from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../network';

export function createNetworkMonitor(apiUrl: string): NetworkMonitor {
  // Only the link state is used, so the reachability probe, a third party's by default, is off.
  NetInfo.configure({ reachabilityUrl: `${apiUrl}/health`, reachabilityShouldRun: () => false });
  return {
    // isConnected is null while the state is unknown.
    subscribe: listener => NetInfo.addEventListener(state => listener(state.isConnected !== false)),
  };
}
