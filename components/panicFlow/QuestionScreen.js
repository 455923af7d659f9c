import { useTranslation } from 'react-i18next';
import { ExerciseHeading } from '../common/ExerciseHeading';
import { LandscapeBackdrop, Screen, useAnnouncement } from '../ui';
import { FlowHeader } from './FlowHeader';

/** The frame of an untimed step. */
export function QuestionScreen({ step, footer, children }) {
  const { t } = useTranslation('panicFlow');
  useAnnouncement(t(`${step}.title`));
  return (
    <LandscapeBackdrop horizonRatio={0.8} hasSun={false} isDimmed>
      <Screen header={<FlowHeader step={step} />} footer={footer}>
        <ExerciseHeading title={t(`${step}.title`)} subtitle={t(`${step}.subtitle`)} />
        {children}
      </Screen>
    </LandscapeBackdrop>
  );
}
