import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import type { BlockLayout } from '@bellpack/domain/week/layOutBlocks';
import type { WeekBlock } from '@bellpack/domain/week/weekColumns';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import { ENTRY_COLORS } from '../../theme/colors';
import { FittedText } from './FittedText';
import { getDurationMinutes, getTimeOffset, type GridMetrics } from './gridMetrics';
import { useBlockContent } from './useBlockContent';

const BLOCK_GAP = 1.5;
const VERTICAL_PADDING = 4;
const HORIZONTAL_PADDING_RATIO = 0.05;

interface GridBlockProps {
  layout: BlockLayout<WeekBlock>;
  date: CalendarDate;
  columnWidth: number;
  metrics: GridMetrics;
  studentId?: string;
}

export function GridBlock({ layout, date, columnWidth, metrics, studentId }: GridBlockProps): ReactElement {
  const { block, subcolumnIndex, subcolumnCount } = layout;
  const { t } = useTranslation('today');
  const { formatLongDate, formatRoom, formatShortTime, formatTimeRange } = useFormatters();
  const { title, room, color, isTimeConfirmed, openDetail } = useBlockContent(block, date, studentId);

  const subcolumnWidth = (columnWidth - BLOCK_GAP) / subcolumnCount;
  const width = subcolumnWidth - BLOCK_GAP;
  const height = Math.max(
    getDurationMinutes(block) * metrics.minuteHeight,
    metrics.lineHeight + 2 * VERTICAL_PADDING,
  );
  const horizontalPadding = width * HORIZONTAL_PADDING_RATIO;
  const textWidth = width - 2 * horizontalPadding;

  // The lines go to the title, the room, a second title line and the start time, in that order.
  const lineCount = Math.floor((height - 2 * VERTICAL_PADDING) / metrics.lineHeight);
  const hasRoomLine = room !== '' && lineCount >= 2;
  const upperLineCount = hasRoomLine ? lineCount - 1 : lineCount;
  const hasTimeLine = upperLineCount >= 3;
  const details = joinDetails(
    formatTimeRange(block),
    formatRoom(room),
    !isTimeConfirmed && t('timeNotConfirmed'),
  );

  return (
    <View
      className="absolute pb-px"
      style={{
        top: getTimeOffset(block.start, metrics),
        left: BLOCK_GAP + subcolumnIndex * subcolumnWidth,
        width,
        height,
      }}
    >
      <Pressable
        role="button"
        aria-label={`${title}, ${formatLongDate(date)}, ${details}`}
        onPress={openDetail}
        className="flex-1 active:opacity-70"
      >
        <View
          className="flex-1 overflow-hidden rounded-lg"
          style={{
            backgroundColor: ENTRY_COLORS[color],
            paddingHorizontal: horizontalPadding,
            paddingVertical: VERTICAL_PADDING,
          }}
        >
          <View className="flex-1">
            <FittedText
              text={title}
              width={textWidth}
              maxLineCount={hasTimeLine ? upperLineCount - 1 : upperLineCount}
              color="white"
              weight="semibold"
            />
            {hasTimeLine && (
              <FittedText
                text={`${isTimeConfirmed ? '' : '~'}${formatShortTime(block.start)}`}
                width={textWidth}
                color="white"
              />
            )}
          </View>
          {hasRoomLine && <FittedText text={room} width={textWidth} color="white" />}
        </View>
      </Pressable>
    </View>
  );
}
