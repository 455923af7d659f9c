import { View } from 'react-native';
import { BrandMark, Column, Icon, Landscape, RADIUS, Row, SPACING, useStyles } from '../ui';
import { PreviewText, SkyGradient } from './previewParts';

const APP_ICON_SIZE = 44;
const WIDGET_SIZE = 2 * APP_ICON_SIZE + SPACING.md;

function PhoneFrame({ wallpaper, children }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.phone}>
      <View style={styles.display}>
        {wallpaper}
        <View style={styles.cameraCutout} />
        {children}
      </View>
    </View>
  );
}

function AppIconRow({ icons }) {
  const styles = useStyles(buildStyles);
  return (
    <Row gap="md">
      {icons.map((icon) => (
        <View key={icon} style={styles.appIcon}>
          <Icon name={icon} size={18} color="textSecondary" />
        </View>
      ))}
    </Row>
  );
}

export function HomeScreenPreview() {
  const styles = useStyles(buildStyles);
  return (
    <PhoneFrame wallpaper={<Landscape background="dawn" horizonRatio={0.62} hasSun={false} />}>
      <Row gap="md">
        <View style={styles.widget}>
          <SkyGradient />
          <View style={styles.widgetContent}>
            <BrandMark size={30} />
            <View>
              <PreviewText variant="heading" textKey="preview.action" />
              <PreviewText variant="caption" textKey="common:appName" />
            </View>
          </View>
        </View>
        <Column gap="md">
          <AppIconRow icons={['camera', 'calendar']} />
          <AppIconRow icons={['map', 'music']} />
        </Column>
      </Row>
      <AppIconRow icons={['mail', 'cloud', 'clock', 'image']} />
    </PhoneFrame>
  );
}

export function LockScreenPreview() {
  const styles = useStyles(buildStyles);
  return (
    <PhoneFrame wallpaper={<Landscape background="shore" horizonRatio={0.76} />}>
      <PreviewText variant="display" textKey="preview.time" style={styles.clock} />
      <Row gap="lg">
        <View style={[styles.appIcon, styles.circularWidget]}>
          <BrandMark size={28} />
        </View>
        <Row>
          <BrandMark size={32} />
          <View>
            <PreviewText variant="captionStrong" textKey="preview.action" />
            <PreviewText variant="caption" textKey="common:appName" />
          </View>
        </Row>
      </Row>
    </PhoneFrame>
  );
}

function SystemTile({ icon }) {
  const styles = useStyles(buildStyles);
  return (
    <Row style={styles.tile}>
      <Icon name={icon} size={18} color="textSecondary" />
      <View style={styles.tileLabelBar} />
    </Row>
  );
}

export function QuickSettingsPreview() {
  const styles = useStyles(buildStyles);
  return (
    <PhoneFrame wallpaper={<Landscape background="shore" hasSun={false} isDimmed />}>
      <Column gap="sm">
        <Row>
          <Row gap="xs" style={[styles.tile, styles.highlightedTile]}>
            <BrandMark size={24} />
            <PreviewText variant="captionStrong" textKey="preview.action" />
          </Row>
          <SystemTile icon="wifi" />
        </Row>
        <Row>
          <SystemTile icon="bluetooth" />
          <SystemTile icon="moon" />
        </Row>
        <Row>
          <SystemTile icon="battery" />
          <SystemTile icon="map-pin" />
        </Row>
      </Column>
    </PhoneFrame>
  );
}

const buildStyles = (colors) => ({
  // The phone is taller than its card, which crops the lower corners.
  phone: {
    width: 256,
    height: 290,
    marginTop: SPACING.xl,
    padding: 6,
    borderRadius: 42,
    backgroundColor: colors.background,
  },
  display: { flex: 1, alignItems: 'center', gap: SPACING.md, borderRadius: 36, overflow: 'hidden' },
  cameraCutout: {
    width: 60,
    height: 16,
    marginVertical: SPACING.sm,
    borderRadius: RADIUS.full,
    backgroundColor: colors.background,
  },
  appIcon: {
    width: APP_ICON_SIZE,
    height: APP_ICON_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: 12,
    backgroundColor: colors.surfaceSecondary,
  },
  widget: {
    width: WIDGET_SIZE,
    height: WIDGET_SIZE,
    borderRadius: RADIUS.control,
    borderWidth: 2,
    borderColor: colors.accent,
    overflow: 'hidden',
  },
  widgetContent: { flex: 1, justifyContent: 'space-between', padding: 9 },
  clock: { fontSize: 54, lineHeight: 54, marginBottom: -SPACING.md },
  circularWidget: { borderRadius: RADIUS.full },
  tile: {
    width: 104,
    height: 48,
    paddingHorizontal: SPACING.md,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surface,
  },
  highlightedTile: { paddingHorizontal: SPACING.sm, borderWidth: 2, borderColor: colors.accent },
  tileLabelBar: { flex: 1, height: 6, borderRadius: RADIUS.full, backgroundColor: colors.border },
});
