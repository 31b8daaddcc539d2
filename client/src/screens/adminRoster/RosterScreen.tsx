import {
  rosterEndpoints,
  type RosterEntrySummary,
  type RosterFilter,
  rosterFilterSchema,
} from '@bellpack/domain/api/roster';
import { GRADES } from '@bellpack/domain/models/membership';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { IconButton } from '../../components/buttons/IconButton';
import { ChipRow } from '../../components/chips/ChipRow';
import { Avatar } from '../../components/display/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { buildOptions } from '../../components/inputs/option';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useRosterDetails } from '../../formatting/useRosterDetails';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { AdminScreenProps } from '../../routes/navigation';

export function RosterScreen({ navigation, route }: AdminScreenProps<'Roster'>): ReactElement {
  const { t } = useTranslation(['adminRoster', 'common']);
  const { formatGrade } = useFormatters();
  const formatDetails = useRosterDetails();
  const { role } = route.params;
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<RosterFilter>('active');
  const [grade, setGrade] = useState<number | null>(null);
  const [isGradeSheetOpen, setIsGradeSheetOpen] = useState(false);
  const query = usePagedQuery(rosterEndpoints.listRosterEntries, {
    query: { role, search, filter, grade: grade ?? undefined },
  });
  const filterOptions = buildOptions(rosterFilterSchema.options, (value) => t(`list.filters.${value}`));
  const gradeOptions = buildOptions(GRADES, formatGrade);

  function openNewEntry(): void {
    navigation.navigate('EditRosterEntry', { role });
  }

  function clearFilters(): void {
    setFilter('active');
    setGrade(null);
  }

  function renderEntry(entry: RosterEntrySummary): ReactElement {
    return (
      <ListRow
        leading={<Avatar name={entry.name} color={selectColor(entry.id)} />}
        title={entry.name}
        subtitle={joinDetails(formatDetails(entry), entry.active && !entry.isClaimed && t('notSignedUp'))}
        onPress={() => navigation.navigate('RosterEntry', { rosterEntryId: entry.id })}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (filter !== 'active' || grade !== null) {
      return (
        <EmptyState
          icon="filter-variant"
          title={t('list.noMatchesTitle')}
          action={{ label: t('list.clearFilters'), onPress: clearFilters }}
        />
      );
    }
    return (
      <EmptyState
        icon="account-multiple-outline"
        title={t(`${role}.emptyTitle`)}
        message={t('list.emptyMessage')}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={t(`common:audiences.${role}`)}>
        {role === 'student' && (
          <IconButton
            icon="filter-variant"
            accessibilityLabel={t('list.filterByGrade')}
            onPress={() => setIsGradeSheetOpen(true)}
          />
        )}
      </ScreenHeader>
      <PagedList
        query={query}
        header={
          <>
            <Button icon="plus" label={t(`${role}.add`)} onPress={openNewEntry} />
            <ChipRow options={filterOptions} value={filter} onChange={setFilter} />
          </>
        }
        search={{ label: t('list.search'), value: search, onChangeText: setSearch }}
        title={grade === null ? undefined : formatGrade(grade)}
        getItemKey={(entry) => entry.id}
        renderItem={renderEntry}
        emptyState={renderEmptyState()}
      />
      <OptionSheet
        title={t('list.filterByGrade')}
        isOpen={isGradeSheetOpen}
        onClose={() => setIsGradeSheetOpen(false)}
        options={[{ value: null, label: t('list.allGrades') }, ...gradeOptions]}
        selectedValues={[grade]}
        onSelect={setGrade}
      />
    </>
  );
}
