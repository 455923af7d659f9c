import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  Column,
  IconButton,
  LandscapeCard,
  LightStatusBar,
  Overline,
  PanicFlowButton,
  Row,
  SPACING,
  Text,
  useGoBack,
} from '../ui';

const LANDSCAPE = { background: 'dawn', horizonRatio: 0.85 };

export function PaywallHeader({ title }) {
  const { t } = useTranslation('premium');
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  return (
    <LandscapeCard
      landscape={LANDSCAPE}
      style={[styles.header, { paddingTop: insets.top + SPACING.sm }]}
    >
      <LightStatusBar />
      <Row>
        <Column isFlexible>
          <Overline>{t('name')}</Overline>
        </Column>
        <PanicFlowButton />
        <IconButton icon="x" label={t('common:close')} onPress={goBack} />
      </Row>
      {title && (
        <Text variant="title" role="heading" style={styles.title}>
          {title}
        </Text>
      )}
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: 0,
    paddingHorizontal: SPACING.screen,
    paddingBottom: 36,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  title: { maxWidth: 230, marginBottom: 36 },
});
