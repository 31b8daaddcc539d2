import { joinCodeEndpoints } from '@bellpack/domain/api/joinCodes';
import type { ReactElement } from 'react';

import { FormQueryContent } from '../../components/feedback/FormQueryContent';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { JoinCodeForm } from './JoinCodeForm';

export function EditJoinCodeScreen({ route }: AdminScreenProps<'EditJoinCode'>): ReactElement {
  const { params } = route;
  const query = useApiQuery(joinCodeEndpoints.getJoinCode, params ? { params } : null);
  if (!params) return <JoinCodeForm />;
  return (
    <FormQueryContent query={query}>{(joinCode) => <JoinCodeForm joinCode={joinCode} />}</FormQueryContent>
  );
}
