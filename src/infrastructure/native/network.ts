import NetInfo from '@react-native-community/netinfo';
import type { Network } from '../../domain/platform/device';

export function createNativeNetwork(): Network {
  // By default, NetInfo polls a Google address to test reachability.
  NetInfo.configure({ reachabilityShouldRun: () => false });

  return {
    onConnectivityChange: handler =>
      NetInfo.addEventListener(state => handler(state.isConnected !== false)),
  };
}
