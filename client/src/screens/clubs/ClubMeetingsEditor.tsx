import { type ClubInput, MAX_CLUB_MEETING_COUNT } from '@bellpack/domain/api/clubs';
import type { ClubMeeting } from '@bellpack/domain/models/club';
import type { ReactElement } from 'react';
import { useFieldArray, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Button } from '../../components/buttons/Button';
import { Text } from '../../components/text/Text';
import { ClubMeetingFields } from './ClubMeetingFields';

const DEFAULT_MEETING: ClubMeeting = { weekday: 1, start: '15:30', end: '16:30', location: '' };

/** Repeats `previousMeeting` on the next weekday. */
function suggestMeeting(previousMeeting: ClubMeeting | undefined): ClubMeeting {
  if (!previousMeeting) return DEFAULT_MEETING;
  return { ...previousMeeting, weekday: (previousMeeting.weekday % 7) + 1 };
}

export function ClubMeetingsEditor({ form }: { form: UseFormReturn<ClubInput> }): ReactElement {
  const { t } = useTranslation('clubs');
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'meetings' });

  function addMeeting(): void {
    append(suggestMeeting(form.getValues('meetings').at(-1)), { shouldFocus: false });
  }

  return (
    <View className="gap-3">
      <Text variant="section">{t('detail.meetings')}</Text>
      {fields.map((field, index) => (
        <ClubMeetingFields
          key={field.id}
          control={form.control}
          index={index}
          onRemove={() => remove(index)}
        />
      ))}
      {fields.length < MAX_CLUB_MEETING_COUNT && (
        <Button variant="secondary" icon="plus" label={t('form.addMeeting')} onPress={addMeeting} />
      )}
    </View>
  );
}
