import type { SchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import type { WeekBlock } from '@bellpack/domain/week/weekColumns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AgendaRow } from '../../components/agenda/AgendaRow';
import { ClubMeetingRow } from '../../components/agenda/ClubMeetingRow';
import { DayHeading } from '../../components/calendar/DayHeading';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';

interface WeekListDayProps {
  day: SchoolDay;
  blocks: WeekBlock[];
  studentId?: string;
}

export function WeekListDay({ day, blocks, studentId }: WeekListDayProps): ReactElement {
  const { t } = useTranslation('schedule');

  function renderRow(block: WeekBlock, index: number): ReactElement {
    if (block.kind === 'club') return <ClubMeetingRow key={index} occurrence={block} />;
    return <AgendaRow key={index} item={block} date={day.date} studentId={studentId} />;
  }

  return (
    <View className="gap-2">
      <DayHeading day={day} />
      {blocks.length > 0 ? (
        <ListSection>{blocks.map(renderRow)}</ListSection>
      ) : (
        <Text color="muted">{t('nothingScheduled')}</Text>
      )}
    </View>
  );
}
