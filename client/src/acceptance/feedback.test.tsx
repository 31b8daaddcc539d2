import { screen } from '@testing-library/react-native';

import { launchFeedbackScreen, submitFeedback, waitForFeedbackMail } from '../testing/feedbackFixtures';

it('acceptance 12: feedback of 5 characters shows a validation error, and of 20 shows "Thanks, sent" and is stored', async () => {
  const { sender } = await launchFeedbackScreen();

  await submitFeedback('Crash');
  expect(await screen.findByText('Use at least 10 characters')).toBeOnTheScreen();

  await submitFeedback('The countdown froze.');
  expect(await screen.findByText('Thanks, sent')).toBeOnTheScreen();
  expect((await waitForFeedbackMail(sender)).text).toContain('The countdown froze.');
});
