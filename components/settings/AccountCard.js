import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../stores/account/useAccount';
import { useProfile } from '../../stores/recordHooks';
import { useSyncStatusText } from '../common/useSyncStatusText';
import { Avatar, Card, Column, Row, Text } from '../ui';
import { usePlanName } from './profileSummaries';

export function AccountCard() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { displayName } = useProfile();
  const { isSignedIn } = useAccount();
  const syncStatusText = useSyncStatusText();
  const planName = usePlanName();
  const name = displayName ?? t(isSignedIn ? 'profile.account' : 'profile.guest');
  const detail = isSignedIn ? planName : t('common:signIn');

  return (
    <Card
      label={`${name}, ${syncStatusText}, ${detail}`}
      onPress={() => navigation.navigate(isSignedIn ? 'Account' : 'SignIn')}
    >
      <Row gap="md">
        <Avatar name={displayName} size={52} />
        <Column isFlexible>
          <Row justify="space-between" isWrapping style={styles.heading}>
            <Text variant="heading">{name}</Text>
            <Text variant="captionStrong" color="accentText">
              {detail}
            </Text>
          </Row>
          <Text variant="caption" color="textSecondary">
            {syncStatusText}
          </Text>
        </Column>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ heading: { rowGap: 0 } });
