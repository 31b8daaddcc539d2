import { addCalendarDays, type CalendarDate } from '@bellpack/domain/time/calendarDate';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { DateNavigator } from '../../components/calendar/DateNavigator';
import { MissingDatesNotice } from '../../components/calendar/MissingDatesNotice';
import { ChipRow } from '../../components/chips/ChipRow';
import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useIsLargeText } from '../../components/layout/useIsLargeText';
import { useFormatters } from '../../formatting/useFormatters';
import { useAppNavigation } from '../../routes/navigation';
import { EmptyWeekState } from './EmptyWeekState';
import { usePersonSelection } from './usePersonSelection';
import { useWeek } from './useWeek';
import { WeekGrid } from './WeekGrid';
import { WeekList } from './WeekList';
import { WeekSwipeArea } from './WeekSwipeArea';

export function ScheduleScreen(): ReactElement {
  const { t } = useTranslation('schedule');
  const navigation = useAppNavigation();
  const { formatDateRange } = useFormatters();
  const personSelection = usePersonSelection();
  const studentId = personSelection.value ?? undefined;
  const [selectedDate, setSelectedDate] = useState<CalendarDate | null>(null);
  const { columns, visibleRange, isInitialWeek, missingDatesQuery } = useWeek(selectedDate, studentId);
  const WeekView = useIsLargeText() ? WeekList : WeekGrid;
  const isEmpty = !missingDatesQuery && columns.every(({ blocks }) => blocks.length === 0);

  const notices = (
    <>
      <TimezoneBanner />
      {missingDatesQuery && <MissingDatesNotice query={missingDatesQuery} />}
      {isEmpty && <EmptyWeekState studentId={studentId} />}
    </>
  );

  return (
    <View className="flex-1">
      {!studentId && (
        <ScreenHeader>
          <IconButton
            icon="plus"
            accessibilityLabel={t('add')}
            onPress={() => navigation.navigate('EditEntry')}
          />
          <IconButton
            icon="pencil-outline"
            accessibilityLabel={t('edit')}
            onPress={() => navigation.navigate('EditSchedule')}
          />
        </ScreenHeader>
      )}
      <View className="px-4 pb-1">
        {personSelection.options.length > 1 && <ChipRow role="tab" {...personSelection} />}
        <DateNavigator
          label={formatDateRange(visibleRange)}
          date={visibleRange.startsOn}
          step="week"
          onDateChange={setSelectedDate}
          onReset={isInitialWeek ? undefined : () => setSelectedDate(null)}
        />
      </View>
      <WeekSwipeArea
        onSwipe={(weekOffset) => setSelectedDate(addCalendarDays(visibleRange.startsOn, weekOffset * 7))}
      >
        <WeekView columns={columns} studentId={studentId} notices={notices} />
      </WeekSwipeArea>
    </View>
  );
}
