import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { useAccount } from '../../stores/account/useAccount';
import { useProfile } from '../../stores/recordHooks';
import { MutationSheet } from '../common/MutationSheet';
import { SignInPrompt } from '../common/SignInPrompt';
import { SkyCard } from '../common/SkyCard';
import { ListRow, ListSection, Screen, StackHeader, Text } from '../ui';
import { ACCOUNT_DRAWINGS } from './drawings';
import { SessionList } from './SessionList';
import { SyncCard } from './SyncCard';

function SignOutRow() {
  const { t } = useTranslation('account');
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const signOut = useMutation({ mutationFn: useStores().accountStore.getState().signOut });
  return (
    <>
      <ListRow icon="log-out" title={t('signOut.action')} onPress={() => setIsSheetOpen(true)} />
      <MutationSheet
        namespace="account"
        isOpen={isSheetOpen}
        mutation={signOut}
        title={t('signOut.title')}
        message={t('signOut.message')}
        confirmLabel={t('signOut.confirm')}
        onClose={() => setIsSheetOpen(false)}
      />
    </>
  );
}

export function AccountScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { email, isSignedIn, isSessionExpired } = useAccount();
  const { displayName } = useProfile();
  const header = <StackHeader title={t('account.title')} />;

  if (!isSignedIn) {
    return (
      <Screen header={header}>
        <SignInPrompt
          drawing={ACCOUNT_DRAWINGS.key}
          title={t('account.guestTitle')}
          message={t('account.guestMessage')}
        />
      </Screen>
    );
  }
  return (
    <Screen header={header}>
      <SkyCard overline={t('account.overline')}>
        {displayName && <Text variant="title">{displayName}</Text>}
        <Text color="textSecondary">{email}</Text>
      </SkyCard>
      <SyncCard />
      {!isSessionExpired && <SessionList />}
      <ListSection title={t('account.dataTitle')}>
        <ListRow
          icon="share"
          title={t('export.header')}
          onPress={() => navigation.navigate('ExportData')}
        />
        <ListRow
          icon="trash-2"
          title={t('delete.header')}
          onPress={() => navigation.navigate('DeleteData')}
        />
        <SignOutRow />
      </ListSection>
    </Screen>
  );
}
