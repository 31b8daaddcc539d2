import type { WeekColumn } from '@bellpack/domain/week/weekColumns';
import type { ReactNode } from 'react';

export interface WeekViewProps {
  columns: WeekColumn[];
  /** Undefined for the user's own schedule. */
  studentId?: string;
  /** Banners that scroll with the week. */
  notices: ReactNode;
}
