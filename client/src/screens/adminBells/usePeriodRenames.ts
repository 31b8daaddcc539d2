import type { BellScheduleInput, PeriodRename } from '@bellpack/domain/api/bellSchedules';
import { detectPeriodRenames } from '@bellpack/domain/calendar/periodRenames';
import type { Period } from '@bellpack/domain/models/bellSchedule';
import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';

import { toggleValue } from '../../components/inputs/option';

interface PeriodRenames {
  renames: PeriodRename[];
  /** The `renames` that the admin has not switched off. */
  acceptedRenames: PeriodRename[];
  toggleRename: (rename: PeriodRename) => void;
}

/** Compares each period of the form with the value that its item of `periodFields` had at mount. */
export function usePeriodRenames(
  control: Control<BellScheduleInput>,
  periodFields: (Period & { id: string })[],
  schoolPeriods: Period[],
): PeriodRenames {
  const [initialFields] = useState(periodFields);
  const [declinedNames, setDeclinedNames] = useState<string[]>([]);
  const periods = useWatch({ control, name: 'periods' });

  const editedPeriods = periods.map((period, index) => ({
    ...period,
    label: period.label.trim(),
    periodGroup: period.periodGroup?.trim() ?? null,
    savedPeriod: initialFields.find(({ id }) => id === periodFields[index]?.id) ?? null,
  }));
  const renames = detectPeriodRenames(editedPeriods, schoolPeriods);

  return {
    renames,
    acceptedRenames: renames.filter(({ oldName }) => !declinedNames.includes(oldName)),
    toggleRename: ({ oldName }) => setDeclinedNames(toggleValue(declinedNames, oldName)),
  };
}
