import {
  type Fill,
  MAX_ROTATION_LENGTH,
  MIN_ROTATION_LENGTH,
} from '@bellpack/domain/calendar/calendarInputs';
import type { BellSchedule } from '@bellpack/domain/models/bellSchedule';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { FieldRow } from '../../components/forms/FieldRow';
import { SelectField } from '../../components/forms/SelectField';
import { buildOptions } from '../../components/inputs/option';
import { Text } from '../../components/text/Text';
import { useFormatters } from '../../formatting/useFormatters';
import { useAdminNavigation } from '../../routes/navigation';
import { useBellScheduleOptions } from './useBellScheduleOptions';

interface PatternFieldsProps {
  form: UseFormReturn<Fill>;
  dayTypes: string[];
  bellSchedules: BellSchedule[];
}

export function PatternFields({ form, dayTypes, bellSchedules }: PatternFieldsProps): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const { formatWeekday } = useFormatters();
  const navigation = useAdminNavigation();
  const { control } = form;
  const { fields, append, remove } = useFieldArray({ control, name: 'steps' });
  const [kind, steps] = useWatch({ control, name: ['kind', 'steps'] });
  const bellOptions = useBellScheduleOptions(bellSchedules, t('defaultBells'));
  const dayTypeValues = kind === 'weekly' ? [null, ...dayTypes] : dayTypes;
  const dayTypeOptions = buildOptions(dayTypeValues, (value) => value ?? t('fill.keptDayType'));

  function getStepName(index: number): string {
    return kind === 'weekly' ? formatWeekday(index + 1) : t('fill.step', { number: index + 1 });
  }

  function addStep(): void {
    const lastIndex = dayTypes.findIndex((dayType) => dayType === steps.at(-1)?.dayType);
    append({ dayType: dayTypes[lastIndex + 1] ?? '', bellScheduleId: null });
  }

  function removeLastStep(): void {
    const lastIndex = fields.length - 1;
    if (form.getValues('firstStepIndex') === lastIndex) form.setValue('firstStepIndex', 0);
    remove(lastIndex);
  }

  return (
    <>
      <View className="-mb-2 flex-row flex-wrap items-center">
        <Text variant="section" className="grow">
          {t('fill.pattern')}
        </Text>
        <Button
          variant="text"
          className="-mr-4"
          label={t('dayTypes.newTitle')}
          onPress={() => navigation.navigate('EditDayType')}
        />
      </View>
      {fields.map((field, index) => (
        <FieldRow key={field.id}>
          <SelectField
            control={control}
            name={`steps.${index}.dayType`}
            label={getStepName(index)}
            placeholder={t('days.dayType')}
            options={dayTypeOptions}
          />
          <SelectField
            control={control}
            name={`steps.${index}.bellScheduleId`}
            label={t('fill.stepBells', { step: getStepName(index) })}
            options={bellOptions}
          />
        </FieldRow>
      ))}
      {kind === 'rotation' && (
        <>
          <FieldRow>
            <Button
              variant="secondary"
              icon="minus"
              label={t('fill.removeStep')}
              isDisabled={fields.length <= MIN_ROTATION_LENGTH}
              onPress={removeLastStep}
            />
            <Button
              variant="secondary"
              icon="plus"
              label={t('fill.addStep')}
              isDisabled={fields.length >= MAX_ROTATION_LENGTH}
              onPress={addStep}
            />
          </FieldRow>
          <SelectField
            control={control}
            name="firstStepIndex"
            label={t('fill.firstStep')}
            options={steps.map(({ dayType }, index) => ({
              value: index,
              label: dayType || getStepName(index),
            }))}
          />
        </>
      )}
    </>
  );
}
