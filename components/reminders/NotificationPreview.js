import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card, Column, Icon, Overline, SPACING, Text, useStyles } from '../ui';

export function NotificationPreview({ kind }) {
  const { t } = useTranslation('reminders');
  const styles = useStyles(buildStyles);
  return (
    <Column gap="sm" style={styles.container}>
      <Overline>{t('editor.preview')}</Overline>
      <Card color="surfaceSecondary" style={styles.notification}>
        <View style={styles.appIcon}>
          <Icon name="wind" color="onPrimary" />
        </View>
        <Column isFlexible>
          <Text variant="bodyStrong">{t(`kinds.${kind}.notificationTitle`)}</Text>
          <Text variant="caption">{t(`kinds.${kind}.notificationBody`)}</Text>
        </Column>
      </Card>
    </Column>
  );
}

const buildStyles = (colors) => ({
  container: { marginTop: SPACING.sm },
  notification: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  appIcon: { padding: 10, borderRadius: 10, backgroundColor: colors.primary },
});
