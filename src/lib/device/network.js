import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

export function createDeviceNetwork() {
  const isOnlineStore = createStore(() => true);

  // On iOS the reachability check would contact Google every minute. Without it,
  // `isInternetReachable` is always false, so `isConnected` is used; null means not yet known.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) => isOnlineStore.setState(isConnected !== false));

  return { getIsOnline: isOnlineStore.getState, subscribe: isOnlineStore.subscribe };
}
