import type { TermInput } from '@bellpack/domain/calendar/calendarInputs';
import {
  findMapping,
  type ImportOptions,
  setMapping,
  setTermDates,
} from '@bellpack/domain/imports/importOptions';
import type { ImportPrompt } from '@bellpack/domain/imports/importReport';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '../../components/icons/Icon';
import type { Option } from '../../components/inputs/option';
import { ListRow } from '../../components/lists/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';
import { Sheet } from '../../components/sheets/Sheet';
import { useFormatters } from '../../formatting/useFormatters';
import { TermDatesForm } from './TermDatesForm';

interface PromptRowProps {
  prompt: ImportPrompt;
  options: ImportOptions;
  onOptionsChange: (options: ImportOptions) => void;
}

export function PromptRow({ prompt, options, onOptionsChange }: PromptRowProps): ReactElement {
  const { t } = useTranslation('adminImports');
  const { formatDateRange } = useFormatters();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const [isDateFormOpen, setIsDateFormOpen] = useState(false);

  const { kind, source } = prompt;
  const title = source || t(`prompts.${kind}`);
  const datedTerm = kind === 'term' ? options.terms.find(({ name }) => name === source) : undefined;
  const target = datedTerm ? null : (findMapping(options, prompt)?.target ?? prompt.target);
  const targetLabel = datedTerm
    ? formatDateRange(datedTerm)
    : prompt.options.find((option) => option.target === target)?.label;

  const pickerOptions: Option<string | null>[] = prompt.options.map((option) => ({
    value: option.target,
    label: option.label,
  }));
  if (kind === 'term') pickerOptions.push({ value: null, label: t('prompts.setTermDates') });

  function handleSelect(selectedTarget: string | null): void {
    if (selectedTarget === null) setIsDateFormOpen(true);
    else onOptionsChange(setMapping(options, { kind, source, target: selectedTarget }));
  }

  function handleTermDates(term: TermInput): void {
    setIsDateFormOpen(false);
    onOptionsChange(setTermDates(options, term));
  }

  return (
    <>
      <ListRow
        leading={
          targetLabel ? (
            <Icon name="check-circle-outline" />
          ) : (
            <Icon name="help-circle-outline" color="primary" />
          )
        }
        title={title}
        subtitle={targetLabel ?? t('prompts.unmatched')}
        onPress={() => setIsPickerOpen(true)}
      />
      <OptionSheet
        isOpen={isPickerOpen}
        onClose={() => setIsPickerOpen(false)}
        title={title}
        options={pickerOptions}
        selectedValues={target === null ? [] : [target]}
        onSelect={handleSelect}
      />
      <Sheet isOpen={isDateFormOpen} onClose={() => setIsDateFormOpen(false)} title={title}>
        <TermDatesForm initialTerm={datedTerm ?? { name: source }} onSubmit={handleTermDates} />
      </Sheet>
    </>
  );
}
