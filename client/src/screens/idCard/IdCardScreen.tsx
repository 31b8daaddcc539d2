import type { ReactElement } from 'react';

import { SyncFooter } from '../../components/feedback/SyncFooter';
import { Screen } from '../../components/layout/Screen';

export function IdCardScreen(): ReactElement {
  return (
    <Screen>
      <SyncFooter />
    </Screen>
  );
}
