import { runInTransaction } from '../database.js';
import { HttpError } from '../http/errors.js';
import { publishCirclesChange } from './events.js';
import { invalidateUserHistories } from './memberRepository.js';
import { deleteBlock, hasSharedCircle, insertBlock } from './userRepository.js';

/** Hides or shows the messages and cards of `memberId` for `userId`, in every Circle. */
export async function setMemberBlock(services, { userId, memberId, isBlocked }) {
  const { clock, database } = services;
  if (!(await hasSharedCircle(database, { userId, otherUserId: memberId }))) {
    throw new HttpError(404, 'member_not_found', 'memberId shares no Circle with this user');
  }
  const block = { blockerId: userId, blockedId: memberId };
  await runInTransaction(database, async (client) => {
    if (isBlocked) await insertBlock(client, { ...block, now: clock.getNow() });
    else await deleteBlock(client, block);
    await invalidateUserHistories(client, userId);
  });
  await publishCirclesChange(services, [{ userId }]);
}
