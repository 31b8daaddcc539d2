import { type ReactElement, type ReactNode, type Ref, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useThemeColors } from '../../providers/ThemeProvider';
import { Icon, type IconName } from '../icons/Icon';
import { getBorderClass } from './borderClass';

interface InputBoxProps extends TextInputProps {
  accessibilityLabel: string;
  icon?: IconName;
  trailing?: ReactNode;
  hasError?: boolean;
  inputRef?: Ref<TextInput>;
}

/** A bordered text input without a visible label. */
export function InputBox({
  icon,
  trailing,
  hasError = false,
  inputRef,
  onFocus,
  onBlur,
  ...inputProps
}: InputBoxProps): ReactElement {
  const colors = useThemeColors();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-xl border bg-surface ${getBorderClass({ hasError, isFocused })}`}
    >
      {icon && (
        <View className="-mr-1.5 pl-3.5">
          <Icon name={icon} size={22} color="muted" />
        </View>
      )}
      <TextInput
        ref={inputRef}
        placeholderTextColor={colors.muted}
        cursorColor={colors.primary}
        textAlignVertical={inputProps.multiline ? 'top' : 'center'}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        className={`min-w-0 flex-1 px-3.5 py-2.5 font-regular text-[16px] text-foreground ${inputProps.multiline ? 'max-h-48 min-h-32' : 'min-h-[46px]'}`}
        {...inputProps}
      />
      {trailing}
    </View>
  );
}
