import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/icons/Icon';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveMembership } from '../../hooks/useActiveMembership';
import { useUser } from '../../hooks/useUser';
import { useAdapters } from '../../providers/AdaptersProvider';
import { useAppNavigation } from '../../routes/navigation';
import { useUnreadCounts } from '../../routes/useUnreadCounts';
import { useAnnouncementsLabel } from './useAnnouncementsLabel';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation(['more', 'common']);
  const { navigate } = useAppNavigation();
  const { formatRoles } = useFormatters();
  const { appVersion } = useAdapters().deviceInfo;
  const { displayName, email } = useUser();
  const { roles, schoolName } = useActiveMembership();
  const { unreadAnnouncementCount } = useUnreadCounts();
  const announcementsLabel = useAnnouncementsLabel();

  return (
    <Screen>
      <ListSection>
        <ListRow
          leading={<Icon name="account-circle" size={40} />}
          title={displayName || email}
          subtitle={joinDetails(formatRoles(roles), schoolName)}
          onPress={() => navigate('Profile')}
        />
      </ListSection>
      <ListSection title={t('school')}>
        <ListRow
          icon="bullhorn-outline"
          title={t('announcements')}
          badge={unreadAnnouncementCount}
          accessibilityLabel={announcementsLabel}
          onPress={() => navigate('Announcements')}
        />
        <ListRow icon="calendar-month-outline" title={t('calendar')} onPress={() => navigate('Calendar')} />
        <ListRow icon="bell-ring-outline" title={t('bells')} onPress={() => navigate('Bells')} />
        <ListRow icon="calendar-star" title={t('events')} onPress={() => navigate('Events')} />
        {roles.includes('admin') && (
          <ListRow
            icon="shield-account-outline"
            title={t('common:admin.title')}
            onPress={() => navigate('Admin')}
          />
        )}
      </ListSection>
      <ListSection title={t('app')}>
        <ListRow icon="cog-outline" title={t('settings')} onPress={() => navigate('Settings')} />
        <ListRow icon="message-alert-outline" title={t('feedback')} onPress={() => navigate('Feedback')} />
        <ListRow icon="shield-lock-outline" title={t('privacy')} onPress={() => navigate('Privacy')} />
        <ListRow icon="license" title={t('licenses')} onPress={() => navigate('Licenses')} />
      </ListSection>
      <Text variant="secondary" className="text-center">
        {t('version', { appVersion })}
      </Text>
    </Screen>
  );
}
