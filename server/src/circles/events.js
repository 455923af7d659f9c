/** Payload `{ circleId, sequenceNumber }` of a stored message. */
export const CIRCLE_MESSAGE_TOPIC = 'circle_message';
/** Payload `{ userIds }` of the users whose Circles, memberships or visible history changed. */
export const CIRCLES_CHANGED_TOPIC = 'circles_changed';

export function publishMessage({ eventBus }, { circleId, sequenceNumber }) {
  return eventBus.publish(CIRCLE_MESSAGE_TOPIC, { circleId, sequenceNumber });
}

/** `members` is a list of `{ userId }`. */
export function publishCirclesChange({ eventBus }, members) {
  const userIds = members.map((member) => member.userId);
  return eventBus.publish(CIRCLES_CHANGED_TOPIC, { userIds });
}
