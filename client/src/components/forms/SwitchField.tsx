import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';

import { ListSection } from '../lists/ListSection';
import { SwitchRow } from '../lists/SwitchRow';
import { FieldError } from './FieldError';
import { type FieldProps, useField } from './useField';

export function SwitchField<Values extends FieldValues, Output>({
  label,
  hint,
  ...binding
}: FieldProps<Values, Output>): ReactElement {
  const { value, errorMessage, onChange } = useField<boolean, Values, Output>(binding);
  return (
    <View className="gap-1.5">
      <ListSection>
        <SwitchRow title={label} subtitle={hint} value={value ?? false} onValueChange={onChange} />
      </ListSection>
      <FieldError message={errorMessage} />
    </View>
  );
}
