import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { type Option, type OptionValue } from '../inputs/option';
import { CheckRow } from '../lists/CheckRow';
import { ListSection } from '../lists/ListSection';
import { Text } from '../text/Text';
import { SearchableOptionList } from './SearchableOptionList';
import { Sheet, type SheetProps } from './Sheet';

const MAX_OPTION_COUNT_WITHOUT_SEARCH = 16;

interface OptionSheetProps<Value extends OptionValue> extends Pick<
  SheetProps,
  'isOpen' | 'onClose' | 'title'
> {
  options: readonly Option<Value>[];
  selectedValues: readonly Value[];
  /** Receives the value of the pressed option, whether or not it is selected. */
  onSelect: (value: Value) => unknown;
  /** Shows checkboxes and stays open after a press. */
  isMultiple?: boolean;
}

export function OptionSheet<Value extends OptionValue>({
  options,
  selectedValues,
  onSelect,
  isMultiple = false,
  ...sheetProps
}: OptionSheetProps<Value>): ReactElement {
  const { t } = useTranslation();

  function handleSelect(value: Value): unknown {
    if (!isMultiple) sheetProps.onClose();
    return onSelect(value);
  }

  function renderOption({ value, label, description }: Option<Value>): ReactElement {
    return (
      <CheckRow
        key={String(value)}
        role={isMultiple ? 'checkbox' : 'radio'}
        title={label}
        subtitle={description}
        isChecked={selectedValues.includes(value)}
        onPress={() => handleSelect(value)}
      />
    );
  }

  if (options.length > MAX_OPTION_COUNT_WITHOUT_SEARCH) {
    return (
      <Sheet {...sheetProps} hasDoneButton={isMultiple} layout="list">
        <SearchableOptionList options={options} renderOption={renderOption} />
      </Sheet>
    );
  }
  return (
    <Sheet {...sheetProps} hasDoneButton={isMultiple}>
      {options.length > 0 ? (
        <ListSection>{options.map(renderOption)}</ListSection>
      ) : (
        <Text color="muted">{t('forms.noOptions')}</Text>
      )}
    </Sheet>
  );
}
