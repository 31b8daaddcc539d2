import { convertMinutesToTime } from '@bellpack/domain/time/wallClockTime';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../formatting/useFormatters';
import { FittedText } from './FittedText';
import type { GridMetrics } from './gridMetrics';

const LABEL_MARGIN = 3;

export function HourGutter({ metrics }: { metrics: GridMetrics }): ReactElement {
  const { formatHour, formatShortTime } = useFormatters();
  const { startHour, endHour, gutterWidth, minuteHeight, lineHeight } = metrics;
  const hours = Array.from({ length: endHour - startHour }, (_, index) => startHour + index);

  /** Only the first hour and noon carry AM or PM. */
  function formatLabel(hour: number): string {
    const shortTime = formatShortTime(convertMinutesToTime(hour * 60));
    const hasMeridiem = formatHour(hour) !== shortTime;
    return hasMeridiem && hour !== startHour && hour !== 12 ? shortTime.replace(':00', '') : formatHour(hour);
  }

  return (
    <View aria-hidden style={{ width: gutterWidth, top: -lineHeight / 2 }}>
      {hours.map((hour) => (
        <View key={hour} style={{ height: 60 * minuteHeight }}>
          <FittedText
            text={formatLabel(hour)}
            width={gutterWidth - LABEL_MARGIN}
            maxLineCount={2}
            prefersOneLine
            textAlign="right"
          />
        </View>
      ))}
    </View>
  );
}
