import { formatInviteCode, parseInviteCode } from '@leeward/domain/inviteCode';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { INVITE_CODE_VALUE_NAME } from '../../../stores/account/pendingSignIn';
import { useAccount } from '../../../stores/account/useAccount';
import { useLocalValue } from '../../../stores/valueHooks';
import { ScreenIntroduction } from '../../common/ScreenIntroduction';
import { Button, ListRow, ListSection, Screen, StackHeader } from '../../ui';
import { CIRCLE_DRAWINGS } from '../drawings';
import { CodeCard } from './CodeCard';
import { JoinForm } from './JoinForm';

const FACT_ICONS = { chat: 'message-circle', free: 'gift', privacy: 'eye-off' };

function GuestInvitation({ inviteCode, onSignIn }) {
  const { t } = useTranslation('circles', { keyPrefix: 'guest' });
  return (
    <Screen
      header={<StackHeader title={inviteCode && t('invitedTitle')} />}
      footer={<Button label={t('signIn')} onPress={onSignIn} />}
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
export function JoinCircleScreen({ navigation, route }) {
  const { isSignedIn } = useAccount();
  const [, setPendingInviteCode] = useLocalValue(INVITE_CODE_VALUE_NAME);
  const linkText = route.params?.inviteCode ?? '';
  const inviteCode = parseInviteCode(linkText);

  useEffect(
    () => navigation.addListener('beforeRemove', () => setPendingInviteCode(null)),
    [navigation, setPendingInviteCode],
  );

  function openSignIn() {
    setPendingInviteCode(inviteCode);
    navigation.navigate('SignIn');
  }

  if (!isSignedIn) return <GuestInvitation inviteCode={inviteCode} onSignIn={openSignIn} />;
  return (
    <JoinForm key={linkText} initialText={inviteCode ? formatInviteCode(inviteCode) : linkText} />
  );
}
