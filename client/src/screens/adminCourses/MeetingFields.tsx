import type { CourseInput, CourseOptions } from '@bellpack/domain/api/courses';
import type { ReactElement } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { FieldRow } from '../../components/forms/FieldRow';
import { SelectField } from '../../components/forms/SelectField';
import { useMeetingChoices } from './useMeetingChoices';

interface MeetingFieldsProps {
  control: Control<CourseInput>;
  index: number;
  options: CourseOptions;
  onRemove: () => void;
}

export function MeetingFields({ control, index, options, onRemove }: MeetingFieldsProps): ReactElement {
  const { t } = useTranslation('adminCourses');
  const { periodChoices, dayChoices } = useMeetingChoices(options);
  const periodFieldName = `meetings.${index}.periodLabel` as const;
  const dayFieldName = `meetings.${index}.dayType` as const;
  const [periodLabel, dayType] = useWatch({ control, name: [periodFieldName, dayFieldName] });
  const number = index + 1;

  // The placeholders show an imported value that is not among the choices.
  return (
    <View className="-mr-2 flex-row items-start">
      <View className="flex-1">
        <FieldRow>
          <SelectField
            control={control}
            name={periodFieldName}
            label={index === 0 ? t('form.period') : t('form.numberedPeriod', { number })}
            options={periodChoices}
            placeholder={periodLabel || undefined}
          />
          <SelectField
            control={control}
            name={dayFieldName}
            label={index === 0 ? t('form.day') : t('form.numberedDay', { number })}
            options={dayChoices}
            placeholder={dayType ?? undefined}
          />
        </FieldRow>
      </View>
      <View className="pt-[27px]">
        <IconButton
          icon="close"
          color="muted"
          accessibilityLabel={t('form.removeMeeting', { number })}
          onPress={onRemove}
        />
      </View>
    </View>
  );
}
