import type { AdminCalendar } from '@bellpack/domain/api/calendar';
import { type Closure, MAX_DELAY_MINUTES, MIN_DELAY_MINUTES } from '@bellpack/domain/calendar/calendarInputs';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { SelectField } from '../../components/forms/SelectField';
import { StepperField } from '../../components/forms/StepperField';
import { useBellScheduleOptions } from './useBellScheduleOptions';

const DELAY_STEP_MINUTES = 15;

export function DelayFields({
  control,
  calendar,
}: {
  control: Control<Closure>;
  calendar: AdminCalendar;
}): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const bellScheduleId = useWatch({ control, name: 'change.bellScheduleId' });
  const bellOptions = useBellScheduleOptions(calendar.bellSchedules, t('closure.shortenPeriods'));
  return (
    <>
      <SelectField control={control} name="change.bellScheduleId" label={t('bells')} options={bellOptions} />
      {!bellScheduleId && (
        <StepperField
          control={control}
          name="change.delayMinutes"
          label={t('closure.delayLength')}
          hint={t('closure.delayHint')}
          minimum={MIN_DELAY_MINUTES}
          maximum={MAX_DELAY_MINUTES}
          step={DELAY_STEP_MINUTES}
          formatValue={(minutes) => t('closure.minutes', { minutes })}
        />
      )}
    </>
  );
}
