import { execFileSync } from 'node:child_process';
import path from 'node:path';

import { waitFor } from '@testing-library/react-native';

import { submitJoinCode, submitProfile, submitSignUp } from '../testing/identityActions';
import { importRows, LARGE_REQUEST_WAIT_OPTIONS } from '../testing/importActions';
import { launchApp, quitApp } from '../testing/launchApp';
import { openNewSchoolConsole } from '../testing/newSchoolAdmin';
import { fillField, pressControl } from '../testing/screenActions';
import { findButton } from '../testing/screenQueries';
import { createTestPhone, type TestPhone } from '../testing/testPhone';

const STUDENT_COUNT = 2000;
const STUDENTS_PER_SECTION = 28;
const SUBJECTS = ['English', 'Algebra', 'Biology', 'History', 'Spanish', 'Art', 'Music'];
const SERVER_DIRECTORY = path.resolve(__dirname, '../../../server');

jest.setTimeout(400_000);

/** Period 1 runs from 08:00 to 08:50, and each further period starts an hour later. */
function buildBellRows(): string[] {
  const rows = SUBJECTS.map((_, index) => `Regular,Period ${index + 1},${index + 8}:00,${index + 8}:50`);
  return ['Schedule,Period,Start,End', ...rows];
}

function buildRosterRows(): string[] {
  const rows = ['Student number,Name,Grade,Course,Section,Teacher,Room,Period'];
  for (let studentIndex = 0; studentIndex < STUDENT_COUNT; studentIndex++) {
    const studentNumber = String(studentIndex).padStart(7, '0');
    const section = Math.floor(studentIndex / STUDENTS_PER_SECTION) + 1;
    for (const [periodIndex, subject] of SUBJECTS.entries()) {
      const student = [studentNumber, `Student ${studentIndex}`, 9 + (studentIndex % 4)];
      rows.push([...student, subject, section, `Teacher ${section}`, 100 + section, periodIndex + 1].join());
    }
  }
  return rows;
}

/** Runs in a child process, because unpdf is a dependency of the server and needs dynamic imports. */
function extractPdfText(bytes: Uint8Array): string {
  const script = `
    import { buffer } from 'node:stream/consumers';
    import { extractText } from 'unpdf';
    const bytes = new Uint8Array(await buffer(process.stdin));
    console.log((await extractText(bytes, { mergePages: true })).text);`;
  const options = { cwd: SERVER_DIRECTORY, input: bytes, encoding: 'utf8', maxBuffer: Infinity } as const;
  return execFileSync(process.execPath, ['--input-type=module', '--eval', script], options);
}

function listMatches(text: string, pattern: RegExp): string[] {
  return Array.from(text.matchAll(pattern), (match) => match[1]!);
}

async function importBellsAndRoster(phone: TestPhone) {
  await pressControl('Import a bells file');
  await importRows(phone, buildBellRows());
  await pressControl('Done');
  await pressControl('Courses & Rosters', 'tab');
  await pressControl('Import a roster file');
  await importRows(phone, buildRosterRows());
}

/** Returns the text of the shared PDF. */
async function printSlips(phone: TestPhone): Promise<string> {
  await pressControl('Print sign-up slips');
  await pressControl('Create PDF');
  await waitFor(() => expect(phone.sharing.sharedFiles.length).toBe(1), LARGE_REQUEST_WAIT_OPTIONS);
  return extractPdfText(phone.sharing.sharedFiles[0]!.bytes);
}

it('imports a 2,000-student school and prints slips whose codes complete a sign-up', async () => {
  const adminPhone = await openNewSchoolConsole();
  await importBellsAndRoster(adminPhone);
  const slipsText = await printSlips(adminPhone);
  const claimCodes = listMatches(slipsText, /Claim code\s(\w{4}-\w{4}-\w{4})/g);
  await quitApp(adminPhone);

  await launchApp(createTestPhone());
  await submitSignUp();
  await submitJoinCode(listMatches(slipsText, /Join code\s(\w{6})/g)[0]!);
  await fillField('Student number', '0000000');
  await fillField('Claim code', claimCodes[0]!);
  await submitProfile('Sam');

  expect(new Set(claimCodes).size).toBe(STUDENT_COUNT);
  expect(await findButton(/^History, Now · Period 4 · until 11:50 AM/)).toBeOnTheScreen();
});
