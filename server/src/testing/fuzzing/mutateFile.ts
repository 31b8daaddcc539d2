import { unzipSync, zipSync } from 'fflate';

import { EXTREME_DATES, EXTREME_NUMBERS, EXTREME_TEXTS, EXTREME_TIMES } from './extremeValues';
import type { Random } from './random';

const ZIP_SIGNATURE = 'PK\x03\x04';
const MODIFICATION_TIME = '2027-01-12T00:00';

/** A cell, property value or XML text; a word; a number. */
const TOKEN_PATTERNS = [/[^,:;=<>"\r\n]+/g, /[^,\r\n]+/g, /\w+/g, /\d+/g];

const REPLACEMENT_GROUPS = [
  EXTREME_TEXTS,
  [...EXTREME_NUMBERS.map(String), '13', '32', '60', '367', '9999', '9'.repeat(400)],
  [...EXTREME_DATES, ...EXTREME_TIMES, '13/13/2027', '12/31/99', '12:00 AM', '11:59 PM'],
  EXTREME_DATES.flatMap((date) => ['', 'T000000', 'T235959Z'].map((time) => date.replaceAll('-', '') + time)),
  [
    '"',
    ',',
    ';',
    '\t',
    '\n',
    '<',
    '&#0;',
    '&#xD800;',
    '&#x110000;',
    '_x0000_',
    '_xD800_',
    'XFD1048576',
    '1-999999999',
  ],
  [59, 119, 199, 299, 499, 50_000].flatMap((length) => [
    `${'a'.repeat(length)}😀`,
    `1${' '.repeat(length)}x`,
  ]),
];

/** Overwrites, removes, repeats or truncates at a random offset. */
export function mutateBytes({ pickIndex, pickItem }: Random, bytes: Uint8Array): Uint8Array {
  const start = pickIndex(bytes.length);
  const end = start + pickItem([1, 2, 4, 64]);
  const [head, range, tail] = [bytes.subarray(0, start), bytes.subarray(start, end), bytes.subarray(end)];
  const filler = Buffer.alloc(range.length, pickItem([0, 0x7f, 0xff, pickIndex(256)]));
  return Buffer.concat(
    pickItem([[head, filler, tail], [head, filler, tail], [head, tail], [head, range, range, tail], [head]]),
  );
}

function replaceToken({ pickItem, isChosen }: Random, text: string) {
  const tokens = [...text.matchAll(pickItem(TOKEN_PATTERNS))];
  if (tokens.length === 0) return text;
  const { 0: token, index } = pickItem(tokens);
  const replacement = isChosen(0.25) ? pickItem(tokens)[0] : pickItem(pickItem(REPLACEMENT_GROUPS));
  return text.slice(0, index) + replacement + text.slice(index + token.length);
}

function moveLine({ pickIndex, pickItem }: Random, text: string) {
  const lines = text.split('\n');
  return lines.toSpliced(pickIndex(lines.length), pickItem([0, 1]), pickItem(lines)).join('\n');
}

function mutateText(random: Random, bytes: Uint8Array) {
  let text = Buffer.from(bytes).toString();
  do text = (random.isChosen(0.8) ? replaceToken : moveLine)(random, text);
  while (random.isChosen(0.4));
  return Buffer.from(text);
}

/** Changes the raw bytes or the text of a file. In a zip or a workbook, it changes the text of one entry. */
export function mutateFile(random: Random, bytes: Uint8Array): Uint8Array {
  if (random.isChosen(0.2)) return mutateBytes(random, bytes);
  if (Buffer.from(bytes).indexOf(ZIP_SIGNATURE) !== 0) return mutateText(random, bytes);

  const entries = unzipSync(bytes);
  const name = random.pickItem(Object.keys(entries));
  return zipSync({ ...entries, [name]: mutateFile(random, entries[name]) }, { mtime: MODIFICATION_TIME });
}
