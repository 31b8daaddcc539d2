import { clubMessageEndpoints } from '@bellpack/domain/api/clubMessages';
import type { ReactElement } from 'react';

import { QueryContent } from '../../components/feedback/QueryContent';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AppScreenProps } from '../../routes/navigation';
import { ThreadContent } from './ThreadContent';
import { useUnreadThreadSync } from './useUnreadThreadSync';

/** Polling shows a reply on a phone that receives no pushes. */
const POLL_INTERVAL_MILLISECONDS = 15_000;

export function ClubThreadScreen({ route: { params } }: AppScreenProps<'ClubThread'>): ReactElement {
  const query = useApiQuery(
    clubMessageEndpoints.getClubThread,
    { params },
    { refetchInterval: POLL_INTERVAL_MILLISECONDS },
  );
  useUnreadThreadSync(query);
  return <QueryContent query={query}>{(thread) => <ThreadContent thread={thread} />}</QueryContent>;
}
