import { test } from '@playwright/test';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import { navigateTo, openApp } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

test('a screen that throws while rendering', async ({ page }) => {
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await navigateTo(page, 'Legal', { document: 'unknown' });
  await page.getByText('This screen hit a problem').waitFor();
  await captureScreen(page, 'navigation-error');
});
