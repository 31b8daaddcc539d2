import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useSchoolNow } from '../../hooks/useSchoolNow';
import { getTimeOffset, type GridMetrics } from './gridMetrics';

/** Shades the elapsed part of the column of `date`, and draws the now line on today's. */
export function PastOverlay({
  date,
  metrics,
}: {
  date: CalendarDate;
  metrics: GridMetrics;
}): ReactElement | null {
  const now = useSchoolNow();
  const elapsedHeight =
    date < now.date ? metrics.height : Math.min(metrics.height, getTimeOffset(now.time, metrics));
  if (date > now.date || elapsedHeight < 0) return null;

  return (
    <View
      className="absolute inset-x-0 top-0 bg-black/10"
      style={{ height: elapsedHeight, pointerEvents: 'none' }}
    >
      {elapsedHeight < metrics.height && (
        <View
          testID="now-line"
          className="absolute inset-x-0 -bottom-0.5 h-1 border-y border-background bg-primary"
        />
      )}
    </View>
  );
}
