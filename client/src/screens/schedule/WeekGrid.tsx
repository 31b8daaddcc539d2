import { convertToLocalDateTime } from '@bellpack/domain/time/timezone';
import { type ReactElement, useRef } from 'react';
import { type LayoutChangeEvent, ScrollView, useWindowDimensions, View } from 'react-native';

import { SyncFooter } from '../../components/feedback/SyncFooter';
import { useRefreshControl } from '../../components/layout/useRefreshControl';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useRefresh } from '../../hooks/useRefresh';
import { useAdapters } from '../../providers/AdaptersProvider';
import { ColumnHeader } from './ColumnHeader';
import { DayColumn } from './DayColumn';
import { calculateGridMetrics, getColumnWidth, getTimeOffset } from './gridMetrics';
import { HourGutter } from './HourGutter';
import type { WeekViewProps } from './weekViewProps';

/** On opening, the now line is at most this fraction of the viewport from the top. */
const MAX_NOW_LINE_FRACTION = 0.75;

export function WeekGrid({ columns, studentId, notices }: WeekViewProps): ReactElement {
  const { clock } = useAdapters();
  const { width, fontScale } = useWindowDimensions();
  const { timezone } = useActiveSchool().schoolData.school;
  const refreshControl = useRefreshControl(useRefresh());
  const scrollViewRef = useRef<ScrollView>(null);
  const hasLaidOutRef = useRef(false);
  const metrics = calculateGridMetrics(columns, width, fontScale);
  const hasBlocks = columns.some(({ blocks }) => blocks.length > 0);

  function scrollToNowLine({ nativeEvent }: LayoutChangeEvent): void {
    if (hasLaidOutRef.current) return;
    hasLaidOutRef.current = true;
    const now = convertToLocalDateTime(clock.getNow(), timezone);
    const todayColumn = columns.find(({ date }) => date === now.date);
    if (!todayColumn?.blocks.some(({ end }) => end > now.time)) return;
    const offset = getTimeOffset(now.time, metrics) - nativeEvent.layout.height * MAX_NOW_LINE_FRACTION;
    scrollViewRef.current?.scrollTo({ y: Math.max(0, offset), animated: false });
  }

  return (
    <>
      <View className="flex-row" style={{ paddingLeft: metrics.gutterWidth }}>
        {columns.map((column) => (
          <ColumnHeader key={column.date} column={column} width={getColumnWidth(column, metrics)} />
        ))}
      </View>
      <ScrollView ref={scrollViewRef} refreshControl={refreshControl} onLayout={scrollToNowLine}>
        <View className="gap-4 px-4">{notices}</View>
        {hasBlocks && (
          <View className="flex-row pt-3">
            <HourGutter metrics={metrics} />
            {columns.map((column) => (
              <DayColumn key={column.date} column={column} metrics={metrics} studentId={studentId} />
            ))}
          </View>
        )}
        <View className="p-4">
          <SyncFooter />
        </View>
      </ScrollView>
    </>
  );
}
