import { runInTransaction } from '../database.js';
import { listCirclesOfUser } from './circleRepository.js';
import { publishCirclesChange } from './events.js';
import { invalidateCircleHistories, listMembers } from './memberRepository.js';
import { leaveCircle } from './membershipService.js';
import { deleteMessagesByAuthor, iterateMessagesByAuthor } from './messageRepository.js';
import { findCircleUser, listBlocks } from './userRepository.js';

/** Resolves to the user's own memberships, messages and blocks, and nothing that others wrote. */
export async function exportCircleData({ database }, userId) {
  const { rulesAcceptedAt } = await findCircleUser(database, userId);
  const circles = await listCirclesOfUser(database, userId);
  return {
    rulesAcceptedAt,
    memberships: circles.map(({ inviteCode, inviteExpiresAt, ...membership }) => membership),
    messages: iterateMessagesByAuthor(database, userId),
    blocks: await listBlocks(database, userId),
  };
}

/** Leaves every Circle, which passes ownership on, and removes the user's messages. Idempotent. */
export async function releaseCircleData(services, userId) {
  const { database } = services;
  for (const circle of await listCirclesOfUser(database, userId)) {
    await leaveCircle(services, { circleId: circle.id, userId });
  }

  const changedCircleIds = await runInTransaction(database, async (client) => {
    const circleIds = await deleteMessagesByAuthor(client, userId);
    for (const circleId of circleIds) await invalidateCircleHistories(client, circleId);
    return circleIds;
  });
  for (const circleId of changedCircleIds) {
    await publishCirclesChange(services, await listMembers(database, { circleIds: [circleId] }));
  }
}
