import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from './Button';
import { Column, Row } from './layout';
import { Text } from './Text';
import { SPACING } from './theme';
import { useGoBack } from './useGoBack';
import { useOpenPanicFlow } from './useOpenPanicFlow';

function HeaderTitle({ variant, title, subtitle }) {
  return (
    <>
      <Text variant={variant} role="heading" numberOfLines={2}>
        {title}
      </Text>
      {subtitle && (
        <Text variant="caption" color="textSecondary">
          {subtitle}
        </Text>
      )}
    </>
  );
}

export function PanicFlowButton() {
  const { t } = useTranslation();
  const openPanicFlow = useOpenPanicFlow();
  return <IconButton icon="wind" label={t('startPanicFlow')} onPress={openPanicFlow} />;
}

/** Back, a title (or `children` in its place), optional `actions`, and the Panic Flow button. */
export function StackHeader({ title, subtitle, actions, onBack, children }) {
  const { t } = useTranslation();
  const goBack = useGoBack();
  return (
    <Row style={styles.stackHeader}>
      <IconButton icon="chevron-left" label={t('back')} onPress={onBack ?? goBack} />
      <Column isFlexible style={styles.stackTitle}>
        {title ? <HeaderTitle variant="heading" title={title} subtitle={subtitle} /> : children}
      </Column>
      {actions}
      <PanicFlowButton />
    </Row>
  );
}

export function TabHeader({ title, subtitle, actions }) {
  return (
    <Row style={styles.tabHeader}>
      <Column isFlexible>
        <HeaderTitle variant="title" title={title} subtitle={subtitle} />
      </Column>
      {actions}
    </Row>
  );
}

const styles = StyleSheet.create({
  stackHeader: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.sm },
  stackTitle: { paddingHorizontal: SPACING.xs },
  tabHeader: { minHeight: 60, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
