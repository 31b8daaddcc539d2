import type { SampleSchool } from '@bellpack/dev/seed/sampleSchool';
import { idCardEndpoints } from '@bellpack/domain/api/idCards';
import { rosterEndpoints } from '@bellpack/domain/api/roster';
import { schoolEndpoints } from '@bellpack/domain/api/schools';
import { screen, waitFor } from '@testing-library/react-native';

import { decodeRenderedBarcode } from '../../testing/decodeBarcode';
import {
  getStudentParams,
  launchIdCardTab,
  revokeStudentCard,
  updateStudentCard,
} from '../../testing/idCardFixtures';
import { ONE_PIXEL_PNG } from '../../testing/sampleImage';
import { flushRendering, pressControl } from '../../testing/screenActions';
import { setFontScale } from '../../testing/setFontScale';
import { createClient, createMember, createSchool } from '../../testing/testServer';

const LONGEST_VALUE = 'RHS-library-AbCdEfGhIjKl-0048213';

let school: SampleSchool;

beforeAll(() => setFontScale(1));

beforeEach(async () => {
  school = await createSchool();
});

function setStudentNumber(studentNumber: string | null) {
  return createClient(school.admin).callEndpoint(rosterEndpoints.updateRosterEntry, {
    params: getStudentParams(school),
    body: { name: 'Maya Torres', grade: 10, email: null, version: 1, studentNumber },
  });
}

async function launchAsUnclaimedStudent() {
  return launchIdCardTab(await createMember(school.schoolId, 'student'));
}

describe('a valid card', () => {
  it('scans with its leading zeros', async () => {
    await setStudentNumber('0012345');

    await launchIdCardTab(school.student);

    expect(await decodeRenderedBarcode()).toBe('0012345');
  });

  it('shows the student number when the barcode has another value', async () => {
    await updateStudentCard(school, { barcodeValue: 'LIB-77' });

    await launchIdCardTab(school.student);

    expect(await screen.findByText('Student number 0048213')).toBeOnTheScreen();
    expect(await decodeRenderedBarcode()).toBe('LIB-77');
  });

  it("shows the school's logo", async () => {
    await createClient(school.admin).callEndpoint(schoolEndpoints.setSchoolLogo, { body: ONE_PIXEL_PNG });

    await launchIdCardTab(school.student);

    expect(await screen.findByTestId('school-logo')).toBeOnTheScreen();
  });

  it('can belong to a teacher', async () => {
    await launchIdCardTab(school.teacher);

    expect(await decodeRenderedBarcode()).toBe('T-2041');
  });
});

describe('the full-screen barcode', () => {
  it('is offered for a value that is too long to scan on the card', async () => {
    await updateStudentCard(school, { barcodeValue: LONGEST_VALUE });
    await launchIdCardTab(school.student);

    await pressControl('Tap to enlarge before scanning');

    expect(await decodeRenderedBarcode('rotated-barcode')).toBe(LONGEST_VALUE);
  });

  it('closes when the card is revoked', async () => {
    const phone = await launchIdCardTab(school.student);
    await pressControl('Barcode 0048213');

    await revokeStudentCard(school);
    await phone.runSync();

    expect(await screen.findByText('Card not valid')).toBeOnTheScreen();
    expect(screen.queryByTestId('rotated-barcode')).not.toBeOnTheScreen();
  });
});

describe('without a barcode', () => {
  it.each([
    [null, /^The school has no student number for you/],
    ['Ñ-123', /^Your number can’t be shown as a barcode/],
  ])('explains the student number %s', async (studentNumber, expectedMessage) => {
    await setStudentNumber(studentNumber);

    await launchIdCardTab(school.student);

    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    expect(screen.queryByTestId('barcode')).not.toBeOnTheScreen();
  });

  it("expires a cached card offline at midnight in the school's timezone", async () => {
    await updateStudentCard(school, { validThrough: '2027-01-13' });
    const phone = await launchIdCardTab(school.student);
    await screen.findByTestId('barcode');
    phone.goOffline();

    phone.setNow('2027-01-14T08:00:00Z');

    expect(await screen.findByText(/^It was valid through Jan 13, 2027/)).toBeOnTheScreen();
    expect(screen.queryByTestId('barcode')).not.toBeOnTheScreen();
  });

  it('says that no card is issued', async () => {
    await createClient(school.admin).callEndpoint(idCardEndpoints.deleteIdCard, {
      params: getStudentParams(school),
    });

    await launchIdCardTab(school.student);

    expect(await screen.findByText('No ID card yet')).toBeOnTheScreen();
  });

  it('opens the claim form for a student without a roster entry', async () => {
    await launchAsUnclaimedStudent();

    await pressControl('Enter claim code');

    expect(await screen.findByText('Claim code')).toBeOnTheScreen();
  });
});

describe('brightness', () => {
  async function launchWithRaisedBrightness() {
    const phone = await launchIdCardTab(school.student);
    await waitFor(() => expect(phone.brightness.isRaised).toBe(true));
    return phone;
  }

  it('is restored on leaving the tab', async () => {
    const phone = await launchWithRaisedBrightness();

    await pressControl('Today');

    await waitFor(() => expect(phone.brightness.isRaised).toBe(false));
  });

  it('is restored on leaving the app', async () => {
    const phone = await launchWithRaisedBrightness();

    phone.enterBackground();

    await waitFor(() => expect(phone.brightness.isRaised).toBe(false));
  });

  it('is raised again on returning to the app', async () => {
    const phone = await launchWithRaisedBrightness();
    phone.enterBackground();
    await flushRendering();

    await phone.enterForeground();

    await waitFor(() => expect(phone.brightness.isRaised).toBe(true));
  });

  it('stays raised while the full-screen barcode opens and closes', async () => {
    const phone = await launchWithRaisedBrightness();
    const restoreBrightness = jest.spyOn(phone.brightness, 'restoreBrightness');

    await pressControl('Barcode 0048213');
    await pressControl('Close');

    expect(restoreBrightness).not.toHaveBeenCalled();
  });

  it('is not raised for a revoked card', async () => {
    await revokeStudentCard(school);

    const phone = await launchIdCardTab(school.student);
    await screen.findByText('Card not valid');

    expect(phone.brightness.isRaised).toBe(false);
  });
});

describe('helplines', () => {
  it.each([
    [/^Suicide & Crisis Lifeline/, 'tel:988'],
    [/^Text Suicide & Crisis Lifeline/, 'sms:988'],
  ])('pressing %s opens %s, also without a card', async (controlName, expectedUrl) => {
    const phone = await launchAsUnclaimedStudent();

    await pressControl(controlName);

    expect(phone.externalLinks.openedUrls).toEqual([expectedUrl]);
  });

  it('shows the number on a device that cannot call', async () => {
    const phone = await launchIdCardTab(school.student);
    jest.spyOn(phone.externalLinks, 'openUrl').mockRejectedValue(new Error('No app handles tel:'));

    await pressControl(/^Suicide & Crisis Lifeline/);

    expect(await screen.findByText(/Reach them at 988 from any phone/)).toBeOnTheScreen();
  });
});
