import type { Account } from '@bellpack/domain/models/syncData';

import { selectSignedInAccount } from '../services/store/selectors';
import { useAppStore } from './useAppStore';

export function useAccount(): Account | null {
  return useAppStore(selectSignedInAccount);
}
