import { idCardEndpoints } from '@bellpack/domain/api/idCards';
import type { ReactElement } from 'react';

import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { IdCardForm } from './IdCardForm';

export function EditIdCardScreen({ route }: AdminScreenProps<'EditIdCard'>): ReactElement {
  const query = useApiQuery(idCardEndpoints.getCardholder, { params: route.params });
  return <QuerySnapshot query={query}>{(holder) => <IdCardForm holder={holder} />}</QuerySnapshot>;
}
