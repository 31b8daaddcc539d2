import type { LinkedStudent } from '@bellpack/domain/models/syncData';
import type { EffectiveEntry } from '@bellpack/domain/schedule/effectiveEntries';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useFormatters } from '../../formatting/useFormatters';
import { useMeetingFormatter } from '../../formatting/useMeetingFormatter';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { ClassRemindersRow } from './ClassRemindersRow';

interface ClassFactsSectionProps {
  entry: EffectiveEntry;
  /** Undefined for the user's own class. */
  student?: LinkedStudent;
}

export function ClassFactsSection({ entry, student }: ClassFactsSectionProps): ReactElement {
  const { t } = useTranslation('today');
  const { formatDateRange, formatRoom } = useFormatters();
  const formatMeeting = useMeetingFormatter();
  const { schoolData, personalData } = useActiveSchool();
  const course = (student ?? personalData).courses.find(({ id }) => id === entry.courseId);
  const terms = schoolData.terms.filter(({ id }) => course?.termIds.includes(id));

  return (
    <ListSection>
      {student && (
        <ListRow icon="account-child-outline" title={student.name} subtitle={t('detail.student')} />
      )}
      {entry.room ? (
        <ListRow icon="map-marker-outline" title={formatRoom(entry.room)} subtitle={t('detail.location')} />
      ) : null}
      {entry.teacherName ? (
        <ListRow icon="account-outline" title={entry.teacherName} subtitle={t('detail.teacher')} />
      ) : null}
      <ListRow icon="calendar-sync-outline" title={formatMeeting(entry)} subtitle={t('detail.meets')} />
      {terms.map((term) => (
        <ListRow
          key={term.id}
          icon="calendar-range-outline"
          title={term.name}
          subtitle={formatDateRange(term)}
        />
      ))}
      {course?.termIds.length === 0 && (
        <ListRow icon="calendar-range-outline" title={t('detail.allYear')} subtitle={t('detail.term')} />
      )}
      {!student && <ClassRemindersRow entry={entry} />}
    </ListSection>
  );
}
