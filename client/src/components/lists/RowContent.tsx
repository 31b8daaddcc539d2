import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { joinSpokenParts } from '../../formatting/joinSpokenParts';
import { Badge } from '../display/Badge';
import { Icon, type IconName } from '../icons/Icon';
import { useIsLargeText } from '../layout/useIsLargeText';
import { Text } from '../text/Text';

export interface RowContentProps {
  title: string;
  subtitle?: string;
  /** Truncates `subtitle`, at twice as many lines if the text is large. By default it wraps without limit. */
  subtitleLineCount?: number;
  /** Is hidden at large text sizes. */
  icon?: IconName;
  /** An Avatar, ColorBar or other element before the text. */
  leading?: ReactNode;
  /** Short text at the end of the row, such as a setting's current choice. */
  value?: string;
  /** Hidden if 0 or empty. */
  badge?: string | number;
  isDestructive?: boolean;
}

export function buildRowLabel({ title, subtitle, value, badge }: RowContentProps): string {
  return joinSpokenParts(title, subtitle, value, badge);
}

/** The layout shared by all rows. `children` follow the text. */
export function RowContent({
  title,
  subtitle,
  subtitleLineCount,
  icon,
  leading,
  value,
  badge,
  isDestructive = false,
  children,
}: RowContentProps & { children?: ReactNode }): ReactElement {
  const isLargeText = useIsLargeText();
  const color = isDestructive ? 'primary' : 'foreground';
  const maxSubtitleLineCount = subtitleLineCount && isLargeText ? 2 * subtitleLineCount : subtitleLineCount;
  const details = (
    <>
      {value ? (
        <Text variant="secondary" className={isLargeText ? '' : 'max-w-[55%] text-right'}>
          {value}
        </Text>
      ) : null}
      {badge ? <Badge label={badge} /> : null}
    </>
  );

  return (
    <View className="min-h-14 flex-row items-center gap-3 px-4 py-[9px]">
      {icon && !isLargeText && <Icon name={icon} size={22} color={color} />}
      {leading}
      <View className="flex-1">
        <Text variant="label" color={color}>
          {title}
        </Text>
        {subtitle ? (
          <Text variant="secondary" numberOfLines={maxSubtitleLineCount}>
            {subtitle}
          </Text>
        ) : null}
        {isLargeText && <View className="items-start gap-1">{details}</View>}
      </View>
      {!isLargeText && details}
      {children}
    </View>
  );
}
