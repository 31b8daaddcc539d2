import type { Countdown } from '@bellpack/domain/today/dayState';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { useItemPressHandler } from '../../components/agenda/useItemPressHandler';
import { useItemTexts } from '../../components/agenda/useItemTexts';
import { Text } from '../../components/text/Text';
import { joinDetails } from '../../formatting/joinDetails';
import { joinSpokenParts } from '../../formatting/joinSpokenParts';
import { useFormatters } from '../../formatting/useFormatters';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { ENTRY_COLORS } from '../../theme/colors';
import { CountdownTimer } from './CountdownTimer';
import { useSpokenCountdown } from './useSpokenCountdown';

interface CountdownCardProps {
  countdown: Countdown;
  /** A strip at the top of the card, such as "No classes today". */
  headline?: string;
  studentId?: string;
  isCompact: boolean;
}

export function CountdownCard({
  countdown,
  headline,
  studentId,
  isCompact,
}: CountdownCardProps): ReactElement {
  const { item, date, target } = countdown;
  const { t } = useTranslation('today');
  const { formatRelativeDate, formatTime } = useFormatters();
  const today = useSchoolToday();
  const { title, period, room, teacherName, remark } = useItemTexts(item);
  const spokenCountdown = useSpokenCountdown(countdown);
  const handlePress = useItemPressHandler(item, date, studentId);

  const startDay = date === today ? t('next') : formatRelativeDate(date, today);
  const timing =
    target === 'end'
      ? joinDetails(t('now'), period, t('until', { time: formatTime(item.end) }))
      : joinDetails(startDay, period, formatTime(item.start));
  const details = joinDetails(room, teacherName, remark);

  return (
    <Pressable
      role="button"
      aria-label={joinSpokenParts(headline, title, timing, details, spokenCountdown)}
      onPress={handlePress}
      className="active:opacity-80"
    >
      <View
        className="overflow-hidden rounded-2xl"
        style={{ backgroundColor: ENTRY_COLORS[item.kind === 'class' ? item.entry.color : 'blue'] }}
      >
        {headline ? (
          <View className="bg-black/25 px-4 py-2.5">
            <Text variant="label" color="white">
              {headline}
            </Text>
          </View>
        ) : null}
        <View className="p-4">
          <Text variant="secondary" color="white">
            {timing}
          </Text>
          <Text variant="title" color="white">
            {title}
          </Text>
          {details ? <Text color="white">{details}</Text> : null}
          <CountdownTimer countdown={countdown} isCompact={isCompact} />
        </View>
      </View>
    </Pressable>
  );
}
