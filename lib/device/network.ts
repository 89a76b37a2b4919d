import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { NetworkMonitor } from '@/lib/services/sync';

/** An unknown state counts as online, so that a request decides. */
function isOnline({ isConnected }: NetworkState): boolean {
  return isConnected !== false;
}

export const network: NetworkMonitor = {
  checkIsOnline: async () => isOnline(await getNetworkStateAsync()),
  addListener: (listener) => void addNetworkStateListener((state) => listener(isOnline(state))),
};
