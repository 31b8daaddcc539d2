import { useRef, useState } from 'react';

import { useErrorMessage } from '../../hooks/useErrorMessage';
import { showToast } from '../feedback/showToast';

/** The return value is ignored unless it is a promise. */
export type PressHandler = () => unknown;

interface PressGuard {
  handlePress: () => Promise<void>;
  isPending: boolean;
}

/** Ignores presses while the promise that `onPress` returned is pending, and shows its rejection as a toast. */
export function usePressGuard(onPress: PressHandler | undefined): PressGuard {
  const getErrorMessage = useErrorMessage();
  const [isPending, setIsPending] = useState(false);
  // A second press can arrive before the state update is rendered.
  const isPendingRef = useRef(false);

  async function handlePress(): Promise<void> {
    if (isPendingRef.current) return;
    const result = onPress?.();
    if (!(result instanceof Promise)) return;

    isPendingRef.current = true;
    setIsPending(true);
    try {
      await result;
    } catch (error) {
      showToast(getErrorMessage(error), 'error');
    } finally {
      isPendingRef.current = false;
      setIsPending(false);
    }
  }

  return { handlePress, isPending };
}
