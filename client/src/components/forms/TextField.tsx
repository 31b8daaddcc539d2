import { type ReactElement, useContext, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { IconButton } from '../buttons/IconButton';
import { InputBox } from '../inputs/InputBox';
import { FieldFrame } from './FieldFrame';
import { SubmitContext } from './submitContext';
import { type FieldProps, useField } from './useField';

const VERBATIM_INPUT = { autoCapitalize: 'none', autoCorrect: false } satisfies TextInputProps;

/** The keyboard and autofill hints for each kind of text. */
const KIND_PROPS = {
  text: {},
  personName: { autoCapitalize: 'words', autoCorrect: false },
  code: { autoCapitalize: 'characters', autoCorrect: false, autoComplete: 'off' },
  phone: { keyboardType: 'phone-pad' },
  email: { ...VERBATIM_INPUT, keyboardType: 'email-address', autoComplete: 'email' },
  currentPassword: { ...VERBATIM_INPUT, autoComplete: 'current-password' },
  newPassword: { ...VERBATIM_INPUT, autoComplete: 'new-password' },
} satisfies Record<string, TextInputProps>;

type InputOptions = Pick<
  TextInputProps,
  'placeholder' | 'multiline' | 'autoFocus' | 'autoCapitalize' | 'autoComplete'
>;

interface TextFieldProps<Values extends FieldValues, Output>
  extends FieldProps<Values, Output>, InputOptions {
  kind?: keyof typeof KIND_PROPS;
  /** Shows a character counter. Longer text is not truncated; the schema rejects it. */
  counterLimit?: number;
  /** Stores null while the field is empty. */
  isNullable?: boolean;
  /** `next` focuses the next input and `go` submits the form. By default the return key closes the keyboard. */
  returnKeyType?: 'next' | 'go';
}

export function TextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  hint,
  kind = 'text',
  counterLimit,
  isNullable = false,
  returnKeyType,
  ...inputOptions
}: TextFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const submitForm = useContext(SubmitContext);
  const { value, errorMessage, onChange, onBlur, registerInput } = useField<string, Values, Output>({
    control,
    name,
  });
  const [isRevealed, setIsRevealed] = useState(false);
  const isPassword = kind === 'currentPassword' || kind === 'newPassword';
  const text = value ?? '';

  function handleReturnKey(): void {
    if (returnKeyType === 'next') KeyboardController.setFocusTo('next');
    if (returnKeyType === 'go') submitForm?.();
  }

  return (
    <FieldFrame
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      counter={counterLimit ? `${text.length}/${counterLimit}` : undefined}
    >
      <InputBox
        {...KIND_PROPS[kind]}
        {...inputOptions}
        inputRef={registerInput}
        accessibilityLabel={label}
        accessibilityHint={errorMessage ?? hint}
        hasError={errorMessage !== undefined}
        value={text}
        onChangeText={(newText) => onChange(isNullable && newText.trim() === '' ? null : newText)}
        onBlur={onBlur}
        returnKeyType={returnKeyType}
        submitBehavior={returnKeyType === 'next' ? 'submit' : undefined}
        onSubmitEditing={handleReturnKey}
        secureTextEntry={isPassword && !isRevealed}
        trailing={
          isPassword && (
            <IconButton
              icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
              color="muted"
              accessibilityLabel={t(isRevealed ? 'forms.hidePassword' : 'forms.showPassword')}
              onPress={() => setIsRevealed(!isRevealed)}
            />
          )
        }
      />
    </FieldFrame>
  );
}
