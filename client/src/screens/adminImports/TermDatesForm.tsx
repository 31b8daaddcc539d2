import { type TermInput, termInputSchema } from '@bellpack/domain/calendar/calendarInputs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '../../components/forms/DateField';
import { SubmitButton } from '../../components/forms/SubmitButton';
import { useFormSubmit } from '../../components/forms/useFormSubmit';
import { useZodForm } from '../../components/forms/useZodForm';

interface TermDatesFormProps {
  initialTerm: Partial<TermInput>;
  onSubmit: (term: TermInput) => void;
}

export function TermDatesForm({ initialTerm, onSubmit }: TermDatesFormProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const form = useZodForm(termInputSchema, initialTerm);
  const submission = useFormSubmit(form, onSubmit);

  return (
    <>
      <DateField control={form.control} name="startsOn" label={t('prompts.firstDay')} />
      <DateField control={form.control} name="endsOn" label={t('prompts.lastDay')} />
      <SubmitButton label={t('prompts.useDates')} submission={submission} />
    </>
  );
}
