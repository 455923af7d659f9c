import { randomUUID } from 'node:crypto';
import { runInTransaction } from '../database.js';
import { HttpError } from '../http/errors.js';
import { requireMember, requireOwner } from './authorization.js';
import { deleteCircle, lockCircle, updateInvitation } from './circleRepository.js';
import { publishCirclesChange, publishMessage } from './events.js';
import { createInvitation } from './invitationService.js';
import {
  deleteMember,
  invalidateCircleHistories,
  listMembers,
  updateRole,
  updateSharesProgress,
} from './memberRepository.js';
import { appendMessage, deleteCards } from './messageRepository.js';

/**
 * Calls `applyChange(client, members)` with the Circle locked, then notifies those members. If it
 * resolves to a message, that is delivered first.
 */
async function changeCircle(services, circleId, applyChange) {
  const change = await runInTransaction(services.database, async (client) => {
    await lockCircle(client, circleId);
    const members = await listMembers(client, { circleIds: [circleId] });
    return { members, message: await applyChange(client, members) };
  });
  if (change.message) await publishMessage(services, change.message);
  await publishCirclesChange(services, change.members);
}

function assertIsOtherMember(members, memberId) {
  if (!members.some(({ userId, role }) => userId === memberId && role !== 'owner')) {
    throw new HttpError(404, 'member_not_found', 'memberId names no other member of this Circle');
  }
}

async function withdrawCards(client, { circleId, userId }) {
  await deleteCards(client, { circleId, userId });
  await invalidateCircleHistories(client, circleId);
}

/** Resolves to the member_left message, which is the same for leaving and for being removed. */
async function endMembership(client, { circleId, userId, now }) {
  const message = await appendMessage(client, {
    id: randomUUID(),
    circleId,
    authorId: userId,
    kind: 'member_left',
    createdAt: now,
  });
  await withdrawCards(client, { circleId, userId });
  await deleteMember(client, { circleId, userId });
  return message;
}

/** The longest-standing member succeeds an owner. The last member to leave closes the Circle. */
export function leaveCircle(services, { circleId, userId }) {
  return changeCircle(services, circleId, async (client, members) => {
    const { role } = await requireMember(client, { circleId, userId });
    const successor = members.find((member) => member.userId !== userId);
    if (!successor) return deleteCircle(client, circleId);

    const message = await endMembership(client, { circleId, userId, now: services.clock.getNow() });
    if (role === 'owner') await updateRole(client, { circleId, userId: successor.userId, role });
    return message;
  });
}

/** Also renews the invite code, with which the removed member could otherwise return. */
export function removeMember(services, { circleId, userId, memberId }) {
  const now = services.clock.getNow();
  return changeCircle(services, circleId, async (client, members) => {
    await requireOwner(client, { circleId, userId });
    assertIsOtherMember(members, memberId);
    await updateInvitation(client, { circleId, ...createInvitation(now) });
    return endMembership(client, { circleId, userId: memberId, now });
  });
}

export function transferOwnership(services, { circleId, userId, memberId }) {
  return changeCircle(services, circleId, async (client, members) => {
    await requireOwner(client, { circleId, userId });
    assertIsOtherMember(members, memberId);
    await updateRole(client, { circleId, userId, role: 'member' });
    await updateRole(client, { circleId, userId: memberId, role: 'owner' });
  });
}

export function renewInvitation(services, { circleId, userId }) {
  return changeCircle(services, circleId, async (client) => {
    await requireOwner(client, { circleId, userId });
    await updateInvitation(client, { circleId, ...createInvitation(services.clock.getNow()) });
  });
}

export function closeCircle(services, { circleId, userId }) {
  return changeCircle(services, circleId, async (client) => {
    await requireOwner(client, { circleId, userId });
    await deleteCircle(client, circleId);
  });
}

/** Turning `sharesProgress` off removes the cards that the member has posted. */
export function setProgressSharing(services, { circleId, userId, sharesProgress }) {
  return changeCircle(services, circleId, async (client) => {
    await requireMember(client, { circleId, userId });
    await updateSharesProgress(client, { circleId, userId, sharesProgress });
    if (!sharesProgress) await withdrawCards(client, { circleId, userId });
  });
}
