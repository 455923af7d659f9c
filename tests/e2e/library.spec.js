import { expect, test } from '@playwright/test';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import { navigateTo, openApp, pressButton, waitUntilAppIsReady } from './support/preview.js';

test('an article found and bookmarked offline is under Saved after a restart', async ({
  page,
  context,
}) => {
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await context.setOffline(true);

  await page
    .getByRole('button', { name: /Library/ })
    .first()
    .click();
  await page.getByLabel('Search articles and exercises').fill('CAFÉ');
  await pressButton(page, /^Is it anxiety, or the coffee\?/);
  await page.getByRole('checkbox', { name: 'Save for later' }).click();
  await page.getByText('Added to Saved').waitFor();
  await context.setOffline(false);
  await page.goto('/');
  await waitUntilAppIsReady(page);
  await navigateTo(page, 'Library');
  await pressButton(page, 'Saved for later');
  await pressButton(page, /^Is it anxiety, or the coffee\?/);

  await expect(page.getByRole('heading', { name: 'Some people feel it more' })).toBeVisible();
});
