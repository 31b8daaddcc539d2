import { NO_TARGET } from '@bellpack/domain/imports/importOptions';
import type { LocalizedText } from '@bellpack/domain/localization/localizedText';
import { MAX_LABEL_LENGTH } from '@bellpack/domain/models/primitives';
import type { MeetingSlot } from '@bellpack/domain/schedule/courseProblems';
import { findDayTypeWeekday, WEEKDAY_NAMES } from '@bellpack/domain/schedule/weekdayDayTypes';

import { getOrInsert } from '../collections';
import type { ImportContext } from '../importContext';
import { buildMappingOptions } from '../mappingRegistry';
import { type ProblemLocation, quoteValue } from '../problemLog';
import { describeExcessLength, type TableRow } from '../sheets/tableRow';
import { removeZeroFraction } from '../values/cleanText';
import { buildLabelKey, createLabelMatcher, type LabelMatcher } from '../values/labels';
import { findWeekday } from '../values/weekdays';
import { listDistinctMeetings } from './importedRoster';
import { expandWeekdayLetters, parsePeriodExpressions, splitDays, splitPeriods } from './meetingSyntax';

type MeetingLabelKind = 'period' | 'day' | 'group';

/** The school's period labels, day types and period groups. */
export type SchoolLabels = Record<MeetingLabelKind, string[]>;

const NO_TARGET_LABELS: Record<MeetingLabelKind, LocalizedText> = {
  period: { en: 'No period', es: 'Sin período' },
  day: { en: 'Every day', es: 'Todos los días' },
  group: { en: 'No group', es: 'Sin grupo' },
};

const UNMATCHED_LABEL_MESSAGES: Record<MeetingLabelKind, (label: string) => LocalizedText> = {
  period: (label) => ({
    en: `No bell schedule has the period ${label}. It is imported as written, and its classes show once one does.`,
    es: `Ningún horario de timbres tiene el período ${label}. Se importa tal cual y sus clases aparecerán cuando alguno lo tenga.`,
  }),
  day: (label) => ({
    en: `${label} is a new day type. Its classes show only on calendar days of that type.`,
    es: `${label} es un tipo de día nuevo. Sus clases solo aparecen en los días del calendario de ese tipo.`,
  }),
  group: (label) => ({
    en: `No bell schedule has the group ${label}. It is imported as written, and its classes don’t show in periods split by group.`,
    es: `Ningún horario de timbres tiene el grupo ${label}. Se importa tal cual y sus clases no aparecen en los períodos divididos por grupo.`,
  }),
};

const SINGLE_DAY_CYCLE_MESSAGE: LocalizedText = {
  en: 'Every class is on the same cycle day and the school has no rotation, so the classes meet every day.',
  es: 'Todas las clases son del mismo día de rotación y la escuela no tiene rotación, así que se imparten todos los días.',
};
/** Fewer letters may be a rotation, such as R and W for Red and White. */
const MIN_WEEKDAY_LETTER_COUNT = 3;

/** Reads Period, Days and Group cells as the school's labels. Each unmatched label is reported once. */
export class MeetingReader {
  private readonly matchers: Record<MeetingLabelKind, LabelMatcher>;
  private readonly labelsByText = new Map<string, string>();
  private readonly unmatchedLabelsByKey = new Map<string, string>();
  private readonly meetingsByText = new Map<string, MeetingSlot[]>();
  private readonly dayTextsByKey = new Map<string, string>();
  private readonly locationsByDayText = new Map<string, ProblemLocation>();
  private hasDaysCell = false;

  constructor(
    private readonly schoolLabels: SchoolLabels,
    private readonly context: ImportContext,
  ) {
    const matchDayType = createLabelMatcher('day', schoolLabels.day);
    this.matchers = {
      period: createLabelMatcher('period', schoolLabels.period),
      day: (text) =>
        matchDayType(text) ??
        (text.length === 1 ? matchDayType(expandWeekdayLetters(text)?.[0] ?? text) : undefined),
      group: createLabelMatcher('group', schoolLabels.group),
    };
  }

