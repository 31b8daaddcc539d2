import { type ReactElement, type Ref, useState } from 'react';
import { Platform, TextInput, View } from 'react-native';

import { MAX_COMPACT_FONT_SCALE } from '../../theme/fonts';
import { Text } from '../text/Text';
import { getBorderClass } from './borderClass';

const CODE_LENGTH = 6;

/** Android's default keyboard composes words, and repeats the letters that the app converts to uppercase. */
const KEYBOARD_TYPE = Platform.OS === 'android' ? 'visible-password' : 'ascii-capable';

export interface CodeInputProps {
  accessibilityLabel: string;
  value: string;
  onChangeText: (code: string) => void;
  autoFocus?: boolean;
  hasError?: boolean;
  inputRef?: Ref<TextInput>;
}

/** Six boxes under one transparent input, so that paste, autofill and screen readers see a single field. */
export function CodeInput({
  accessibilityLabel,
  value,
  onChangeText,
  autoFocus,
  hasError = false,
  inputRef,
}: CodeInputProps): ReactElement {
  const [hasFocus, setHasFocus] = useState(false);
  const cursorIndex = Math.min(value.length, CODE_LENGTH - 1);

  // `maxLength` would truncate a pasted code before its spaces and hyphens are removed.
  function handleChangeText(text: string): void {
    const code = text.toUpperCase().replace(/[^A-Z\d]/g, '');
    onChangeText(code.slice(0, CODE_LENGTH));
  }

  function renderBox(index: number): ReactElement {
    const isFocused = hasFocus && index === cursorIndex;
    return (
      <View
        key={index}
        className={`h-14 flex-1 items-center justify-center rounded-xl bg-surface ${isFocused ? 'border-2' : 'border'} ${getBorderClass({ hasError, isFocused })}`}
      >
        <Text variant="title" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          {value[index]}
        </Text>
      </View>
    );
  }

  return (
    <View>
      <View aria-hidden className="flex-row gap-2">
        {Array.from({ length: CODE_LENGTH }, (_, index) => renderBox(index))}
      </View>
      <TextInput
        ref={inputRef}
        accessibilityLabel={accessibilityLabel}
        value={value}
        onChangeText={handleChangeText}
        onFocus={() => setHasFocus(true)}
        onBlur={() => setHasFocus(false)}
        autoFocus={autoFocus}
        autoCapitalize="characters"
        autoComplete="one-time-code"
        autoCorrect={false}
        caretHidden
        keyboardType={KEYBOARD_TYPE}
        // iOS delivers no touch to a view whose opacity is 0.01 or less. The text is small so that a tap
        // on any box puts the hidden cursor after the last character.
        className="absolute inset-0 text-[1px] text-transparent opacity-[0.02]"
      />
    </View>
  );
}
