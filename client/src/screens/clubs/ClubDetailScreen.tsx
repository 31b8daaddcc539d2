import { canManageClub, isClubStaff } from '@bellpack/domain/clubs/clubAccess';
import type { Club } from '@bellpack/domain/models/club';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/showToast';
import { SyncFooter } from '../../components/feedback/SyncFooter';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { useConfirm } from '../../components/feedback/useConfirm';
import { Screen } from '../../components/layout/Screen';
import { Text } from '../../components/text/Text';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useRefresh } from '../../hooks/useRefresh';
import { useSchoolMutation } from '../../hooks/useSchoolMutation';
import type { AppScreenProps } from '../../routes/navigation';
import { ClubContactSection } from './ClubContactSection';
import { ClubHeading } from './ClubHeading';
import { ClubManagementSection } from './ClubManagementSection';
import { ClubMeetingsSection } from './ClubMeetingsSection';
import { MissingClubState } from './MissingClubState';

export function ClubDetailScreen({ route }: AppScreenProps<'ClubDetail'>): ReactElement {
  const { t } = useTranslation('clubs');
  const { membership, schoolData, personalData } = useActiveSchool();
  const handleRefresh = useRefresh();
  const saveSchoolMutation = useSchoolMutation();
  const confirmAction = useConfirm();

  const club = schoolData.clubs.find(({ id }) => id === route.params.clubId);
  if (!club) return <MissingClubState />;
  const clubMembership = personalData.clubMemberships.find(({ clubId }) => clubId === club.id);
  const isAdvisor = club.advisorMembershipId === membership.id;
  const isStaff = isClubStaff(club, membership.id, membership.roles);

  function getStatus(): string | undefined {
    if (isAdvisor) return t('detail.advisor');
    return clubMembership && t('detail.member');
  }

  async function joinClub({ id, name }: Club): Promise<void> {
    const isSaved = await saveSchoolMutation({ type: 'setClubMembership', clubId: id, isMember: true });
    if (isSaved) showToast(t('detail.joined', { name }));
  }

  async function leaveClub({ id, name }: Club): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('detail.leaveTitle', { name }),
      message: t('detail.leaveMessage'),
      confirmLabel: t('detail.leaveConfirm'),
    });
    if (isConfirmed) await saveSchoolMutation({ type: 'setClubMembership', clubId: id, isMember: false });
  }

  return (
    <Screen onRefresh={handleRefresh}>
      <TimezoneBanner />
      <ClubHeading club={club} status={getStatus()} />
      {club.description !== '' && <Text selectable>{club.description}</Text>}
      {!isAdvisor && !clubMembership && (
        <Button icon="plus" label={t('detail.join')} onPress={() => joinClub(club)} />
      )}
      <ClubMeetingsSection club={club} clubMembership={clubMembership} isAdvisor={isAdvisor} />
      <ClubContactSection club={club} isStaff={isStaff} />
      {canManageClub(club, membership.id, membership.roles) && (
        <ClubManagementSection clubId={club.id} isStaff={isStaff} />
      )}
      {!isAdvisor && clubMembership && (
        <Button variant="destructive" label={t('detail.leave')} onPress={() => leaveClub(club)} />
      )}
      <SyncFooter />
    </Screen>
  );
}
