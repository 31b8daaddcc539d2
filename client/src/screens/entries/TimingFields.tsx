import type { PeriodChoice } from '@bellpack/domain/schedule/periodChoices';
import type { ReactElement } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { ChipSelectField } from '../../components/forms/ChipSelectField';
import { FieldRow } from '../../components/forms/FieldRow';
import { TimeField } from '../../components/forms/TimeField';
import type { EntryFormControl } from './entryFormValues';
import { PeriodField } from './PeriodField';

interface TimingFieldsProps {
  control: EntryFormControl;
  periodChoices: PeriodChoice[];
  isGenerated: boolean;
}

export function TimingFields({ control, periodChoices, isGenerated }: TimingFieldsProps): ReactElement {
  const { t } = useTranslation('entries');
  const [kind, start] = useWatch({ control, name: ['timing.kind', 'timing.start'] });
  const kindOptions = [
    { value: 'period', label: t('timing.period') },
    { value: 'custom', label: t('timing.custom') },
  ];

  return (
    <>
      {(periodChoices.length > 0 || kind === 'period') && (
        <ChipSelectField
          control={control}
          name="timing.kind"
          label={t('timing.label')}
          options={kindOptions}
        />
      )}
      {kind === 'period' ? (
        <PeriodField
          control={control}
          periodChoices={periodChoices}
          hint={t(isGenerated ? 'timing.generatedHint' : 'timing.personalHint')}
        />
      ) : (
        <FieldRow>
          <TimeField control={control} name="timing.start" label={t('timing.start')} />
          <TimeField control={control} name="timing.end" label={t('timing.end')} initialTime={start} />
        </FieldRow>
      )}
    </>
  );
}
