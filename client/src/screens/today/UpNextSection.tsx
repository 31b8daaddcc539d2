import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AgendaRow } from '../../components/agenda/AgendaRow';
import { ListSection } from '../../components/lists/ListSection';
import { joinDetails } from '../../formatting/joinDetails';
import { useSchoolNow } from '../../hooks/useSchoolNow';
import type { PersonDayProps } from './personDayProps';
import { useDayState } from './useDayState';

export function UpNextSection({
  schoolData,
  student,
  hasMultiplePeople,
}: PersonDayProps): ReactElement | null {
  const { t } = useTranslation('today');
  const { today, countdown, remainingItems } = useDayState(schoolData, student?.rosterEntryId);
  const currentTime = useSchoolNow().time;
  if (remainingItems.length === 0) return null;

  const title = t(countdown?.target === 'end' ? 'upNext' : 'laterToday');
  return (
    <ListSection title={joinDetails(title, hasMultiplePeople && (student?.name ?? t('ownName')))}>
      {remainingItems.map((item) => (
        <AgendaRow
          key={today.items.indexOf(item)}
          item={item}
          badge={item.start <= currentTime ? t('now') : undefined}
          date={today.date}
          studentId={student?.rosterEntryId}
        />
      ))}
    </ListSection>
  );
}
