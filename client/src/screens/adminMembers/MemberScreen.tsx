import { type Member, memberEndpoints } from '@bellpack/domain/api/members';
import { selectColor } from '@bellpack/domain/schedule/courseColors';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AvatarHeading } from '../../components/display/AvatarHeading';
import { Banner } from '../../components/feedback/Banner';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { MemberAccessSection } from './MemberAccessSection';

export function MemberScreen({ navigation, route }: AdminScreenProps<'Member'>): ReactElement {
  const { t } = useTranslation('adminMembers');
  const closeWithToast = useCloseWithToast();
  const { formatRoles, formatInstant } = useFormatters();
  const { params } = route;
  const query = useApiQuery(memberEndpoints.getMember, { params });
  const allowRejoin = useApiMutation(memberEndpoints.allowRejoin);

  async function handleAllowRejoin({ name }: Member): Promise<void> {
    await allowRejoin.mutateAsync({ params });
    closeWithToast(t('rejoinAllowed', { name }));
  }

  function renderMember(member: Member): ReactElement {
    const { rosterEntry, isEmailVerified } = member;
    return (
      <Screen onRefresh={query.refetch}>
        <AvatarHeading
          color={selectColor(rosterEntry?.id ?? member.id)}
          name={member.name}
          details={formatRoles(member.roles)}
        />
        <ListSection>
          <ListRow
            icon={isEmailVerified ? 'email-check-outline' : 'email-alert-outline'}
            title={t(isEmailVerified ? 'emailVerified' : 'emailUnverified')}
            subtitle={member.email}
          />
          <ListRow
            icon="calendar-check-outline"
            title={t('joined')}
            subtitle={formatInstant(member.joinedAt)}
          />
          {rosterEntry && (
            <ListRow
              icon="card-account-details-outline"
              title={t('rosterEntry')}
              subtitle={rosterEntry.name}
              onPress={() => navigation.navigate('RosterEntry', { rosterEntryId: rosterEntry.id })}
            />
          )}
        </ListSection>
        {member.isRemoved ? (
          <Banner
            tone="warning"
            message={t('removedBanner')}
            action={{ label: t('allowRejoin'), onPress: () => handleAllowRejoin(member) }}
          />
        ) : (
          <MemberAccessSection member={member} />
        )}
      </Screen>
    );
  }

  return <QueryContent query={query}>{renderMember}</QueryContent>;
}
