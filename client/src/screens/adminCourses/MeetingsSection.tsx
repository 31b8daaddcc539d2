import type { CourseInput, CourseOptions, MeetingInput } from '@bellpack/domain/api/courses';
import { isPeriodGroupMissing } from '@bellpack/domain/schedule/courseProblems';
import type { ReactElement } from 'react';
import { type Control, useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Banner } from '../../components/feedback/Banner';
import { SelectField } from '../../components/forms/SelectField';
import { Text } from '../../components/text/Text';
import { MeetingFields } from './MeetingFields';
import { useMeetingChoices } from './useMeetingChoices';

export const BLANK_MEETING: MeetingInput = { id: null, dayType: null, periodLabel: '' };

interface MeetingsSectionProps {
  control: Control<CourseInput>;
  options: CourseOptions;
}

export function MeetingsSection({ control, options }: MeetingsSectionProps): ReactElement {
  const { t } = useTranslation(['adminCourses', 'common']);
  const { periodChoices, listGroupChoices } = useMeetingChoices(options);
  const { fields, append, remove } = useFieldArray({ control, name: 'meetings' });
  const [meetings, periodGroup] = useWatch({ control, name: ['meetings', 'periodGroup'] });
  const groupChoices = listGroupChoices(meetings.map(({ periodLabel }) => periodLabel));
  const hasGroups = groupChoices.length > 0;
  const isGroupRequired = meetings.some(({ periodLabel }) =>
    isPeriodGroupMissing(options.bellSchedules, { periodLabel, periodGroup: null }),
  );

  return (
    <View className="gap-3">
      <Text variant="section">{t('form.meetings')}</Text>
      {fields.map((field, index) => (
        <MeetingFields
          key={field.id}
          control={control}
          index={index}
          options={options}
          onRemove={() => remove(index)}
        />
      ))}
      {(hasGroups || periodGroup !== null) && (
        <SelectField
          control={control}
          name="periodGroup"
          label={t('form.periodGroup')}
          hint={hasGroups ? t('form.periodGroupHint') : undefined}
          options={
            isGroupRequired ? groupChoices : [{ value: null, label: t('common:none') }, ...groupChoices]
          }
          placeholder={periodGroup ?? undefined}
        />
      )}
      {periodChoices.length > 0 ? (
        <Button
          variant="secondary"
          icon="plus"
          label={t('form.addMeeting')}
          onPress={() => append(BLANK_MEETING)}
        />
      ) : (
        <Banner message={t('form.noPeriods')} />
      )}
    </View>
  );
}
