import type { ReactElement } from 'react';

import { ThreadList } from '../clubs/ThreadList';

export function AllClubMessagesScreen(): ReactElement {
  return <ThreadList endpointName="listSchoolThreads" />;
}
