import type { EntryDays } from '@bellpack/domain/models/scheduleEntry';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipSelectField } from '../../components/forms/ChipSelectField';
import { WeekdaysField } from '../../components/forms/WeekdaysField';
import { buildOptions } from '../../components/inputs/option';
import { useActiveSchool } from '../../hooks/useActiveSchool';
import type { EntryFormControl } from './entryFormValues';

interface DaysFieldsProps {
  control: EntryFormControl;
  savedDays: EntryDays;
}

export function DaysFields({ control, savedDays }: DaysFieldsProps): ReactElement {
  const { t } = useTranslation('entries');
  const { school } = useActiveSchool().schoolData;
  const kind = useWatch({ control, name: 'days.kind' });
  // A day type that the school has removed stays listed, so that the user can deselect it.
  const savedDayTypes = savedDays.kind === 'dayTypes' ? savedDays.dayTypes : [];
  const dayTypes = [...new Set([...school.dayTypes, ...savedDayTypes])];
  const hasDayTypeChoice = dayTypes.length > 1 || savedDayTypes.length > 0;
  const kinds: EntryDays['kind'][] = hasDayTypeChoice
    ? ['everySchoolDay', 'dayTypes', 'weekdays']
    : ['everySchoolDay', 'weekdays'];

  return (
    <>
      <ChipSelectField
        control={control}
        name="days.kind"
        label={t('days.label')}
        options={buildOptions(kinds, (value) => t(`days.${value}`))}
      />
      {kind === 'dayTypes' && (
        <ChipSelectField
          isMultiple
          control={control}
          name="days.dayTypes"
          label={t('days.selection')}
          options={dayTypes.map((dayType) => ({ value: dayType, label: dayType }))}
        />
      )}
      {kind === 'weekdays' && (
        <WeekdaysField control={control} name="days.weekdays" label={t('days.selection')} />
      )}
    </>
  );
}
