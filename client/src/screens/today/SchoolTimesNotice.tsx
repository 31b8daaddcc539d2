import type { ClassOccurrence } from '@bellpack/domain/schedule/resolveDaySchedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '../../components/feedback/Banner';
import { showToast } from '../../components/feedback/showToast';
import { useFormatters } from '../../formatting/useFormatters';
import { useSchoolMutation } from '../../hooks/useSchoolMutation';

/** Renders nothing unless a customized entry's times differ from the school's. */
export function SchoolTimesNotice({ occurrence }: { occurrence: ClassOccurrence }): ReactElement | null {
  const { t } = useTranslation('today');
  const { formatTimeRange } = useFormatters();
  const saveSchoolMutation = useSchoolMutation();
  const { entry, differingSchoolTimes } = occurrence;
  if (!differingSchoolTimes) return null;

  async function restoreSchoolTimes(): Promise<void> {
    const isSaved = await saveSchoolMutation({ type: 'restoreSchoolTimes', entryIds: [entry.id] });
    if (isSaved) showToast(t('schoolTimes.restored', { title: entry.title }));
  }

  const times = differingSchoolTimes.map(formatTimeRange).join(', ');
  return (
    <Banner
      icon="clock-alert-outline"
      title={t('schoolTimes.title', { title: entry.title })}
      message={times ? t('schoolTimes.message', { times }) : t('schoolTimes.notScheduled')}
      action={{ label: t('schoolTimes.action'), onPress: restoreSchoolTimes }}
    />
  );
}
