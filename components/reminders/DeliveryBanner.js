import { useTranslation } from 'react-i18next';
import { useStore } from 'zustand';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useRecords } from '../../stores/recordHooks';
import { Banner } from '../ui';

/** Says why reminders cannot be delivered, and offers the remedy. Renders nothing when they can. */
export function DeliveryBanner() {
  const { t } = useTranslation('reminders');
  const { links } = useServices();
  const { permission, hasSchedulingError, requestPermission, updateSchedule } = useStore(
    useStores().reminderStore,
  );
  const hasEnabledReminder = useRecords('reminders').some((reminder) => reminder.enabled);

  if (hasSchedulingError) {
    const action = { label: t('common:retry'), onPress: updateSchedule };
    return (
      <Banner variant="danger" icon="alert-circle" message={t('schedulingError')} action={action} />
    );
  }
  if (permission === 'denied') {
    const action = { label: t('common:openSettings'), onPress: links.openSettings };
    return (
      <Banner variant="accent" icon="bell-off" message={t('permission.denied')} action={action} />
    );
  }
  // Reminders can arrive by sync on a phone that has never been asked.
  if (permission === 'undetermined' && hasEnabledReminder) {
    const action = { label: t('permission.allow'), onPress: requestPermission };
    return (
      <Banner variant="accent" icon="bell" message={t('permission.undetermined')} action={action} />
    );
  }
  return null;
}
