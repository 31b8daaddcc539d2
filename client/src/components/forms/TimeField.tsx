import type { WallClockTime } from '@bellpack/domain/time/wallClockTime';
import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '../../formatting/useFormatters';
import { DateTimeField, type DateTimeFieldOptions } from './DateTimeField';

const DEFAULT_INITIAL_TIME: WallClockTime = '08:00';

interface TimeFieldProps<Values extends FieldValues, Output> extends DateTimeFieldOptions<Values, Output> {
  /** The time at which the picker opens while the field is empty. */
  initialTime?: WallClockTime;
}

export function TimeField<Values extends FieldValues, Output>({
  initialTime,
  ...fieldProps
}: TimeFieldProps<Values, Output>): ReactElement {
  const { formatTime } = useFormatters();
  return (
    <DateTimeField
      {...fieldProps}
      mode="time"
      initialValue={initialTime || DEFAULT_INITIAL_TIME}
      formatValue={formatTime}
    />
  );
}
