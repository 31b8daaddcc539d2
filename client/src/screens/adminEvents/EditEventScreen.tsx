import { eventEndpoints } from '@bellpack/domain/api/events';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { EventForm } from './EventForm';

export function EditEventScreen({ route: { params } }: AdminScreenProps<'EditEvent'>): ReactElement {
  const query = useApiQuery(eventEndpoints.getEvent, params ? { params } : null);
  if (!params) return <EventForm />;
  return <QuerySnapshot query={query}>{(record) => <EventForm record={record} />}</QuerySnapshot>;
}
