import { buildPreferences } from '../../../domain/tests/recordBuilders.js';
import { insertAttempt } from '../../src/ai/quotaRepository.js';
import { createAiUser } from './aiServer.js';
import { addTestMember, requestCircleCreation, storeCard, storeText } from './circles.js';
import { buildEveryRecord } from './everyRecord.js';

/**
 * Creates a `user` with a row in every table that names a user, and the other `member` of their
 * Circle. `server` must have a model client.
 */
export async function seedEveryTable(server) {
  const { services } = server;
  const preferences = [buildPreferences({ aiConsent: true, aiDataSharing: true })];
  const records = { ...buildEveryRecord(), preferences };
  const user = await createAiUser(server, { records, isPremium: true });

  const { reply } = (await user.sendMessage()).json();
  await user.sendRequest('POST', `/v1/ai/messages/${reply.id}/reports`, { reason: 'other' });
  const attempt = { userId: user.id, messageId: reply.id, reservedUntil: services.clock.getNow() };
  await insertAttempt(services.database, attempt);

  const circle = (await requestCircleCreation(user)).json();
  const member = await addTestMember(server, circle, 'Alex');
  await storeText(server, { circle, author: member, text: 'Hello' });
  const card = await storeCard(server, { circle, author: user });
  await user.sendRequest('PUT', `/v1/blocks/${member.id}`, { isBlocked: true });
  return { user, member, circle, card };
}
