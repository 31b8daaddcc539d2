import { randomBytes } from 'node:crypto';

import type { ImportFile } from '@bellpack/domain/imports/importUpload';
import { strFromU8, unzipSync, zipSync } from 'fflate';
import { describe, expect, it } from 'vitest';
import writeWorkbook, { type SheetData } from 'write-excel-file/node';

import { buildTextFile, buildZipFile, runReader } from '../../testing/importFiles';
import { createHeaderScorer, defineStandardColumns } from './columns';
import { readSheets } from './readSheets';
import { locateFormatTables, visitFormatRows } from './sheetFormat';

const format = {
  columns: defineStandardColumns(['Number', 'Name']),
  listRequiredFields: () => ['Number' as const, 'Name' as const],
};

function readRows(file: ImportFile) {
  return runReader(async (context) => {
    const rows: string[][] = [];
    const tables = locateFormatTables(
      await readSheets([file], createHeaderScorer(format.columns)),
      format,
      context,
    );
    visitFormatRows(tables, context.problems, (row) =>
      rows.push([row.getText('Number'), row.getText('Name')]),
    );
    return rows;
  });
}

describe('delimited text', () => {
  it.each([
    ['semicolons', 'Number;Name\n007;Peña, Ana'],
    ['tabs and CRLF', 'Number\tName\r\n007\tPeña, Ana\r\n'],
    ['CR line endings', 'Number,Name\r007,"Peña, Ana"\r'],
    ['a BOM and a sep= line', '\ufeffsep=;\nNumber;Name\n007;Peña, Ana'],
    ['a title with commas', 'North High, Fall, 2027\n\nNumber;Name\n007;Peña, Ana'],
    ['empty rows and columns', ',,,\n,NUMBER ,, name\n,,,\n,007,,"Peña, Ana"\n   \n'],
    ['a repeated header', 'Number,Name\n007,"Peña, Ana"\nNumber,Name'],
    ['a space before a quoted field', 'Number, Name\n007, "Peña, Ana"'],
    ['a number protected by a formula', 'Number,Name\n="007","Peña, Ana"'],
    ['a no-break space and a decomposed accent', 'Number,Name\n007,"Pen\u0303a,\u00a0Ana"'],
    ['a NUL character', 'Number,Name\n007\0,"Peña, Ana"'],
  ])('reads a file with %s', async (_, text) => {
    expect(await readRows(buildTextFile('list.csv', text))).toMatchObject({
      result: [['007', 'Peña, Ana']],
      errors: [],
    });
  });

  it.each([
    ['an unquoted comma', '007,Peña, Ana', /more cells than the header/],
    ['an unclosed quote', '007,"Ana\n008,Ben', /quotation mark/],
    ['a spreadsheet error', '007,#REF!', /spreadsheet error/],
  ])('reports the row of %s', async (_, text, expectedMessage) => {
    const { errors } = await readRows(buildTextFile('list.csv', 'Number,Name', '', text));

    expect(errors).toMatchObject([
      { file: 'list.csv', row: 3, message: expect.stringMatching(expectedMessage) },
    ]);
  });

  it('skips a totals row with a warning', async () => {
    expect(await readRows(buildTextFile('list.csv', 'Number,Name', '007,Ana', 'Total,1'))).toMatchObject({
      result: [['007', 'Ana']],
      warnings: [{ row: 3 }],
    });
  });

  it.each(['latin1', 'utf16le'] as const)('asks for UTF-8 instead of %s', async (encoding) => {
    const { errors } = await readRows({
      name: 'list.csv',
      bytes: Buffer.from('Number,Name\n007,Peña', encoding),
    });

    expect(errors[0]?.message).toContain('CSV UTF-8 or XLSX');
  });

  it('refuses more rows than the limit', async () => {
    const { errors } = await readRows(buildTextFile('list.csv', 'Number,Name', '\n'.repeat(2_000_001)));

    expect(errors[0]?.message).toContain('limit of 2,000,000 rows');
  });
});

describe('zip', () => {
  const sheet = buildTextFile('Export/2027/list.csv', 'Number,Name', '007,Ana');

  it('reads a nested file and ignores macOS metadata', async () => {
    const metadata = { name: '__MACOSX/Export/._list.csv', bytes: Uint8Array.of(0xff) };

    expect(await readRows(buildZipFile([metadata, sheet]))).toMatchObject({
      result: [['007', 'Ana']],
      errors: [],
    });
  });

  it('refuses a declared size over the limit', async () => {
    const bytes = Buffer.from(buildZipFile([{ name: 'list.csv', bytes: randomBytes(300_000) }]).bytes);
    const uncompressedSizeOffset = bytes.lastIndexOf('PK\x01\x02') + 24;
    bytes.writeUInt32LE(300_000_000, uncompressedSizeOffset);

    const { errors } = await readRows({ name: 'export.zip', bytes });

    expect(errors[0]?.message).toContain('limit of 250 MB');
  });

  it('reports an entry that fails its checksum as damaged', async () => {
    const bytes = Buffer.from(zipSync({ [sheet.name]: sheet.bytes }, { level: 0 }));
    bytes.write('008', bytes.indexOf('007,Ana'));

    const { errors } = await readRows({ name: 'export.zip', bytes });

    expect(errors[0]?.message).toContain('damaged');
  });

  it('reports a truncated zip as damaged', async () => {
    const { errors } = await readRows({
      name: 'export.zip',
      bytes: buildZipFile([sheet]).bytes.subarray(0, 60),
    });

    expect(errors[0]?.message).toContain('damaged');
  });
});

