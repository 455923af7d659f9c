import { canResumeFlow, reduceFlow, startFlow } from '@leeward/domain/panicFlow';
import { activeFlowSchema } from '@leeward/domain/records/activitySchemas';
import { createStore } from 'zustand';
import { selectPreferences } from './recordStore';

/**
 * Runs the Panic Flow state machine. Every event is saved in the small `activeFlow` value. The
 * history changes only when a flow starts and ends, so its size cannot slow the steps between.
 */
export function createPanicFlowStore({
  services: { clock, random },
  device,
  recordStore,
  valueStore,
}) {
  function saveFlow(flow) {
    const isActive = flow.session.state === 'active';
    valueStore.getState().setValue('activeFlow', isActive ? flow : null);
    if (!isActive) recordStore.getState().saveRecord('flowSessions', flow.session);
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

    /** Adds the session of the active flow to the history. */
    saveActiveSession() {
      const session = get().flow?.session;
      if (session?.state === 'active') recordStore.getState().saveRecord('flowSessions', session);
    },

    dispatchEvent(event) {
      if (!get().flow) return;
      const flow = reduceFlow(get().flow, { ...event, now: clock.getNow() });
      set({ flow });
      saveFlow(flow);
    },

    /** Ends the flow. One that is still active is saved as abandoned. */
    closeFlow() {
      const { flow } = get();
      if (flow && canResumeFlow(flow, clock.getNow())) get().dispatchEvent({ type: 'abandon' });
      else if (flow?.session.state === 'active') abandonExpiredFlow(flow);
      set({ flow: null });
    },
  }));
}
