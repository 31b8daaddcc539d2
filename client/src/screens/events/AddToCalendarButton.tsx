import type { SchoolEvent } from '@bellpack/domain/models/event';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { showToast } from '../../components/feedback/showToast';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useAdapters } from '../../providers/AdaptersProvider';

export function AddToCalendarButton({ event }: { event: SchoolEvent }): ReactElement {
  const { t } = useTranslation('events');
  const { deviceCalendar, externalLinks } = useAdapters();
  const { timezone } = useActiveSchool().schoolData.school;
  const [isPermissionDenied, setIsPermissionDenied] = useState(false);

  async function addEvent(): Promise<void> {
    const result = await deviceCalendar.addEvent(event, timezone);
    setIsPermissionDenied(result === 'permissionDenied');
    if (result === 'saved') showToast(t('detail.added'));
  }

  return (
    <>
      <Button icon="calendar-plus" label={t('detail.addToCalendar')} onPress={addEvent} />
      {isPermissionDenied && (
        <Banner
          tone="warning"
          title={t('detail.permissionTitle')}
          message={t('detail.permissionMessage')}
          action={{ label: t('detail.openSettings'), onPress: () => externalLinks.openAppSettings() }}
        />
      )}
    </>
  );
}
