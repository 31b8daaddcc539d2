import type { EntryFields } from '@bellpack/domain/models/scheduleEntry';
import type { PeriodReference } from '@bellpack/domain/schedule/matchPeriods';
import { findPeriodChoice, type PeriodChoice } from '@bellpack/domain/schedule/periodChoices';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { PickerField } from '../../components/forms/PickerField';
import { useField } from '../../components/forms/useField';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { joinDetails } from '../../formatting/joinDetails';
import { useFormatters } from '../../formatting/useFormatters';
import type { EntryFormControl } from './entryFormValues';

interface PeriodFieldProps {
  control: EntryFormControl;
  periodChoices: PeriodChoice[];
  hint: string;
}

/** Sets the label and the group together, so that they always name a period that exists. */
export function PeriodField({ control, periodChoices, hint }: PeriodFieldProps): ReactElement {
  const { t } = useTranslation('entries');
  const { formatPeriod, formatTimeRange } = useFormatters();
  const labelField = useField<string, EntryFields, EntryFields>({ control, name: 'timing.periodLabel' });
  const groupField = useField<string, EntryFields, EntryFields>({ control, name: 'timing.periodGroup' });
  const reference = { periodLabel: labelField.value ?? '', periodGroup: groupField.value ?? null };
  const selectedChoice = findPeriodChoice(periodChoices, reference);

  function formatReference({ periodLabel, periodGroup }: PeriodReference): string {
    // The group "Lunch A" already names the period "Lunch".
    if (periodGroup?.startsWith(`${periodLabel} `)) return periodGroup;
    return joinDetails(formatPeriod(periodLabel), periodGroup);
  }

  function handleSelect(choiceIndex: number): void {
    const choice = periodChoices[choiceIndex];
    if (!choice || choice === selectedChoice) return;
    groupField.onChange(choice.periodGroup);
    labelField.onChange(choice.periodLabel);
  }

  return (
    <PickerField
      label={t('timing.periodLabel')}
      hint={hint}
      errorMessage={labelField.errorMessage}
      valueText={formatReference(selectedChoice ?? reference)}
    >
      {(pickerProps) => (
        <OptionSheet
          {...pickerProps}
          options={periodChoices.map((choice, choiceIndex) => ({
            value: choiceIndex,
            label: formatReference(choice),
            description: choice.timeRanges.map(formatTimeRange).join(', '),
          }))}
          selectedValues={selectedChoice ? [periodChoices.indexOf(selectedChoice)] : []}
          onSelect={handleSelect}
        />
      )}
    </PickerField>
  );
}
