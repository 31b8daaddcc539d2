import type { ImportKind } from '@bellpack/domain/imports/importOptions';
import { MAX_IMPORT_BYTES } from '@bellpack/domain/imports/importUpload';
import { decodeUtf8, encodeUtf8 } from '@bellpack/domain/imports/utf8';
import { screen } from '@testing-library/react-native';

import { launchAppAs } from '../../testing/launchApp';
import { openScreen } from '../../testing/navigationActions';
import { answerConfirmation, pickDateOrTime, pressControl } from '../../testing/screenActions';
import type { TestPhone } from '../../testing/testPhone';
import { createClient, createSchool } from '../../testing/testServer';

const ROSTER_HEADER = 'Student number,Name,Course,Period,Term';
const NOAH = '710244,Noah Brooks';

async function openImport(kind: ImportKind) {
  const school = await createSchool('lakeview');
  const phone = await launchAppAs(school.admin);
  await openScreen('Admin', { screen: 'Import', params: { kind } });
  return { school, phone, student: createClient(school.student) };
}

async function chooseFile(phone: TestPhone, ...lines: string[]) {
  phone.documentPicker.selectedFiles = [{ name: 'export.txt', bytes: encodeUtf8(lines.join('\n')) }];
  await pressControl(/^Choose/);
}

async function completeImport() {
  await pressControl('Import', 'button');
  await screen.findByText('Import complete');
}

it('shares the template', async () => {
  const { phone } = await openImport('bells');

  await pressControl('Share the template');

  expect(decodeUtf8(phone.sharing.sharedFiles[0]!.bytes)).toContain('Schedule,Period,Start,End');
});

it('lists the students that a roster would add', async () => {
  const { phone } = await openImport('roster');
  await chooseFile(phone, ROSTER_HEADER, '1,Ana Ruiz,Art,1,');

  await pressControl(/^Students.*1 added/);

  expect(await screen.findByText('Ana Ruiz')).toBeOnTheScreen();
});

it('offers the slips after a roster is imported', async () => {
  const { phone } = await openImport('roster');
  await chooseFile(phone, ROSTER_HEADER, '1,Ana Ruiz,Art,1,');

  await completeImport();

  expect(screen.getByRole('button', { name: 'Print sign-up slips' })).toBeOnTheScreen();
});

it('shows the row and column of an error, and blocks the import', async () => {
  const { phone } = await openImport('bells');

  await chooseFile(phone, 'Schedule,Period,Start,End', 'Rally,1,soon,9:00');

  expect(await screen.findByText('Row 2 · Start')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeDisabled();
});

it('imports with the column and the period that the admin picks', async () => {
  const { phone, student } = await openImport('roster');
  await chooseFile(phone, 'Badge,Name,Course,Period', `${NOAH},Art,HR`);

  await pressControl(/^Badge/);
  await pressControl('Student number', 'radio');
  await pressControl(/^HR/);
  await pressControl('Period 2', 'radio');
  await completeImport();

  expect((await student.getPersonalData()).courses).toMatchObject([
    { title: 'Art', meetings: [{ periodLabel: 'Period 2' }] },
  ]);
});

it('asks which school to import', async () => {
  const { phone } = await openImport('roster');
  await chooseFile(phone, 'School,Student number,Name', 'North,1,Ana', 'South,2,Ben', 'South,3,Cy');

  await pressControl(/^School.*Not chosen/);
  await pressControl('South', 'radio');

  expect(await screen.findByText('2 added')).toBeOnTheScreen();
});

it('creates a term with the dates that the admin picks', async () => {
  const { phone, student } = await openImport('roster');
  await chooseFile(phone, ROSTER_HEADER, `${NOAH},Art,1,Summer`);

  await pressControl(/^Summer/);
  await pressControl('Set its dates…');
  await pickDateOrTime('First day', '2027-07-01');
  await pickDateOrTime('Last day', '2027-07-30');
  await pressControl('Use these dates');
  await completeImport();

  expect((await student.getSchoolData()).terms).toContainEqual(
    expect.objectContaining({ name: 'Summer', startsOn: '2027-07-01', endsOn: '2027-07-30' }),
  );
});

it('closes school on an all-day entry that the admin maps', async () => {
  const { phone, student } = await openImport('calendar');
  await chooseFile(
    phone,
    'BEGIN:VCALENDAR',
    'BEGIN:VEVENT',
    'SUMMARY:Founders Day',
    'DTSTART:20270120',
    'END:VEVENT',
    'END:VCALENDAR',
  );

  await pressControl(/^Founders Day/);
  await pressControl('No school', 'radio');
  await completeImport();

  expect((await student.getSchoolData()).calendarDays).toContainEqual(
    expect.objectContaining({ date: '2027-01-20', noSchool: true }),
  );
});

it('deactivates missing students after a confirmation', async () => {
  const { phone, student } = await openImport('roster');
  await chooseFile(phone, 'Student number,Name', '1,Ana');

  await pressControl('Deactivate them');
  await pressControl('Import', 'button');
  await answerConfirmation(phone, 'Deactivate and import');
  await screen.findByText('Import complete');

  expect((await student.getPersonalData()).idCard?.status).toBe('revoked');
});

it('shows progress while the import runs', async () => {
  const { phone } = await openImport('roster');
  await chooseFile(phone, 'Student number,Name', '1,Ana');
  await screen.findByText('What will change');
  phone.network.mode = 'hanging';

  await pressControl('Import', 'button');

  expect(await screen.findByRole('progressbar', { name: 'Importing…' })).toBeOnTheScreen();
});

it('keeps the preview if the connection fails', async () => {
  const { phone } = await openImport('roster');
  await chooseFile(phone, 'Student number,Name', '1,Ana');
  await screen.findByText('What will change');
  phone.network.mode = 'unreachable';

  await pressControl('Import', 'button');

  expect(await screen.findByText(/safe to import again/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Import' })).toBeEnabled();
});

it('refuses an oversized file before sending it', async () => {
  const { phone } = await openImport('photos');
  phone.documentPicker.selectedFiles = [{ name: 'photos.zip', bytes: new Uint8Array(MAX_IMPORT_BYTES + 1) }];

  await pressControl(/^Choose/);

  expect(await screen.findByText(/more than 100 MB/)).toBeOnTheScreen();
});

it("deletes the picker's copy of a refused file", async () => {
  const { phone } = await openImport('photos');
  phone.documentPicker.selectedFiles = [{ name: 'photos.zip', bytes: new Uint8Array(MAX_IMPORT_BYTES + 1) }];

  await pressControl(/^Choose/);

  expect(phone.documentPicker.deletedCopyNames).toEqual(['photos.zip']);
});
