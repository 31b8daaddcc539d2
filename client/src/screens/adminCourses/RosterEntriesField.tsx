import { rosterEndpoints, type RosterEntrySummary, type RosterQuery } from '@bellpack/domain/api/roster';
import { type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';

import { PickerField } from '../../components/forms/PickerField';
import { type FieldProps, useField } from '../../components/forms/useField';
import { toggleValue } from '../../components/inputs/option';
import { PagedPickerSheet } from '../../components/sheets/PagedPickerSheet';
import { useRosterDetails } from '../../formatting/useRosterDetails';

interface RosterEntriesFieldProps<Values extends FieldValues, Output> extends FieldProps<Values, Output> {
  /** Selects the roster entries that the picker offers. */
  query: Pick<RosterQuery, 'role' | 'excludedCourseId'>;
  /** Names the entries in the field's initial value. */
  initialEntries?: { id: string; name: string }[];
  emptyMessage: string;
}

/** Stores a list of roster entry ids. */
export function RosterEntriesField<Values extends FieldValues, Output>({
  label,
  hint,
  query,
  initialEntries = [],
  emptyMessage,
  ...binding
}: RosterEntriesFieldProps<Values, Output>): ReactElement {
  const formatDetails = useRosterDetails();
  const { value, errorMessage, onChange } = useField<string[], Values, Output>(binding);
  const [namesById, setNamesById] = useState(
    Object.fromEntries(initialEntries.map(({ id, name }) => [id, name])),
  );
  const selectedIds = value ?? [];

  function toggleEntry({ id, name }: RosterEntrySummary): void {
    setNamesById({ ...namesById, [id]: name });
    onChange(toggleValue(selectedIds, id));
  }

  return (
    <PickerField
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      valueText={selectedIds.map((id) => namesById[id]).join(', ')}
      onClear={() => onChange([])}
    >
      {(pickerProps) => (
        <PagedPickerSheet
          {...pickerProps}
          isMultiple
          endpoint={rosterEndpoints.listRosterEntries}
          request={{ query }}
          getOption={(entry) => ({ value: entry.id, label: entry.name, description: formatDetails(entry) })}
          selectedValues={selectedIds}
          onSelect={toggleEntry}
          emptyMessage={emptyMessage}
        />
      )}
    </PickerField>
  );
}
