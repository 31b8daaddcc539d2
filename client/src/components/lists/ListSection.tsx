import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/Text';

interface ListSectionProps {
  title?: string;
  /** An explanation under the card. */
  footer?: string;
  children: ReactNode;
}

/** A title over a rounded card of rows. For an unbounded number of rows, use GroupedList. */
export function ListSection({ title, footer, children }: ListSectionProps): ReactElement {
  return (
    <View className="gap-1.5">
      {title ? <Text variant="section">{title}</Text> : null}
      <View className="overflow-hidden rounded-xl bg-surface">
        <View className="-mb-px">{children}</View>
      </View>
      {footer ? <Text variant="secondary">{footer}</Text> : null}
    </View>
  );
}
