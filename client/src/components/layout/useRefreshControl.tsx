import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { useThemeColors } from '../../providers/ThemeProvider';
import { usePressGuard } from '../buttons/usePressGuard';

export type RefreshHandler = () => Promise<unknown>;

/** Returns a pull-to-refresh control that spins until `onRefresh` settles, or undefined without `onRefresh`. */
export function useRefreshControl(
  onRefresh: RefreshHandler | undefined,
): ReactElement<RefreshControlProps> | undefined {
  const colors = useThemeColors();
  const { handlePress, isPending } = usePressGuard(onRefresh);
  if (!onRefresh) return undefined;
  return (
    <RefreshControl
      refreshing={isPending}
      onRefresh={handlePress}
      tintColor={colors.muted}
      colors={[colors.primary]}
      progressBackgroundColor={colors.surface}
    />
  );
}
