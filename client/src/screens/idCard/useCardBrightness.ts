import { useEffect, useSyncExternalStore } from 'react';

import { useAppStatus } from '../../hooks/useAppStatus';
import { useAdapters } from '../../providers/AdaptersProvider';
import { navigationRef } from '../../routes/navigation';

const CARD_ROUTE_NAMES = ['IdCard', 'FullScreenBarcode'];

function subscribeToNavigation(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function isCardRouteFocused(): boolean {
  return navigationRef.isReady() && CARD_ROUTE_NAMES.includes(navigationRef.getCurrentRoute()?.name ?? '');
}

function logBrightnessError(error: unknown): void {
  console.warn('Changing the screen brightness failed', error);
}

/** One call covers the tab and the full-screen barcode, so the brightness is constant between them. */
export function useCardBrightness(isEnabled: boolean): void {
  const { brightness } = useAdapters();
  const appStatus = useAppStatus();
  const isFocused = useSyncExternalStore(subscribeToNavigation, isCardRouteFocused);
  const shouldRaise = isEnabled && isFocused && appStatus === 'active';

  useEffect(() => {
    if (!shouldRaise) return undefined;
    brightness.raiseBrightness().catch(logBrightnessError);
    return () => void brightness.restoreBrightness().catch(logBrightnessError);
  }, [brightness, shouldRaise]);
}
