import { getCurrentStep } from '@leeward/domain/panicFlow';
import { useDeferredValue, useEffect, useLayoutEffect } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';

/** Opens a flow for the route, closes it when the route is removed, and returns it with its actions. */
export function usePanicFlow({ navigation, route }) {
  const { flow, openFlow, closeFlow, dispatchEvent, saveActiveSession } = useStore(
    useStores().panicFlowStore,
  );

  // Each link or tap passes new params, which starts a flow unless one is active.
  useLayoutEffect(() => {
    openFlow(route.params?.source === 'widget' ? 'widget' : 'app');
  }, [openFlow, route.params]);
  useLayoutEffect(() => navigation.addListener('beforeRemove', closeFlow), [navigation, closeFlow]);

  // The first save loads the record schemas, so the deferred value lets Breathe render before it.
  const renderedSessionId = useDeferredValue(flow?.session.id, null);
  useEffect(() => {
    if (renderedSessionId) saveActiveSession();
  }, [renderedSessionId, saveActiveSession]);

  const actions = {
    saveAnswers: (answers) => dispatchEvent({ type: 'answer', answers }),
    completeStep: () => dispatchEvent({ type: 'complete_step', step: getCurrentStep(flow) }),
    toggleTimer: () => dispatchEvent({ type: 'toggle_timer' }),
    extendTimer: () => dispatchEvent({ type: 'extend_timer' }),
    restartFlow: () => openFlow('app'),
  };
  return { flow, actions };
}
