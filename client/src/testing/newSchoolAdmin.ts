import { waitFor } from '@testing-library/react-native';

import { generateEmail, submitPasswordReset, submitProfile } from './identityActions';
import { launchApp } from './launchApp';
import { waitForRoute } from './navigationActions';
import { pressControl } from './screenActions';
import { createTestPhone, type TestPhone } from './testPhone';
import { callControlRoute, listMail } from './testServer';

/** Creates a school as `create-school` does, then follows its admin's invitation mail to the admin console. */
export async function openNewSchoolConsole(): Promise<TestPhone> {
  const adminEmail = generateEmail();
  await callControlRoute({ method: 'POST', url: '/dev/school-invitations', data: { adminEmail } });
  await waitFor(async () => expect((await listMail(adminEmail))[0]?.text).toContain('Forgot password?'));
  const phone = createTestPhone();
  await launchApp(phone);

  await submitPasswordReset(adminEmail);
  await submitProfile('Pat Morgan');
  await pressControl('More');
  await pressControl('Admin console');
  await waitForRoute('AdminConsole');
  return phone;
}
