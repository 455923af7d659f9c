import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/account/useAccount';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import { AiConsentForm } from '../common/AiConsentForm';
import { SignInPrompt } from '../common/SignInPrompt';
import { DRAWINGS, Screen, TabHeader, Text } from '../ui';
import { Companion } from './Companion';

export function AiChatScreen({ route }) {
  const { t } = useTranslation('aiChat');
  const { isSignedIn } = useAccount();
  const { aiConsent } = usePreferences();
  const { updatePreferences } = useRecordActions();

  if (isSignedIn && aiConsent) return <Companion flowSessionId={route.params?.flowSessionId} />;

  return (
    <Screen header={<TabHeader title={t('title')} subtitle={t('disclosure')} />}>
      {isSignedIn ? (
        <>
          <Text variant="heading" role="heading">
            {t('consentTitle')}
          </Text>
          <AiConsentForm onAccept={() => updatePreferences({ aiConsent: true })} />
        </>
      ) : (
        <SignInPrompt
          drawing={DRAWINGS.speech}
          title={t('signIn.title')}
          message={t('signIn.message')}
        />
      )}
    </Screen>
  );
}
