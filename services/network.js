import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand';

export function createNetworkService() {
  const store = createStore(() => ({ isOffline: false }));
  // The default reachability check sends requests to a third party's host.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  NetInfo.addEventListener(({ isConnected }) =>
    store.setState({ isOffline: isConnected === false }),
  );

  return { isOffline: () => store.getState().isOffline, subscribe: store.subscribe };
}
