// Splits an .ics file into entries. node-ical's whole-file parser is not used for this, because it reports no
// line numbers, merges entries that share a UID, and reads floating and all-day values in the process's timezone.
import type { ImportFile } from '@bellpack/domain/imports/importUpload';

import { decodeText } from '../files/decodeText';
import { assertWithinLimit } from '../limits';
import { FatalImportError, type ProblemLocation } from '../problemLog';

/** A line with its continuation lines, which start with a space or a tab. */
const FOLDED_LINE_PATTERN = /[^\n]*(?:\n[ \t][^\n]*){0,100000}\n?/g;
/** Captures name, parameters and value. A parameter may have a colon in quotes, in a URL or in `(UTC-05:00)`. */
const CONTENT_LINE_PATTERN = /^([\w-]+)((?:;(?:"[^"]*"|:\/\/|:(?=\d\d\))|[^";:]){0,2000}){0,100}):(.*)$/s;

export interface IcsProperty {
  name: string;
  timezoneId: string | undefined;
  /** True for RANGE=THISANDFUTURE. */
  isRange: boolean;
  value: string;
  location: ProblemLocation;
}

export interface IcsEntry {
  properties: IcsProperty[];
  location: ProblemLocation;
}

interface IcsComponents {
  entries: IcsEntry[];
  /** The content lines of each VTIMEZONE, by TZID. */
  timezoneLinesById: Map<string, string[]>;
}

export function isIcsFile({ name, bytes }: ImportFile): boolean {
  return /\.(ics|ical)$/i.test(name) || Buffer.from(bytes.subarray(0, 200)).includes('BEGIN:VCALENDAR');
}

export function unescapeText(value: string): string {
  return value.replace(/\\([\\;,:"nN])/g, (_, character: string) =>
    /n/i.test(character) ? '\n' : character,
  );
}

/** RFC 5545 folds lines by byte count, so a fold can split a UTF-8 sequence. Moves it after the sequence. */
function repairSplitCharacters({ name, bytes }: ImportFile): ImportFile {
  const byteText = Buffer.from(bytes).toString('latin1');
  return { name, bytes: Buffer.from(byteText.replace(/(\r?\n[ \t])([\x80-\xbf]+)/g, '$2$1'), 'latin1') };
}

function* readProperties(file: ImportFile): Generator<IcsProperty> {
  const text = decodeText(repairSplitCharacters(file));
  let lineNumber = 1;
  for (const [foldedLine] of text.matchAll(FOLDED_LINE_PATTERN)) {
    const [, rawName, parameters = '', value = ''] =
      CONTENT_LINE_PATTERN.exec(foldedLine.replace(/\n[ \t]/g, '').trim()) ?? [];
    const name = rawName?.toUpperCase();
    const location = { file: file.name, row: lineNumber, column: name };
    assertWithinLimit('rows', lineNumber, location);
    if (name) {
      yield {
        name,
        timezoneId: /;TZID="?([^";]+)/i.exec(parameters)?.[1]?.trim(),
        isRange: /;RANGE=/i.test(parameters),
        value: value.trim(),
        location,
      };
    }
    lineNumber += foldedLine.split('\n').length - 1;
  }
}

export function readIcsComponents(file: ImportFile): IcsComponents {
  const entries: IcsEntry[] = [];
  const timezoneLinesById = new Map<string, string[]>();
  const openComponents: string[] = [];
  let timezoneLines: string[] | null = null;

  for (const property of readProperties(file)) {
    const { name, value, location } = property;
    if (name === 'BEGIN') openComponents.push(value.toUpperCase());
    const component = openComponents.at(-1);
    if (name === 'BEGIN' && component === 'VEVENT') {
      entries.push({ properties: [], location: { file: file.name, row: location.row } });
    }
    if (name === 'BEGIN' && component === 'VTIMEZONE') timezoneLines = [];
    assertWithinLimit('events', entries.length, location);

    if (component === 'VEVENT') entries.at(-1)?.properties.push(property);
    timezoneLines?.push(`${name}:${value}`);
    if (name === 'TZID' && timezoneLines) timezoneLinesById.set(unescapeText(value), timezoneLines);
    if (name === 'END' && openComponents.pop() === 'VTIMEZONE') timezoneLines = null;
  }

  if (openComponents.length > 0) {
    throw new FatalImportError(
      { file: file.name },
      {
        en: 'This calendar file is incomplete. Export or download it again.',
        es: 'Este archivo de calendario está incompleto. Vuelve a exportarlo o descargarlo.',
      },
    );
  }
  return { entries, timezoneLinesById };
}
