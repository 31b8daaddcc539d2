import { NO_TARGET } from '@bellpack/domain/imports/importOptions';
import { MAX_NOTE_LENGTH } from '@bellpack/domain/models/calendar';
import { MAX_LABEL_LENGTH } from '@bellpack/domain/models/primitives';

import { groupByKey } from '../collections';
import { buildMappingOptions, type MappingOption, type MappingRegistry } from '../mappingRegistry';
import { truncateText } from '../values/cleanText';
import { createBellScheduleMatcher, createLabelNormalizer } from '../values/labels';
import { buildTextKey } from '../values/matchKeys';
import { NO_SCHOOL_OPTION, parseClosure } from './closureText';
import { buildClosedDay, getRangePrecedence, type ImportedDayRange } from './importedDay';
import type { CalendarLabels } from './readCalendarSheets';
import type { ImportedEvent } from './readIcsFiles';

/** A closure overrides a rotation entry that repeats on the same date. */
const CLOSURE_PRECEDENCE = -1;

/** Returns the distinct titles of the all-day events, the most frequent first. */
function listAllDayTitles(events: readonly ImportedEvent[]): string[] {
  const titles = events.filter(({ bounds }) => bounds.allDay).map(({ title }) => title);
  return [...groupByKey(titles, buildTextKey).values()]
    .sort((first, second) => second.length - first.length)
    .map(([title = '']) => title);
}

function listTitleOptions(dayType: string, dayTypes: readonly string[]): MappingOption[] {
  const canBeNewDayType = dayType.length <= MAX_LABEL_LENGTH && !dayTypes.includes(dayType);
  return [
    { target: NO_TARGET, label: { en: 'Event', es: 'Evento' } },
    NO_SCHOOL_OPTION,
    ...buildMappingOptions(dayTypes),
    ...(canBeNewDayType ? [{ target: dayType, label: { en: 'New day type', es: 'Nuevo tipo de día' } }] : []),
  ];
}

/** Converts the all-day entries whose title the admin mapped to calendar days. All other entries stay events. */
export function applyTitleMappings(
  allEvents: readonly ImportedEvent[],
  { dayTypes, bellSchedules }: CalendarLabels,
  mappings: MappingRegistry,
): { events: ImportedEvent[]; dayRanges: ImportedDayRange[] } {
  const normalizeDayType = createLabelNormalizer('day', dayTypes);
  const matchSchedule = createBellScheduleMatcher(bellSchedules);
  for (const title of listAllDayTitles(allEvents)) {
    const target = mappings.getTarget('allDayTitle', title) ?? NO_TARGET;
    const options = listTitleOptions(normalizeDayType(title), dayTypes);
    mappings.addPrompt({ kind: 'allDayTitle', source: title, target, options });
  }

  const events: ImportedEvent[] = [];
  const dayRanges: ImportedDayRange[] = [];
  for (const event of allEvents) {
    const { bounds, title, sourceLocation: location } = event;
    const target = bounds.allDay && mappings.getTarget('allDayTitle', title);
    if (!bounds.allDay || !target) {
      events.push(event);
    } else if (parseClosure(target)) {
      const day = buildClosedDay(truncateText(title, MAX_NOTE_LENGTH));
      dayRanges.push({ ...bounds, day, location, precedence: CLOSURE_PRECEDENCE });
    } else {
      const dayType = normalizeDayType(truncateText(target, MAX_LABEL_LENGTH));
      const day = { noSchool: false, dayType, bellScheduleId: matchSchedule(dayType)?.id };
      dayRanges.push({ ...bounds, day, location, precedence: getRangePrecedence(bounds) });
    }
  }
  return { events, dayRanges };
}
