import { usePreferences } from '../../stores/recordHooks';
import { BreathingExercise } from '../common/BreathingExercise';
import { FlowHeader } from './FlowHeader';

export function BreathingStep({ flow, actions }) {
  const { breathingPace } = usePreferences();
  return (
    <BreathingExercise
      header={<FlowHeader step="breathe" />}
      pace={breathingPace}
      timer={flow.timer}
      onToggle={actions.toggleTimer}
      onExtend={actions.extendTimer}
      onComplete={actions.completeStep}
    />
  );
}
