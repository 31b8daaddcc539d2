import { syncEndpoints } from '@bellpack/domain/api/sync';
import type { SchoolEvent } from '@bellpack/domain/models/event';
import { addCalendarDays, type CalendarDate } from '@bellpack/domain/time/calendarDate';
import { useState } from 'react';

import { useActiveSchool } from '../../hooks/useActiveSchool';
import { useApiQuery } from '../../hooks/useApiQuery';
import { useServices } from '../../providers/ServicesProvider';

const LATER_DAY_COUNT = 365;

interface ListedEvents {
  events: SchoolEvent[];
  /** The last date that `events` covers. */
  lastDate: CalendarDate;
  hasLoadedLater: boolean;
  isLoadingLater: boolean;
  laterError: Error | null;
  loadLaterEvents: () => void;
  refreshEvents: () => Promise<void>;
}

/** Returns the cached events and, after `loadLaterEvents`, those of the LATER_DAY_COUNT days that follow them. */
export function useListedEvents(): ListedEvents {
  const { sync } = useServices();
  const { events: cachedEvents, eventWindow } = useActiveSchool().schoolData;
  const [isLaterRequested, setIsLaterRequested] = useState(false);
  const laterRange = {
    startsOn: addCalendarDays(eventWindow.endsOn, 1),
    endsOn: addCalendarDays(eventWindow.endsOn, LATER_DAY_COUNT),
  };
  const query = useApiQuery(syncEndpoints.getCalendarRange, isLaterRequested ? { query: laterRange } : null);

  // An event that spans the end of `eventWindow` is in both lists.
  const cachedIds = new Set(cachedEvents.map(({ id }) => id));
  const laterEvents = query.data?.events.filter(({ id }) => !cachedIds.has(id)) ?? [];

  return {
    events: [...cachedEvents, ...laterEvents],
    lastDate: query.data ? laterRange.endsOn : eventWindow.endsOn,
    hasLoadedLater: query.data !== undefined,
    isLoadingLater: query.isFetching,
    laterError: query.error,
    loadLaterEvents() {
      if (isLaterRequested) void query.refetch();
      else setIsLaterRequested(true);
    },
    async refreshEvents() {
      await sync.runSync();
      if (isLaterRequested) await query.refetch();
    },
  };
}
