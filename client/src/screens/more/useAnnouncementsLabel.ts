import { useTranslation } from 'react-i18next';

import { useUnreadCounts } from '../../routes/useUnreadCounts';

/** Returns the accessibility label of a control that opens the inbox, such as "Announcements, 2 unread". */
export function useAnnouncementsLabel(): string {
  const { t } = useTranslation(['more', 'common']);
  const unreadCount = useUnreadCounts().unreadAnnouncementCount;
  const title = t('announcements');
  return unreadCount > 0 ? t('common:tabs.unread', { title, unreadCount }) : title;
}
