import { idCardEndpoints } from '@bellpack/domain/api/idCards';
import { screen } from '@testing-library/react-native';

import { decodeRenderedBarcode } from '../testing/decodeBarcode';
import { getStudentParams, launchIdCardTab } from '../testing/idCardFixtures';
import { launchApp, launchAppAs, quitApp, restartApp } from '../testing/launchApp';
import { ONE_PIXEL_PNG } from '../testing/sampleImage';
import { answerConfirmation, pressControl } from '../testing/screenActions';
import { createClient, createSchool } from '../testing/testServer';

it('acceptance 8: the card, its photo and a scannable barcode open offline after one online load', async () => {
  const school = await createSchool();
  await createClient(school.admin).callEndpoint(idCardEndpoints.setIdPhoto, {
    params: getStudentParams(school),
    body: ONE_PIXEL_PNG,
  });
  const phone = await launchAppAs(school.student);

  phone.goOffline();
  await restartApp(phone);
  await pressControl('ID Card');

  expect(await screen.findByText('Grade 10 · Valid through Jun 30, 2027')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Photo of Maya Torres')).toHaveProp('source', [
    { uri: expect.stringMatching(/^data:image\/jpeg;base64,/) },
  ]);
  expect(await decodeRenderedBarcode()).toBe('0048213');
});

it('acceptance 9: after an admin revokes a card, its holder sees "Card not valid" on the next sync', async () => {
  const school = await createSchool();
  const studentPhone = await launchIdCardTab(school.student);
  await screen.findByTestId('barcode');
  await quitApp(studentPhone);

  const adminPhone = await launchAppAs(school.admin);
  await pressControl(/^More/);
  await pressControl(/^Admin console/);
  await pressControl('ID Cards');
  await pressControl(/^Maya Torres/);
  await pressControl('Revoke card');
  await answerConfirmation(adminPhone, 'Revoke');
  await screen.findByText('Card revoked');
  await quitApp(adminPhone);
  await launchApp(studentPhone);
  await pressControl('ID Card');

  expect(await screen.findByText('Card not valid')).toBeOnTheScreen();
  expect(screen.queryByTestId('barcode')).not.toBeOnTheScreen();
});
