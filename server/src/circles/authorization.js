import { HttpError } from '../http/errors.js';
import { findMember } from './memberRepository.js';

/** Resolves to the CircleMember. A non-member gets the same error as for an unknown Circle. */
export async function requireMember(database, { circleId, userId }) {
  const member = await findMember(database, { circleId, userId });
  if (!member) {
    throw new HttpError(404, 'circle_not_found', 'circleId names no Circle of this user');
  }
  return member;
}

export async function requireOwner(database, { circleId, userId }) {
  const { role } = await requireMember(database, { circleId, userId });
  if (role !== 'owner') {
    throw new HttpError(403, 'owner_only', `role must be "owner", received "${role}"`);
  }
}
