import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { Banner, Button, Card, Icon, Row, Text } from '../ui';
import { NextReminderCard } from './NextReminderCard';

function PermissionPrompt({ permission, onPress }) {
  const { t } = useTranslation('reminders');
  return (
    <Card color="accentSurface">
      <Row>
        <Icon name="bell-off" color="accentText" />
        <Text variant="heading" role="heading">
          {t('permission.title')}
        </Text>
      </Row>
      <Text>{t(`permission.${permission}.message`)}</Text>
      <Button label={t(`permission.${permission}.action`)} isCompact onPress={onPress} />
    </Card>
  );
}

/** Shows when the next of `reminders` is due, or why they cannot be delivered and the remedy. */
export function DeliveryStatus({ reminders }) {
  const { t } = useTranslation('reminders');
  const { links } = useServices();
  const { reminderStore } = useStores();
  const { permission, hasSchedulingError, requestPermission, updateSchedule } =
    useStore(reminderStore);

  if (hasSchedulingError) {
    const action = { label: t('common:retry'), onPress: updateSchedule };
    return (
      <Banner variant="danger" icon="alert-circle" message={t('schedulingError')} action={action} />
    );
  }
  if (permission === 'denied') {
    return <PermissionPrompt permission={permission} onPress={links.openSettings} />;
  }
  // Reminders can arrive by sync on a phone that has never been asked.
  if (permission === 'undetermined' && reminders.some((reminder) => reminder.enabled)) {
    return <PermissionPrompt permission={permission} onPress={requestPermission} />;
  }
  return <NextReminderCard />;
}
