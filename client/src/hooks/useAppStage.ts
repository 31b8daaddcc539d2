import { type AppStage, selectAppStage } from '../services/store/selectors';
import { useAppStore } from './useAppStore';

export function useAppStage(): AppStage {
  return useAppStore(selectAppStage);
}
