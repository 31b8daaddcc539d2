import { expect, type Page, test } from '@playwright/test';

import { createSchool, signIn } from './testing/appActions';
import { API_URL } from './testing/serverAddresses';

async function readRemainingSeconds(page: Page): Promise<number> {
  const [minutes, seconds] = (await page.getByTestId('countdown').innerText()).split(':');
  return Number(minutes) * 60 + Number(seconds);
}

test.beforeEach(async ({ page, request }) => {
  await signIn(page, (await createSchool(request)).student);
  await expect(page.getByText('World History')).toBeVisible();
});

test('Today counts down after sign-in', async ({ page }) => {
  const initialSeconds = await readRemainingSeconds(page);

  await expect.poll(() => readRemainingSeconds(page)).toBeLessThan(initialSeconds);
});

test('Today opens from the cache while the API is unreachable', async ({ page }) => {
  await expect(page.getByText(/Last updated/)).toBeVisible();
  await page.route(`${API_URL}/**`, (route) => route.abort('connectionrefused'));

  await page.reload();

  await expect(page.getByText('World History')).toBeVisible();
  await expect(page.getByText(/Offline · Last updated/)).toBeVisible();
});
