import { type CalendarDate, isDateInRange } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinSpokenParts } from '../../formatting/joinSpokenParts';
import { useFirstWeekday, useFormatters } from '../../formatting/useFormatters';
import { MAX_COMPACT_FONT_SCALE } from '../../theme/fonts';
import { IconButton } from '../buttons/IconButton';
import { Text } from '../text/Text';
import { getMonthRange, getMonthStart, listMonthWeeks, listWeekdays } from './monthDates';
import { type DayAppearance, MonthGridDay } from './MonthGridDay';

interface MonthGridProps {
  /** Any date in the month to show. */
  month: CalendarDate;
  /** Receives the first day of the previous or next month. */
  onMonthChange: (month: CalendarDate) => void;
  today: CalendarDate;
  selectedDate: CalendarDate | null;
  onSelectDate: (date: CalendarDate) => void;
  getDayAppearance: (date: CalendarDate) => DayAppearance;
}

export function MonthGrid({
  month,
  onMonthChange,
  today,
  selectedDate,
  onSelectDate,
  getDayAppearance,
}: MonthGridProps): ReactElement {
  const { t } = useTranslation();
  const { formatLongDate, formatMonth, formatWeekday } = useFormatters();
  const firstWeekday = useFirstWeekday();
  const monthRange = getMonthRange(month);

  function renderDay(date: CalendarDate): ReactElement {
    if (!isDateInRange(date, monthRange)) return <View key={date} className="flex-1" />;
    const appearance = getDayAppearance(date);
    const accessibilityLabel = joinSpokenParts(
      formatLongDate(date),
      date === today && t('dates.today'),
      appearance.description ?? appearance.caption,
    );
    return (
      <MonthGridDay
        key={date}
        dayOfMonth={Number(date.slice(8))}
        accessibilityLabel={accessibilityLabel}
        appearance={appearance}
        isSelected={date === selectedDate}
        isToday={date === today}
        onPress={() => onSelectDate(date)}
      />
    );
  }

  // The negative margin makes each day 44 points wide on a 320-point screen.
  return (
    <View className="-mx-2.5">
      <View className="flex-row items-center px-1">
        <IconButton
          icon="chevron-left"
          accessibilityLabel={t('dates.previousMonth')}
          onPress={() => onMonthChange(getMonthStart(month, -1))}
        />
        <Text
          variant="label"
          accessibilityRole="header"
          accessibilityLiveRegion="polite"
          className="flex-1 text-center"
        >
          {formatMonth(month)}
        </Text>
        <IconButton
          icon="chevron-right"
          accessibilityLabel={t('dates.nextMonth')}
          onPress={() => onMonthChange(getMonthStart(month, 1))}
        />
      </View>
      <View aria-hidden className="flex-row pb-1">
        {listWeekdays(firstWeekday).map((weekday) => (
          <Text
            key={weekday}
            variant="secondary"
            maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}
            className="flex-1 text-center"
          >
            {formatWeekday(weekday, 'narrow')}
          </Text>
        ))}
      </View>
      {listMonthWeeks(month, firstWeekday).map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map(renderDay)}
        </View>
      ))}
    </View>
  );
}
