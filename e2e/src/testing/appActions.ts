import {
  SAMPLE_PASSWORD,
  type SampleSchool,
  type SampleUser,
  TEST_NOW,
} from '@bellpack/dev/seed/sampleSchool';
import { type APIRequestContext, expect, type Page } from '@playwright/test';

import { API_URL } from './serverAddresses';

/** Creates a copy of Riverside High, with logins of its own. */
export async function createSchool(request: APIRequestContext): Promise<SampleSchool> {
  const response = await request.post(`${API_URL}/dev/schools`, {
    data: { sampleName: 'riverside' },
    failOnStatusCode: true,
  });
  return response.json();
}

export async function signIn(page: Page, user: SampleUser): Promise<void> {
  await page.goto(`/?${new URLSearchParams({ apiUrl: API_URL, now: TEST_NOW })}`);
  await page.getByLabel('E-mail').fill(user.email);
  await page.getByLabel('Password', { exact: true }).fill(SAMPLE_PASSWORD);
  await page.getByRole('button', { name: 'Sign in' }).click();
  await expect(page.getByTestId('tab-today')).toBeVisible();
}
