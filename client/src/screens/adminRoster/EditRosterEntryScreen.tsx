import { rosterEndpoints } from '@bellpack/domain/api/roster';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { RosterEntryForm } from './RosterEntryForm';

export function EditRosterEntryScreen({ route }: AdminScreenProps<'EditRosterEntry'>): ReactElement {
  const { role, rosterEntryId } = route.params;
  const query = useApiQuery(
    rosterEndpoints.getRosterEntry,
    rosterEntryId ? { params: { rosterEntryId } } : null,
  );
  if (!rosterEntryId) return <RosterEntryForm role={role} />;
  return (
    <QuerySnapshot query={query}>{(entry) => <RosterEntryForm role={role} entry={entry} />}</QuerySnapshot>
  );
}
