import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Card } from '../../components/display/Card';
import { Text } from '../../components/text/Text';
import { CountdownCard } from './CountdownCard';
import type { PersonDayProps } from './personDayProps';
import { SchoolTimesNotice } from './SchoolTimesNotice';
import { useDayState } from './useDayState';

export function CurrentStatusSection({
  schoolData,
  student,
  hasMultiplePeople,
}: PersonDayProps): ReactElement {
  const { t } = useTranslation('today');
  const studentId = student?.rosterEntryId;
  const { today, phase, countdown, nextSchoolDay } = useDayState(schoolData, studentId);
  const headline = phase === 'afterSchool' || phase === 'noClasses' ? t(`headlines.${phase}`) : undefined;
  // A class that lunch splits has two occurrences and needs one notice.
  const occurrencesByEntryId = new Map(
    (nextSchoolDay ?? today).classes.map((occurrence) => [occurrence.entry.id, occurrence]),
  );

  return (
    <>
      <View className="gap-1.5">
        {(student || hasMultiplePeople) && <Text variant="section">{student?.name ?? t('ownDay')}</Text>}
        {countdown ? (
          <CountdownCard
            countdown={countdown}
            headline={headline}
            studentId={studentId}
            isCompact={hasMultiplePeople}
          />
        ) : (
          <Card className="gap-1">
            <Text variant="section">{headline}</Text>
            <Text color="muted">{t(schoolData.bellSchedules.length > 0 ? 'noSchoolDays' : 'noBells')}</Text>
          </Card>
        )}
      </View>
      {[...occurrencesByEntryId].map(([entryId, occurrence]) => (
        <SchoolTimesNotice key={entryId} occurrence={occurrence} />
      ))}
    </>
  );
}
