import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../buttons/IconButton';
import { getBorderClass } from '../inputs/borderClass';
import { Text } from '../text/Text';
import { FieldFrame } from './FieldFrame';
import { type FieldProps, useField } from './useField';

interface StepperFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  minimum: number;
  maximum: number;
  step?: number;
  formatValue?: (value: number) => string;
}

export function StepperField<Values extends FieldValues, Output>({
  label,
  hint,
  minimum,
  maximum,
  step = 1,
  formatValue = String,
  ...binding
}: StepperFieldProps<Values, Output>): ReactElement {
  const { t } = useTranslation();
  const { value, errorMessage, onChange } = useField<number, Values, Output>(binding);
  const currentValue = value ?? minimum;
  const borderClass = getBorderClass({ hasError: errorMessage !== undefined });
  return (
    <FieldFrame label={label} hint={hint} errorMessage={errorMessage}>
      <View className={`min-h-12 flex-row items-center rounded-xl border bg-surface px-1 ${borderClass}`}>
        <IconButton
          icon="minus"
          accessibilityLabel={t('forms.decrease', { label })}
          isDisabled={currentValue <= minimum}
          onPress={() => onChange(Math.max(minimum, currentValue - step))}
        />
        <Text variant="label" accessibilityLiveRegion="polite" className="flex-1 text-center">
          {formatValue(currentValue)}
        </Text>
        <IconButton
          icon="plus"
          accessibilityLabel={t('forms.increase', { label })}
          isDisabled={currentValue >= maximum}
          onPress={() => onChange(Math.min(maximum, currentValue + step))}
        />
      </View>
    </FieldFrame>
  );
}
