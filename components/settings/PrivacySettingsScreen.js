import { APP_LOCK_TIMEOUT_SEC } from '@leeward/domain/appLock';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/account/useAccount';
import { useAppLock } from '../../stores/settings/appLockHooks';
import { StatusCard } from '../common/StatusCard';
import { Banner, Column, DRAWINGS, ListSection, Screen, StackHeader, SwitchRow, Text } from '../ui';
import { LinkRow } from './LinkRow';

function AppLockSetting() {
  const { t } = useTranslation('settings');
  const { isEnabled, lastResult, toggleAppLock } = useAppLock();
  return (
    <Column gap="sm">
      <SwitchRow
        icon="lock"
        title={t('rows.appLock.title')}
        subtitle={t('rows.appLock.subtitle')}
        isOn={isEnabled}
        onChange={() => toggleAppLock(t(isEnabled ? 'lock.disablePrompt' : 'lock.enablePrompt'))}
      />
      {lastResult === 'not_enrolled' && (
        <Banner variant="accent" icon="key" message={t('lock.noPasscode')} />
      )}
      {lastResult === 'failed' && (
        <Banner variant="danger" icon="alert-circle" message={t('lock.failed')} />
      )}
      <Text variant="caption" color="textSecondary">
        {t('lock.explanation', { timeoutSec: APP_LOCK_TIMEOUT_SEC })}
      </Text>
    </Column>
  );
}

export function PrivacySettingsScreen() {
  const { t } = useTranslation('settings');
  const { isSignedIn } = useAccount();
  const storageKey = isSignedIn ? 'privacy.accountStorage' : 'privacy.guestStorage';

  return (
    <Screen header={<StackHeader title={t('rows.privacySettings.title')} />}>
      <StatusCard
        drawing={DRAWINGS.lock}
        title={t(`${storageKey}.title`)}
        message={t(`${storageKey}.message`)}
      />
      <ListSection title={t('profile.phoneSection')}>
        <AppLockSetting />
      </ListSection>
      <ListSection title={t('privacy.dataSection')}>
        <LinkRow name="aiSharing" icon="message-circle" route="AiSettings" />
        <LinkRow name="privacy" icon="file-text" route="Legal" params={{ document: 'privacy' }} />
        <LinkRow name="export" icon="download" route="ExportData" />
        <LinkRow
          name={isSignedIn ? 'deleteAccount' : 'eraseData'}
          icon="trash-2"
          color="danger"
          route="DeleteData"
        />
      </ListSection>
    </Screen>
  );
}
