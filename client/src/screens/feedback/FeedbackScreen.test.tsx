import { screen } from '@testing-library/react-native';

import { launchFeedbackScreen, submitFeedback, waitForFeedbackMail } from '../../testing/feedbackFixtures';
import { ONE_PIXEL_PNG } from '../../testing/sampleImage';
import { pressControl } from '../../testing/screenActions';
import { findConnectionError } from '../../testing/screenQueries';
import type { TestPhone } from '../../testing/testPhone';

const FEEDBACK_TEXT = 'Please add a lunch menu.';

async function addScreenshot(phone: TestPhone, bytes: Uint8Array) {
  phone.imagePicker.selectedBytes = bytes;
  await pressControl(/^Add a screenshot/);
}

it('sends the kind, app version, device model and screenshot', async () => {
  const { phone, sender } = await launchFeedbackScreen();
  await pressControl('Request a feature');
  await addScreenshot(phone, ONE_PIXEL_PNG);

  await submitFeedback(FEEDBACK_TEXT);

  expect(await waitForFeedbackMail(sender)).toMatchObject({
    subject: 'Bellpack feature request',
    text: expect.stringContaining('App version: 1.0.0\nDevice model: Test Phone'),
    attachmentNames: ['screenshot.jpg'],
  });
});

it('does not send a removed screenshot', async () => {
  const { phone, sender } = await launchFeedbackScreen();
  await addScreenshot(phone, ONE_PIXEL_PNG);
  await pressControl('Remove screenshot');

  await submitFeedback(FEEDBACK_TEXT);

  expect((await waitForFeedbackMail(sender)).attachmentNames).toEqual([]);
});

it("shows the server's refusal of a file that is not an image", async () => {
  const { phone } = await launchFeedbackScreen();
  await addScreenshot(phone, Uint8Array.of(1, 2, 3));

  await submitFeedback(FEEDBACK_TEXT);

  expect(await screen.findByText(/^This file is not a picture/)).toBeOnTheScreen();
});

it('asks for a connection and keeps the text while offline', async () => {
  const { phone } = await launchFeedbackScreen();
  phone.goOffline();

  await submitFeedback(FEEDBACK_TEXT);

  expect(await findConnectionError()).toBeOnTheScreen();
  expect(screen.getByDisplayValue(FEEDBACK_TEXT)).toBeOnTheScreen();
});
