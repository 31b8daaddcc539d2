import { filterClubs, getCategoryColor, listCategories } from '@bellpack/domain/clubs/clubCatalog';
import type { Club } from '@bellpack/domain/models/club';
import { listMemberClubs } from '@bellpack/domain/schedule/clubOccurrences';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { ChipRow } from '../../components/chips/ChipRow';
import { Avatar } from '../../components/display/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { NoResultsState } from '../../components/feedback/NoResultsState';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { SearchField } from '../../components/inputs/SearchField';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { GroupedList } from '../../components/lists/GroupedList';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { joinDetails } from '../../formatting/joinDetails';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useRefresh } from '../../hooks/useRefresh';
import { useAppNavigation } from '../../routes/navigation';
import { useUnreadCounts } from '../../routes/useUnreadCounts';
import { useMeetingSummary } from './useMeetingSummary';

export function ClubsScreen(): ReactElement {
  const { t } = useTranslation(['clubs', 'common']);
  const navigation = useAppNavigation();
  const school = useActiveSchool();
  const { unreadThreadCount } = useUnreadCounts();
  const handleRefresh = useRefresh();
  const summarizeMeetings = useMeetingSummary();
  const [search, setSearch] = useState('');
  const [selectedCategory, setSelectedCategory] = useState<string | null>(null);

  const { clubs } = school.schoolData;
  const hasClubs = clubs.length > 0;
  const categories = listCategories(clubs);
  // A sync or a school switch can remove the selected category.
  const category = categories.find((name) => name === selectedCategory) ?? null;
  const memberClubs = listMemberClubs(school);
  const matchingClubs = filterClubs(clubs, { search, category });

  function openInbox(): void {
    navigation.navigate('ClubInbox');
  }

  function renderClub(club: Club): ReactElement {
    return (
      <ListRow
        leading={<Avatar name={club.name} color={getCategoryColor(categories, club.category)} />}
        title={club.name}
        subtitle={joinDetails(club.category, summarizeMeetings(club))}
        onPress={() => navigation.navigate('ClubDetail', { clubId: club.id })}
      />
    );
  }

  const header = (
    <>
      <TimezoneBanner />
      {unreadThreadCount > 0 && (
        <ListSection>
          <ListRow
            icon="message-badge-outline"
            title={t('list.unreadThreads', { count: unreadThreadCount })}
            onPress={openInbox}
          />
        </ListSection>
      )}
      {hasClubs && (
        <>
          <SearchField label={t('list.search')} value={search} onChangeText={setSearch} />
          <ChipRow
            options={[
              { value: null, label: t('common:all') },
              ...categories.map((name) => ({ value: name, label: name })),
            ]}
            value={category}
            onChange={setSelectedCategory}
          />
        </>
      )}
    </>
  );

  return (
    <>
      <ScreenHeader>
        <IconButton icon="message-text-outline" accessibilityLabel={t('inbox.title')} onPress={openInbox} />
      </ScreenHeader>
      <GroupedList
        sections={[
          { title: t('list.myClubs'), items: matchingClubs.filter((club) => memberClubs.includes(club)) },
          { title: t('list.allClubs'), items: matchingClubs.filter((club) => !memberClubs.includes(club)) },
        ]}
        getItemKey={(club) => club.id}
        renderItem={renderClub}
        header={header}
        footer={<SyncFooter />}
        emptyState={
          hasClubs ? (
            <NoResultsState />
          ) : (
            <EmptyState
              icon="account-group-outline"
              title={t('list.emptyTitle')}
              message={t('list.emptyMessage')}
            />
          )
        }
        onRefresh={handleRefresh}
      />
    </>
  );
}
