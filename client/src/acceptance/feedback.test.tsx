import { screen } from '@testing-library/react-native';

import { launchFeedbackScreen, submitFeedback, waitForFeedbackMail } from '../testing/feedbackFixtures';

it('acceptance 12: feedback of 5 characters shows a validation error', async () => {
  await launchFeedbackScreen();

  await submitFeedback('Crash');

  expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();
});

it('acceptance 12: feedback of 20 characters shows "Thanks, sent" and is stored', async () => {
  const { sender } = await launchFeedbackScreen();

  await submitFeedback('The countdown froze.');

  expect(await screen.findByText('Thanks, sent')).toBeOnTheScreen();
  expect((await waitForFeedbackMail(sender)).text).toContain('The countdown froze.');
});
