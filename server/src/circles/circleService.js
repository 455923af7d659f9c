import { listCirclesOfUser } from './circleRepository.js';
import { listMembers } from './memberRepository.js';
import { listLastMessages } from './messageRepository.js';
import { findCircleUser } from './userRepository.js';

function describeCircle({ config, row, members, lastMessageRow }) {
  const { inviteCode, inviteExpiresAt, ...circle } = row;
  const { unreadCount, ...lastMessage } = lastMessageRow;
  const inviteUrl = new URL(`/invite/${inviteCode}`, config.PUBLIC_URL).href;
  return {
    ...circle,
    ...(circle.role === 'owner' && { inviteCode, inviteExpiresAt, inviteUrl }),
    ownerId: members.find((member) => member.role === 'owner').userId,
    members,
    lastMessage,
    unreadCount,
  };
}

/** Lists the user's Circles with their members. Only an owner receives the invitation. */
async function listCircles({ config, database }, userId) {
  const rows = await listCirclesOfUser(database, userId);
  const circleIds = rows.map((row) => row.id);
  const allMembers = await listMembers(database, { circleIds, viewerId: userId });
  const lastMessageRows = await listLastMessages(database, userId);

  return rows.flatMap((row) => {
    const members = allMembers.filter(({ circleId }) => circleId === row.id);
    const lastMessageRow = lastMessageRows.find(({ circleId }) => circleId === row.id);
    // A membership that ended between these queries has no last message.
    return lastMessageRow ? describeCircle({ config, row, members, lastMessageRow }) : [];
  });
}

export async function getCircle(services, { circleId, userId }) {
  const circles = await listCircles(services, userId);
  return circles.find((circle) => circle.id === circleId.toLowerCase()) ?? null;
}

export async function getCircleOverview(services, userId) {
  const { rulesAcceptedAt } = await findCircleUser(services.database, userId);
  return {
    circles: await listCircles(services, userId),
    hasAcceptedRules: rulesAcceptedAt !== null,
  };
}
