import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { decodeRenderedQrCode } from '../../testing/decodeBarcode';
import { answerConfirmation, fillField, pickDateOrTime, pressControl } from '../../testing/screenActions';
import { findButton, waitUntilTextIsAbsent } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';

let school: SampleSchool;
let phone: TestPhone;

beforeEach(async () => {
  ({ school, phone } = await launchAdminTab('joinCodes'));
});

async function openCode(code: string) {
  await pressControl(new RegExp(`^${code}`));
  await screen.findByText('Delete code');
}

it('creates a code with a role, an expiry date and a maximum of uses', async () => {
  await pressControl('New join code');
  await pressControl('Parents', 'radio');
  await pickDateOrTime('Valid through', '2027-03-01');
  await fillField('Maximum uses', '40');

  await pressControl('Create code');

  expect(await screen.findByText('For parents')).toBeOnTheScreen();
  expect(screen.getByLabelText('Uses, 0 of 40')).toBeOnTheScreen();
  expect(screen.getByLabelText('Valid through, Mar 1, 2027')).toBeOnTheScreen();
});

it('refuses an expiry date in the past', async () => {
  await pressControl('New join code');
  await pickDateOrTime('Valid through', '2027-01-11');

  await pressControl('Create code');

  expect(await screen.findByText('Choose today or a later date.')).toBeOnTheScreen();
});

it('encodes the join link in the QR code', async () => {
  const code = school.joinCodes.teacher;

  await openCode(code);

  expect(await decodeRenderedQrCode()).toBe(`bellpack://join?code=${code}&role=teacher`);
});

it('shares the code with the name of the school', async () => {
  const code = school.joinCodes.parent;
  await openCode(code);

  await pressControl('Share');

  expect(phone.sharing.sharedTexts).toEqual([expect.stringMatching(`Riverside High.*${code}`)]);
});

it('reactivates an expired code with a later date', async () => {
  await openCode(school.joinCodes.expired);
  await pressControl('Edit join code');
  await pickDateOrTime('Valid through', '2027-03-01');

  await pressControl('Save');

  expect(await findButton('Share')).toBeOnTheScreen();
});

it('stops offering to share a code once it is revoked', async () => {
  await openCode(school.joinCodes.student);

  await pressControl('Revoke code');
  await answerConfirmation(phone, 'Revoke');

  expect(await screen.findByText('Revoked')).toBeOnTheScreen();
  expect(screen.queryByText('Share')).toBeNull();
});

it('removes a deleted code from the list', async () => {
  const code = school.joinCodes.expired;
  await openCode(code);

  await pressControl('Delete code');
  await answerConfirmation(phone, 'Delete');

  await waitUntilTextIsAbsent(new RegExp(code));
  expect(screen.getByText('New join code')).toBeOnTheScreen();
});
