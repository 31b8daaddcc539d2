import type { Club } from '@bellpack/domain/models/club';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useAppNavigation } from '../../routes/navigation';

interface ClubContactSectionProps {
  club: Club;
  /** True if the user receives the club's messages, and so cannot send one. */
  isStaff: boolean;
}

export function ClubContactSection({ club, isStaff }: ClubContactSectionProps): ReactElement | null {
  const { t } = useTranslation('clubs');
  const navigation = useAppNavigation();
  const { unreadClubThreads } = useActiveSchool().personalData;
  const unreadThread = unreadClubThreads.find(({ clubId }) => clubId === club.id);

  function renderMessageRow(): ReactElement {
    return unreadThread ? (
      <ListRow
        icon="message-text-outline"
        title={t('detail.readReply')}
        badge={t('inbox.unread')}
        onPress={() => navigation.navigate('ClubThread', { threadId: unreadThread.threadId })}
      />
    ) : (
      <ListRow
        icon="message-text-outline"
        title={t('detail.sendMessage')}
        onPress={() => navigation.navigate('ContactClub', { clubId: club.id })}
      />
    );
  }

  if (isStaff && club.contactName === '') return null;
  return (
    <ListSection title={t('detail.contact')}>
      {club.contactName !== '' && (
        <ListRow
          icon="account-outline"
          title={club.contactName}
          subtitle={t(club.advisorMembershipId ? 'detail.advisorRole' : 'detail.contactRole')}
        />
      )}
      {!isStaff && renderMessageRow()}
    </ListSection>
  );
}
