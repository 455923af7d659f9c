import { useDeferredValue, useEffect } from 'react';
import { useStores } from '../../contexts/StoresContext';
import { useIsHistoryLoaded } from '../../stores/recordHooks';
import { AccountTask } from '../account/AccountTask';
import { AwardTask } from '../journey/AwardTask';
import { ReminderTask } from '../reminders/ReminderTask';
import { BillingTask } from '../premium/BillingTask';
import { CircleConnectionTask } from '../circles/CircleConnectionTask';
import { WatchImportTask } from '../widgets/WatchImportTask';
import { AppLockTask } from '../settings/AppLockTask';
import { ErrorBoundary } from './ErrorBoundary';

function Tasks() {
  // Inline requires load each task's module here, where a module-level list would do so at launch.
  const tasks = [
    AccountTask,
    AwardTask,
    ReminderTask,
    BillingTask,
    CircleConnectionTask,
    WatchImportTask,
    AppLockTask,
  ];
  return tasks.map((Task, index) => (
    <ErrorBoundary key={index} renderFallback={() => null}>
      <Task />
    </ErrorBoundary>
  ));
}

/** Loads the history after the first screen, then mounts the work that has no screen of its own. */
export function BackgroundTasks() {
  const { recordStore } = useStores();
  // Each deferred value lets the screen render first.
  const canLoadHistory = useDeferredValue(true, false);
  const canStartTasks = useDeferredValue(useIsHistoryLoaded());

  useEffect(() => {
    if (canLoadHistory) recordStore.getState().loadHistory();
  }, [canLoadHistory, recordStore]);

  return canStartTasks ? <Tasks /> : null;
}
