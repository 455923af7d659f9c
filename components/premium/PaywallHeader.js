import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  IconButton,
  LANDSCAPE_PALETTES,
  LandscapeCard,
  LightStatusBar,
  OverlayAppearance,
  Overline,
  PanicFlowButton,
  Row,
  SPACING,
  Text,
  useGoBack,
  useIsTallWindow,
} from '../ui';

const LANDSCAPE = { background: 'dawn', horizonRatio: 0.82 };
const [SKY_COLOR] = LANDSCAPE_PALETTES.dawn.sky;

/** The fixed top of the paywall. Its colour continues into the sky of PaywallTitle. */
export function PaywallHeader() {
  const { t } = useTranslation('premium');
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <OverlayAppearance>
      <LightStatusBar />
      <Row style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}>
        <Column isFlexible>
          <Overline>{t('name')}</Overline>
        </Column>
        <PanicFlowButton />
        <IconButton icon="x" label={t('common:close')} onPress={goBack} />
      </Row>
    </OverlayAppearance>
  );
}

/** The landscape below PaywallHeader. It scrolls, so that enlarged text leaves room for the plans. */
export function PaywallTitle({ title }) {
  const isTall = useIsTallWindow();
  return (
    <View style={styles.titleFrame}>
      <View style={styles.overscrollFill} />
      <LandscapeCard
        landscape={LANDSCAPE}
        style={[styles.landscape, isTall && styles.tallLandscape]}
      >
        <Text variant={isTall ? 'title' : 'heading'} role="heading">
          {title}
        </Text>
      </LandscapeCard>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    paddingHorizontal: SPACING.screen,
    paddingBottom: SPACING.sm,
    backgroundColor: SKY_COLOR,
  },
  titleFrame: { marginHorizontal: -SPACING.screen, marginBottom: SPACING.xs },
  // Covers the gap that the iOS scroll bounce opens below the header.
  overscrollFill: {
    position: 'absolute',
    bottom: '100%',
    width: '100%',
    height: 600,
    backgroundColor: SKY_COLOR,
  },
  landscape: {
    paddingTop: 0,
    paddingLeft: SPACING.screen,
    paddingBottom: 48,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  tallLandscape: { paddingRight: 96, paddingBottom: 76 },
});
