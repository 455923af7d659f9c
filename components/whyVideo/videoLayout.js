import { StyleSheet, View } from 'react-native';
import { formatDuration } from '../common/TimerControls';
import {
  Column,
  LightStatusBar,
  OverlayAppearance,
  ProgressBar,
  RADIUS,
  Row,
  Screen,
  SPACING,
  StackHeader,
  Text,
  useAppearance,
} from '../ui';

function Backdrop({ children }) {
  const { colors } = useAppearance();
  return (
    <Column isFlexible style={{ backgroundColor: colors.background }}>
      <LightStatusBar />
      {children}
    </Column>
  );
}

/** The dark frame of every screen that shows the camera or a video. */
export function VideoScreen({ title, subtitle, footer, children }) {
  return (
    <OverlayAppearance>
      <Backdrop>
        <Screen
          header={<StackHeader title={title} subtitle={subtitle} />}
          footer={footer}
          contentStyle={styles.content}
        >
          {children}
        </Screen>
      </Backdrop>
    </OverlayAppearance>
  );
}

export function VideoFrame({ children }) {
  const { colors } = useAppearance();
  return <View style={[styles.frame, { backgroundColor: colors.surface }]}>{children}</View>;
}

export function VideoProgress({ label, positionSec, durationSec }) {
  return (
    <Row gap="md">
      <Text variant="captionStrong" style={styles.time}>
        {formatDuration(Math.floor(positionSec))}
      </Text>
      <Column isFlexible>
        <ProgressBar label={label} ratio={positionSec / durationSec} color="accent" />
      </Column>
      <Text variant="caption" color="textSecondary" style={styles.time}>
        {formatDuration(durationSec)}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({
  content: { paddingBottom: SPACING.sm },
  frame: {
    flexGrow: 1,
    minHeight: 180,
    borderRadius: RADIUS.illustratedCard,
    overflow: 'hidden',
  },
  time: { fontVariant: ['tabular-nums'] },
});
