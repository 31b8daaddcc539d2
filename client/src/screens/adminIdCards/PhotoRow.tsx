import { type Cardholder, idCardEndpoints } from '@bellpack/domain/api/idCards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { showToast } from '../../components/feedback/showToast';
import { useConfirm } from '../../components/feedback/useConfirm';
import { ListRow } from '../../components/lists/ListRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useAdapters } from '../../providers/AdaptersProvider';

const MAX_UPLOAD_DIMENSION = 1200;

export function PhotoRow({ holder }: { holder: Cardholder }): ReactElement {
  const { t } = useTranslation('adminIdCards');
  const { imagePicker } = useAdapters();
  const confirmAction = useConfirm();
  const setPhoto = useApiMutation(idCardEndpoints.setIdPhoto);
  const deletePhoto = useApiMutation(idCardEndpoints.deleteIdPhoto);
  const { rosterEntryId, name } = holder;
  const hasPhoto = holder.photoUrl !== null;

  async function choosePhoto(): Promise<void> {
    const image = await imagePicker.pickImage({ maxDimension: MAX_UPLOAD_DIMENSION });
    if (!image) return;
    await setPhoto.mutateAsync({ params: { rosterEntryId }, body: image.bytes });
    showToast(t('photo.saved'));
  }

  async function removePhoto(): Promise<void> {
    if (!(await confirmAction(t('photo.removeConfirmation', { name, returnObjects: true })))) return;
    await deletePhoto.mutateAsync({ params: { rosterEntryId } });
  }

  return (
    <ListRow
      icon="image-outline"
      title={t(hasPhoto ? 'photo.change' : 'photo.add')}
      onPress={choosePhoto}
      trailing={
        hasPhoto && (
          <IconButton icon="delete-outline" accessibilityLabel={t('photo.remove')} onPress={removePhoto} />
        )
      }
    />
  );
}
