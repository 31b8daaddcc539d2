import type { EntryColor } from '@bellpack/domain/models/scheduleEntry';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ENTRY_COLORS } from '../../theme/colors';

/** The color mark at the start of a class's row. */
export function ColorBar({ color }: { color: EntryColor }): ReactElement {
  return (
    <View
      className="h-9 w-2 rounded border border-outline"
      style={{ backgroundColor: ENTRY_COLORS[color] }}
    />
  );
}
