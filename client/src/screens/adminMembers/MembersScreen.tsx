import { type Member, memberEndpoints, type MemberQuery } from '@bellpack/domain/api/members';
import { type Role, roleSchema } from '@bellpack/domain/models/membership';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipRow } from '../../components/chips/ChipRow';
import { Avatar } from '../../components/display/Avatar';
import { EmptyState } from '../../components/feedback/EmptyState';
import { buildOptions, type Option } from '../../components/inputs/option';
import { ListRow } from '../../components/lists/ListRow';
import { PagedList } from '../../components/lists/PagedList';
import { useFormatters } from '../../formatting/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import type { AdminScreenProps } from '../../routes/navigation';

type MemberFilter = 'all' | Role | 'removed';

function buildFilterQuery(filter: MemberFilter): Pick<MemberQuery, 'role' | 'status'> {
  if (filter === 'removed') return { status: 'removed' };
  return { status: 'active', role: filter === 'all' ? undefined : filter };
}

export function MembersScreen({ navigation }: AdminScreenProps<'Members'>): ReactElement {
  const { t } = useTranslation(['adminMembers', 'common']);
  const { formatRoles } = useFormatters();
  const [search, setSearch] = useState('');
  const [filter, setFilter] = useState<MemberFilter>('all');
  const query = usePagedQuery(memberEndpoints.listMembers, {
    query: { search, ...buildFilterQuery(filter) },
  });
  const filterOptions: Option<MemberFilter>[] = [
    { value: 'all', label: t('common:all') },
    ...buildOptions(roleSchema.options, (role) => t(`common:audiences.${role}`)),
    { value: 'removed', label: t('list.removed') },
  ];

  function renderMember({ id, name, email, roles, rosterEntry }: Member): ReactElement {
    return (
      <ListRow
        leading={<Avatar name={name} color={selectColor(rosterEntry?.id ?? id)} />}
        title={name}
        subtitle={[formatRoles(roles), email].filter(Boolean).join('\n')}
        subtitleLineCount={2}
        onPress={() => navigation.navigate('Member', { membershipId: id })}
      />
    );
  }

  function renderEmptyState(): ReactElement {
    if (filter === 'removed') {
      return <EmptyState icon="account-check-outline" title={t('list.noRemovedTitle')} />;
    }
    return (
      <EmptyState
        icon="account-multiple-outline"
        title={t('list.emptyTitle')}
        message={t('list.emptyMessage')}
        action={{
          label: t('list.openJoinCodes'),
          onPress: () => navigation.popTo('AdminConsole', { tab: 'joinCodes' }),
        }}
      />
    );
  }

  return (
    <PagedList
      query={query}
      header={<ChipRow options={filterOptions} value={filter} onChange={setFilter} />}
      search={{ label: t('list.search'), value: search, onChangeText: setSearch }}
      getItemKey={(member) => member.id}
      renderItem={renderMember}
      emptyState={renderEmptyState()}
    />
  );
}
