import { isLunchLabel } from '@bellpack/domain/today/periodLabels';

import type { IconName } from '../icons/Icon';

export function getPeriodIcon(periodLabel: string): IconName {
  return isLunchLabel(periodLabel) ? 'food-apple-outline' : 'clock-outline';
}
