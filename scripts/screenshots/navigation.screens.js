import { test } from '@playwright/test';
import { buildFlowSession, buildProfile } from '../../domain/tests/recordBuilders.js';
import { navigateTo, openApp } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

test('a screen that throws while rendering', async ({ page }) => {
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await navigateTo(page, 'Legal', { document: 'unknown' });
  await page.getByText('This screen hit a problem').waitFor();
  await captureScreen(page, 'navigation-error');
});

test('screens that wait for the history', async ({ page }) => {
  // The preview assigns window.leeward before the app reads its storage.
  await page.addInitScript(() => {
    let preview;
    Object.defineProperty(window, 'leeward', {
      get: () => preview,
      set(value) {
        preview = value;
        const { storage } = preview.services;
        const { getItem } = storage;
        storage.getItem = (key) =>
          key.includes('/flowSessions/') ? new Promise(() => {}) : getItem(key);
      },
    });
  });
  await openApp(page, {
    records: { profiles: [buildProfile()], flowSessions: [buildFlowSession()] },
  });
  await page.getByRole('progressbar', { name: 'Loading' }).waitFor();
  await captureScreen(page, 'home-loading');
  await page.getByRole('tab', { name: 'Journey' }).click();
  await captureScreen(page, 'navigation-loading-tab');
  await navigateTo(page, 'Stats');
  await page.getByRole('button', { name: 'Open Panic Flow' }).waitFor();
  await captureScreen(page, 'navigation-loading');
});
