import { clubEndpoints } from '@bellpack/domain/api/clubs';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AppScreenProps } from '../../routes/navigation';
import { ClubForm } from './ClubForm';

export function EditClubScreen({ route: { params } }: AppScreenProps<'EditClub'>): ReactElement {
  const query = useApiQuery(clubEndpoints.getClub, params ? { params } : null);
  if (!params) return <ClubForm />;
  return <QuerySnapshot query={query}>{(club) => <ClubForm club={club} />}</QuerySnapshot>;
}
