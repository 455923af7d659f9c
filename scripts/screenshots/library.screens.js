import { addMilliseconds, DAY_MS } from '@leeward/domain/localDate';
import { test } from '@playwright/test';
import {
  buildPreferences,
  buildProfile,
  buildQuitPlan,
} from '../../domain/tests/recordBuilders.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';
import { scrollToHeading } from './support/scrollToHeading.js';

async function openRoute(page, name, params) {
  const quitAt = addMilliseconds(new Date().toISOString(), -19 * DAY_MS);
  const records = {
    profiles: [buildProfile({ behaviours: ['vaping'] })],
    preferences: [buildPreferences({ triggers: ['work_stress'], goals: ['sleep_better'] })],
    quitPlans: [buildQuitPlan({ quitAt })],
  };
  await openApp(page, { records });
  await navigateTo(page, name, params);
}

function selectFilter(page, name) {
  return page.getByRole('radio', { name }).click();
}

test('browsing the Library', async ({ page }) => {
  await openRoute(page, 'Library');
  await captureScreen(page, 'library');
  await selectFilter(page, 'Anxiety');
  await captureScreen(page, 'library-anxiety');
  await pressButton(page, 'Saved for later');
  await captureScreen(page, 'library-saved-empty');
  await pressButton(page, 'Find something to read');
  await selectFilter(page, 'Exercises');
  await pressButton(page, /^Even breathing/);
  await page.getByRole('checkbox', { name: 'Save for later' }).click();
  await captureScreen(page, 'library-breathing-introduction');
  await pressButton(page, 'Back');
  await pressButton(page, 'Saved for later');
  await captureScreen(page, 'library-saved');
});

test('searching the Library', async ({ page }) => {
  const searchField = page.getByLabel('Search articles and exercises');
  await openRoute(page, 'Library');
  await searchField.fill('can’t sleep');
  await captureScreen(page, 'library-search');
  await searchField.fill('xylophone');
  await captureScreen(page, 'library-search-empty');
  await searchField.fill('suicidal');
  await captureScreen(page, 'library-search-crisis');
});

test('an article', async ({ page }) => {
  await openRoute(page, 'Article', { articleId: 'panic_explained' });
  await captureScreen(page, 'library-article');
  await scrollToHeading(page, 'How it feeds itself');
  await captureScreen(page, 'library-article-body');
  await scrollToHeading(page, 'Put it into practice');
  await captureScreen(page, 'library-article-end');
  await navigateTo(page, 'Article', { articleId: 'risky_withdrawal' });
  await captureScreen(page, 'library-article-support');
  await navigateTo(page, 'Article', { articleId: 'unknown' });
  await captureScreen(page, 'library-article-missing');
});

test('an exercise', async ({ page }) => {
  await openRoute(page, 'LibraryExercise', { exerciseId: 'urge_surfing' });
  await captureScreen(page, 'library-exercise');
  await pressButton(page, 'Start');
  await pressButton(page, 'Pause');
  await captureScreen(page, 'library-exercise-step');
  await navigateTo(page, 'LibraryExercise', { exerciseId: 'bedtime_breathing' });
  await pressButton(page, 'Start');
  await captureScreen(page, 'library-breathing');
  await pressButton(page, 'Finish');
  await captureScreen(page, 'library-exercise-ending');
});
