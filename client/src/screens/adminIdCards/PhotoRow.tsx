import { type Cardholder, idCardEndpoints } from '@bellpack/domain/api/idCards';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '../../components/buttons/IconButton';
import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useAdapters } from '../../providers/AdaptersProvider';

const MAX_UPLOAD_DIMENSION = 1200;

export function PhotoRow({ holder }: { holder: Cardholder }): ReactElement {
  const { t } = useTranslation('adminIdCards');
  const { imagePicker } = useAdapters();
  const setPhoto = useApiMutation(idCardEndpoints.setIdPhoto);
  const deletePhoto = useConfirmedMutation(idCardEndpoints.deleteIdPhoto);
  const { rosterEntryId, name } = holder;
  const hasPhoto = holder.photoUrl !== null;

  async function choosePhoto(): Promise<void> {
    const image = await imagePicker.pickImage({ maxDimension: MAX_UPLOAD_DIMENSION });
    if (!image) return;
    await setPhoto.mutateAsync({ params: { rosterEntryId }, body: image.bytes });
    showToast(t('photo.saved'));
  }

  async function removePhoto(): Promise<void> {
    const confirmation = t('photo.removeConfirmation', { name, returnObjects: true });
    await deletePhoto({ params: { rosterEntryId } }, confirmation);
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
