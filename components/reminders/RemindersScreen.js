import { MAX_REMINDER_COUNT } from '@leeward/domain/reminders';
import { useTranslation } from 'react-i18next';
import { useRecords } from '../../stores/recordHooks';
import { StorageBanner } from '../common/StorageBanner';
import { Banner, Button, EmptyState, Screen, StackHeader } from '../ui';
import { DeliveryStatus } from './DeliveryStatus';
import { BELL_DRAWING } from './drawings';
import { QuietHoursSection } from './QuietHoursSection';
import { ReminderCard } from './ReminderCard';

export function RemindersScreen({ navigation }) {
  const { t } = useTranslation('reminders');
  const reminders = [...useRecords('reminders')].sort((first, second) =>
    first.time.localeCompare(second.time),
  );

  const footer =
    reminders.length < MAX_REMINDER_COUNT ? (
      <Button label={t('add')} icon="plus" onPress={() => navigation.navigate('ReminderEditor')} />
    ) : (
      <Banner icon="info" message={t('limit.message', { count: MAX_REMINDER_COUNT })} />
    );
  return (
    <Screen header={<StackHeader title={t('title')} />} footer={footer}>
      <StorageBanner />
      {reminders.length === 0 ? (
        <EmptyState drawing={BELL_DRAWING} title={t('empty.title')} message={t('empty.message')} />
      ) : (
        <DeliveryStatus reminders={reminders} />
      )}
      {reminders.map((reminder) => (
        <ReminderCard
          key={reminder.id}
          reminder={reminder}
          onEdit={() => navigation.navigate('ReminderEditor', { reminderId: reminder.id })}
        />
      ))}
      <QuietHoursSection />
    </Screen>
  );
}
