import { buildProfile } from '../../../domain/tests/recordBuilders.js';
import { createAccount } from './account.js';
import { openApp, pressButton } from './preview.js';

async function createMember(page, profile, otherRecords) {
  const records = { profiles: [buildProfile(profile)], ...otherRecords };
  const account = await createAccount(page, { records });
  return { ...account, id: account.accountId, records };
}

/**
 * Creates "Home team", which Sam owns, with Alex, the supporter Jo and a short conversation.
 * Each member can be passed to `openCircleList` or `openCircleChat`.
 */
export async function createSampleCircle(page, ownerRecords) {
  const owner = await createMember(page, { displayName: 'Sam' }, ownerRecords);
  const member = await createMember(page, { displayName: 'Alex' });
  const supporter = await createMember(page, { displayName: 'Jo', role: 'supporter' });
  const users = {
    free: { id: owner.id },
    premium: { id: member.id },
    supporter: { id: supporter.id },
  };
  const circle = await owner.sendRequest('POST', '/dev/circles/sample', users);
  return { circle, owner, member, supporter };
}

export async function openCirclesTab(page) {
  await page.getByRole('tab', { name: 'Circles' }).click();
}

export async function openCircleList(page, member) {
  await openApp(page, member);
  await openCirclesTab(page);
}

export async function openCircleChat(page, member) {
  await openCircleList(page, member);
  await pressButton(page, /^Home team/);
  await getMessage(page, 'Walk tomorrow to celebrate?').waitFor();
}

export function getMessage(page, text) {
  return page.getByText(text, { exact: true });
}

export async function sendCircleMessage(page, text) {
  await page.getByRole('textbox', { name: 'Message' }).fill(text);
  await pressButton(page, 'Send');
}
