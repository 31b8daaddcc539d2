import { type ReactElement, type ReactNode, useState } from 'react';
import { Keyboard } from 'react-native';

import { PickerButton, type PickerButtonProps } from '../inputs/PickerButton';
import type { SheetProps } from '../sheets/Sheet';
import { FieldFrame } from './FieldFrame';

interface PickerFieldProps extends Pick<PickerButtonProps, 'valueText' | 'placeholder' | 'icon' | 'onClear'> {
  label: string;
  hint?: string;
  errorMessage: string | undefined;
  /** Defaults to `label`. */
  accessibilityLabel?: string;
  /** Renders the picker that the field opens. */
  children: (pickerProps: Pick<SheetProps, 'title' | 'isOpen' | 'onClose'>) => ReactNode;
}

export function PickerField({
  label,
  hint,
  errorMessage,
  accessibilityLabel = label,
  children,
  ...buttonProps
}: PickerFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  function openPicker(): void {
    Keyboard.dismiss();
    setIsOpen(true);
  }

  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <PickerButton
        {...buttonProps}
        accessibilityLabel={accessibilityLabel}
        hasError={errorMessage !== undefined}
        onPress={openPicker}
      />
      {children({ title: accessibilityLabel, isOpen, onClose: () => setIsOpen(false) })}
    </FieldFrame>
  );
}
