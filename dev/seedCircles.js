import { randomUUID } from 'node:crypto';
import { MAX_CIRCLE_MEMBER_COUNT } from '@leeward/domain/circles';
import { startSession } from '@leeward/server/auth/sessionService';
import { insertCircle } from '@leeward/server/circles/circleRepository';
import { createInvitation } from '@leeward/server/circles/invitationService';
import { insertMember } from '@leeward/server/circles/memberRepository';
import { runInTransaction } from '@leeward/server/database';
import { createFakeClock } from './fakes/clock.js';

/** Fills Circles of 12 with `memberCount` users. Resolves to `{ circleId, userId, token }` for each. */
export function seedMembers(database, memberCount) {
  const now = new Date().toISOString();
  return runInTransaction(database, async (client) => {
    const services = { database: client, clock: createFakeClock(now) };
    const members = [];
    for (let index = 0; index < memberCount; index += 1) {
      const isOwner = index % MAX_CIRCLE_MEMBER_COUNT === 0;
      const circleId = isOwner ? randomUUID() : members.at(-1).circleId;
      if (isOwner) {
        await insertCircle(client, {
          id: circleId,
          name: 'Home team',
          now,
          ...createInvitation(now),
        });
      }
      const login = { email: `${randomUUID()}@example.com`, deviceId: randomUUID() };
      const { userId, token } = await startSession(services, login);
      await insertMember(client, { circleId, userId, role: isOwner ? 'owner' : 'member', now });
      members.push({ circleId, userId, token });
    }
    return members;
  });
}

/** Fills an empty Circle with `messageCount` messages by `userId`. */
export async function seedMessages(database, { circleId, userId, messageCount }) {
  await database.query(
    `WITH circle AS (UPDATE circles SET last_sequence_number = $3 WHERE id = $1)
     INSERT INTO circle_messages (circle_id, sequence_number, id, author_id, kind, text, created_at)
     SELECT $1, number, gen_random_uuid(), $2, 'text', 'Message ' || number, now()
     FROM generate_series(1, $3::bigint) number`,
    [circleId, userId, messageCount],
  );
}
