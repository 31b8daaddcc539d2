import { AppState, type AppStateStatus } from 'react-native';

/** `inactive` is visible but not receiving input, as in the iOS app switcher or under a system prompt. */
export type AppStatus = 'active' | 'inactive' | 'background';

export interface AppStateAdapter {
  getStatus(): AppStatus;
  /** Returns the function that unsubscribes `listener`. */
  subscribe(listener: (status: AppStatus) => void): () => void;
}

function convertStatus(status: AppStateStatus): AppStatus {
  return status === 'active' || status === 'background' ? status : 'inactive';
}

export const nativeAppState: AppStateAdapter = {
  getStatus: () => convertStatus(AppState.currentState),
  subscribe(listener) {
    const subscription = AppState.addEventListener('change', (status) => listener(convertStatus(status)));
    return () => subscription.remove();
  },
};
