import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  BrandMark,
  Card,
  Column,
  LANDSCAPE_PALETTES,
  OverlayAppearance,
  Overline,
  SPACING,
  Text,
} from '../ui';

export function NotificationPreview({ kind }) {
  const { t } = useTranslation('reminders');
  return (
    <Column gap="sm" style={styles.container}>
      <Overline>{t('editor.preview')}</Overline>
      <Card color="surfaceSecondary" style={styles.notification}>
        <View style={styles.appIcon}>
          <OverlayAppearance>
            <BrandMark size={28} />
          </OverlayAppearance>
        </View>
        <Column isFlexible>
          <Text variant="bodyStrong">{t(`kinds.${kind}.notificationTitle`)}</Text>
          <Text variant="caption">{t(`kinds.${kind}.notificationBody`)}</Text>
        </Column>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { marginTop: SPACING.sm },
  notification: { flexDirection: 'row', alignItems: 'center', padding: 14 },
  appIcon: { padding: 6, borderRadius: 10, backgroundColor: LANDSCAPE_PALETTES.shore.sky[0] },
});
