import { NO_TARGET } from '@bellpack/domain/imports/importOptions';
import type { LocalizedText } from '@bellpack/domain/localization/localizedText';
import type { MeetingSlot } from '@bellpack/domain/schedule/courseProblems';

import { getOrInsert } from '../collections';
import type { ImportContext } from '../importContext';
import { buildMappingOptions } from '../mappingRegistry';
import { type ProblemLocation, quoteValue } from '../problemLog';
import { describeExcessLength, MAX_LABEL_LENGTH, type TableRow } from '../sheets/tableRow';
import { removeZeroFraction } from '../values/cleanText';
import { buildLabelKey, createLabelMatcher, type LabelMatcher } from '../values/labels';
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

/** Reads Period, Days and Group cells as the school's labels. Each unmatched label is reported once. */
export class MeetingReader {
  private readonly matchers: Record<MeetingLabelKind, LabelMatcher>;
  private readonly labelsByText = new Map<string, string>();
  private readonly unmatchedLabelsByKey = new Map<string, string>();
  private readonly meetingsByText = new Map<string, MeetingSlot[]>();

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
      const daysLocation = row.getLocation(expressions ? periodField : daysField);
      const meetings = (expressions ?? [{ periodsText: periodCell, daysText: daysCell }]).flatMap(
        ({ periodsText, daysText }) =>
          this.resolvePeriods(periodsText, row.getLocation(periodField)).flatMap((periodLabel) =>
            this.resolveDayTypes(daysText, daysLocation).map((dayType) => ({ dayType, periodLabel })),
          ),
      );
      return listDistinctMeetings(meetings);
    });
  }

  readGroup<Field extends string>(row: TableRow<Field>, field: Field): string | null {
    const text = removeZeroFraction(row.getText(field));
    return (text && this.resolveLabel('group', text, row.getLocation(field))) || null;
  }

  private resolvePeriods(text: string, location: ProblemLocation): string[] {
    return splitPeriods(text, (item) => this.matchers.period(item) !== undefined)
      .map((period) => this.resolveLabel('period', period, location))
      .filter((label) => label !== NO_TARGET);
  }

  private resolveDayTypes(text: string, location: ProblemLocation): (string | null)[] {
    const days = splitDays(text, (item) => this.matchers.day(item) !== undefined);
    const dayTypes = days.map((day) => this.resolveLabel('day', day, location));
    return dayTypes.length === 0 || dayTypes.includes(NO_TARGET) ? [null] : dayTypes;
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
    const target = (selectedTarget ? this.matchers[kind](selectedTarget) : selectedTarget) ?? null;
    const options = [
      ...buildMappingOptions(this.schoolLabels[kind]),
      { target: NO_TARGET, label: NO_TARGET_LABELS[kind] },
    ];
    mappings.addPrompt({ kind, source: text, target, options });
    if (target !== null) return target;

    if (text.length > MAX_LABEL_LENGTH)
      problems.addError(location, describeExcessLength(text, MAX_LABEL_LENGTH));
    else problems.addWarning(location, UNMATCHED_LABEL_MESSAGES[kind](quoteValue(text)));
    return text;
  }
}
