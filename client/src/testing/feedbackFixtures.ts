import { waitFor } from '@testing-library/react-native';

import { launchAppAs } from './launchApp';
import { fillField, pressControl } from './screenActions';
import { createSchool, listMail } from './testServer';

export async function launchFeedbackScreen() {
  const { student } = await createSchool();
  const phone = await launchAppAs(student);
  await pressControl(/^More/);
  await pressControl('Send feedback');
  return { phone, sender: student };
}

export async function submitFeedback(text: string) {
  await fillField(/^What (went wrong|would help)\?$/, text);
  await pressControl('Send');
}

/** Returns the operator's mail about the feedback of `sender`. A job builds it from the stored record. */
export function waitForFeedbackMail(sender: { email: string }) {
  return waitFor(async () => {
    const mail = (await listMail('operator@bellpack.example')).find(({ text }) =>
      text.includes(sender.email),
    );
    if (!mail) throw new Error(`The operator has no mail about feedback from ${sender.email}`);
    return mail;
  });
}
