import { signalAnswersSchema } from '@leeward/domain/signalAnswersSchema';
import { toStorableText } from '@leeward/domain/storableText';
import { useProfile } from '../../stores/recordHooks';
import { useDraftForm } from '../common/useDraftForm';

export function useSignalForm({ date, signal, onSubmit }) {
  const defaultCraving = useProfile().focus === 'anxiety' ? 0 : null;
  const initialValues = {
    date,
    mood: signal?.mood ?? null,
    craving: signal?.craving ?? defaultCraving,
    sleep: signal?.sleep ?? null,
    bodySignals: signal?.bodySignals ?? [],
    note: signal?.note ?? '',
  };

  // The ratings of an earlier day no longer apply, but its unsaved note is kept.
  function restoreDraft(draft) {
    if (draft.date === date) return draft;
    return { ...initialValues, note: initialValues.note || draft.note };
  }

  return useDraftForm({
    draftName: 'drafts/dailySignal',
    schema: signalAnswersSchema,
    initialValues,
    restoreDraft,
    toInput: (values) => ({ ...values, note: toStorableText(values.note) }),
    onSubmit,
  });
}
