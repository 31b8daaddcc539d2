import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';

import { useFirstWeekday, useFormatters } from '../../formatting/useFormatters';
import { listWeekdays } from '../calendar/monthDates';
import { buildOptions } from '../inputs/option';
import { ChipSelectField } from './ChipSelectField';
import type { FieldProps } from './useField';

export function WeekdaysField<Values extends FieldValues, Output>(
  props: FieldProps<Values, Output>,
): ReactElement {
  const { formatWeekday } = useFormatters();
  const options = buildOptions(listWeekdays(useFirstWeekday()), (weekday) => formatWeekday(weekday, 'short'));
  return <ChipSelectField {...props} options={options} isMultiple />;
}
