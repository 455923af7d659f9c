import { useState } from 'react';
import { useDailySignal } from '../../stores/dailySignal/useDailySignal';
import { useLocalDate } from '../../stores/deviceHooks';
import { useGoBack } from '../ui';
import { FocusResult } from './FocusResult';
import { SignalForm } from './SignalForm';

export function DailySignalScreen() {
  const goBack = useGoBack();
  const localDate = useLocalDate();
  // An edit keeps its date, so that saving it after midnight does not check in for the new day.
  const [editedDate, setEditedDate] = useState(null);
  const date = editedDate ?? localDate;
  const { signal, saveAnswers, toggleFocusDone } = useDailySignal(date);

  function handleSubmit(answers) {
    saveAnswers(answers);
    setEditedDate(null);
  }

  if (!signal || editedDate) {
    const handleBack = editedDate ? () => setEditedDate(null) : goBack;
    return <SignalForm date={date} signal={signal} onSubmit={handleSubmit} onBack={handleBack} />;
  }
  return (
    <FocusResult
      signal={signal}
      onToggleDone={toggleFocusDone}
      onEdit={() => setEditedDate(date)}
    />
  );
}
