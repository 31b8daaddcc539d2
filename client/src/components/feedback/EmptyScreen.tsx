import type { ReactElement } from 'react';

import { Screen } from '../layout/Screen';
import type { RefreshHandler } from '../layout/useRefreshControl';
import { EmptyState, type EmptyStateProps } from './EmptyState';

/** A screen whose only content is an EmptyState. */
export function EmptyScreen({
  onRefresh,
  ...stateProps
}: EmptyStateProps & { onRefresh?: RefreshHandler }): ReactElement {
  return (
    <Screen isCentered onRefresh={onRefresh}>
      <EmptyState {...stateProps} />
    </Screen>
  );
}
