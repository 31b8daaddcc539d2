import { bellScheduleEndpoints } from '@bellpack/domain/api/bellSchedules';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/feedback/showToast';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useConfirmedMutation } from '../../hooks/useConfirmedMutation';
import { useAdminNavigation } from '../../routes/navigation';

export function BellScheduleActions({ bellScheduleId }: { bellScheduleId: string }): ReactElement {
  const { t } = useTranslation('adminBells');
  const navigation = useAdminNavigation();
  const setDefaultSchedule = useConfirmedMutation(bellScheduleEndpoints.setDefaultBellSchedule);
  const isDefault = useActiveSchool().schoolData.school.defaultBellScheduleId === bellScheduleId;

  async function handleSetDefault(): Promise<void> {
    const confirmation = {
      title: t('makeDefaultTitle'),
      message: t('makeDefaultMessage'),
      confirmLabel: t('makeDefault'),
      isDestructive: false,
    };
    if (await setDefaultSchedule({ params: { bellScheduleId } }, confirmation)) showToast(t('madeDefault'));
  }

  return (
    <ListSection>
      {!isDefault && (
        <ListRow icon="star-outline" title={t('makeDefault')} hasChevron={false} onPress={handleSetDefault} />
      )}
      <ListRow
        icon="content-copy"
        title={t('duplicate')}
        onPress={() => navigation.replace('EditBellSchedule', { bellScheduleId, isCopy: true })}
      />
    </ListSection>
  );
}
