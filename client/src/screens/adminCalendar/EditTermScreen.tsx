import { type AdminTerm, calendarEndpoints } from '@bellpack/domain/api/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DeletedRecordState } from '../../components/feedback/DeletedRecordState';
import { QuerySnapshot } from '../../components/feedback/QuerySnapshot';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';
import { TermForm } from './TermForm';

export function EditTermScreen({ route }: AdminScreenProps<'EditTerm'>): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const termId = route.params?.termId;
  const query = useApiQuery(calendarEndpoints.listTerms, termId ? {} : null);

  function renderForm({ terms }: { terms: AdminTerm[] }): ReactElement {
    const term = terms.find(({ id }) => id === termId);
    return term ? <TermForm term={term} /> : <DeletedRecordState />;
  }

  return (
    <>
      <ScreenHeader title={t(termId ? 'terms.editTitle' : 'terms.newTitle')} />
      {termId ? <QuerySnapshot query={query}>{renderForm}</QuerySnapshot> : <TermForm />}
    </>
  );
}
