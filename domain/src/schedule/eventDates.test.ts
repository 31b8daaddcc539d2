import { describe, expect, it } from 'vitest';

import type { SchoolEvent } from '../models/event';
import { buildAllDayEvent, buildTimedEvent } from '../testing/builders';
import { listDatesInRange } from '../time/calendarDate';
import { filterEventsByDate } from './eventDates';

function listOctoberDates(event: SchoolEvent, timezone = 'America/New_York') {
  const dates = listDatesInRange({ startsOn: '2026-10-01', endsOn: '2026-10-31' });
  return dates.filter((date) => filterEventsByDate([event], date, timezone).length > 0);
}

describe('filterEventsByDate', () => {
  it.each(['Pacific/Pago_Pago', 'Pacific/Kiritimati'])(
    'puts a three-day all-day event on three dates in %s',
    (timezone) => {
      const event = buildAllDayEvent({ startsOn: '2026-10-12', endsOn: '2026-10-14' });

      expect(listOctoberDates(event, timezone)).toEqual(['2026-10-12', '2026-10-13', '2026-10-14']);
    },
  );

  it.each([
    ['is on the next date in UTC', '2026-10-13T01:00:00Z', '2026-10-13T02:00:00Z', ['2026-10-12']],
    ['ends at midnight', '2026-10-13T01:00:00Z', '2026-10-13T04:00:00Z', ['2026-10-12']],
    ['ends after midnight', '2026-10-13T01:00:00Z', '2026-10-13T05:00:00Z', ['2026-10-12', '2026-10-13']],
    ['starts and ends at midnight', '2026-10-13T04:00:00Z', '2026-10-13T04:00:00Z', ['2026-10-13']],
  ])('uses school-local dates for an event that %s', (_, startsAt, endsAt, expectedDates) => {
    expect(listOctoberDates(buildTimedEvent({ startsAt, endsAt }))).toEqual(expectedDates);
  });
});
