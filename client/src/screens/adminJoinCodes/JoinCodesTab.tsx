import { type JoinCode, joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useAdminNavigation } from '../../routes/navigation';

const MAX_CODE_COUNT_WITHOUT_SEARCH = 12;

export function JoinCodesTab(): ReactElement {
  const { t } = useTranslation(['adminJoinCodes', 'common']);
  const { formatFullDate } = useFormatters();
  const navigation = useAdminNavigation();
  const [search, setSearch] = useState<string>();
  const query = usePagedQuery(joinCodeEndpoints.listJoinCodes, { query: { search } });
  const isSearchable = search !== undefined || (query.data?.length ?? 0) > MAX_CODE_COUNT_WITHOUT_SEARCH;

  function renderJoinCode({ id, code, role, status, uses, maxUses, validThrough }: JoinCode): ReactElement {
    const statusText =
      status === 'active' ? t('through', { date: formatFullDate(validThrough) }) : t(`statuses.${status}`);
    return (
      <ListRow
        icon={status === 'active' ? 'qrcode' : 'cancel'}
        title={joinDetails(code, t(`common:audiences.${role}`))}
        subtitle={joinDetails(statusText, t('usedCount', { uses, maxUses }))}
        onPress={() => navigation.navigate('JoinCode', { joinCodeId: id })}
      />
    );
  }

  return (
    <PagedList
      query={query}
      header={<Button icon="plus" label={t('add')} onPress={() => navigation.navigate('EditJoinCode')} />}
      search={isSearchable ? { label: t('search'), value: search ?? '', onChangeText: setSearch } : undefined}
      getItemKey={(joinCode) => joinCode.id}
      renderItem={renderJoinCode}
      emptyState={<EmptyState icon="qrcode" title={t('emptyTitle')} message={t('emptyMessage')} />}
    />
  );
}
