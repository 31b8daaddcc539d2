import type { AdminCalendar } from '@bellpack/domain/api/calendar';
import type { DayEdit } from '@bellpack/domain/calendar/calendarInputs';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipSelectField } from '../../components/forms/ChipSelectField';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { buildOptions } from '../../components/inputs/option';
import { useBellScheduleOptions } from './useBellScheduleOptions';

interface DayFieldsProps {
  control: Control<DayEdit>;
  calendar: AdminCalendar;
  /** The label of the null day type. */
  unsetDayTypeLabel: string;
  /** The label of the null bell schedule. */
  unsetBellsLabel: string;
}

export function DayFields({
  control,
  calendar,
  unsetDayTypeLabel,
  unsetBellsLabel,
}: DayFieldsProps): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const noSchool = useWatch({ control, name: 'noSchool' });
  const bellOptions = useBellScheduleOptions(calendar.bellSchedules, unsetBellsLabel);
  const dayTypeOptions = buildOptions(
    [null, ...calendar.school.dayTypes],
    (value) => value ?? unsetDayTypeLabel,
  );
  const statusOptions = [
    { value: false, label: t('days.schoolDay') },
    { value: true, label: t('noSchool') },
  ];

  return (
    <>
      <ChipSelectField control={control} name="noSchool" label={t('days.status')} options={statusOptions} />
      {!noSchool && (
        <>
          <SelectField control={control} name="dayType" label={t('days.dayType')} options={dayTypeOptions} />
          <SelectField control={control} name="bellScheduleId" label={t('bells')} options={bellOptions} />
        </>
      )}
      <TextField control={control} name="note" label={t('days.note')} hint={t('days.noteHint')} />
    </>
  );
}
