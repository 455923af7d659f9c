import { getCurrentStep } from '@leeward/domain/panicFlow';
import { useWakeLock } from '../common/useWakeLock';
import { LandscapeBackdrop } from '../ui';
import { BreathingStep } from './BreathingStep';
import { DoubleTapGuard } from './DoubleTapGuard';
import { NextMenu } from './NextMenu';
import { OutcomeStep } from './OutcomeStep';
import { ResetStep } from './ResetStep';
import { TriggerStep } from './TriggerStep';
import { usePanicFlow } from './usePanicFlow';
import { WaveStep } from './WaveStep';

function CurrentStep({ flow, actions }) {
  if (flow.session.state === 'completed') {
    return <NextMenu session={flow.session} onRestart={actions.restartFlow} />;
  }
  switch (getCurrentStep(flow)) {
    case 'breathe':
      return <BreathingStep flow={flow} actions={actions} />;
    case 'wave':
      return <WaveStep flow={flow} actions={actions} />;
    case 'triggers':
      return <TriggerStep flow={flow} actions={actions} />;
    case 'reset':
      return <ResetStep flow={flow} actions={actions} />;
    default:
      return <OutcomeStep flow={flow} actions={actions} />;
  }
}

export function PanicFlowScreen({ navigation, route }) {
  const { flow, actions } = usePanicFlow({ navigation, route });
  useWakeLock();
  if (!flow) return <LandscapeBackdrop hasSun={false} />;

  // Successive steps have their buttons in the same position, so a double tap would skip a step.
  const step = getCurrentStep(flow);
  return (
    <>
      <CurrentStep flow={flow} actions={actions} />
      {step !== 'breathe' && <DoubleTapGuard key={`${step}/${flow.session.state}`} />}
    </>
  );
}
