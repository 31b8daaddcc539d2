import { getWeekday } from '@bellpack/domain/time/calendarDate';
import { getSpecialBellSchedule } from '@bellpack/domain/today/specialBellSchedule';
import type { WeekColumn } from '@bellpack/domain/week/weekColumns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, useWindowDimensions, View } from 'react-native';

import { Text } from '../../components/text/Text';
import { joinSpokenParts } from '../../formatting/joinSpokenParts';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useAppNavigation } from '../../routes/navigation';
import { FittedText } from './FittedText';

/** The column width that "Wed 30" needs on one line at a font scale of 1. */
const SINGLE_LINE_DATE_WIDTH = 56;
const HORIZONTAL_MARGIN = 2;

export function ColumnHeader({
  column: { date, day },
  width,
}: {
  column: WeekColumn;
  width: number;
}): ReactElement {
  const { t } = useTranslation(['calendar', 'common']);
  const navigation = useAppNavigation();
  const { fontScale } = useWindowDimensions();
  const { formatDayNote, formatLongDate, formatWeekday } = useFormatters();
  const { school } = useActiveSchool().schoolData;
  const isToday = date === useSchoolToday();
  const dateColor = isToday ? 'primary' : 'foreground';
  const dayType = day ? (day.dayType ?? t('noSchool')) : t('missingDates.day');
  const specialSchedule = day && getSpecialBellSchedule(day, school);
  const textWidth = width - 2 * HORIZONTAL_MARGIN;

  return (
    <View style={{ width }}>
      <Pressable
        role="button"
        aria-label={joinSpokenParts(
          formatLongDate(date),
          isToday && t('common:dates.today'),
          dayType,
          specialSchedule?.name,
          day?.note && formatDayNote(day.note),
        )}
        onPress={() => navigation.navigate('Bells', { date })}
        className="min-h-11 grow items-center border-l border-surface pb-1 active:opacity-60"
      >
        <Text variant="secondary" weight="semibold" color={dateColor} className="mb-0.5 text-center">
          {formatWeekday(getWeekday(date), 'short')}
          {width < SINGLE_LINE_DATE_WIDTH * fontScale ? '\n' : ' '}
          <Text variant="secondary" weight={isToday ? 'bold' : 'regular'} color={dateColor}>
            {Number(date.slice(8))}
          </Text>
        </Text>
        <FittedText text={dayType} width={textWidth} maxLineCount={2} prefersOneLine textAlign="center" />
        {specialSchedule && (
          <FittedText
            text={specialSchedule.name}
            width={textWidth}
            maxLineCount={2}
            prefersOneLine
            textAlign="center"
            color="primary"
          />
        )}
      </Pressable>
    </View>
  );
}
