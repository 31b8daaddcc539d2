import type { CourseFixInput, CourseOptions } from '@bellpack/domain/api/courses';
import type { CourseProblem } from '@bellpack/domain/schedule/courseProblems';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FieldRow } from '../../components/forms/FieldRow';
import { SelectField } from '../../components/forms/SelectField';
import { useMeetingChoices } from './useMeetingChoices';

interface CourseFixFieldsProps {
  control: Control<CourseFixInput>;
  problem: CourseProblem;
  options: CourseOptions;
}

export function CourseFixFields({ control, problem, options }: CourseFixFieldsProps): ReactElement {
  const { t } = useTranslation('adminCourses');
  const { periodChoices, dayChoices, listGroupChoices } = useMeetingChoices(options);
  const periodField = (
    <SelectField control={control} name="fix.periodLabel" label={t('form.period')} options={periodChoices} />
  );
  const dayField = (
    <SelectField control={control} name="fix.dayType" label={t('form.day')} options={dayChoices} />
  );

  switch (problem.kind) {
    case 'noMeeting':
      return (
        <FieldRow>
          {periodField}
          {dayField}
        </FieldRow>
      );
    case 'unknownPeriod':
      return periodField;
    case 'unknownDayType':
      return dayField;
    case 'missingPeriodGroup':
      return (
        <SelectField
          control={control}
          name="fix.periodGroup"
          label={t('form.periodGroup')}
          options={listGroupChoices([problem.label])}
        />
      );
  }
}
