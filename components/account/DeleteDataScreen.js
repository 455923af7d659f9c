import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { listUnsyncedChanges } from '../../stores/account/syncEntries';
import { useAccount } from '../../stores/account/useAccount';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { MutationSheet } from '../common/MutationSheet';
import { ScreenIntroduction } from '../common/ScreenIntroduction';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';
import { Banner, Button, Card, IconTile, Row, Screen, StackHeader, Text } from '../ui';
import { ACCOUNT_DRAWINGS } from './drawings';

/** One way to delete data. `textKey` holds its text, and `children` go in its confirmation. */
function DeletionCard({ textKey, icon, buttonVariant, onDelete, children }) {
  const { t } = useTranslation('account', { keyPrefix: textKey });
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const deletion = useMutation({ mutationFn: onDelete });
  return (
    <Card>
      <Row gap="md">
        <IconTile name={icon} />
        <Text variant="heading" role="heading">
          {t('title')}
        </Text>
      </Row>
      <Text variant="caption" color="textSecondary">
        {t('message')}
      </Text>
      <Button
        label={t('action')}
        variant={buttonVariant}
        isCompact
        onPress={() => setIsSheetOpen(true)}
      />
      <MutationSheet
        namespace="account"
        isOpen={isSheetOpen}
        mutation={deletion}
        title={t('sheetTitle')}
        message={t('sheetMessage')}
        confirmLabel={t('confirm')}
        isDestructive
        onClose={() => setIsSheetOpen(false)}
      >
        {children}
      </MutationSheet>
    </Card>
  );
}

function UnsyncedWarning() {
  const { t } = useTranslation('account');
  const count = listUnsyncedChanges(useStores()).length;
  if (count === 0) return null;
  return <Banner variant="accent" icon="cloud-off" message={t('delete.unsynced', { count })} />;
}

function AccountDeletionCards() {
  const { t } = useTranslation('account');
  const { erasePhone, deleteAccount } = useStores().accountStore.getState();
  const { isPremium } = useEntitlement();
  return (
    <>
      <DeletionCard
        textKey="delete.phone"
        icon="smartphone"
        buttonVariant="secondary"
        onDelete={erasePhone}
      >
        <UnsyncedWarning />
      </DeletionCard>
      <DeletionCard
        textKey="delete.account"
        icon="user-x"
        buttonVariant="danger"
        onDelete={deleteAccount}
      >
        {isPremium && (
          <Banner variant="accent" icon="credit-card" message={t('delete.subscription')} />
        )}
      </DeletionCard>
    </>
  );
}

export function DeleteDataScreen({ navigation }) {
  const { t } = useTranslation('account');
  const { isSignedIn } = useAccount();
  const { erasePhone } = useStores().accountStore.getState();
  return (
    <Screen header={<StackHeader title={t('delete.header')} />}>
      <SessionExpiredBanner />
      <ScreenIntroduction
        drawing={ACCOUNT_DRAWINGS.eraser}
        title={t('delete.title')}
        message={t('delete.message')}
      />
      {isSignedIn ? (
        <AccountDeletionCards />
      ) : (
        <DeletionCard
          textKey="delete.guest"
          icon="smartphone"
          buttonVariant="danger"
          onDelete={erasePhone}
        />
      )}
      <Button
        label={t('delete.exportFirst')}
        icon="share"
        variant="plain"
        onPress={() => navigation.navigate('ExportData')}
      />
    </Screen>
  );
}
