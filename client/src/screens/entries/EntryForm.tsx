import { type EntryFields, entryFieldsSchema } from '@bellpack/domain/models/scheduleEntry';
import { listCourseEntries } from '@bellpack/domain/mutations/entryEdit';
import type { EffectiveEntry } from '@bellpack/domain/schedule/effectiveEntries';
import type { PeriodChoice } from '@bellpack/domain/schedule/periodChoices';
import { useNavigationState } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TimezoneBanner } from '../../components/feedback/TimezoneBanner';
import { FieldRow } from '../../components/forms/FieldRow';
import { FormScreen } from '../../components/forms/FormScreen';
import { TextField } from '../../components/forms/TextField';
import { useDeleteAction } from '../../components/forms/useDeleteAction';
import { useZodForm } from '../../components/forms/useZodForm';
import { CheckRow } from '../../components/lists/CheckRow';
import { ListSection } from '../../components/lists/ListSection';
import { Text } from '../../components/text/Text';
import { useMeetingFormatter } from '../../formatting/useMeetingFormatter';
import { useEffectiveEntries } from '../../hooks/useEffectiveEntries';
import { useCloseWithToast } from '../../routes/useCloseWithToast';
import { ColorField } from './ColorField';
import { DaysFields } from './DaysFields';
import { buildEntryFormValues } from './entryFormValues';
import { EntryReminderFields } from './EntryReminderFields';
import { OverlapWarning } from './OverlapWarning';
import { TimingFields } from './TimingFields';
import { useEntryActions } from './useEntryActions';
import { useEntryOverlaps } from './useEntryOverlaps';

interface EntryFormProps {
  /** Must not change while the form is mounted. */
  entry: EffectiveEntry;
  isNew: boolean;
  periodChoices: PeriodChoice[];
}

export function EntryForm({ entry, isNew, periodChoices }: EntryFormProps): ReactElement {
  const { t } = useTranslation(['entries', 'common']);
  const previousRouteName = useNavigationState(({ routes }) => routes.at(-2)?.name);
  const closeWithToast = useCloseWithToast();
  const formatMeeting = useMeetingFormatter();
  const entries = useEffectiveEntries();
  const [courseEntries] = useState(() => listCourseEntries(entries, entry));
  const [isSingleMeeting, setIsSingleMeeting] = useState(false);
  const targets = useMemo(
    () => (isSingleMeeting ? [entry] : courseEntries),
    [isSingleMeeting, entry, courseEntries],
  );
  const buildDeleteAction = useDeleteAction();
  const form = useZodForm(entryFieldsSchema, buildEntryFormValues(entry, periodChoices));
  const { control } = form;
  const overlaps = useEntryOverlaps(control, entry, targets);
  const { createEntry, updateTargets, deleteTargets } = useEntryActions(entry, targets);
  const isGenerated = entry.courseId !== null;

  async function handleSubmit(fields: EntryFields): Promise<void> {
    await (isNew ? createEntry(fields) : updateTargets(fields));
    const titles = overlaps.map(({ occurrence }) => occurrence.entry.title).join(', ');
    closeWithToast(titles ? t('overlap.saved', { titles }) : t('common:saved'));
  }

  const deleteAction = buildDeleteAction({
    label: t('delete.action'),
    recordName: entry.title,
    message: isGenerated
      ? t('delete.generatedMessage', { meetings: targets.map(formatMeeting).join('; ') })
      : t('delete.personalMessage'),
    deleteRecord: deleteTargets,
    closedScreenCount: previousRouteName === 'ClassDetail' ? 2 : 1,
  });

  return (
    <FormScreen form={form} onSubmit={handleSubmit} destructiveAction={isNew ? undefined : deleteAction}>
      <TimezoneBanner />
      {courseEntries.length > 1 && (
        <ListSection>
          <CheckRow
            title={t('scope.all')}
            isChecked={!isSingleMeeting}
            onPress={() => setIsSingleMeeting(false)}
          />
          <CheckRow
            title={t('scope.single')}
            subtitle={formatMeeting(entry)}
            isChecked={isSingleMeeting}
            onPress={() => setIsSingleMeeting(true)}
          />
        </ListSection>
      )}
      <TextField control={control} name="title" label={t('fields.title')} returnKeyType="next" />
      <FieldRow>
        <TextField control={control} name="room" label={t('fields.room')} returnKeyType="next" />
        <TextField control={control} name="teacherName" label={t('fields.teacher')} kind="personName" />
      </FieldRow>
      <ColorField control={control} />
      <Text variant="section">{t('when')}</Text>
      {targets.length > 1 && (
        <Text variant="secondary">{t('scope.whenHint', { meeting: formatMeeting(entry) })}</Text>
      )}
      <DaysFields control={control} savedDays={entry.days} />
      <TimingFields control={control} periodChoices={periodChoices} isGenerated={isGenerated} />
      <OverlapWarning overlaps={overlaps} />
      <EntryReminderFields control={control} />
    </FormScreen>
  );
}
