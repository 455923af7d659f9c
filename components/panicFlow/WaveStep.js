import { canCompleteStep } from '@leeward/domain/panicFlow';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { usePreferences, useProfile } from '../../stores/recordHooks';
import { useWhyVideo } from '../../stores/whyVideo/useWhyVideo';
import { ExerciseHeading } from '../common/ExerciseHeading';
import { TimerControls } from '../common/TimerControls';
import { useTimer } from '../common/useTimer';
import {
  Button,
  Column,
  Divider,
  IntensitySlider,
  LANDSCAPE_PALETTES,
  LandscapeBackdrop,
  ScreenWithoutKeyboard,
  SPACING,
  useAnnouncement,
  useAppearance,
} from '../ui';
import { FlowHeader } from './FlowHeader';
import { WaveAnimation } from './WaveAnimation';

const GUIDANCE_INTERVAL_SEC = 15;

function useWaveGuidance({ elapsedSec, hasEnded }) {
  const { t } = useTranslation('panicFlow');
  const { focus } = useProfile();
  const { coachingStyle } = usePreferences();
  if (hasEnded) return t('wave.ended');
  const lines = t(`wave.guidance.${focus}.${coachingStyle}`, { returnObjects: true });
  return lines[Math.floor(elapsedSec / GUIDANCE_INTERVAL_SEC) % lines.length];
}

export function WaveStep({ flow, actions }) {
  const { t } = useTranslation('panicFlow');
  const navigation = useNavigation();
  const { layers } = LANDSCAPE_PALETTES[useAppearance().background];
  const whyVideo = useWhyVideo();
  const [hasPressedNext, setHasPressedNext] = useState(false);
  const countdown = useTimer(flow.timer, actions.completeStep);
  const guidance = useWaveGuidance(countdown);
  const ratingHint = hasPressedNext && !canCompleteStep(flow) ? t('wave.ratingNeeded') : null;
  useAnnouncement(t('wave.title'));
  useAnnouncement(ratingHint ?? guidance);

  function handleNext() {
    setHasPressedNext(true);
    actions.completeStep();
  }

  // The rating is required, so the slider stays in view at any window and text size.
  const footer = (
    <Column gap="sm" style={[styles.controls, { backgroundColor: layers[3] }]}>
      <IntensitySlider
        label={t('wave.question')}
        hint={ratingHint}
        minLabel={t('intensity.min')}
        maxLabel={t('intensity.max')}
        value={flow.session.intensityStart}
        onChange={(intensityStart) => actions.saveAnswers({ intensityStart })}
      />
      <Divider />
      <TimerControls
        countdown={countdown}
        hasSound={false}
        onToggle={actions.toggleTimer}
        onExtend={actions.extendTimer}
        onNext={handleNext}
      />
    </Column>
  );
  return (
    <LandscapeBackdrop horizonRatio={0.51} hasSun={false}>
      <ScreenWithoutKeyboard
        header={<FlowHeader step="wave" />}
        footer={footer}
        contentStyle={styles.content}
      >
        <View style={styles.heading}>
          <ExerciseHeading title={t('wave.title')} subtitle={guidance} isCentered />
        </View>
        <WaveAnimation countdown={countdown} layerColors={layers} />
        {whyVideo && (
          <Button
            label={t('next.why.title')}
            icon="play"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('WhyPlayer')}
            style={[styles.whyButton, { backgroundColor: layers[3] }]}
          />
        )}
      </ScreenWithoutKeyboard>
    </LandscapeBackdrop>
  );
}

const styles = StyleSheet.create({
  content: { gap: 0, paddingHorizontal: 0, paddingBottom: 0 },
  heading: { paddingHorizontal: SPACING.screen },
  whyButton: { position: 'absolute', bottom: SPACING.md, alignSelf: 'center' },
  // The negative margins cover the footer's padding, so that the background joins the wave.
  controls: {
    marginTop: -SPACING.sm - 1,
    marginHorizontal: -SPACING.screen,
    paddingHorizontal: SPACING.screen,
  },
});
