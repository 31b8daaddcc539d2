import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Option } from '../../components/inputs/option';
import { useActiveSchool } from '../../hooks/useActiveSchool';

/** A linked student's roster entry id, or null for the user. */
type PersonId = string | null;

interface PersonSelection {
  options: Option<PersonId>[];
  value: PersonId;
  onChange: (value: PersonId) => void;
}

/** The first option is the default: the user if they have a course or an entry, otherwise a linked student. */
export function usePersonSelection(): PersonSelection {
  const { t } = useTranslation('schedule');
  const { courses, entries, linkedStudents } = useActiveSchool().personalData;
  const [selectedId, setSelectedId] = useState<PersonId>();

  const ownOption = { value: null, label: t('ownSchedule') };
  const studentOptions = linkedStudents.map(({ rosterEntryId, name }) => ({
    value: rosterEntryId,
    label: name,
  }));
  const hasOwnEntries = courses.length > 0 || entries.length > 0;
  const options = hasOwnEntries ? [ownOption, ...studentOptions] : [...studentOptions, ownOption];
  const selectedOption = options.find(({ value }) => value === selectedId) ?? options[0] ?? ownOption;
  return { options, value: selectedOption.value, onChange: setSelectedId };
}
