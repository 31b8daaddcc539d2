import { expect, test } from '@playwright/test';

import { createSchool, signIn } from './testing/appActions';
import { decodeScreenshot } from './testing/decodeScreenshot';
import { API_URL } from './testing/serverAddresses';

const DARK_BACKGROUND_COLOR = 'rgb(30, 30, 36)';
const LONGEST_VALUE = 'Riverside/Library#Maya.Torres~ab';

test.use({ colorScheme: 'dark' });

test('the barcode decodes from a dark-theme screenshot', async ({ page, request }) => {
  await signIn(page, (await createSchool(request)).student);
  await expect(page.getByTestId('theme-root')).toHaveCSS('background-color', DARK_BACKGROUND_COLOR);

  await page.getByRole('tab', { name: 'ID Card' }).click();

  await expect.poll(() => decodeScreenshot(page)).toEqual([{ text: '0048213', orientation: 0 }]);
});

test('a 32-character barcode decodes from the rotated full-screen view', async ({ page, request }) => {
  const { schoolId, student, admin } = await createSchool(request);
  await request.put(`${API_URL}/v1/schools/${schoolId}/admin/id-cards/${student.rosterEntryId}`, {
    headers: { authorization: `Bearer ${admin.token}` },
    data: { barcodeValue: LONGEST_VALUE, validThrough: '2027-06-30', version: 1 },
    failOnStatusCode: true,
  });
  await signIn(page, student);
  await page.getByRole('tab', { name: 'ID Card' }).click();

  await page.getByText('Tap to enlarge before scanning').click();

  await expect.poll(() => decodeScreenshot(page)).toEqual([{ text: LONGEST_VALUE, orientation: 90 }]);
});
