import { expect, test } from '@playwright/test';
import { navigateTo, openApp, pressButton, waitUntilAppIsReady } from './support/preview.js';

test('a deleted check-in stays deleted after a restart', async ({ page }) => {
  const checkInRows = page.getByRole('button', { name: /^Check-in, / });
  await openApp(page, { path: '/?sample-data=3' });
  await navigateTo(page, 'History');

  await checkInRows.first().click();
  await pressButton(page, 'Delete this entry');
  await pressButton(page, 'Delete');
  await page.getByText('Entry deleted').waitFor();
  await page.reload();
  await waitUntilAppIsReady(page);
  await navigateTo(page, 'History');

  await expect(checkInRows).toHaveCount(2);
});
