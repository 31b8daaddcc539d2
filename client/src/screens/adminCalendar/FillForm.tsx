import { type AdminCalendar, calendarEndpoints } from '@bellpack/domain/api/calendar';
import { type Fill, fillSchema } from '@bellpack/domain/calendar/calendarInputs';
import { filterDaysByRange } from '@bellpack/domain/calendar/openDays';
import { suggestFill } from '@bellpack/domain/calendar/suggestFill';
import { type ReactElement, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { FormScreen } from '../../components/forms/FormScreen';
import { SwitchField } from '../../components/forms/SwitchField';
import { useZodForm } from '../../components/forms/useZodForm';
import { CheckRow } from '../../components/lists/CheckRow';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { useApiMutation } from '../../hooks/useApiMutation';
import { useSchoolToday } from '../../hooks/useSchoolToday';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { DateRangeFields } from './DateRangeFields';
import { FillPreview } from './FillPreview';
import { PatternFields } from './PatternFields';

interface FillFormProps {
  calendar: AdminCalendar;
  /** Includes the day types created since `calendar` was read. */
  dayTypes: string[];
}

export function FillForm({ calendar, dayTypes }: FillFormProps): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const closeWithToast = useCloseWithToast();
  const today = useSchoolToday();
  const fillCalendar = useApiMutation(calendarEndpoints.fillCalendar);
  const [initialFill] = useState(() => suggestFill(calendar, 'rotation', today));
  const form = useZodForm(fillSchema, initialFill);
  const { control } = form;
  const values = useWatch({ control });
  const validFill = fillSchema.safeParse(values).data;

  function selectKind(kind: Fill['kind']): void {
    if (kind === values.kind) return;
    const { steps, firstStepIndex } = suggestFill(calendar, kind, today);
    form.reset({ ...form.getValues(), kind, steps, firstStepIndex }, { keepDefaultValues: true });
  }

  async function handleSubmit(fill: Fill): Promise<void> {
    await fillCalendar.mutateAsync({
      body: { ...fill, expectedDays: filterDaysByRange(calendar.calendarDays, fill) },
    });
    closeWithToast(t('fill.done'));
  }

  return (
    <FormScreen form={form} onSubmit={handleSubmit} submitLabel={t('fill.submit')}>
      <ListSection>
        {fillSchema.shape.kind.options.map((kind) => (
          <CheckRow
            key={kind}
            title={t(`fill.kinds.${kind}`)}
            subtitle={t(`fill.kindHints.${kind}`)}
            isChecked={kind === values.kind}
            onPress={() => selectKind(kind)}
          />
        ))}
      </ListSection>
      <DateRangeFields control={control} startName="startsOn" endName="endsOn" />
      <PatternFields form={form} dayTypes={dayTypes} bellSchedules={calendar.bellSchedules} />
      <SwitchField
        control={control}
        name="replacesSpecialBells"
        label={t('fill.replaceBells')}
        hint={t('fill.replaceBellsHint')}
      />
      <SwitchField
        control={control}
        name="replacesOtherDayTypes"
        label={t('fill.replaceDayTypes')}
        hint={t('fill.replaceDayTypesHint')}
      />
      <Text variant="section">{t('fill.preview')}</Text>
      {validFill ? (
        <FillPreview key={validFill.startsOn} calendar={calendar} fill={validFill} />
      ) : (
        <Text color="muted">{t('fill.incomplete')}</Text>
      )}
    </FormScreen>
  );
}
