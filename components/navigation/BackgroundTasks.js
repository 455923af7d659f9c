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

const TASKS = [
  AccountTask,
  AwardTask,
  ReminderTask,
  BillingTask,
  CircleConnectionTask,
  WatchImportTask,
  AppLockTask,
];

/** Loads the history after the first screen, then mounts the work that has no screen of its own. */
export function BackgroundTasks() {
  const { recordStore } = useStores();
  // The deferred value lets the screen that waited for the history render first.
  const canStartTasks = useDeferredValue(useIsHistoryLoaded());

  useEffect(() => {
    recordStore.getState().loadHistory();
  }, [recordStore]);

  if (!canStartTasks) return null;
  return TASKS.map((Task, index) => (
    <ErrorBoundary key={index} renderFallback={() => null}>
      <Task />
    </ErrorBoundary>
  ));
}
