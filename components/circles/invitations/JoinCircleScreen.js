import { formatInviteCode, parseInviteCode } from '@leeward/domain/inviteCode';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../../stores/account/useAccount';
import { ScreenIntroduction } from '../../common/ScreenIntroduction';
import { Button, ListRow, ListSection, Screen, StackHeader } from '../../ui';
import { CIRCLE_DRAWINGS } from '../drawings';
import { CodeCard } from './CodeCard';
import { JoinForm } from './JoinForm';

const FACT_ICONS = { chat: 'message-circle', free: 'gift', privacy: 'eye-off' };

function GuestInvitation({ inviteCode }) {
  const { t } = useTranslation('circles', { keyPrefix: 'guest' });
  const navigation = useNavigation();
  return (
    <Screen
      header={<StackHeader title={inviteCode && t('invitedTitle')} />}
      footer={<Button label={t('signIn')} onPress={() => navigation.navigate('SignIn')} />}
    >
      {inviteCode ? (
        <CodeCard inviteCode={inviteCode} overline={t('overline')} caption={t('caption')} />
      ) : (
        <ScreenIntroduction
          drawing={CIRCLE_DRAWINGS.envelope}
          title={t('title')}
          message={t('message')}
        />
      )}
      <ListSection>
        {Object.entries(FACT_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`${name}.title`)}
            subtitle={t(`${name}.description`)}
          />
        ))}
      </ListSection>
    </Screen>
  );
}

/** Sign-in returns to this route with its params, so the invitation survives it. */
export function JoinCircleScreen({ route }) {
  const { isSignedIn } = useAccount();
  const linkText = route.params?.inviteCode ?? '';
  const inviteCode = parseInviteCode(linkText);

  if (!isSignedIn) return <GuestInvitation inviteCode={inviteCode} />;
  return (
    <JoinForm key={linkText} initialText={inviteCode ? formatInviteCode(inviteCode) : linkText} />
  );
}
