import { layOutBlocks } from '@bellpack/domain/week/layOutBlocks';
import type { WeekColumn } from '@bellpack/domain/week/weekColumns';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { useFormatters } from '../../formatting/useFormatters';
import { FittedText } from './FittedText';
import { GridBlock } from './GridBlock';
import { getColumnWidth, type GridMetrics } from './gridMetrics';
import { PastOverlay } from './PastOverlay';

const NOTE_MARGIN = 3;
const MAX_NOTE_LINE_COUNT = 6;

interface DayColumnProps {
  column: WeekColumn;
  metrics: GridMetrics;
  studentId?: string;
}

export function DayColumn({ column, metrics, studentId }: DayColumnProps): ReactElement {
  const { formatDayNote } = useFormatters();
  const { date, day, blocks } = column;
  const width = getColumnWidth(column, metrics);

  return (
    <View style={{ width, height: metrics.height }}>
      <View className="absolute -top-3 bottom-0 w-px bg-surface" />
      {day?.status === 'closed' && day.note ? (
        <View aria-hidden className="items-center pt-2">
          <FittedText
            text={formatDayNote(day.note)}
            width={width - 2 * NOTE_MARGIN}
            maxLineCount={MAX_NOTE_LINE_COUNT}
            textAlign="center"
          />
        </View>
      ) : null}
      {layOutBlocks(blocks).map((layout, index) => (
        <GridBlock
          key={index}
          layout={layout}
          columnWidth={width}
          date={date}
          metrics={metrics}
          studentId={studentId}
        />
      ))}
      <PastOverlay date={date} metrics={metrics} />
    </View>
  );
}
