import { useNavigation } from '@react-navigation/native';
import { useCallback, useEffect, useEffectEvent, useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import { findPendingEmail, INVITE_CODE_VALUE_NAME } from '../../stores/account/pendingSignIn';
import { startSyncScheduler } from '../../stores/account/syncScheduler';
import { useToast } from '../../stores/deviceHooks';
import { startQueryPersistence, startQueryRefetching } from '../../stores/queryCache';

// Each of these can be showing an emergency number, which nothing may cover or close.
const SUPPORT_ROUTE_NAMES = ['SupportServices', 'Country', 'SafetyPlan'];
// A refused request may have carried a crisis message, whose support card is now in the chat.
const CHAT_ROUTE_NAMES = ['AiChat', 'CircleChat'];
// A launch from a widget, a reminder or a link starts elsewhere, and stays there.
const DEFAULT_LAUNCH_ROUTE_NAMES = ['Welcome', 'Home'];

function useCurrentRouteName() {
  const navigation = useNavigation();
  const subscribe = useCallback(
    (listener) => navigation.addListener('state', listener),
    [navigation],
  );
  return useSyncExternalStore(subscribe, () => navigation.getCurrentRoute()?.name);
}

/** Opens sign-in after a refused token, and Welcome after an account closes. */
function useSessionNavigation() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const showToast = useToast();
  const { accountStore, panicFlowStore } = useStores();
  const { exitReason, isSignInPromptPending } = useStore(accountStore);
  const isFlowOpen = useStore(panicFlowStore, (state) => state.flow !== null);
  const routeName = useCurrentRouteName();
  const canNavigate = !isFlowOpen && !SUPPORT_ROUTE_NAMES.includes(routeName);
  const canOpenSignIn = canNavigate && !CHAT_ROUTE_NAMES.includes(routeName);

  useEffect(() => {
    if (!isSignInPromptPending || !canOpenSignIn) return;
    accountStore.setState({ isSignInPromptPending: false });
    navigation.navigate('SignIn');
  }, [isSignInPromptPending, canOpenSignIn, accountStore, navigation]);

  useEffect(() => {
    if (!exitReason || !canNavigate) return;
    accountStore.setState({ exitReason: null });
    navigation.reset({ routes: [{ name: 'Welcome' }] });
    showToast(t(`exit.${exitReason}`));
  }, [exitReason, canNavigate, accountStore, navigation, showToast, t]);
}

/** Reopens the invitation and the code step that were open when the process last ended. */
function useSignInRestoration() {
  const navigation = useNavigation();
  const stores = useStores();

  const restoreRoutes = useEffectEvent(() => {
    if (!DEFAULT_LAUNCH_ROUTE_NAMES.includes(navigation.getCurrentRoute()?.name)) return;
    const inviteCode = stores.valueStore.getState().values[INVITE_CODE_VALUE_NAME];
    if (inviteCode) navigation.navigate('JoinCircle', { inviteCode });
    if (findPendingEmail(stores)) navigation.navigate('SignIn');
  });
  useEffect(() => restoreRoutes(), []);
}

export function AccountTask() {
  const stores = useStores();
  const { services, accountId, device } = stores;
  useSessionNavigation();
  useSignInRestoration();
  useEffect(() => startQueryPersistence(stores), [stores]);
  useEffect(() => startQueryRefetching(services), [services]);
  useEffect(() => (stores.accountId ? startSyncScheduler(stores) : undefined), [stores]);

  // The iOS keychain survives a reinstall. A token that cannot be removed is never read either.
  useEffect(() => {
    if (accountId !== null || !device.isNewInstallation) return;
    Promise.allSettled([services.tokenStorage.removeCredentials()]);
  }, [accountId, device, services]);

  return null;
}
