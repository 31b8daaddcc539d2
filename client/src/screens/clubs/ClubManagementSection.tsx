import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useAppNavigation } from '../../routes/navigation';

interface ClubManagementSectionProps {
  clubId: string;
  /** True if the user receives the club's messages. */
  isStaff: boolean;
}

export function ClubManagementSection({ clubId, isStaff }: ClubManagementSectionProps): ReactElement {
  const { t } = useTranslation('clubs');
  const navigation = useAppNavigation();
  const { unreadClubThreads } = useActiveSchool().personalData;
  return (
    <ListSection title={t('detail.manage')}>
      <ListRow
        icon="pencil-outline"
        title={t('form.editTitle')}
        onPress={() => navigation.navigate('EditClub', { clubId })}
      />
      <ListRow
        icon="account-multiple-outline"
        title={t('members.title')}
        onPress={() => navigation.navigate('ClubMembers', { clubId })}
      />
      {isStaff && (
        <ListRow
          icon="message-text-outline"
          title={t('inbox.title')}
          badge={unreadClubThreads.filter((thread) => thread.clubId === clubId).length}
          onPress={() => navigation.navigate('ClubInbox', { clubId })}
        />
      )}
    </ListSection>
  );
}
