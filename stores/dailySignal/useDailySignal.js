import { createDailySignal, updateDailySignal } from '@leeward/domain/dailySignal';
import { useServices } from '../../contexts/ServicesContext';
import { usePreferences, useProfile, useRecordActions, useRecords } from '../recordHooks';

export function useInterests() {
  const { behaviours } = useProfile();
  const { goals, triggers } = usePreferences();
  return { goals, behaviours, triggers };
}

/** Returns the DailySignal of `date`, or undefined, with the functions that write it. */
export function useDailySignal(date) {
  const { clock } = useServices();
  const { saveRecord } = useRecordActions();
  const dailySignals = useRecords('dailySignals');
  const interests = useInterests();
  const signal = dailySignals.findLast((other) => other.date === date);

  function saveAnswers(answers) {
    const input = { answers, dailySignals, interests, now: clock.getNow() };
    saveRecord(
      'dailySignals',
      signal ? updateDailySignal(signal, input) : createDailySignal(input),
    );
  }

  function toggleFocusDone() {
    saveRecord('dailySignals', { ...signal, isFocusDone: !signal.isFocusDone });
  }

  return { signal, saveAnswers, toggleFocusDone };
}
