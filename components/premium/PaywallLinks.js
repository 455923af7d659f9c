import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MIN_TARGET_SIZE, Row, SPACING, Text, Touchable } from '../ui';
import { useRestoreHandler } from './useRestoreHandler';

function TextButton({ label, ...props }) {
  return (
    <Touchable label={label} style={styles.button} {...props}>
      <Text variant="captionStrong" color="textSecondary">
        {label}
      </Text>
    </Touchable>
  );
}

export function PaywallLinks({ checkout }) {
  const { t } = useTranslation('premium');
  const navigation = useNavigation();
  const handleRestore = useRestoreHandler(checkout);
  return (
    <Row justify="center" isWrapping style={styles.row}>
      <TextButton label={t('restore')} isDisabled={checkout.isPending} onPress={handleRestore} />
      <TextButton
        label={t('paywall.terms')}
        onPress={() => navigation.navigate('Legal', { document: 'terms' })}
      />
      <TextButton
        label={t('paywall.privacy')}
        onPress={() => navigation.navigate('Legal', { document: 'privacy' })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  button: { minHeight: MIN_TARGET_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.sm },
});
