import { SECOND_MS } from '@leeward/domain/localDate';
import { startTimer } from '@leeward/domain/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useTimer } from '../common/useTimer';
import { RADIUS, Row, SPACING, Text, useAnnouncement, useStyles } from '../ui';

const COUNTDOWN_DURATION_MS = 3 * SECOND_MS;

export function StartCountdown({ onEnd }) {
  const styles = useStyles(buildStyles);
  const { clock } = useServices();
  const [timer] = useState(() =>
    startTimer({ durationMs: COUNTDOWN_DURATION_MS, now: clock.getNow() }),
  );
  const countText = String(Math.max(useTimer(timer, onEnd).remainingSec, 1));
  useAnnouncement(countText);
  return (
    <View style={styles.countdown}>
      <Text variant="display" style={styles.count}>
        {countText}
      </Text>
    </View>
  );
}

export function RecordingBadge() {
  const { t } = useTranslation('whyVideo');
  const styles = useStyles(buildStyles);
  return (
    <Row style={styles.badge}>
      <View style={styles.dot} />
      <Text variant="captionStrong">{t('recorder.recording')}</Text>
    </Row>
  );
}

const buildStyles = (colors) => ({
  countdown: {
    position: 'absolute',
    bottom: SPACING.lg,
    alignSelf: 'center',
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    borderWidth: 3,
    borderColor: colors.accent,
    backgroundColor: colors.background,
  },
  count: { fontSize: 44, lineHeight: 50, paddingTop: SPACING.md },
  badge: {
    position: 'absolute',
    top: SPACING.md,
    left: SPACING.md,
    paddingHorizontal: SPACING.md,
    paddingVertical: 6,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
  dot: { width: 10, height: 10, borderRadius: RADIUS.full, backgroundColor: colors.danger },
});
