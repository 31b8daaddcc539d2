import type { SchoolDay } from '@bellpack/domain/schedule/resolveSchoolDay';
import { getSpecialBellSchedule } from '@bellpack/domain/today/specialBellSchedule';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { Badge } from '../display/Badge';
import { Icon } from '../icons/Icon';
import { Text } from '../text/Text';

interface DayHeadingProps {
  day: SchoolDay;
  /** Defaults to the date. */
  title?: string;
  variant?: 'title' | 'section';
}

/** A date with its day type, special bell schedule and note. */
export function DayHeading({ day, title, variant = 'section' }: DayHeadingProps): ReactElement {
  const { t } = useTranslation('calendar');
  const { formatDayNote, formatLongDate, formatTime } = useFormatters();
  const specialSchedule = getSpecialBellSchedule(day, useActiveSchool().schoolData.school);
  const firstPeriod = specialSchedule?.periods[0];
  const isTitle = variant === 'title';

  return (
    <View className="gap-1">
      <View className="flex-row flex-wrap items-center justify-between gap-x-2 gap-y-1">
        <Text variant={variant} className="shrink">
          {title ?? formatLongDate(day.date)}
        </Text>
        <Badge
          label={day.dayType ?? t('noSchool')}
          size={isTitle ? 'large' : 'small'}
          tone={isTitle ? 'primary' : 'neutral'}
        />
      </View>
      {specialSchedule && (
        <View className="flex-row items-center gap-1.5">
          <Icon name="clock-alert-outline" size={20} color="primary" />
          <Text variant="secondary" weight="semibold" color="primary" className="shrink">
            {joinDetails(
              specialSchedule.name,
              firstPeriod && t('firstBell', { time: formatTime(firstPeriod.start) }),
            )}
          </Text>
        </View>
      )}
      {day.note ? (
        <View className="flex-row items-center gap-1.5">
          <Icon name="information-outline" size={20} />
          <Text className="shrink">{formatDayNote(day.note)}</Text>
        </View>
      ) : null}
    </View>
  );
}
