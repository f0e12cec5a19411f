import NetInfo from '@react-native-community/netinfo';

import type { NetworkMonitor } from '../services';

export function createNetworkMonitor(): NetworkMonitor {
  // NetInfo's reachability poll calls a third-party address. Failed requests reveal the same condition.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return {
    onChange: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
  };
}
