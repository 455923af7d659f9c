export const MAX_CIRCLE_MEMBER_COUNT = 12;
export const MAX_CIRCLE_COUNT = 20;
export const MAX_CIRCLE_MESSAGE_LENGTH = 2000;
export const MAX_UNREAD_COUNT = 99;
export const MESSAGE_PAGE_SIZE = 50;

/** Returns whether `profile` has completed onboarding as a member, and not as a supporter. */
export function hasOwnJourney(profile) {
  return profile.role === 'member' && profile.onboardingCompletedAt !== null;
}

/** Returns the profile changes that let someone with no onboarding of their own skip it. */
export function getSupporterProfileChanges({ profile, now }) {
  if (profile.onboardingCompletedAt) return null;
  return { role: 'supporter', disclaimerAcceptedAt: now, onboardingCompletedAt: now };
}

/** Returns `circle` with the last message and unread count that follow from a new `message`. */
export function applyMessageToCircle({ circle, message, userId }) {
  if (message.sequenceNumber <= circle.lastMessage.sequenceNumber) return circle;
  const isUnread = message.authorId !== userId;
  return { ...circle, lastMessage: message, unreadCount: circle.unreadCount + Number(isUnread) };
}
