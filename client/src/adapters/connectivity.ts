import NetInfo from '@react-native-community/netinfo';

export interface ConnectivityAdapter {
  /** Reports the current state and then each change. Returns the function that unsubscribes `listener`. */
  subscribe(listener: (isConnected: boolean) => void): () => void;
}

// By default NetInfo polls a Google URL on iOS. Only the API's reachability matters, and sync measures it.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const nativeConnectivity: ConnectivityAdapter = {
  subscribe: (listener) => NetInfo.addEventListener((state) => listener(state.isConnected !== false)),
};
