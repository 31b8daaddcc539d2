import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { idCardEndpoints } from '@bellpack/domain/api/idCards';
import { rosterEndpoints } from '@bellpack/domain/api/roster';
import { screen } from '@testing-library/react-native';

import { launchAdminTab } from '../../testing/adminFixtures';
import { getStudentParams, revokeStudentCard, updateStudentCard } from '../../testing/idCardFixtures';
import { waitForRoute } from '../../testing/navigationActions';
import { ONE_PIXEL_PNG } from '../../testing/sampleImage';
import { answerConfirmation, fillField, pickDateOrTime, pressControl } from '../../testing/screenActions';
import { findVersionConflictError, waitUntilTextIsAbsent } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';
import { createClient } from '../../testing/testServer';

let school: SampleSchool;
let phone: TestPhone;

beforeEach(async () => {
  ({ school, phone } = await launchAdminTab('idCards'));
  await screen.findByText('Maya Torres');
});

async function getStudentCard() {
  return (await createClient(school.student).getPersonalData()).idCard;
}

async function pressStudentAction(name: string) {
  await pressControl(/^Maya Torres/);
  await pressControl(name);
}

describe('the list', () => {
  it('searches by student number', async () => {
    await fillField('Search by name or number', '0048377');

    await waitUntilTextIsAbsent('Maya Torres');
    expect(await screen.findByText('Jordan Lee')).toBeOnTheScreen();
  });

  it('filters by status', async () => {
    await revokeStudentCard(school);

    await pressControl('Revoked');

    await waitUntilTextIsAbsent('Jordan Lee');
    expect(await screen.findByText('Maya Torres')).toBeOnTheScreen();
  });

  it('links to the photo import', async () => {
    await pressControl('Import photos');

    await waitForRoute('Import', { kind: 'photos' });
  });
});

describe('one card', () => {
  it('is issued with a barcode value and a date', async () => {
    await createClient(school.admin).callEndpoint(idCardEndpoints.deleteIdCard, {
      params: getStudentParams(school),
    });
    await pressStudentAction('Issue card');

    await fillField('Barcode value', 'LIB-77');
    await pickDateOrTime('Valid through', '2027-12-17');
    await pressControl('Issue card');

    await screen.findByText('Card issued');
    expect(await getStudentCard()).toMatchObject({ barcodeValue: 'LIB-77', validThrough: '2027-12-17' });
  });

  it('is reissued after a revocation', async () => {
    await revokeStudentCard(school);
    await pressStudentAction('Reissue card');

    await fillField('Barcode value', '0048213-2');
    await pressControl('Reissue card');

    await screen.findByText('Card reissued');
    expect(await getStudentCard()).toMatchObject({ status: 'active', barcodeValue: '0048213-2' });
  });

  it("reports another admin's edit instead of overwriting it", async () => {
    await pressStudentAction('Edit card');
    await fillField('Barcode value', 'SECOND');
    await updateStudentCard(school, { barcodeValue: 'FIRST' });

    await pressControl('Save');

    expect(await findVersionConflictError()).toBeOnTheScreen();
    expect(await getStudentCard()).toMatchObject({ barcodeValue: 'FIRST' });
  });

  it('names the holder of a duplicate barcode value', async () => {
    await pressStudentAction('Edit card');
    await fillField('Barcode value', '0048377');

    await pressControl('Save');

    expect(await screen.findByText(/^The card of Jordan Lee already has this barcode/)).toBeOnTheScreen();
  });

  it('is deleted after a confirmation', async () => {
    await pressStudentAction('Delete card');

    await answerConfirmation(phone, 'Delete');

    await screen.findByText('Issue card');
    expect(await getStudentCard()).toBeNull();
  });
});

describe('a photo', () => {
  beforeEach(async () => {
    phone.imagePicker.selectedBytes = ONE_PIXEL_PNG;
    await pressStudentAction('Add a photo');
  });

  it('is shown after its upload', async () => {
    expect(await screen.findByLabelText('Photo of Maya Torres')).toBeOnTheScreen();
  });

  it('is removed after a confirmation', async () => {
    await pressControl('Remove photo');

    await answerConfirmation(phone, 'Remove');

    await screen.findByText('Add a photo');
    expect(await getStudentCard()).toMatchObject({ photoUrl: null });
  });
});

describe('issuing to everyone', () => {
  async function issueAllCards() {
    await pressControl('Issue cards to everyone');
    await pressControl('Issue cards');
    return answerConfirmation(phone, 'Issue');
  }

  it('confirms the number of cards first', async () => {
    const confirmation = await issueAllCards();

    expect(confirmation.message).toContain('New cards: 7');
    expect(await screen.findByText('7 cards issued')).toBeOnTheScreen();
  });

  it('reports an entry whose number is on another card', async () => {
    await createClient(school.admin).callEndpoint(rosterEndpoints.createRosterEntry, {
      body: { role: 'teacher', name: 'Sam Reyes', studentNumber: '0048213', grade: null, email: null },
    });

    await issueAllCards();

    await screen.findByText('7 cards issued');
    expect(screen.getByText(/^1 person is left out/)).toBeOnTheScreen();
  });
});
