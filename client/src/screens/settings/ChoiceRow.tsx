import { type ReactElement, useState } from 'react';

import type { IconName } from '../../components/icons/Icon';
import { buildOptions } from '../../components/inputs/option';
import { ListRow } from '../../components/lists/ListRow';
import { OptionSheet } from '../../components/sheets/OptionSheet';

interface ChoiceRowProps<Value extends string> {
  icon: IconName;
  title: string;
  value: Value;
  values: readonly Value[];
  getLabel: (value: Value) => string;
  onSelect: (value: Value) => unknown;
}

/** A row that shows a setting's value and opens a sheet with its other values. */
export function ChoiceRow<Value extends string>({
  icon,
  title,
  value,
  values,
  getLabel,
  onSelect,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);

  return (
    <>
      <ListRow icon={icon} title={title} value={getLabel(value)} onPress={() => setIsOpen(true)} />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={title}
        options={buildOptions(values, getLabel)}
        selectedValues={[value]}
        onSelect={onSelect}
      />
    </>
  );
}