describe('XLSX', () => {
  const header = ['Number', 'Name'];

  async function buildWorkbook(...worksheets: SheetData[]) {
    const sheets = worksheets.map((data, index) => ({ data, sheet: `Tab ${index + 1}` }));
    return { name: 'list.xlsx', bytes: await writeWorkbook(sheets).toBuffer() };
  }

  function replaceXml({ bytes }: ImportFile, pattern: RegExp, replacement: string) {
    return buildZipFile(
      Object.entries(unzipSync(bytes)).map(([name, part]) =>
        buildTextFile(name, strFromU8(part).replace(pattern, replacement)),
      ),
    );
  }

  it('keeps the leading zeros of a number format', async () => {
    const { result } = await readRows(
      await buildWorkbook([header, [{ value: 71, format: '000000' }, 'Ana'], [72, 'Ben']]),
    );

    expect(result).toEqual([
      ['000071', 'Ana'],
      ['72', 'Ben'],
    ]);
  });

  it('reads date and time cells', async () => {
    const cells = [
      { value: 46418, format: 'd/m/yyyy' },
      { value: 0.336805555555555, format: 'h:mm AM/PM' },
    ];

    const { result } = await readRows(await buildWorkbook([header, cells]));

    expect(result).toEqual([['2027-01-31', '08:05']]);
  });

  it('reads each worksheet that has the columns, and warns of the others', async () => {
    const workbook = await buildWorkbook([['Instructions']], [header, [1, 'Ana']], [header, [2, 'Ben']]);

    expect(await readRows(workbook)).toMatchObject({
      result: [
        ['1', 'Ana'],
        ['2', 'Ben'],
      ],
      warnings: [{ file: 'list.xlsx (Tab 1)' }],
    });
  });

  it('reports an error cell', async () => {
    const workbook = replaceXml(
      await buildWorkbook([header, [1, 999]]),
      /<c r="B2".*?<\/c>/,
      '<c r="B2" t="e"><v>#N/A</v></c>',
    );

    expect((await readRows(workbook)).errors).toMatchObject([{ row: 2, column: 'Name' }]);
  });

  it('gives each row of a vertically merged cell its value', async () => {
    const { result } = await readRows(
      await buildWorkbook([header, [1, { value: 'Ana', rowSpan: 2 }], [2, null]]),
    );

    expect(result).toEqual([
      ['1', 'Ana'],
      ['2', 'Ana'],
    ]);
  });

  it('reads every row of a worksheet that takes several batches', async () => {
    const rows = Array.from({ length: 30 }, (_, index) => [String(index), `Student ${index}`]);
    const workbook = replaceXml(
      await buildWorkbook([header, ...rows]),
      /<\/row>/g,
      `${' '.repeat(10_000)}$&`,
    );

    expect((await readRows(workbook)).result).toEqual(rows);
  });

  it('joins the runs of a partly formatted text', async () => {
    const workbook = replaceXml(
      await buildWorkbook([header, [1, 'Ana']]),
      /<t[^>]*>Ana<\/t>/,
      '<r><rPr><b/></rPr><t>Ana</t></r><r><t xml:space="preserve"> &amp; Ben</t></r>',
    );

    expect((await readRows(workbook)).result).toEqual([['1', 'Ana & Ben']]);
  });

  it('refuses a shared string whose uses exceed the size limit', async () => {
    const rows = Array.from({ length: 300 }, () => ['Ana']);
    const workbook = replaceXml(await buildWorkbook([header, ...rows]), /Ana/, 'a'.repeat(1_000_000));

    expect((await readRows(workbook)).errors[0]?.message).toContain('limit of 250 MB');
  });

  it('finds a worksheet through another namespace prefix', async () => {
    const workbook = replaceXml(
      await buildWorkbook([header, [1, 'Ana']]),
      /\br(?=:id)|(?<=xmlns:)r\b/g,
      'rel',
    );

    expect((await readRows(workbook)).result).toEqual([['1', 'Ana']]);
  });

  it('skips a hidden worksheet', async () => {
    const workbook = replaceXml(
      await buildWorkbook([header, [1, 'Ana']], [header, [2, 'Ben']]),
      /name="Tab 2"/,
      '$& state="hidden"',
    );

    expect((await readRows(workbook)).result).toEqual([['1', 'Ana']]);
  });

  it('refuses a used range over the limit', async () => {
    const workbook = replaceXml(await buildWorkbook([header, [1, 'Ana']]), /r="B2"/, 'r="XFD1048576"');

    expect((await readRows(workbook)).errors[0]?.message).toContain('cells in a workbook');
  });
});
