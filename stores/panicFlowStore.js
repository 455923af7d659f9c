import { canResumeFlow, reduceFlow, startFlow } from '@leeward/domain/panicFlow';
import { activeFlowSchema } from '@leeward/domain/records/activitySchemas';
import { createStore } from 'zustand';
import { selectPreferences } from './recordStore';

/** Runs the Panic Flow state machine, and saves the session after every event. */
export function createPanicFlowStore({
  services: { clock, random },
  device,
  recordStore,
  valueStore,
}) {
  function saveFlow(flow) {
    // The small activeFlow value is written without waiting for the history to load.
    valueStore.getState().setValue('activeFlow', flow.session.state === 'active' ? flow : null);
    recordStore.getState().saveRecord('flowSessions', flow.session);
  }

  function abandonExpiredFlow(flow) {
    saveFlow(reduceFlow(flow, { type: 'abandon', now: flow.updatedAt }));
  }

  return createStore((set, get) => ({
    flow: null,

    /** Resumes the flow that process death interrupted, or abandons it if it has expired. */
    restoreFlow() {
      const storedFlow = valueStore.getState().values.activeFlow;
      if (!storedFlow || !activeFlowSchema.safeParse(storedFlow).success) return;
      if (canResumeFlow(storedFlow, clock.getNow())) set({ flow: storedFlow });
      else abandonExpiredFlow(storedFlow);
    },

    /** Starts a flow from `source`, unless one that can be resumed is active. */
    openFlow(source) {
      const now = clock.getNow();
      const currentFlow = get().flow;
      if (currentFlow && canResumeFlow(currentFlow, now)) return;
      if (currentFlow?.session.state === 'active') abandonExpiredFlow(currentFlow);

      const { breathingDurationSec } = selectPreferences(recordStore.getState());
      const flow = startFlow({
        id: random.createUuid(),
        deviceId: device.deviceId,
        source,
        breathingDurationSec,
        now,
      });
      set({ flow });
      saveFlow(flow);
    },

    dispatchEvent(event) {
      if (!get().flow) return;
      const flow = reduceFlow(get().flow, { ...event, now: clock.getNow() });
      set({ flow });
      saveFlow(flow);
    },

    /** Ends the flow. One that is still active is saved as abandoned. */
    closeFlow() {
      if (get().flow?.session.state === 'active') get().dispatchEvent({ type: 'abandon' });
      set({ flow: null });
    },
  }));
}
