import type { AppState } from './appStore';

export function hasEnteredForeground(state: AppState, previousState: AppState): boolean {
  return state.isForeground && !previousState.isForeground;
}

export function hasSessionChanged(state: AppState, previousState: AppState): boolean {
  return state.sessionToken !== previousState.sessionToken;
}

export function hasSyncEnded(state: AppState, previousState: AppState): boolean {
  return !state.isSyncing && previousState.isSyncing;
}
