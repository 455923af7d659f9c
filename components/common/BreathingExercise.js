import { getBreathPhase } from '@leeward/domain/breathing';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { LandscapeBackdrop, ScreenWithoutKeyboard, useAnnouncement } from '../ui';
import { BreathingCircle } from './BreathingCircle';
import { ExerciseHeading } from './ExerciseHeading';
import { TimerControls } from './TimerControls';
import { useCue } from './useCue';
import { useTimer } from './useTimer';

/** A full screen of paced breathing. The caller owns `timer`, which comes from domain/timer. */
export function BreathingExercise({
  header,
  pace,
  timer,
  nextLabel,
  onToggle,
  onExtend,
  onComplete,
}) {
  const { t } = useTranslation('panicFlow');
  const { width, height } = useWindowDimensions();
  const countdown = useTimer(timer, onComplete);
  const { durationSec, elapsedSec, isPaused, isPlaying } = countdown;
  const phase = getBreathPhase({ pace, durationSec, elapsedSec });
  const guidanceKey = isPaused ? 'paused' : phase.name;

  const playCue = useEffectEvent(useCue());
  useEffect(() => {
    if (isPlaying) playCue(phase.name === 'natural' ? 'step' : phase.name);
  }, [isPlaying, phase.name, phase.startSec]);
  useAnnouncement(t(`breathe.${guidanceKey}.title`));

  const footer = (
    <TimerControls
      countdown={countdown}
      status={t(pace.holdSec > 0 ? 'breathe.pace' : 'breathe.paceWithoutHold', pace)}
      nextLabel={nextLabel}
      onToggle={onToggle}
      onExtend={onExtend}
      onNext={onComplete}
    />
  );
  return (
    <LandscapeBackdrop horizonRatio={0.72} hasSun={false}>
      <ScreenWithoutKeyboard header={header} footer={footer}>
        <ExerciseHeading
          title={t(`breathe.${guidanceKey}.title`)}
          subtitle={t(`breathe.${guidanceKey}.hint`)}
          isCentered
        />
        <View style={styles.circle}>
          <BreathingCircle
            phase={phase}
            countdown={countdown}
            size={Math.min(width * 0.77, height * 0.38)}
          />
        </View>
      </ScreenWithoutKeyboard>
    </LandscapeBackdrop>
  );
}

const styles = StyleSheet.create({ circle: { alignItems: 'center', marginTop: -12 } });
