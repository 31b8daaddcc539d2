import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { Icon, type IconName } from '../icons/Icon';
import { Text } from '../text/Text';
import { getBorderClass } from './borderClass';

export interface PickerButtonProps {
  accessibilityLabel: string;
  /** The current choice. If it is empty, `placeholder` is shown. */
  valueText: string;
  onPress: () => void;
  placeholder?: string;
  icon?: IconName;
  hasError?: boolean;
  /** Adds a button that removes the current choice. */
  onClear?: () => void;
}

/** Looks like an input and opens a picker. */
export function PickerButton({
  accessibilityLabel,
  valueText,
  onPress,
  placeholder,
  icon = 'chevron-down',
  hasError = false,
  onClear,
}: PickerButtonProps): ReactElement {
  const { t } = useTranslation();
  const text = valueText || (placeholder ?? t('forms.choose'));
  const isClearable = onClear !== undefined && valueText !== '';
  return (
    <View className={`flex-row items-center rounded-xl border bg-surface ${getBorderClass({ hasError })}`}>
      <Pressable
        role="button"
        aria-label={accessibilityLabel}
        aria-valuetext={text}
        onPress={onPress}
        className="min-h-[46px] flex-1 flex-row items-center gap-1 py-2 pl-3.5 pr-2.5 active:opacity-50"
      >
        <Text color={valueText ? 'foreground' : 'muted'} className="flex-1">
          {text}
        </Text>
        {!isClearable && <Icon name={icon} size={22} color="muted" />}
      </Pressable>
      {isClearable && (
        <IconButton
          icon="close-circle"
          color="muted"
          accessibilityLabel={t('forms.clearField', { label: accessibilityLabel })}
          onPress={onClear}
        />
      )}
    </View>
  );
}
