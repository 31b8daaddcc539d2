import { clubMessageEndpoints } from '@bellpack/domain/api/clubMessages';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { PagedList } from '../../components/lists/PagedList';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { ThreadRow } from './ThreadRow';
import { useUnreadThreadSync } from './useUnreadThreadSync';

interface ThreadListProps {
  endpointName: 'listInboxThreads' | 'listSchoolThreads';
  clubId?: string;
}

export function ThreadList({ endpointName, clubId }: ThreadListProps): ReactElement {
  const { t } = useTranslation('clubs');
  const [search, setSearch] = useState('');
  const query = usePagedQuery(clubMessageEndpoints[endpointName], { query: { clubId, search } });
  useUnreadThreadSync(query);

  return (
    <PagedList
      query={query}
      search={{ label: t('inbox.search'), value: search, onChangeText: setSearch }}
      getItemKey={(thread) => thread.id}
      renderItem={(thread) => <ThreadRow thread={thread} />}
      emptyState={
        <EmptyState
          icon="message-text-outline"
          title={t('inbox.emptyTitle')}
          message={t('inbox.emptyMessage')}
        />
      }
    />
  );
}
