import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '../text/Text';
import { FieldError } from './FieldError';

interface FieldFrameProps {
  label: string;
  hint?: string;
  errorMessage?: string;
  /** Text at the end of the label's line, such as a character count. */
  counter?: string;
  children: ReactNode;
}

/** Puts a label above an input, and its error or hint below. */
export function FieldFrame({ label, hint, errorMessage, counter, children }: FieldFrameProps): ReactElement {
  return (
    <View className="gap-1.5">
      <View className="flex-row items-end gap-2">
        <Text variant="secondary" weight="semibold" color="foreground" className="flex-1">
          {label}
        </Text>
        {counter ? <Text variant="caption">{counter}</Text> : null}
      </View>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? <Text variant="secondary">{hint}</Text> : null}
    </View>
  );
}
