import type { EventInput } from '@bellpack/domain/events/eventInput';
import type { ReactElement } from 'react';
import { type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { DateField } from '../../components/forms/DateField';
import { FieldRow } from '../../components/forms/FieldRow';
import { SwitchField } from '../../components/forms/SwitchField';
import { TimeField } from '../../components/forms/TimeField';
import { usePreservedDuration } from './usePreservedDuration';

export function EventTimingFields({ form }: { form: UseFormReturn<EventInput> }): ReactElement {
  const { t } = useTranslation(['adminEvents', 'common']);
  const { control } = form;
  const hasTimes = !useWatch({ control, name: 'allDay' });
  usePreservedDuration(form);

  return (
    <>
      <SwitchField control={control} name="allDay" label={t('common:dates.allDay')} />
      <FieldRow>
        <DateField control={control} name="startsOn" label={t('form.startsOn')} />
        {hasTimes && <TimeField control={control} name="start" label={t('form.start')} />}
      </FieldRow>
      <FieldRow>
        <DateField control={control} name="endsOn" label={t('form.endsOn')} />
        {hasTimes && <TimeField control={control} name="end" label={t('form.end')} />}
      </FieldRow>
      {hasTimes && <TimezoneBanner />}
    </>
  );
}
