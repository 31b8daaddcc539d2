import type { ReactElement } from 'react';

import { SyncFooter } from '../../components/feedback/SyncFooter';
import { Screen } from '../../components/layout/Screen';

export function CalendarDaysTab(): ReactElement {
  return (
    <Screen>
      <SyncFooter />
    </Screen>
  );
}
