import { eventEndpoints, type EventTimeframe, eventTimeframeSchema } from '@bellpack/domain/api/events';
import type { SchoolEvent } from '@bellpack/domain/models/event';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/buttons/Button';
import { ChipRow } from '../../components/chips/ChipRow';
import { EmptyState } from '../../components/feedback/EmptyState';
import { buildOptions } from '../../components/inputs/option';
import { ListRow } from '../../components/lists/ListRow';
import { ListSection } from '../../components/lists/ListSection';
import { PagedList } from '../../components/lists/PagedList';
import { joinDetails } from '../../formatting/joinDetails';
import { useEventFormatters } from '../../formatting/useEventFormatters';
import { useFormatters } from '../../formatting/useFormatters';
import { usePagedQuery } from '../../hooks/usePagedQuery';
import { useAdminNavigation } from '../../routes/navigation';

export function AdminEventsTab(): ReactElement {
  const { t } = useTranslation('adminEvents');
  const navigation = useAdminNavigation();
  const { formatAudience, formatRoom } = useFormatters();
  const { formatEventDates, formatEventTimes } = useEventFormatters();
  const [search, setSearch] = useState('');
  const [timeframe, setTimeframe] = useState<EventTimeframe>('upcoming');
  const query = usePagedQuery(eventEndpoints.listEvents, { query: { search, timeframe } });

  function renderEvent(event: SchoolEvent): ReactElement {
    const timing = joinDetails(formatEventDates(event), formatEventTimes(event));
    const details = joinDetails(formatRoom(event.location), formatAudience(event.audienceRoles));
    return (
      <ListRow
        title={event.title}
        subtitle={`${timing}\n${details}`}
        onPress={() => navigation.navigate('EditEvent', { eventId: event.id })}
      />
    );
  }

  const header = (
    <>
      <Button icon="plus" label={t('add')} onPress={() => navigation.navigate('EditEvent')} />
      <ListSection>
        <ListRow
          icon="file-import-outline"
          title={t('import')}
          onPress={() => navigation.navigate('Import', { kind: 'calendar' })}
        />
      </ListSection>
      <ChipRow
        options={buildOptions(eventTimeframeSchema.options, (value) => t(`${value}.label`))}
        value={timeframe}
        onChange={setTimeframe}
      />
    </>
  );

  return (
    <PagedList
      query={query}
      header={header}
      search={{ label: t('search'), value: search, onChangeText: setSearch }}
      getItemKey={(event) => event.id}
      renderItem={renderEvent}
      emptyState={
        <EmptyState
          icon="calendar-star"
          title={t(`${timeframe}.emptyTitle`)}
          message={t(`${timeframe}.emptyMessage`)}
        />
      }
    />
  );
}
