import {
  configure,
  fetch as fetchNetworkState,
} from '@react-native-community/netinfo';
import type { NetworkMonitor } from '../system';

// By default, netinfo polls a Google server on iOS.
configure({ reachabilityShouldRun: () => false });

export const networkMonitor: NetworkMonitor = {
  async isOffline() {
    const { isConnected } = await fetchNetworkState();
    return isConnected === false;
  },
};
