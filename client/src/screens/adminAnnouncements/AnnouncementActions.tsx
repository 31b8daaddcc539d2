import { type AdminAnnouncement, announcementEndpoints } from '@bellpack/domain/api/announcements';
import { isPublishedState } from '@bellpack/domain/models/announcement';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { showToast } from '../../components/feedback/showToast';
import { useConfirm } from '../../components/feedback/useConfirm';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdminNavigation } from '../../routes/navigation';
import { useDeleteAnnouncement } from './useDeleteAnnouncement';

export function AnnouncementActions({ announcement }: { announcement: AdminAnnouncement }): ReactElement {
  const { t } = useTranslation(['adminAnnouncements', 'common']);
  const navigation = useAdminNavigation();
  const confirmAction = useConfirm();
  const updateAnnouncement = useApiMutation(announcementEndpoints.updateAnnouncement);
  const buildDeleteAction = useDeleteAnnouncement();
  const deleteAction = buildDeleteAction(announcement);
  const { id: announcementId, title, body, audienceRoles, state, version } = announcement;

  async function cancelSending(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('cancel.title'),
      message: t('cancel.message'),
      confirmLabel: t('cancel.action'),
      cancelLabel: t('cancel.keep'),
    });
    if (!isConfirmed) return;
    await updateAnnouncement.mutateAsync({
      params: { announcementId },
      body: { title, body, audienceRoles, version, timing: 'draft' },
    });
    showToast(t('cancel.success'));
  }

  async function handleDelete(): Promise<void> {
    if (await confirmAction(deleteAction.confirmation)) await deleteAction.onConfirm();
  }

  return (
    <View className="gap-3">
      {!isPublishedState(state) && (
        <Button
          icon="pencil-outline"
          label={t('common:actions.edit')}
          onPress={() => navigation.navigate('EditAnnouncement', { announcementId })}
        />
      )}
      {state === 'scheduled' && (
        <Button variant="secondary" label={t('cancel.action')} onPress={cancelSending} />
      )}
      <Button variant="destructive" label={deleteAction.label} onPress={handleDelete} />
    </View>
  );
}
