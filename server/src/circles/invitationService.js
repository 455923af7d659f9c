import { randomInt, randomUUID } from 'node:crypto';
import { MAX_CIRCLE_COUNT, MAX_CIRCLE_MEMBER_COUNT } from '@leeward/domain/circles';
import {
  INVITE_CODE_ALPHABET,
  INVITE_CODE_LENGTH,
  INVITE_CODE_TTL_DAYS,
} from '@leeward/domain/inviteCode';
import { addMilliseconds, DAY_MS, HOUR_MS } from '@leeward/domain/localDate';
import { lockUser } from '../account/repository.js';
import { runInTransaction } from '../database.js';
import { HttpError } from '../http/errors.js';
import { enforceRateLimit } from '../http/rateLimit.js';
import { requireMember } from './authorization.js';
import { findCircleByInviteCode, insertCircle, lockCircle } from './circleRepository.js';
import { getCircle } from './circleService.js';
import { publishCirclesChange, publishMessage } from './events.js';
import { insertMember, listMembers } from './memberRepository.js';
import { appendMessage } from './messageRepository.js';
import { findCircleUser, insertRuleAcceptance } from './userRepository.js';

const INVITE_CODE_LIMIT = { name: 'invite_code', maxAttemptCount: 20, windowMs: HOUR_MS };

export function createInvitation(now) {
  const characters = Array.from(
    { length: INVITE_CODE_LENGTH },
    () => INVITE_CODE_ALPHABET[randomInt(INVITE_CODE_ALPHABET.length)],
  );
  return {
    inviteCode: characters.join(''),
    inviteExpiresAt: addMilliseconds(now, INVITE_CODE_TTL_DAYS * DAY_MS),
  };
}

/** Resolves to `{ circle, members }`, or throws the reason why `userId` cannot join. */
async function findJoinableCircle(database, { inviteCode, userId, now }) {
  const circle = await findCircleByInviteCode(database, inviteCode);
  if (!circle) throw new HttpError(404, 'invite_unknown', 'inviteCode names no Circle');

  const members = await listMembers(database, { circleIds: [circle.id] });
  if (members.some((member) => member.userId === userId)) {
    throw new HttpError(409, 'already_member', 'the user is a member of this Circle');
  }
  if (circle.inviteExpiresAt <= now) {
    throw new HttpError(410, 'invite_expired', `inviteCode expired at ${circle.inviteExpiresAt}`);
  }
  if (members.length >= MAX_CIRCLE_MEMBER_COUNT) {
    throw new HttpError(409, 'circle_full', `a Circle holds ${MAX_CIRCLE_MEMBER_COUNT} members`);
  }
  return { circle, members };
}

/** Adds `userId` to a locked Circle. Resolves to their member_joined message. */
async function addMember(client, { circleId, userId, role, now }) {
  // Lock the user's row so that concurrent requests cannot exceed MAX_CIRCLE_COUNT.
  await lockUser(client, userId);
  const { displayName, circleCount } = await findCircleUser(client, userId);
  if (!displayName) {
    throw new HttpError(409, 'display_name_required', 'the profile must have a displayName');
  }
  if (circleCount >= MAX_CIRCLE_COUNT) {
    throw new HttpError(409, 'circle_limit', `a user can be in ${MAX_CIRCLE_COUNT} Circles`);
  }
  await insertRuleAcceptance(client, { userId, now });
  await insertMember(client, { circleId, userId, role, now });
  return appendMessage(client, {
    id: randomUUID(),
    circleId,
    authorId: userId,
    kind: 'member_joined',
    createdAt: now,
  });
}

/** A second request with the same `id` resolves to the Circle that the first one created. */
export async function createCircle(services, { id: circleId, name, userId }) {
  const now = services.clock.getNow();
  await runInTransaction(services.database, async (client) => {
    const isNew = await insertCircle(client, { id: circleId, name, now, ...createInvitation(now) });
    if (isNew) await addMember(client, { circleId, userId, role: 'owner', now });
    else await requireMember(client, { circleId, userId });
  });
  await publishCirclesChange(services, [{ userId }]);
  return getCircle(services, { circleId, userId });
}

async function checkInviteCode(services, { inviteCode, userId }) {
  const { clock, database } = services;
  await enforceRateLimit(services, { limit: INVITE_CODE_LIMIT, subject: userId });
  return findJoinableCircle(database, { inviteCode, userId, now: clock.getNow() });
}

export async function previewInvitation(services, { inviteCode, userId }) {
  const { circle, members } = await checkInviteCode(services, { inviteCode, userId });
  const owner = members.find((member) => member.role === 'owner');
  return { circleName: circle.name, ownerName: owner.displayName, memberCount: members.length };
}

export async function joinCircle(services, { inviteCode, role, userId }) {
  const now = services.clock.getNow();
  const { circle } = await checkInviteCode(services, { inviteCode, userId });
  const { members, message } = await runInTransaction(services.database, async (client) => {
    // Check again under the lock, so that concurrent joins cannot exceed MAX_CIRCLE_MEMBER_COUNT.
    await lockCircle(client, circle.id);
    return {
      ...(await findJoinableCircle(client, { inviteCode, userId, now })),
      message: await addMember(client, { circleId: circle.id, userId, role, now }),
    };
  });
  await publishMessage(services, message);
  await publishCirclesChange(services, [...members, { userId }]);
  return getCircle(services, { circleId: circle.id, userId });
}
