import { randomUUID } from 'node:crypto';
import { addMilliseconds, DAY_MS, MINUTE_MS } from '@leeward/domain/localDate';
import { createCircle, joinCircle } from '@leeward/server/circles/invitationService';
import { setProgressSharing } from '@leeward/server/circles/membershipService';
import { postMessage } from '@leeward/server/circles/messageService';
import { createFakeClock } from '../fakes/clock.js';

const SAMPLE_CARD = { metric: 'quit_days', count: 14, label: null, background: 'dawn' };

function createPastServices(services, elapsedMs) {
  const clock = createFakeClock(addMilliseconds(services.clock.getNow(), -elapsedMs));
  return { ...services, clock };
}

/** Puts the test logins in one Circle, with a short conversation. Resolves to that Circle. */
export async function seedCircleData(services, { free, premium, supporter }) {
  const pastServices = createPastServices(services, 10 * MINUTE_MS);
  const circleId = randomUUID();
  const circle = await createCircle(pastServices, {
    id: circleId,
    name: 'Home team',
    userId: free.id,
  });
  const { inviteCode } = circle;
  await joinCircle(pastServices, { inviteCode, role: 'member', userId: premium.id });
  await joinCircle(pastServices, { inviteCode, role: 'supporter', userId: supporter.id });
  await setProgressSharing(pastServices, { circleId, userId: free.id, sharesProgress: true });

  const conversation = [
    { authorId: free.id, kind: 'progress_card', card: SAMPLE_CARD },
    { authorId: supporter.id, kind: 'text', text: 'Two whole weeks. So proud of you.' },
    { authorId: premium.id, kind: 'text', text: 'Walk tomorrow to celebrate?' },
  ];
  for (const message of conversation) {
    pastServices.clock.advanceTime(2 * MINUTE_MS);
    await postMessage(pastServices, { ...message, id: randomUUID(), circleId });
  }
  return circle;
}

export async function registerCircleTestRoutes(app, { services }) {
  app.post('/dev/circles/sample', ({ body }) => seedCircleData(services, body));

  app.post(
    '/dev/circles/messages',
    async ({ body: { circleId, authorId, messageCount } }, reply) => {
      for (let number = 1; number <= messageCount; number += 1) {
        const text = `Message ${number}`;
        await postMessage(services, { id: randomUUID(), circleId, authorId, kind: 'text', text });
      }
      return reply.code(204).send();
    },
  );

  app.post('/dev/circles/backdated', ({ body: { userId, name, ageDays } }) =>
    createCircle(createPastServices(services, ageDays * DAY_MS), {
      id: randomUUID(),
      name,
      userId,
    }),
  );
}