  /** The day types of the result stay as written until `resolveDayTypes` is called. */
  readMeetings<Field extends string>(
    row: TableRow<Field>,
    periodField: Field,
    daysField?: Field,
  ): MeetingSlot[] {
    const periodCell = removeZeroFraction(row.getText(periodField));
    const daysCell = daysField ? removeZeroFraction(row.getText(daysField)) : '';
    return getOrInsert(this.meetingsByText, `${periodCell}\n${daysCell}`, () => {
      // `2(A)` must not match a period named "2A", so only the exact label prevents parsing.
      const expressions = this.schoolLabels.period.includes(periodCell)
        ? null
        : parsePeriodExpressions(periodCell);
      this.hasDaysCell ||= daysCell !== '';
      const daysLocation = row.getLocation(expressions ? periodField : daysField);
      const meetings = (expressions ?? [{ periodsText: periodCell, daysText: daysCell }]).flatMap(
        ({ periodsText, daysText }) =>
          this.resolvePeriods(periodsText, row.getLocation(periodField)).flatMap((periodLabel) =>
            this.readDayTexts(daysText, daysLocation).map((dayType) => ({ dayType, periodLabel })),
          ),
      );
      return listDistinctMeetings(meetings);
    });
  }

  readGroup<Field extends string>(row: TableRow<Field>, field: Field): string | null {
    const text = removeZeroFraction(row.getText(field));
    return (text && this.resolveLabel('group', text, row.getLocation(field))) || null;
  }

  /** Sets the day types of all meetings read. This comes last, because a day's meaning depends on the others. */
  resolveDayTypes(): void {
    const texts = [...this.locationsByDayText.keys()];
    const letters = texts.filter((text) => /^[MTWRF]$/i.test(text) && !this.matchers.day(text));
    const areLettersWeekdays = texts.some(findWeekday) || letters.length >= MIN_WEEKDAY_LETTER_COUNT;
    // PowerSchool writes `2(A)` or `2(1)` for a school whose cycle has one day.
    const isSingleDayCycle =
      /^[A1]$/.test(texts.join()) &&
      !this.hasDaysCell &&
      this.schoolLabels.day.length === 1 &&
      !this.matchers.day(texts.join());

    const dayTypesByText = new Map<string | null, string>();
    for (const [text, location] of this.locationsByDayText) {
      const isWeekdayLetter = areLettersWeekdays && letters.includes(text);
      const dayText = isWeekdayLetter ? (expandWeekdayLetters(text)?.[0] ?? text) : text;
      if (isSingleDayCycle) this.context.problems.addWarning(location, SINGLE_DAY_CYCLE_MESSAGE);
      else dayTypesByText.set(text, this.resolveLabel('day', dayText, location));
    }
    for (const meeting of [...this.meetingsByText.values()].flat()) {
      meeting.dayType = dayTypesByText.get(meeting.dayType) || null;
    }
  }

  private resolvePeriods(text: string, location: ProblemLocation): string[] {
    return splitPeriods(text, (item) => this.matchers.period(item) !== undefined)
      .map((period) => this.resolveLabel('period', period, location))
      .filter((label) => label !== NO_TARGET);
  }

  private readDayTexts(text: string, location: ProblemLocation): (string | null)[] {
    const days = splitDays(text, (item) => this.matchers.day(item) !== undefined);
    if (days.length === 0) return [null];
    return days.map((day) => {
      const spelling =
        this.matchers.day(day) ?? getOrInsert(this.dayTextsByKey, buildLabelKey('day', day), () => day);
      getOrInsert(this.locationsByDayText, spelling, () => location);
      return spelling;
    });
  }

  private resolveLabel(kind: MeetingLabelKind, text: string, location: ProblemLocation): string {
    return getOrInsert(
      this.labelsByText,
      `${kind}:${text}`,
      () =>
        this.matchers[kind](text) ??
        getOrInsert(this.unmatchedLabelsByKey, `${kind}:${buildLabelKey(kind, text)}`, () =>
          this.resolveUnmatchedLabel(kind, text, location),
        ),
    );
  }

  private resolveUnmatchedLabel(kind: MeetingLabelKind, text: string, location: ProblemLocation): string {
    const { mappings, problems } = this.context;
    const selectedTarget = mappings.getTarget(kind, text);
    const weekday = kind === 'day' && selectedTarget === undefined ? findWeekday(text) : undefined;
    if (weekday) return findDayTypeWeekday(text) ? text : (WEEKDAY_NAMES[weekday - 1] ?? text);

    const target = (selectedTarget ? this.matchers[kind](selectedTarget) : selectedTarget) ?? null;
    const options = [
      ...buildMappingOptions(this.schoolLabels[kind]),
      { target: NO_TARGET, label: NO_TARGET_LABELS[kind] },
    ];
    mappings.addPrompt({ kind, source: text, target, options });
    if (target !== null) return target;

    if (text.length > MAX_LABEL_LENGTH) {
      problems.addError(location, describeExcessLength(text, MAX_LABEL_LENGTH));
    } else {
      problems.addWarning(location, UNMATCHED_LABEL_MESSAGES[kind](quoteValue(text)));
    }
    return text;
  }
}
