import type { CalendarDate } from '@bellpack/domain/time/calendarDate';
import { type ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFormatters } from '../../formatting/useFormatters';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { DateTimeField, type DateTimeFieldOptions } from './DateTimeField';

interface DateFieldProps<Values extends FieldValues, Output> extends DateTimeFieldOptions<Values, Output> {
  /** The date at which the picker opens while the field is empty. Defaults to today. */
  initialDate?: CalendarDate;
}

export function DateField<Values extends FieldValues, Output>({
  initialDate,
  ...fieldProps
}: DateFieldProps<Values, Output>): ReactElement {
  const { formatFullDate } = useFormatters();
  const today = useSchoolToday();
  return (
    <DateTimeField
      {...fieldProps}
      mode="date"
      initialValue={initialDate || today}
      formatValue={formatFullDate}
    />
  );
}
