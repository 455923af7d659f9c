import { test as baseTest, expect } from '@playwright/test';
import {
  createAccount,
  enterEmailedCode,
  openSignedInApp,
  requestCode,
  signIn,
} from './support/account.js';
import { joinCircleClient } from '../../dev/circleClient.js';
import { buildProfile } from '../../domain/tests/recordBuilders.js';
import {
  createSampleCircle,
  getMessage,
  openCircleChat,
  openCirclesTab,
  sendCircleMessage,
} from './support/circles.js';
import { completePanicFlow } from './support/panicFlow.js';
import { openApp, pressButton } from './support/preview.js';

const test = baseTest.extend({
  async otherPage({ browser }, provide) {
    const context = await browser.newContext();
    await provide(await context.newPage());
    await context.close();
  },
});

/** Returns a list that fills with the frames that `page` receives, other than pongs. */
function recordFrames(page) {
  const frames = [];
  page.on('websocket', (socket) =>
    socket.on('framereceived', ({ payload }) => {
      const frame = JSON.parse(payload);
      if (frame.type !== 'pong') frames.push(frame);
    }),
  );
  return frames;
}

async function enterInviteCode(page, inviteCode) {
  await openSignedInApp(page, { records: { profiles: [buildProfile({ displayName: 'Ari' })] } });
  await openCirclesTab(page);
  await pressButton(page, 'Join with a code');
  await page.getByRole('textbox', { name: 'Invite code' }).fill(inviteCode);
}

test('Panic Flow sends nothing to the Circle @acceptance-03', async ({ page, otherPage }) => {
  const { owner, supporter } = await createSampleCircle(page);
  const frames = recordFrames(otherPage);
  await openCircleChat(otherPage, supporter);
  await expect.poll(() => frames).toEqual([{ type: 'joined' }]);

  await openCircleChat(page, owner);
  await pressButton(page, 'Start Panic Flow');
  await completePanicFlow(page, { outcome: 'Worse' });
  await pressButton(page, /^Go to my Circle/);
  const fetchRecords = async () => (await owner.sendRequest('GET', '/v1/account/export')).records;
  await expect.poll(fetchRecords).toMatchObject({ flowSessions: [{ state: 'completed' }] });
  // Frames arrive in order, so any frame that the flow caused would precede this one.
  await sendCircleMessage(page, 'My own words');

  await expect
    .poll(() => frames)
    .toMatchObject([{ type: 'joined' }, { type: 'message', message: { text: 'My own words' } }]);
});

test('a code adds a member, and both see the chat @acceptance-09', async ({ page, otherPage }) => {
  await openSignedInApp(page);
  await openCirclesTab(page);
  await pressButton(page, 'Create a Circle');
  await page.getByLabel('Circle name').fill('Evening crew');
  await pressButton(page, 'Create Circle');
  await pressButton(page, 'I agree');
  const inviteCode = await page.getByText(/^\w{4}-\w{4}$/).textContent();
  await pressButton(page, 'Go to the chat');

  await enterInviteCode(otherPage, inviteCode.toLowerCase());
  await pressButton(otherPage, 'Join Circle');
  await pressButton(otherPage, 'I agree');
  await sendCircleMessage(otherPage, 'Hello from Ari');
  await sendCircleMessage(page, 'Hello from Sam');

  await expect(getMessage(page, 'Hello from Ari')).toBeVisible();
  await expect(getMessage(otherPage, 'Hello from Sam')).toBeVisible();
  await pressButton(page, 'Members and progress');
  await expect(page.getByRole('button', { name: /^Ari, Member/ })).toBeVisible();
});

test('a code older than 7 days is rejected @acceptance-09', async ({ page }) => {
  const owner = await createAccount(page, { records: { profiles: [buildProfile()] } });
  const body = { userId: owner.accountId, name: 'Home team', ageDays: 8 };
  const { inviteCode } = await owner.sendRequest('POST', '/dev/circles/backdated', body);

  await enterInviteCode(page, inviteCode);

  await expect(page.getByRole('alert')).toContainText('That code has expired');
});

test('a link takes a new supporter through sign-in to the Circle', async ({ page }) => {
  const { circle } = await createSampleCircle(page);

  await openApp(page, { path: `/join/${circle.inviteCode}` });
  await pressButton(page, 'Sign in to join');
  await signIn(page);
  await pressButton(page, 'Join Circle');
  await page.getByLabel('First name or nickname').fill('Kit');
  await pressButton(page, 'Continue');
  await pressButton(page, 'I agree');

  await expect(getMessage(page, 'You joined as a supporter').last()).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(page.getByRole('button', { name: 'Open my Circles' })).toBeVisible();
});

test('an invitation survives a restart while the user fetches the code', async ({ page }) => {
  const { circle } = await createSampleCircle(page);
  await openApp(page, { path: `/join/${circle.inviteCode}` });
  await pressButton(page, 'Sign in to join');
  const email = await requestCode(page);

  await page.goto('/');
  await enterEmailedCode(page, email);

  await expect(page.getByText('Invited by Sam · 3 members')).toBeVisible();
});

test('leaving removes the member’s cards from an open screen', async ({ page, otherPage }) => {
  const { owner, supporter } = await createSampleCircle(page);
  await openCircleChat(otherPage, supporter);
  await pressButton(otherPage, 'Members and progress');
  await otherPage.getByRole('radio', { name: 'Progress' }).click();
  await expect(otherPage.getByRole('group', { name: /^Sam shared, 14 days/ })).toBeVisible();

  await openCircleChat(page, owner);
  await pressButton(page, 'Members and progress');
  await pressButton(page, 'Leave Circle');
  await page.getByRole('dialog').getByRole('button', { name: 'Leave Circle' }).click();

  await expect(page.getByRole('heading', { name: 'Easier with your people' })).toBeVisible();
  await expect(otherPage.getByText('14 days')).toHaveCount(0);
});

test('messages written on both sides of an outage arrive', async ({ page, otherPage }) => {
  const { owner, member } = await createSampleCircle(page);
  await openCircleChat(page, owner);
  await openCircleChat(otherPage, member);
  await page.context().setOffline(true);
  await expect(page.getByRole('status')).toContainText("You're offline. Panic Flow still works.");
  await sendCircleMessage(page, 'Written offline');
  await sendCircleMessage(otherPage, 'Missed while offline');

  await page.context().setOffline(false);

  await expect(getMessage(page, 'Missed while offline')).toBeVisible();
  await expect(getMessage(otherPage, 'Written offline')).toBeVisible();
});

test('scrolling up loads older messages', async ({ page, baseURL }) => {
  const { circle, owner, member, supporter } = await createSampleCircle(page);
  for (const { token } of [member, supporter]) {
    const client = await joinCircleClient(baseURL, token);
    for (let index = 0; index < 28; index += 1) await client.sendText(circle.id, `Note ${index}`);
    client.socket.close();
  }
  await openApp(page, owner);
  await openCirclesTab(page);
  await pressButton(page, /^Home team/);
  await page.mouse.move(195, 400);

  await expect(async () => {
    await page.mouse.wheel(0, -2000);
    await expect(getMessage(page, 'You started this Circle')).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 30_000 });
});

test('a new supporter can open the guide from the chat', async ({ page }) => {
  const { supporter } = await createSampleCircle(page);
  await openCircleChat(page, supporter);

  await pressButton(page, 'Read the guide');

  await expect(
    page.getByRole('heading', { name: 'Supporting someone you care about' }),
  ).toBeVisible();
});
