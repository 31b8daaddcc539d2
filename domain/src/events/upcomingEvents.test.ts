import { describe, expect, it } from 'vitest';

import type { SchoolEvent } from '../models/event';
import { buildAllDayEvent, buildTimedEvent } from '../testing/builders';
import { groupUpcomingEvents } from './upcomingEvents';

const TIMEZONE = 'America/New_York';
/** It is already October 11 in UTC. */
const NOW = new Date('2026-10-10T22:00-04:00');

function listDates(...events: SchoolEvent[]) {
  return groupUpcomingEvents(events, NOW, TIMEZONE).map(({ date }) => date);
}

describe('groupUpcomingEvents', () => {
  it('lists an all-day event from October 12 to 14 on exactly three dates', () => {
    const event = buildAllDayEvent({ startsOn: '2026-10-12', endsOn: '2026-10-14' });

    expect(listDates(event)).toEqual(['2026-10-12', '2026-10-13', '2026-10-14']);
  });

  it("lists an event in progress from the school's current date", () => {
    const event = buildAllDayEvent({ startsOn: '2026-09-01', endsOn: '2026-10-10' });

    expect(listDates(event)).toEqual(['2026-10-10']);
  });

  it('lists an event longer than a week once', () => {
    const event = buildAllDayEvent({ startsOn: '2026-10-12', endsOn: '2026-10-19' });

    expect(listDates(event)).toEqual(['2026-10-12']);
  });

  it('lists an overnight event on both dates', () => {
    const event = buildTimedEvent({ startsAt: '2026-10-11T00:00:00Z', endsAt: '2026-10-11T11:00:00Z' });

    expect(listDates(event)).toEqual(['2026-10-10', '2026-10-11']);
  });

  it('omits an event that ended earlier today', () => {
    const event = buildTimedEvent({ startsAt: '2026-10-10T14:00:00Z', endsAt: '2026-10-10T15:00:00Z' });

    expect(listDates(event)).toEqual([]);
  });

  it('sorts the days by date', () => {
    const laterEvent = buildAllDayEvent({ startsOn: '2026-11-02', endsOn: '2026-11-02' });
    const earlierEvent = buildAllDayEvent({ startsOn: '2026-10-20', endsOn: '2026-10-20' });

    expect(listDates(laterEvent, earlierEvent)).toEqual(['2026-10-20', '2026-11-02']);
  });
});
