import { canResumeFlow } from '@leeward/domain/panicFlow';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useStores } from '../../contexts/StoresContext';
import { useIsAppActive } from '../../stores/deviceHooks';
import { usePreferences, useRecords } from '../../stores/recordHooks';
import { selectProfile } from '../../stores/recordStore';

// The first update also cancels the notifications of the account that was active before.
function useScheduleUpdates() {
  const { reminderStore } = useStores();
  const reminders = useRecords('reminders');
  const dailySignals = useRecords('dailySignals');
  const { quietStart, quietEnd } = usePreferences();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    reminderStore.getState().updateSchedule();
  }, [reminderStore, reminders, dailySignals, quietStart, quietEnd, isAppActive]);
}

function openReminderScreen(navigation, { kind, reminderId }) {
  if (kind === 'checkin') navigation.navigate('DailySignal');
  else if (kind === 'custom') navigation.navigate('ReminderNote', { reminderId });
  else navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
}

function isNewUser(recordState) {
  const { onboardingCompletedAt } = selectProfile(recordState);
  return !onboardingCompletedAt && recordState.records.reminders.length === 0;
}

function useNotificationPresses() {
  const navigation = useNavigation();
  const { services, panicFlowStore, recordStore } = useStores();

  useEffect(() => {
    function handlePress(data) {
      const { flow } = panicFlowStore.getState();
      const isFlowInProgress = flow !== null && canResumeFlow(flow, services.clock.getNow());
      // A delivered notification can outlive a sign-out, and must not bypass Welcome.
      if (isFlowInProgress || isNewUser(recordStore.getState())) return;

      // Removing the route closes a flow that was left open after it ended or expired.
      if (flow) navigation.reset({ routes: [{ name: 'Tabs' }] });
      openReminderScreen(navigation, data);
    }
    return services.pushGateway.subscribeToPresses(handlePress);
  }, [services, navigation, panicFlowStore, recordStore]);
}

export function ReminderTask() {
  useScheduleUpdates();
  useNotificationPresses();
  return null;
}
