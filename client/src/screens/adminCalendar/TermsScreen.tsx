import { type AdminTerm, calendarEndpoints } from '@bellpack/domain/api/calendar';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { EmptyState } from '../../components/feedback/EmptyState';
import { QueryContent } from '../../components/feedback/QueryContent';
import { Screen } from '../../components/layout/Screen';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { useFormatters } from '../../formatting/useFormatters';
import { useApiQuery } from '../../hooks/useApiQuery';
import type { AdminScreenProps } from '../../routes/navigation';

export function TermsScreen({ navigation }: AdminScreenProps<'Terms'>): ReactElement {
  const { t } = useTranslation('adminCalendar');
  const { formatFullDate } = useFormatters();
  const query = useApiQuery(calendarEndpoints.listTerms, {});

  function renderRow(term: AdminTerm): ReactElement {
    return (
      <ListRow
        key={term.id}
        icon="calendar-range-outline"
        title={term.name}
        subtitle={`${formatFullDate(term.startsOn)} – ${formatFullDate(term.endsOn)}`}
        onPress={() => navigation.navigate('EditTerm', { termId: term.id })}
      />
    );
  }

  return (
    <QueryContent query={query}>
      {({ terms }) => (
        <Screen onRefresh={query.refetch}>
          <Button icon="plus" label={t('terms.add')} onPress={() => navigation.navigate('EditTerm')} />
          {terms.length > 0 ? (
            <ListSection footer={t('terms.footer')}>{terms.map(renderRow)}</ListSection>
          ) : (
            <EmptyState
              icon="calendar-range-outline"
              title={t('terms.emptyTitle')}
              message={t('terms.emptyMessage')}
            />
          )}
        </Screen>
      )}
    </QueryContent>
  );
}
