import { randomUUID } from 'node:crypto';
import { buildProfile } from '../../../domain/tests/recordBuilders.js';
import { postMessage } from '../../src/circles/messageService.js';
import { createTestUser } from './testServer.js';

export const SAMPLE_CARD = { metric: 'quit_days', count: 14, label: null, background: 'dawn' };

export function listenOnLoopback({ app }) {
  return app.listen({ host: '127.0.0.1', port: 0 });
}

export function createNamedUser(server, displayName) {
  return createTestUser(server, { records: { profiles: [buildProfile({ displayName })] } });
}

export function requestCircleCreation(user, overrides) {
  const body = { id: randomUUID(), name: 'Home team', hasAcceptedRules: true, ...overrides };
  return user.sendRequest('POST', '/v1/circles', body);
}

export function requestJoin(user, inviteCode, overrides) {
  const body = { inviteCode, role: 'member', hasAcceptedRules: true, ...overrides };
  return user.sendRequest('POST', '/v1/circles/join', body);
}

/** Resolves to `{ circle, path, owner, member }`, where Sam owns the Circle and Alex has joined. */
export async function createTestCircle(server) {
  const owner = await createNamedUser(server, 'Sam');
  const circle = (await requestCircleCreation(owner)).json();
  const member = await addTestMember(server, circle, 'Alex');
  return { circle, path: `/v1/circles/${circle.id}`, owner, member };
}

export async function addTestMember(server, circle, displayName) {
  const user = await createNamedUser(server, displayName);
  await requestJoin(user, circle.inviteCode);
  return user;
}

export async function storeText({ services }, { circle, author, text }) {
  const draft = { id: randomUUID(), circleId: circle.id, authorId: author.id, kind: 'text', text };
  return (await postMessage(services, draft)).message;
}

export async function storeCard({ services }, { circle, author }) {
  await author.sendRequest('PUT', `/v1/circles/${circle.id}/sharing`, { sharesProgress: true });
  const draft = { id: randomUUID(), circleId: circle.id, authorId: author.id, card: SAMPLE_CARD };
  return (await postMessage(services, { ...draft, kind: 'progress_card' })).message;
}

export async function fetchCircles(user) {
  return (await user.sendRequest('GET', '/v1/circles')).json().circles;
}

export async function fetchPage(user, circle, query) {
  const path = `/v1/circles/${circle.id}/messages?${new URLSearchParams(query)}`;
  return (await user.sendRequest('GET', path)).json();
}

/** Resolves to the texts on the page that `query` selects, oldest first. */
export async function fetchTexts(user, circle, query) {
  const { messages } = await fetchPage(user, circle, query);
  return messages.flatMap((message) => message.text ?? []).reverse();
}

/** Resolves to `{ displayName: role }` for the first Circle of `user`. */
export async function fetchRoles(user) {
  const [{ members }] = await fetchCircles(user);
  return Object.fromEntries(members.map(({ displayName, role }) => [displayName, role]));
}

export function listReceivedTexts({ frames }) {
  return frames.filter(({ type }) => type === 'message').map(({ message }) => message.text);
}

export function waitForText(client, text) {
  return client.waitForFrame(({ type, message }) => type === 'message' && message.text === text);
}
