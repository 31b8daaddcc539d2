import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { membershipEndpoints } from '@bellpack/domain/api/memberships';
import { buildJoinLink } from '@bellpack/domain/links/joinLink';
import { normalizeCode } from '@bellpack/domain/models/codes';
import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { answerConfirmation, fillField, pickOption, pressControl } from '../../testing/screenActions';
import { findButton, waitUntilTextIsAbsent } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';
import { createClient } from '../../testing/testServer';

const LONG_CODE_PATTERN = /^\w{4}-\w{4}-\w{4}$/;

let school: SampleSchool;
let phone: TestPhone;

beforeEach(async () => {
  ({ school, phone } = await launchAdminTab('courses'));
});

async function openStudent(name: string) {
  await pressControl('Students, 4');
  await pressControl(new RegExp(`^${name}`));
}

async function readDisplayedCode() {
  return normalizeCode((await screen.findByText(LONG_CODE_PATTERN)).props.children);
}

describe('the roster list', () => {
  beforeEach(async () => {
    await pressControl('Students, 4');
    await screen.findByText('Maya Torres');
  });

  it('filters to students who have not signed up', async () => {
    await pressControl('Not signed up');

    expect(await screen.findByText('Ava Nguyen')).toBeOnTheScreen();
    expect(screen.queryByText('Maya Torres')).toBeNull();
  });

  it('filters by grade', async () => {
    await pickOption('Filter by grade', 'Grade 9');

    expect(await screen.findByText('Diego Torres')).toBeOnTheScreen();
    expect(screen.queryByText('Maya Torres')).toBeNull();
  });
});

describe('the roster entry form', () => {
  it("keeps a student number's leading zeros", async () => {
    await pressControl('Students, 4');
    await pressControl('Add a student');
    await fillField('Full name', 'Lena Ortiz');
    await fillField('Student number', '0012345');
    await pickOption('Grade', 'Kindergarten');

    await pressControl('Save');

    expect(await screen.findByText('Kindergarten · 0012345')).toBeOnTheScreen();
  });

  it('adds a teacher with only a name', async () => {
    await pressControl('Teachers, 8');
    await pressControl('Add a teacher');
    await fillField('Full name', 'Mr. Quinn');

    await pressControl('Save');

    expect(await screen.findByRole('header', { name: 'Mr. Quinn' })).toBeOnTheScreen();
  });

  it('saves a new name', async () => {
    await openStudent('Ava Nguyen');
    await pressControl('Edit student');
    await fillField('Full name', 'Ava Tran');

    await pressControl('Save');

    expect(await screen.findByRole('header', { name: 'Ava Tran' })).toBeOnTheScreen();
  });

  it('names the holder of a duplicate student number', async () => {
    await openStudent('Ava Nguyen');
    await pressControl('Edit student');
    await fillField('Student number', '0048213');

    await pressControl('Save');

    expect(await screen.findByText('Maya Torres already has this number.')).toBeOnTheScreen();
  });
});

it('adds a student to a course from their record', async () => {
  await openStudent('Diego Torres');

  await pickOption('Add to a course', /^Biology/);

  await screen.findByText('Added to Biology');
  expect(await findButton(/^Biology/)).toBeOnTheScreen();
});

describe('codes and links', () => {
  it('shares a claim code with a link that fills in the sign-up', async () => {
    await openStudent('Ava Nguyen');
    await pressControl('Issue a claim code');
    const claimCode = await readDisplayedCode();

    await pressControl('Share');

    const expectedLink = buildJoinLink({
      code: school.joinCodes.student,
      role: 'student',
      studentNumber: '0048590',
      claimCode,
    });
    expect(phone.sharing.sharedTexts).toEqual([expect.stringContaining(expectedLink)]);
  });

  it('shows a linked-student code that a parent can redeem', async () => {
    await openStudent('Ava Nguyen');

    await pressControl('Issue a linked-student code');

    const body = { linkCode: await readDisplayedCode() };
    const result = await createClient(school.parent).callEndpoint(membershipEndpoints.linkStudent, { body });
    expect(result.studentName).toBe('Ava Nguyen');
  });

  it('resets a claim', async () => {
    await openStudent('Maya Torres');

    await pressControl('Reset claim');
    await answerConfirmation(phone, 'Reset');

    await screen.findByText('Issue a claim code');
    expect((await createClient(school.student).getPersonalData()).idCard).toBeNull();
  });

  it('unlinks a parent', async () => {
    await openStudent('Maya Torres');

    await pressControl('Unlink Elena Torres');
    await answerConfirmation(phone, 'Unlink');

    await waitUntilTextIsAbsent('Elena Torres');
    expect((await createClient(school.student).getPersonalData()).linkedParents).toEqual([]);
  });
});

describe("an entry's status", () => {
  beforeEach(() => openStudent('Maya Torres'));

  async function deactivateEntry() {
    await pressControl('Deactivate');
    await answerConfirmation(phone, 'Deactivate');
    await screen.findByText(/^This record is inactive/);
  }

  it('revokes the ID card on deactivation', async () => {
    await deactivateEntry();

    expect((await createClient(school.student).getPersonalData()).idCard?.status).toBe('revoked');
  });

  it('reactivates an inactive entry', async () => {
    await deactivateEntry();

    await pressControl('Reactivate');

    expect(await findButton('Deactivate')).toBeOnTheScreen();
  });

  it('lists the references to an active entry instead of deleting it', async () => {
    await pressControl('Delete from roster');
    await answerConfirmation(phone, 'Delete');

    expect(await screen.findByText(/still has 9 courses, an account, and 1 linked parent/)).toBeOnTheScreen();
  });

  it('deletes an inactive entry', async () => {
    await deactivateEntry();

    await pressControl('Delete from roster');
    await answerConfirmation(phone, 'Delete');

    await waitUntilTextIsAbsent('Maya Torres');
    expect(screen.getByText('Ava Nguyen')).toBeOnTheScreen();
  });
});
