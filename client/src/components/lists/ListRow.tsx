import type { ReactElement, ReactNode } from 'react';
import { ActivityIndicator, Pressable, View } from 'react-native';

import { useThemeColors } from '../../providers/ThemeProvider';
import { type PressHandler, usePressGuard } from '../buttons/usePressGuard';
import { Icon } from '../icons/Icon';
import { buildRowLabel, RowContent, type RowContentProps } from './RowContent';
import { RowDivider } from './RowDivider';

interface ListRowProps extends RowContentProps {
  onPress?: PressHandler;
  /** An element after the pressable area, so that a screen reader can focus it separately. */
  trailing?: ReactNode;
  /** Defaults to true for a pressable row that is not destructive and has no `trailing`. */
  hasChevron?: boolean;
  /** Defaults to the row's texts. */
  accessibilityLabel?: string;
}

export function ListRow({
  onPress,
  trailing,
  hasChevron,
  accessibilityLabel,
  ...content
}: ListRowProps): ReactElement {
  const colors = useThemeColors();
  const { handlePress, isPending } = usePressGuard(onPress);
  const label = accessibilityLabel ?? buildRowLabel(content);
  const isChevronVisible = !isPending && (hasChevron ?? (!content.isDestructive && !trailing));

  return (
    <View className="flex-row items-center">
      {onPress ? (
        <Pressable
          role="button"
          aria-label={label}
          aria-busy={isPending}
          onPress={handlePress}
          className="flex-1 active:opacity-50"
        >
          <RowContent {...content}>
            {isPending && <ActivityIndicator aria-hidden color={colors.muted} />}
            {isChevronVisible && <Icon name="chevron-right" color="muted" />}
          </RowContent>
        </Pressable>
      ) : (
        <View accessible aria-label={label} className="flex-1">
          <RowContent {...content} />
        </View>
      )}
      {trailing ? <View className="-ml-2 max-w-[50%] flex-row items-center pr-3">{trailing}</View> : null}
      <RowDivider />
    </View>
  );
}
