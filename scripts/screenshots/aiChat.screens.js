import { test } from '@playwright/test';
import { buildSampleHistory } from '../../dev/sampleHistory.js';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import {
  getMessageField,
  holdMicrophone,
  openAiTab,
  openCompanion,
  sendMessage,
} from '../../tests/e2e/support/aiChat.js';
import { completePanicFlow } from '../../tests/e2e/support/panicFlow.js';
import { openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

const USED_PREMIUM_ALLOWANCE = {
  tier: 'premium',
  dailyLimit: 300,
  remainingCount: 0,
  resetsAt: '2099-01-01T00:00:00.000Z',
};

function waitForReply(page) {
  return page.getByRole('button', { name: 'Listen' }).waitFor();
}

test('AI as a guest', async ({ page }) => {
  await openApp(page, { records: { profiles: [buildProfile()] } });
  await openAiTab(page);
  await captureScreen(page, 'aiChat-signed-out');
});

test('AI without consent', async ({ page }) => {
  await openCompanion(page, { preferences: { aiConsent: false } });
  await captureScreen(page, 'aiChat-consent');
});

test('AI conversation', async ({ page }) => {
  const earlierTexts = [
    'I can’t switch off to sleep',
    'There’s a work party on Friday and everyone there vapes, so I need a plan for it',
  ];
  await openCompanion(page, { earlierTexts });
  await captureScreen(page, 'aiChat-new');

  await sendMessage(page, 'Just finished a flow but I still keep thinking about vaping');
  await waitForReply(page);
  await captureScreen(page, 'aiChat');

  await pressButton(page, 'Save quote');
  await pressButton(page, 'Reply options');
  await captureScreen(page, 'aiChat-reply-options');
  await pressButton(page, 'Report this reply');
  await page.getByRole('radio', { name: 'Something else' }).click();
  await captureScreen(page, 'aiChat-report');
  await pressButton(page, 'Close');

  await pressButton(page, 'Conversations');
  await captureScreen(page, 'aiChat-conversations');
  await pressButton(page, /^Delete: I can’t/);
  await captureScreen(page, 'aiChat-delete');
});

test('AI crisis reply', async ({ page }) => {
  await openCompanion(page, { preferences: { regionCode: 'US' } });
  await sendMessage(page, 'I don’t think I want to be here anymore');
  await waitForReply(page);
  await captureScreen(page, 'aiChat-crisis');
});

test('AI allowance used up', async ({ page }) => {
  await openCompanion(page, { earlierTexts: Array(10).fill('Hello') });
  await captureScreen(page, 'aiChat-limit');
  await sendMessage(page, 'I don’t think I want to be here anymore');
  await waitForReply(page);
  await captureScreen(page, 'aiChat-limit-crisis');
});

test('AI after Panic Flow', async ({ page }) => {
  const records = buildSampleHistory({ now: new Date().toISOString(), dayCount: 20 });
  await openCompanion(page, {
    records,
    preferences: { ...records.preferences[0], aiConsent: true, aiDataSharing: true },
  });
  await pressButton(page, 'Start Panic Flow');
  await completePanicFlow(page);
  await pressButton(page, /^Talk it through/);
  await captureScreen(page, 'aiChat-after-flow');

  await pressButton(page, 'What the AI sees');
  await page.getByText('The flow you just did').waitFor();
  await captureScreen(page, 'aiChat-context-sharing');
  await page.getByRole('switch', { name: 'Share my activity' }).click();
  await captureScreen(page, 'aiChat-context-private');
});

test('AI pending and failed replies', async ({ page }) => {
  await openCompanion(page);
  await pressButton(page, 'Conversations');
  await captureScreen(page, 'aiChat-conversations-empty');
  await pressButton(page, 'Start a conversation');

  const heldRoutes = [];
  await page.route('**/v1/ai/messages', (route) => heldRoutes.push(route));
  await sendMessage(page, 'I feel anxious about tomorrow');
  await captureScreen(page, 'aiChat-typing');

  await heldRoutes[0].fulfill({ status: 502, json: { code: 'ai_reply_failed' } });
  await getMessageField(page).fill('It has been going round and round all day. '.repeat(48));
  await captureScreen(page, 'aiChat-failed-and-too-long');
});

test('AI offline', async ({ page, context }) => {
  await openCompanion(page);
  await context.setOffline(true);
  await getMessageField(page).fill('I feel anxious about tomorrow');
  await captureScreen(page, 'aiChat-offline');

  await sendMessage(page, 'My friend has collapsed');
  await captureScreen(page, 'aiChat-offline-emergency');
});

test('AI voice input', async ({ page }) => {
  await openCompanion(page);
  await page.evaluate(() => window.leeward.services.audioRecorder.setSpokenText('[BLANK_AUDIO]'));
  await holdMicrophone(page);
  await captureScreen(page, 'aiChat-recording');
  await page.mouse.up();
  await page.getByText(/^We didn’t hear anything/).waitFor();
  await captureScreen(page, 'aiChat-nothing-heard');

  await pressButton(page, 'Record a voice message');
  await captureScreen(page, 'aiChat-recording-hands-free');
  await pressButton(page, 'Cancel');

  await page.evaluate(() => window.leeward.services.audioRecorder.setPermissionGranted(false));
  await pressButton(page, 'Record a voice message');
  await captureScreen(page, 'aiChat-microphone-denied');
});

for (const [name, isAvailable] of [
  ['fair-use', true],
  ['unavailable', false],
]) {
  test(`AI status ${name}`, async ({ page }) => {
    const json = { isAvailable, isVoiceAvailable: isAvailable, allowance: USED_PREMIUM_ALLOWANCE };
    await page.route('**/v1/ai/status*', (route) => route.fulfill({ json }));
    await openCompanion(page);
    await captureScreen(page, `aiChat-${name}`);
  });
}
