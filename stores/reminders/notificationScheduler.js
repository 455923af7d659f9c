import { i18n } from '../../content/i18n';

// The stores of successive accounts share a gateway, and their updates must not interleave.
const lastUpdateByGateway = new WeakMap();

/** The text depends on `kind` alone, because a reminder's label may name a behaviour or a symptom. */
function buildNotification({ reminderId, kind, notifyAt }) {
  return {
    id: `${reminderId}/${kind}/${notifyAt}`,
    title: i18n.t(`reminders:kinds.${kind}.notificationTitle`),
    body: i18n.t(`reminders:kinds.${kind}.notificationBody`),
    data: { reminderId, kind },
    notifyAt,
  };
}

async function replaceNotifications(pushGateway, occurrences) {
  const notifications = occurrences.map(buildNotification);
  const expectedIds = new Set(notifications.map(({ id }) => id));
  const scheduledIds = new Set(await pushGateway.listScheduledIds());

  // Cancelling first keeps the total within the platform's limit.
  await Promise.all(
    [...scheduledIds].filter((id) => !expectedIds.has(id)).map((id) => pushGateway.cancel(id)),
  );
  await Promise.all(
    notifications
      .filter(({ id }) => !scheduledIds.has(id))
      .map((notification) => pushGateway.schedule(notification)),
  );
}

/**
 * Makes the scheduled notifications match the result of `loadOccurrences()`, which is called once
 * earlier updates have finished. Resolves to whether every gateway call succeeded.
 */
export function enqueueScheduleUpdate(pushGateway, loadOccurrences) {
  const previousUpdate = lastUpdateByGateway.get(pushGateway);

  async function runUpdate() {
    await previousUpdate;
    try {
      await replaceNotifications(pushGateway, await loadOccurrences());
      return true;
    } catch {
      return false;
    }
  }

  const update = runUpdate();
  lastUpdateByGateway.set(pushGateway, update);
  return update;
}
