import type { ClubInput } from '@bellpack/domain/api/clubs';
import type { ReactElement } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { IconButton } from '../../components/buttons/IconButton';
import { listWeekdays } from '../../components/calendar/monthDates';
import { FieldRow } from '../../components/forms/FieldRow';
import { SelectField } from '../../components/forms/SelectField';
import { TextField } from '../../components/forms/TextField';
import { TimeField } from '../../components/forms/TimeField';
import { buildOptions } from '../../components/inputs/option';
import { Text } from '../../components/text/Text';
import { useFirstWeekday, useFormatters } from '../../formatting/useFormatters';

interface ClubMeetingFieldsProps {
  control: Control<ClubInput>;
  index: number;
  onRemove: () => void;
}

export function ClubMeetingFields({ control, index, onRemove }: ClubMeetingFieldsProps): ReactElement {
  const { t } = useTranslation('clubs');
  const { formatWeekday } = useFormatters();
  const weekdayOptions = buildOptions(listWeekdays(useFirstWeekday()), formatWeekday);
  const number = index + 1;

  return (
    <View className="gap-3 rounded-xl border border-outline px-3 pb-3">
      <View className="-mb-2 -mr-3 flex-row items-center">
        <Text variant="label" className="flex-1">
          {t('form.meeting', { number })}
        </Text>
        <IconButton
          icon="close"
          color="muted"
          accessibilityLabel={t('form.removeMeeting', { number })}
          onPress={onRemove}
        />
      </View>
      <FieldRow>
        <SelectField
          control={control}
          name={`meetings.${index}.weekday`}
          label={t('form.day')}
          options={weekdayOptions}
        />
        <TextField
          control={control}
          name={`meetings.${index}.location`}
          label={t('form.location')}
          placeholder={t('form.optional')}
        />
      </FieldRow>
      <FieldRow>
        <TimeField
          control={control}
          name={`meetings.${index}.start`}
          label={t('form.start')}
          accessibilityLabel={t('form.meetingStart', { number })}
        />
        <TimeField
          control={control}
          name={`meetings.${index}.end`}
          label={t('form.end')}
          accessibilityLabel={t('form.meetingEnd', { number })}
        />
      </FieldRow>
    </View>
  );
}
