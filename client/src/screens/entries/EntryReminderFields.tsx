import { MAX_LEAD_MINUTES } from '@bellpack/domain/models/scheduleEntry';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChipRow } from '../../components/chips/ChipRow';
import { StepperField } from '../../components/forms/StepperField';
import { buildOptions } from '../../components/inputs/option';
import { ListSection } from '../../components/lists/ListSection';
import { ReminderSwitchRow } from '../../components/lists/ReminderSwitchRow';
import type { EntryFormControl } from './entryFormValues';

const COMMON_LEAD_MINUTES = [5, 10, 15, MAX_LEAD_MINUTES];

export function EntryReminderFields({ control }: { control: EntryFormControl }): ReactElement {
  const { t } = useTranslation('entries');
  const { value: remindStart, onChange: setRemindStart } = useController({
    control,
    name: 'remindStart',
  }).field;
  const { value: remindEnd, onChange: setRemindEnd } = useController({ control, name: 'remindEnd' }).field;
  const { value: leadMinutes, onChange: setLeadMinutes } = useController({
    control,
    name: 'leadMinutes',
  }).field;

  return (
    <>
      <ListSection title={t('reminders.title')}>
        <ReminderSwitchRow
          kind="class_start"
          icon="clock-start"
          title={t('reminders.start')}
          value={remindStart}
          onValueChange={setRemindStart}
        />
        <ReminderSwitchRow
          kind="class_end"
          icon="clock-end"
          title={t('reminders.end')}
          value={remindEnd}
          onValueChange={setRemindEnd}
        />
      </ListSection>
      {(remindStart || remindEnd) && (
        <View className="gap-1.5">
          <StepperField
            control={control}
            name="leadMinutes"
            label={t('reminders.lead')}
            minimum={0}
            maximum={MAX_LEAD_MINUTES}
            formatValue={(count) =>
              count === 0 ? t('reminders.noLead') : t('reminders.leadValue', { count })
            }
          />
          <ChipRow
            options={buildOptions(COMMON_LEAD_MINUTES, (minutes) => t('reminders.leadOption', { minutes }))}
            value={leadMinutes}
            onChange={setLeadMinutes}
          />
        </View>
      )}
    </>
  );
}
