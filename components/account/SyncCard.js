import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { useSyncStatus } from '../../stores/account/useSyncStatus';
import { useSyncStatusText } from '../common/useSyncStatusText';
import { Button, Card, Column, IconTile, LiveText, Row, Text } from '../ui';

const STATUS_ICONS = {
  synced: { name: 'check', color: 'success' },
  syncing: { name: 'refresh-cw' },
  offline: { name: 'wifi-off' },
  failed: { name: 'cloud-off', color: 'accentText' },
  rejected: { name: 'alert-circle', color: 'accentText' },
  expired: { name: 'key', color: 'accentText' },
};

export function SyncCard() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const { api } = useStores();
  const { status } = useSyncStatus();
  const statusText = useSyncStatusText();

  return (
    <Card>
      <Row gap="md">
        <IconTile {...STATUS_ICONS[status]} />
        <Column isFlexible role="status">
          <LiveText variant="bodyStrong">{statusText}</LiveText>
          <Text variant="caption" color="textSecondary">
            {t(`syncDetail.${status}`)}
          </Text>
        </Column>
      </Row>
      {status === 'expired' && (
        <Button
          label={t('common:signIn')}
          isCompact
          onPress={() => navigation.navigate('SignIn')}
        />
      )}
      {!['expired', 'offline'].includes(status) && (
        <Button
          label={t('account.syncNow')}
          variant="secondary"
          isCompact
          isLoading={status === 'syncing'}
          onPress={api.syncNow}
        />
      )}
    </Card>
  );
}
