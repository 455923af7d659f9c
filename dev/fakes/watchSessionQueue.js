const SESSION_DURATION_MS = 60_000;

export function createFakeWatchSessionQueue({ clock, random }) {
  const payloads = new Map();
  const listeners = new Set();

  function deliverPayload(payload) {
    payloads.set(random.createUuid(), payload);
    for (const listener of listeners) listener();
  }

  return {
    getPendingSessions: async () =>
      [...payloads].map(([deliveryId, payload]) => ({ deliveryId, payload })),

    async acknowledgeSessions(deliveryIds) {
      for (const deliveryId of deliveryIds) payloads.delete(deliveryId);
    },

    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    deliverPayload,

    /** Delivers a breathing session that has just ended, with `overrides`, and returns it. */
    deliverSession(overrides) {
      const now = new Date(clock.getNow());
      const watchSession = {
        id: random.createUuid(),
        exercise: 'breathing',
        startedAtMs: now.getTime() - SESSION_DURATION_MS,
        endedAtMs: now.getTime(),
        utcOffsetMinutes: -now.getTimezoneOffset(),
        isCompleted: true,
        ...overrides,
      };
      deliverPayload(JSON.stringify(watchSession));
      return watchSession;
    },
  };
}
