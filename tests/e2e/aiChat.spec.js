import { expect, test } from '@playwright/test';
import {
  getMessageField,
  holdMicrophone,
  openAiTab,
  openCompanion,
  sendMessage,
} from './support/aiChat.js';
import { completePanicFlow } from './support/panicFlow.js';
import { pressButton } from './support/preview.js';

function recordRequests(page, pathPrefix) {
  const paths = [];
  page.on('request', (request) => {
    const { pathname } = new URL(request.url());
    if (pathname.startsWith(pathPrefix)) paths.push(pathname);
  });
  return paths;
}

test('opens the paywall instead of sending an eleventh free message @acceptance-04', async ({
  page,
}) => {
  await openCompanion(page, { earlierTexts: Array(10).fill('Hello') });
  await page.getByText('0 of 10 free messages left today').waitFor();
  const messageRequests = recordRequests(page, '/v1/ai/messages');

  await sendMessage(page, 'One more thing');

  await expect(page.getByRole('button', { name: 'Restore purchases' })).toBeVisible();
  expect(messageRequests).toEqual([]);
});

test('shows only the consent prompt and makes no AI request without consent @acceptance-05', async ({
  page,
}) => {
  const aiRequests = recordRequests(page, '/v1/ai');

  await openCompanion(page, { preferences: { aiConsent: false } });

  await expect(page.getByRole('button', { name: 'Agree and turn on AI' })).toBeVisible();
  await expect(getMessageField(page)).toHaveCount(0);
  expect(aiRequests).toEqual([]);
});

test('answers a message that is sent straight after consent', async ({ page }) => {
  await openCompanion(page, { preferences: { aiConsent: false } });
  await page.getByRole('checkbox', { name: 'I’m 18 or over' }).click();
  await pressButton(page, 'Agree and turn on AI');

  await pressButton(page, 'I’m having a craving');

  await expect(page.getByText(/^An urge builds/)).toBeVisible();
});

test('keeps the conversation after a restart', async ({ page }) => {
  await openCompanion(page);
  await sendMessage(page, 'I’m having a craving');
  await page.getByText(/^An urge builds/).waitFor();

  await page.reload();
  await openAiTab(page);

  await expect(page.getByText(/^An urge builds/)).toBeVisible();
});

test('shows older messages after a scroll to the top of a long conversation', async ({ page }) => {
  const messages = Array.from({ length: 40 }, (value, index) => ({
    id: `message-${index}`,
    role: 'user',
    text: `Message ${index}`,
    risk: 'none',
    createdAt: '2027-01-01T09:00:00.000Z',
  }));
  await page.route('**/v1/ai/conversations/*/messages', (route) =>
    route.fulfill({ json: { messages, nextBefore: 1_000_000 } }),
  );
  await openCompanion(page, { earlierTexts: ['I slipped'] });
  await pressButton(page, 'Conversations');
  await pressButton(page, /^I slipped/);
  await page.getByText('Message 0').hover();

  await expect(async () => {
    await page.mouse.wheel(0, -10_000);
    expect(await page.getByText(/^A slip doesn’t undo/).count()).toBe(1);
  }).toPass({ timeout: 30_000 });
});

test('gives the AI the flow that just ended when sharing is on', async ({ page }) => {
  await openCompanion(page, { preferences: { aiDataSharing: true } });
  await pressButton(page, 'Start Panic Flow');
  await completePanicFlow(page);
  await pressButton(page, /^Talk it through/);

  await pressButton(page, 'What the AI sees');

  await expect(
    page.getByText('Began at 6 · Ended at 4 · Better · Cool water · Work stress'),
  ).toBeVisible();
});

test('sends what is spoken while the microphone is held', async ({ page }) => {
  await openCompanion(page);
  await page.evaluate(() => window.leeward.services.audioRecorder.setSpokenText('I slipped'));

  await holdMicrophone(page);
  await page.mouse.up();

  await expect(page.getByText(/^A slip doesn’t undo/)).toBeVisible();
});

test('uploads nothing after a slide to the left', async ({ page }) => {
  await openCompanion(page);
  const uploads = recordRequests(page, '/v1/ai/transcriptions');

  await holdMicrophone(page);
  await page.mouse.move(100, 690, { steps: 4 });
  await page.mouse.up();

  await expect(getMessageField(page)).toBeVisible();
  expect(uploads).toEqual([]);
});
