import { listPresetIds } from '@leeward/domain/onboarding';
import { usePreferences, useProfile, useRecordActions } from '../../../stores/recordHooks';
import { LabelPicker } from '../LabelPicker';

/** `question` is "triggers", "warningSigns" or "goals". */
export function LabelListAnswer({ question }) {
  const { focus } = useProfile();
  const preferences = usePreferences();
  const { updatePreferences } = useRecordActions();
  return (
    <LabelPicker
      kind={question}
      options={listPresetIds({ kind: question, focus })}
      values={preferences[question]}
      allowsCustom
      onChange={(values) => updatePreferences({ [question]: values })}
    />
  );
}
