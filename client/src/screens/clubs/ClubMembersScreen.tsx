import { clubEndpoints, type ClubMember } from '@bellpack/domain/api/clubs';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '../../components/display/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiQuery } from '../../hooks/useApiQuery';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { AppScreenProps } from '../../routes/navigation';

export function ClubMembersScreen({ route: { params } }: AppScreenProps<'ClubMembers'>): ReactElement {
  const { t } = useTranslation('clubs');
  const { formatGrade, formatRoles } = useFormatters();
  const [search, setSearch] = useState('');
  const club = useApiQuery(clubEndpoints.getClub, { params }).data;
  const query = usePagedQuery(clubEndpoints.listClubMembers, { params, query: { search } });
  // A refresh refetches only the rows, so a complete list is more recent than `club`.
  const memberCount = query.hasNextPage ? club?.memberCount : query.data?.length;

  function renderMember({ membershipId, name, roles, grade }: ClubMember): ReactElement {
    return (
      <ListRow
        leading={<Avatar name={name} color={selectColor(membershipId)} />}
        title={name}
        subtitle={joinDetails(formatRoles(roles), grade !== null && formatGrade(grade))}
      />
    );
  }

  return (
    <>
      <ScreenHeader title={club?.name} />
      <PagedList
        query={query}
        title={memberCount && search === '' ? t('members.count', { count: memberCount }) : undefined}
        search={{ label: t('members.search'), value: search, onChangeText: setSearch }}
        getItemKey={(member) => member.membershipId}
        renderItem={renderMember}
        emptyState={
          <EmptyState
            icon="account-multiple-outline"
            title={t('members.emptyTitle')}
            message={t('members.emptyMessage')}
          />
        }
      />
    </>
  );
}
