import { useStore } from 'zustand';

import { useServices } from '../providers/ServicesProvider';
import type { AppState } from '../services/store/appStore';

/** `selectValue` must return a primitive or an object held by the state, not a new object. */
export function useAppStore<Value>(selectValue: (state: AppState) => Value): Value {
  return useStore(useServices().store, selectValue);
}
