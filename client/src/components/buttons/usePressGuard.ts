import { useContext, useRef, useState } from 'react';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { showToast } from '../feedback/showToast';
import { CellKeyContext } from '../lists/cellKeyContext';

/** The return value is ignored unless it is a promise. */
export type PressHandler = () => unknown;

interface PressGuard {
  handlePress: () => Promise<void>;
  isPending: boolean;
}

/** Ignores presses while the promise that `onPress` returned is pending, and shows its rejection as a toast. */
export function usePressGuard(onPress: PressHandler | undefined): PressGuard {
  const getErrorMessage = useErrorMessage();
  // A recycled list cell keeps its state, so a pending press is recorded under the cell's key.
  const cellKey = useContext(CellKeyContext);
  const [pendingKeys, setPendingKeys] = useState<string[]>([]);
  // A second press can arrive before the state update is rendered.
  const pendingKeysRef = useRef(new Set<string>());

  async function handlePress(): Promise<void> {
    if (pendingKeysRef.current.has(cellKey)) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;

    pendingKeysRef.current.add(cellKey);
    setPendingKeys([...pendingKeysRef.current]);
    try {
      await result;
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      pendingKeysRef.current.delete(cellKey);
      setPendingKeys([...pendingKeysRef.current]);
    }
  }

  return { handlePress, isPending: pendingKeys.includes(cellKey) };
}
