import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { findPendingEmail } from '../../stores/account/pendingSignIn';
import { useAccount } from '../../stores/account/useAccount';
import { useToast } from '../../stores/deviceHooks';
import { useProfile } from '../../stores/recordHooks';
import { DRAWINGS, EmptyState, Screen, StackHeader } from '../ui';
import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';

/** Leaves the stack once it has focus, which it lacks while Panic Flow is open above it. */
function CompletedStep({ navigation }) {
  const { t } = useTranslation('account');
  const { accountStore } = useStores();
  const { email } = useAccount();
  const { onboardingCompletedAt } = useProfile();
  const isFocused = useIsFocused();
  const showToast = useToast();

  const leaveScreen = useEffectEvent(() => {
    if (accountStore.getState().isGuestWhyKept) showToast(t('signIn.guestWhyKept'));

    const previousRouteName = navigation.getState().routes.at(-2)?.name ?? 'Welcome';
    if (previousRouteName !== 'Welcome') navigation.goBack();
    else if (onboardingCompletedAt) navigation.reset({ routes: [{ name: 'Tabs' }] });
    else navigation.replace('Onboarding');
  });
  useEffect(() => {
    if (isFocused) leaveScreen();
  }, [isFocused]);

  return (
    <Screen header={<StackHeader />}>
      <EmptyState drawing={DRAWINGS.sunrise} title={t('signIn.completed')} message={email} />
    </Screen>
  );
}

export function SignInScreen({ navigation, route }) {
  const stores = useStores();
  const account = useAccount();
  const pendingEmail = findPendingEmail(stores);
  const [email, setEmail] = useState(pendingEmail ?? account.email ?? '');
  const [isCodeSent, setIsCodeSent] = useState(pendingEmail !== null);

  function handleCodeSent(sentEmail) {
    setEmail(sentEmail);
    setIsCodeSent(true);
  }

  function returnToEmailStep() {
    stores.accountStore.getState().clearCodeRequest();
    setIsCodeSent(false);
  }

  // Signing in mounts this screen anew, so its completion is kept in the route.
  if (route.params?.isCompleted) return <CompletedStep navigation={navigation} />;
  if (isCodeSent) {
    return (
      <CodeStep
        email={email}
        onBack={returnToEmailStep}
        onSignIn={() => navigation.setParams({ isCompleted: true })}
      />
    );
  }
  return <EmailStep initialEmail={email} onCodeSent={handleCodeSent} />;
}
