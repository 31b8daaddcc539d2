import {
  type Cardholder,
  type CardholderFilter,
  cardholderFilterSchema,
  idCardEndpoints,
} from '@bellpack/domain/api/idCards';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/chips/ChipRow';
import { Avatar } from '../../components/display/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { buildOptions } from '../../components/inputs/option';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { PagedList } from '../../components/lists/PagedList';
import { joinDetails } from '../../formatting/joinDetails';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useAdminNavigation } from '../../routes/navigation';
import { useCardholderDetails } from './useCardholderDetails';

export function IdCardsTab(): ReactElement {
  const { t } = useTranslation(['adminIdCards', 'common']);
  const { navigate } = useAdminNavigation();
  const formatDetails = useCardholderDetails();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<CardholderFilter>('all');
  const query = usePagedQuery(idCardEndpoints.listCardholders, { query: { search, filter } });
  const filterOptions = buildOptions(cardholderFilterSchema.options, formatFilter);

  function formatFilter(value: CardholderFilter): string {
    if (value === 'all') return t('common:all');
    return t(value === 'withoutPhoto' ? 'list.withoutPhoto' : `states.${value}`);
  }

  function renderHolder(holder: Cardholder): ReactElement {
    const { rosterEntryId, name, state } = holder;
    return (
      <ListRow
        leading={<Avatar name={name} color={selectColor(rosterEntryId)} />}
        title={name}
        subtitle={joinDetails(t(`states.${state}`), formatDetails(holder))}
        onPress={() => navigate('Cardholder', { rosterEntryId })}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (filter !== 'all') {
      return (
        <EmptyState
          icon="filter-variant"
          title={t('list.noMatchesTitle')}
          action={{ label: t('list.clearFilter'), onPress: () => setFilter('all') }}
        />
      );
    }
    return (
      <EmptyState
        icon="card-account-details-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{ label: t('list.importRoster'), onPress: () => navigate('Import', { kind: 'roster' }) }}
      />
    );
  }

  return (
    <PagedList
      query={query}
      header={
        <>
          <ListSection>
            <ListRow
              icon="card-multiple-outline"
              title={t('issueAll.title')}
              onPress={() => navigate('IssueAllIdCards')}
            />
            <ListRow
              icon="image-multiple-outline"
              title={t('list.importPhotos')}
              onPress={() => navigate('Import', { kind: 'photos' })}
            />
          </ListSection>
          <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
        </>
      }
      search={{ label: t('list.search'), value: search, onChangeText: setSearch }}
      getItemKey={(holder) => holder.rosterEntryId}
      renderItem={renderHolder}
      emptyState={renderEmptyState()}
    />
  );
}
