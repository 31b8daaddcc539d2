import type { ReactElement } from 'react';

import type { AppScreenProps } from '../../routes/navigation';
import { ThreadList } from './ThreadList';

export function ClubInboxScreen({ route }: AppScreenProps<'ClubInbox'>): ReactElement {
  return <ThreadList endpointName="listInboxThreads" clubId={route.params?.clubId} />;
}
