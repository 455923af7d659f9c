import { test } from '@playwright/test';
import { buildPreferences } from '../../domain/tests/recordBuilders.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

async function openSupportServices(page, regionCode) {
  await openApp(page, { records: { preferences: [buildPreferences({ regionCode })] } });
  await navigateTo(page, 'SupportServices');
}

test('support services and own helplines', async ({ page }) => {
  await openSupportServices(page, 'US');
  await captureScreen(page, 'supportServices');

  await pressButton(page, 'Call 911');
  await captureScreen(page, 'supportServices-cannot-dial');
  await pressButton(page, 'Close');

  await pressButton(page, /^Add a helpline/);
  await page.getByLabel('Name').fill('Dr Okafor');
  await page.getByLabel('Phone number').fill('the surgery');
  await pressButton(page, 'Save');
  await captureScreen(page, 'supportServices-helpline-error');

  await page.getByLabel('Phone number').fill('(202) 555-0142');
  await pressButton(page, 'Save');
  await page.getByText('Leeward is not a medical').scrollIntoViewIfNeeded();
  await captureScreen(page, 'supportServices-when-to-call');

  await navigateTo(page, 'Helplines');
  await captureScreen(page, 'supportServices-helplines');
});

test('support services in an unknown region', async ({ page }) => {
  await openSupportServices(page, 'AQ');
  await captureScreen(page, 'supportServices-unknown-region');

  await pressButton(page, 'Choose country');
  await captureScreen(page, 'supportServices-country');
  await page.getByLabel('Search countries').fill('Atlantis');
  await captureScreen(page, 'supportServices-country-empty');
});
