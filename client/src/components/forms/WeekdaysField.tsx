import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFirstWeekday, useFormatters } from '../../formatting/useFormatters';
import { listWeekdays } from '../calendar/monthDates';
import { buildOptions } from '../inputs/option';
import { ChipSelectField } from './ChipSelectField';
import type { FieldProps } from './useField';

interface WeekdaysFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Defaults to true. If false, the field stores one weekday instead of an array. */
  isMultiple?: boolean;
}

export function WeekdaysField<Values extends FieldValues, Output>({
  isMultiple = true,
  ...fieldProps
}: WeekdaysFieldProps<Values, Output>): ReactElement {
  const { formatWeekday } = useFormatters();
  const options = buildOptions(listWeekdays(useFirstWeekday()), (weekday) => formatWeekday(weekday, 'short'));
  return <ChipSelectField {...fieldProps} options={options} isMultiple={isMultiple} />;
}
