import { type AuditLogEntry, schoolEndpoints } from '@bellpack/domain/api/schools';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';

export function AuditLogScreen(): ReactElement {
  const { t } = useTranslation('adminSchool');
  const { formatInstant } = useFormatters();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(schoolEndpoints.listAuditLog, { query: { search } });

  function getActorName({ actorName, isOperatorAction }: AuditLogEntry): string {
    return actorName ?? t(isOperatorAction ? 'auditLog.operator' : 'auditLog.deletedAccount');
  }

  return (
    <PagedList
      query={query}
      search={{ label: t('auditLog.search'), value: search, onChangeText: setSearch }}
      getItemKey={({ id }) => String(id)}
      renderItem={(entry) => (
        <ListRow
          title={entry.description}
          subtitle={joinDetails(getActorName(entry), formatInstant(entry.createdAt))}
        />
      )}
      emptyState={
        <EmptyState icon="history" title={t('auditLog.emptyTitle')} message={t('auditLog.emptyMessage')} />
      }
    />
  );
}
