import { clubEndpoints, type ManagedClub } from '@bellpack/domain/api/clubs';
import { getCategoryColor, listCategories } from '@bellpack/domain/clubs/clubCatalog';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Avatar } from '../../components/display/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { PagedList } from '../../components/lists/PagedList';
import { joinDetails } from '../../formatting/joinDetails';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useAdminNavigation } from '../../routes/navigation';
import { useUnreadCounts } from '../../routes/useUnreadCounts';

export function AdminClubsTab(): ReactElement {
  const { t } = useTranslation(['adminClubs', 'clubs']);
  const navigation = useAdminNavigation();
  const categories = listCategories(useActiveSchool().schoolData.clubs);
  const { unreadThreadCount } = useUnreadCounts();
  const [search, setSearch] = useState('');
  const query = usePagedQuery(clubEndpoints.listClubs, { query: { search } });

  function renderClub({ id, name, category, advisorName, memberCount, active }: ManagedClub): ReactElement {
    return (
      <ListRow
        leading={<Avatar name={name} color={active ? getCategoryColor(categories, category) : 'gray'} />}
        title={name}
        subtitle={joinDetails(
          advisorName ?? t('clubs:form.noAdvisor'),
          t('clubs:members.count', { count: memberCount }),
        )}
        value={active ? undefined : t('inactive')}
        onPress={() => navigation.navigate('EditClub', { clubId: id })}
      />
    );
  }

  const header = (
    <>
      <Button icon="plus" label={t('add')} onPress={() => navigation.navigate('EditClub')} />
      <ListSection>
        <ListRow
          icon="message-text-outline"
          title={t('allMessages')}
          badge={unreadThreadCount}
          onPress={() => navigation.navigate('AllClubMessages')}
        />
      </ListSection>
    </>
  );

  return (
    <PagedList
      query={query}
      header={header}
      search={{ label: t('clubs:list.search'), value: search, onChangeText: setSearch }}
      getItemKey={(club) => club.id}
      renderItem={renderClub}
      emptyState={
        <EmptyState icon="account-group-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      }
    />
  );
}
