import type { ReactElement } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/forms/DateField';
import type { RangeBinding } from '../../components/forms/useField';

export function EnrollmentDateFields<Values extends FieldValues, Output>({
  control,
  startName,
  endName,
  hint,
}: RangeBinding<Values, Output> & { hint?: string }): ReactElement {
  const { t } = useTranslation('adminCourses');

  return (
    <>
      <DateField
        isClearable
        control={control}
        name={startName}
        label={t('enrollment.firstDay')}
        placeholder={t('enrollment.courseStart')}
      />
      <DateField
        isClearable
        control={control}
        name={endName}
        label={t('enrollment.lastDay')}
        placeholder={t('enrollment.courseEnd')}
        hint={hint}
      />
    </>
  );
}
