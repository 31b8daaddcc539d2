import {
  convertTimeToMinutes,
  type TimeRange,
  type WallClockTime,
} from '@bellpack/domain/time/wallClockTime';
import { getHourRange, type HourRange } from '@bellpack/domain/week/hourRange';
import { layOutBlocks } from '@bellpack/domain/week/layOutBlocks';
import type { WeekColumn } from '@bellpack/domain/week/weekColumns';

// All lengths are in points at a font scale of 1.
export const GRID_FONT_SIZE = 12;
export const GRID_LINE_HEIGHT = 15;
const GUTTER_WIDTH = 42;
const NARROW_GUTTER_WIDTH = 34;
const NARROW_WINDOW_WIDTH = 360;
const MIN_TOUCH_HEIGHT = 44;
/** Gives a 45-minute block two lines of title and one for the room. */
const MIN_MINUTE_HEIGHT = 1.25;
/** Gives a 20-minute block MIN_TOUCH_HEIGHT. */
const MAX_MINUTE_HEIGHT = 2.2;
/** The width of a column with overlapping blocks, relative to one without. */
const OVERLAP_COLUMN_WEIGHT = 1.7;

export interface GridMetrics extends HourRange {
  gutterWidth: number;
  /** The width of a column without overlapping blocks. */
  baseColumnWidth: number;
  minuteHeight: number;
  lineHeight: number;
  height: number;
}

export function getDurationMinutes({ start, end }: TimeRange): number {
  return convertTimeToMinutes(end) - convertTimeToMinutes(start);
}

function getColumnWeight({ blocks }: WeekColumn): number {
  return layOutBlocks(blocks).some(({ subcolumnCount }) => subcolumnCount > 1) ? OVERLAP_COLUMN_WEIGHT : 1;
}

export function getColumnWidth(column: WeekColumn, metrics: GridMetrics): number {
  return getColumnWeight(column) * metrics.baseColumnWidth;
}

/** The vertical scale grows with `fontScale`, and until the week's shortest block is large enough to tap. */
export function calculateGridMetrics(
  columns: readonly WeekColumn[],
  windowWidth: number,
  fontScale: number,
): GridMetrics {
  const blocks = columns.flatMap((column) => column.blocks);
  const { startHour, endHour } = getHourRange(blocks);
  const layoutScale = Math.max(1, fontScale);
  const touchableMinuteHeight = MIN_TOUCH_HEIGHT / Math.min(...blocks.map(getDurationMinutes));
  const minuteHeight =
    Math.min(MAX_MINUTE_HEIGHT, Math.max(MIN_MINUTE_HEIGHT, touchableMinuteHeight)) * layoutScale;
  const gutterWidth = windowWidth < NARROW_WINDOW_WIDTH ? NARROW_GUTTER_WIDTH : GUTTER_WIDTH;
  const totalWeight = columns.reduce((sum, column) => sum + getColumnWeight(column), 0);
  return {
    startHour,
    endHour,
    gutterWidth,
    baseColumnWidth: (windowWidth - gutterWidth) / totalWeight,
    minuteHeight,
    lineHeight: GRID_LINE_HEIGHT * fontScale,
    height: (endHour - startHour) * 60 * minuteHeight,
  };
}

/** Returns the distance of `time` from the top of the grid. It is negative before `startHour`. */
export function getTimeOffset(time: WallClockTime, { startHour, minuteHeight }: GridMetrics): number {
  return (convertTimeToMinutes(time) - startHour * 60) * minuteHeight;
}
