import { SECOND_MS } from '@leeward/domain/localDate';
import { startTimer, toggleTimer } from '@leeward/domain/timer';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import {
  Column,
  LandscapeBackdrop,
  LineIllustration,
  Overline,
  RADIUS,
  ScreenWithoutKeyboard,
  Text,
  useAnnouncement,
} from '../ui';
import { CountdownRing } from './CountdownRing';
import { ExerciseHeading } from './ExerciseHeading';
import { TimerControls } from './TimerControls';
import { useCue } from './useCue';
import { useTimer } from './useTimer';

function startStep(exercise, stepIndex, now) {
  const durationMs = exercise.steps[stepIndex].durationSec * SECOND_MS;
  return { stepIndex, timer: startTimer({ durationMs, now }) };
}

/**
 * A full screen that leads through timed steps. `exercise` is `{ title, note?, steps }`, and each
 * step is `{ title, text, durationSec, drawing }`.
 */
export function GuidedExercise({ header, exercise, onComplete }) {
  const { t } = useTranslation();
  const { clock } = useServices();
  const { width, height } = useWindowDimensions();
  const [{ stepIndex, timer }, setProgress] = useState(() =>
    startStep(exercise, 0, clock.getNow()),
  );
  const step = exercise.steps[stepIndex];
  const ringSize = Math.min(width * 0.64, height * 0.28);

  function completeStep() {
    if (stepIndex === exercise.steps.length - 1) onComplete();
    else setProgress(startStep(exercise, stepIndex + 1, clock.getNow()));
  }
  const countdown = useTimer(timer, completeStep);

  const playCue = useEffectEvent(useCue());
  useEffect(() => {
    playCue('step');
  }, [stepIndex]);
  useAnnouncement(`${step.title}. ${step.text}`);

  const footer = (
    <TimerControls
      countdown={countdown}
      status={t('stepProgress', { number: stepIndex + 1, total: exercise.steps.length })}
      onToggle={() => setProgress({ stepIndex, timer: toggleTimer(timer, clock.getNow()) })}
      onNext={completeStep}
    />
  );
  return (
    <LandscapeBackdrop horizonRatio={0.8} hasSun={false} isDimmed>
      <ScreenWithoutKeyboard header={header} footer={footer}>
        <ExerciseHeading title={step.title} subtitle={step.text} isCentered />
        <Column gap="lg" style={styles.illustration}>
          <CountdownRing countdown={countdown} size={ringSize}>
            <LineIllustration
              drawing={step.drawing}
              size={ringSize - 28}
              style={styles.roundTile}
            />
          </CountdownRing>
          <Column gap="xs">
            <Overline isCentered>{exercise.title}</Overline>
            {exercise.note && (
              <Text variant="caption" color="textSecondary" isCentered>
                {exercise.note}
              </Text>
            )}
          </Column>
        </Column>
      </ScreenWithoutKeyboard>
    </LandscapeBackdrop>
  );
}

const styles = StyleSheet.create({
  illustration: { flexGrow: 0.6, alignItems: 'center', justifyContent: 'center' },
  roundTile: { borderRadius: RADIUS.full },
});
