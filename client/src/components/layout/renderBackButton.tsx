import type { StackHeaderLeftProps } from '@react-navigation/stack';
import type { ReactElement } from 'react';

import { BackButton } from '../buttons/BackButton';

/** The `headerLeft` option of every stack screen. */
export function renderBackButton({
  canGoBack,
  onPress,
  disabled,
}: StackHeaderLeftProps & { disabled?: boolean }): ReactElement | null {
  return canGoBack && onPress ? <BackButton onPress={onPress} isDisabled={disabled} /> : null;
}

export function renderDisabledBackButton(props: StackHeaderLeftProps): ReactElement | null {
  return renderBackButton({ ...props, disabled: true });
}
