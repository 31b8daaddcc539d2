import { type AdminAnnouncement, announcementEndpoints } from '@bellpack/domain/api/announcements';
import { isPublishedState } from '@bellpack/domain/models/announcement';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import type { DestructiveAction } from '../../components/forms/FormScreen';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdminNavigation } from '../../routes/navigation';

/** Returns the function that builds an announcement's delete action. */
export function useDeleteAnnouncement(): (announcement: AdminAnnouncement) => DestructiveAction {
  const { t } = useTranslation(['adminAnnouncements', 'common']);
  const navigation = useAdminNavigation();
  const deleteAnnouncement = useApiMutation(announcementEndpoints.deleteAnnouncement);

  return ({ id, state }) => ({
    label: t('delete.action'),
    confirmation: {
      title: t('delete.title'),
      message: t(isPublishedState(state) ? 'delete.publishedMessage' : 'delete.unpublishedMessage'),
      confirmLabel: t('common:actions.delete'),
    },
    async onConfirm() {
      await deleteAnnouncement.mutateAsync({ params: { announcementId: id } });
      showToast(t('common:deleted'));
      navigation.popTo('AdminConsole', { tab: 'announcements' });
    },
  });
}
