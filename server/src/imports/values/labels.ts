import { getOrInsert, groupByKey, listDistinct } from '../collections';
import { removeLeadingZeros, removeZeroFraction } from './cleanText';
import { buildTextKey, splitWords } from './matchKeys';
import { findWeekday } from './weekdays';

const ORDINAL_PATTERNS = [
  /^(first|one|primer[oa]?)$/,
  /^(second|two|segund[oa])$/,
  /^(third|three|tercer[oa]?)$/,
  /^(fourth|four|cuart[oa])$/,
  /^(fifth|five|quint[oa])$/,
  /^(sixth|six|sext[oa])$/,
  /^(seventh|seven|septim[oa])$/,
  /^(eighth|eight|octav[oa])$/,
  /^(ninth|nine|noven[oa])$/,
  /^(tenth|ten|decim[oa])$/,
  /^(eleventh|eleven|undecim[oa])$/,
  /^(twelfth|twelve|duodecim[oa])$/,
];

/** The words that a label of each kind may omit: `2` is "Period 2" and `A` is "A day". */
const OPTIONAL_WORD_PATTERNS = {
  period: /^(periods?|periodos?|per|pd|p|block|blk|bloque|hour|hr|hora|mod)$/,
  day: /^(days?|dias?)$/,
  group: /^(lunch|almuerzo|group|grupo|wave|turno|grade|grado)$/,
  term: /^(term|semester|semestre|sem|s)$/,
  bellSchedule: /^(bells?|schedule|horario|day|dia)$/,
  grade: /^(grade|grado|gr|g|year|yr)$/,
};
type LabelKind = keyof typeof OPTIONAL_WORD_PATTERNS;

/** The default word of a kind that has several: "Per. 1" is "Period 1", while "Block 1" may be another period. */
const DEFAULT_WORD_PATTERNS: Partial<Record<LabelKind, RegExp>> = {
  period: /^(periods?|periodos?|per|pd|p)$/,
  group: /^(lunch|almuerzo)$/,
};

function normalizeNumber(word: string): string {
  const ordinalIndex = ORDINAL_PATTERNS.findIndex((pattern) => pattern.test(word));
  return ordinalIndex >= 0 ? String(ordinalIndex + 1) : removeLeadingZeros(word);
}

function splitLabelWords(label: string): string[] {
  const text = removeZeroFraction(label).replace(/(?<=\d)((st|nd|rd|th|er|[rdtmvn]o)\b|\.?[ºª°])/gi, '');
  return splitWords(text).map(normalizeNumber);
}

export function buildLabelKey(
  kind: LabelKind,
  label: string,
  omittedWordPattern = OPTIONAL_WORD_PATTERNS[kind],
): string {
  const weekday = kind === 'day' ? findWeekday(label) : undefined;
  if (weekday !== undefined) return `weekday ${weekday}`;
  const words = splitLabelWords(label).filter((word) => !omittedWordPattern.test(word));
  return words.join(' ') || buildTextKey(label);
}

/** Returns the one label that `text` spells, or undefined if there is none or several. */
export type LabelMatcher = (text: string) => string | undefined;

export function createLabelMatcher(kind: LabelKind, labels: readonly string[]): LabelMatcher {
  const keyBuilders = [
    (label: string) => label,
    buildTextKey,
    (label: string) => splitLabelWords(label).join(' ') || label,
    (label: string) => buildLabelKey(kind, label, DEFAULT_WORD_PATTERNS[kind]),
    (label: string) => buildLabelKey(kind, label),
  ];
  const indexes = keyBuilders.map((buildKey) => ({
    buildKey,
    labelsByKey: groupByKey(listDistinct(labels), buildKey),
  }));
  return (text) =>
    indexes
      .map(({ buildKey, labelsByKey }) => labelsByKey.get(buildKey(text)))
      .find((matches) => matches?.length === 1)?.[0];
}

/** Returns a function that finds the one bell schedule whose name `text` spells. */
export function createBellScheduleMatcher<Schedule extends { name: string }>(
  bellSchedules: readonly Schedule[],
): (text: string) => Schedule | undefined {
  const names = bellSchedules.map(({ name }) => name);
  const matchName = createLabelMatcher('bellSchedule', names);
  return (text) => {
    const matchedName = matchName(text);
    return bellSchedules.find(({ name }) => name === matchedName);
  };
}

/** Returns a function that gives each label the spelling of its match in `knownLabels`, else its first spelling. */
export function createLabelNormalizer(
  kind: LabelKind,
  knownLabels: readonly string[],
): (text: string) => string {
  const matchLabel = createLabelMatcher(kind, knownLabels);
  const labelsByKey = new Map<string, string>();
  return (text) => {
    // `*` and `+` are significant: "A*" is not "A".
    const key = buildLabelKey(kind, text, DEFAULT_WORD_PATTERNS[kind]) + text.replace(/[^*+]/g, '');
    return matchLabel(text) ?? getOrInsert(labelsByKey, key, () => text);
  };
}
