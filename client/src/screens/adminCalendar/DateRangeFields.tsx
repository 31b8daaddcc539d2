import type { ReactElement } from 'react';
import { type FieldValues, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/FieldRow';
import type { RangeBinding } from '../../components/forms/useField';

export function DateRangeFields<Values extends FieldValues, Output>({
  control,
  startName,
  endName,
}: RangeBinding<Values, Output>): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const startDate = useWatch({ control, name: startName });

  return (
    <FieldRow>
      <DateField control={control} name={startName} label={t('firstDay')} />
      <DateField control={control} name={endName} label={t('lastDay')} initialDate={startDate} />
    </FieldRow>
  );
}
