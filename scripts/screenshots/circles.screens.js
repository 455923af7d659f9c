import { addMilliseconds, DAY_MS } from '@leeward/domain/localDate';
import { test } from '@playwright/test';
import {
  buildFlowSession,
  buildProfile,
  buildQuitPlan,
} from '../../domain/tests/recordBuilders.js';
import { createAccount, openSignedInApp, signIn } from '../../tests/e2e/support/account.js';
import {
  createSampleCircle,
  openCircleChat,
  openCircleList,
  openCirclesTab,
  sendCircleMessage,
} from '../../tests/e2e/support/circles.js';
import { navigateTo, openApp, pressButton } from '../../tests/e2e/support/preview.js';
import { captureScreen } from './support/captureScreen.js';

const OWNER_RECORDS = {
  profiles: [buildProfile({ behaviours: ['vaping'] })],
  quitPlans: [buildQuitPlan({ quitAt: addMilliseconds(new Date().toISOString(), -15 * DAY_MS) })],
  flowSessions: [buildFlowSession(), buildFlowSession()],
};

test('the first Circle', async ({ page }) => {
  const heldRoutes = [];
  await page.route('**/v1/circles', (route) => heldRoutes.push(route));
  await openSignedInApp(page);
  await openCirclesTab(page);
  await captureScreen(page, 'circles-loading');
  await heldRoutes[0].abort();
  await captureScreen(page, 'circles-error');
  await page.unrouteAll();
  await pressButton(page, 'Try again');
  await captureScreen(page, 'circles-empty');
  await pressButton(page, 'Create a Circle');
  await pressButton(page, 'Home team');
  await captureScreen(page, 'circles-create');
  await pressButton(page, 'Create Circle');
  await captureScreen(page, 'circles-rules');
  await pressButton(page, 'I agree');
  await page.getByRole('button', { name: 'Share invitation' }).waitFor();
  await captureScreen(page, 'circles-invitation');
  await pressButton(page, 'Go to the chat');
  await captureScreen(page, 'circles-chat-new');
  await pressButton(page, 'Share progress');
  await captureScreen(page, 'circles-share-empty');
});

test('the owner', async ({ page }) => {
  const { owner } = await createSampleCircle(page, OWNER_RECORDS);
  await openCircleList(page, owner);
  await captureScreen(page, 'circles-list');
  await pressButton(page, /^Home team/);
  await sendCircleMessage(page, 'Yes please. Evenings are still the hard bit.');
  await captureScreen(page, 'circles-chat');
  await pressButton(page, 'Share progress');
  await captureScreen(page, 'circles-share');
  await pressButton(page, 'Back');

  await pressButton(page, 'Members and progress');
  await captureScreen(page, 'circles-members');
  await pressButton(page, /^Alex, Member/);
  await captureScreen(page, 'circles-member-actions');
  await pressButton(page, /^Remove from Circle/);
  await captureScreen(page, 'circles-member-removal');
});

test('a member', async ({ page }) => {
  const { circle, owner, supporter } = await createSampleCircle(page);
  await openCircleChat(page, supporter);
  await captureScreen(page, 'circles-chat-supporter');
  await pressButton(page, 'Cheer on');
  await pressButton(page, 'Members and progress');
  await page.getByRole('radio', { name: 'Progress' }).click();
  await captureScreen(page, 'circles-progress');
  await pressButton(page, 'Options for Sam’s card');
  await captureScreen(page, 'circles-message-actions');
  await pressButton(page, 'Close');
  await pressButton(page, 'Back');

  await page.context().setOffline(true);
  await sendCircleMessage(page, 'I don’t think I want to be here anymore');
  await captureScreen(page, 'circles-chat-offline-crisis');
  await page.context().setOffline(false);
  await owner.sendRequest('DELETE', `/v1/circles/${circle.id}`);
  await page.getByRole('button', { name: 'Open my Circles' }).waitFor();
  await captureScreen(page, 'circles-closed');
});

test('an invitation', async ({ page }) => {
  const { circle } = await createSampleCircle(page);
  await openApp(page, { path: `/join/${circle.inviteCode}` });
  await captureScreen(page, 'circles-join-guest');
  await pressButton(page, 'Sign in to join');
  await signIn(page);
  await captureScreen(page, 'circles-join');
  await pressButton(page, 'Join Circle');
  await captureScreen(page, 'circles-join-name');
  await pressButton(page, 'Back');
  await page.getByRole('textbox', { name: 'Invite code' }).fill('ABCD-2345');
  await captureScreen(page, 'circles-join-error');
  await page.goto(circle.inviteUrl);
  await captureScreen(page, 'circles-landing-page');
});

test('an expired code', async ({ page }) => {
  const records = { profiles: [buildProfile()] };
  const owner = await createAccount(page, { records });
  const body = { userId: owner.accountId, name: 'Home team', ageDays: 8 };
  const { id: circleId } = await owner.sendRequest('POST', '/dev/circles/backdated', body);
  await openApp(page, { ...owner, records });
  await navigateTo(page, 'CircleInvitation', { circleId });
  await captureScreen(page, 'circles-invitation-expired');
});

test('an expired session', async ({ page }) => {
  const { owner } = await createSampleCircle(page);
  await openCircleChat(page, owner);
  await owner.sendRequest('POST', '/v1/auth/sign-out');
  await page.getByRole('button', { name: 'Sign in' }).waitFor();
  await captureScreen(page, 'circles-chat-expired');
});

test('a guest', async ({ page }) => {
  await openCircleList(page, { records: { profiles: [buildProfile()] } });
  await captureScreen(page, 'circles-guest');
});
