import { joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { JoinCodeForm } from './JoinCodeForm';

export function EditJoinCodeScreen({ route }: AdminScreenProps<'EditJoinCode'>): ReactElement {
  const { params } = route;
  const query = useApiQuery(joinCodeEndpoints.getJoinCode, params ? { params } : null);
  if (!params) return <JoinCodeForm />;
  return <QuerySnapshot query={query}>{(joinCode) => <JoinCodeForm joinCode={joinCode} />}</QuerySnapshot>;
}
