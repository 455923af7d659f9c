import { listPresetIds } from '@leeward/domain/onboarding';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences, useProfile, useRecordActions } from '../../../stores/recordHooks';
import { Column, DRAWINGS } from '../../ui';
import { LabelPicker } from '../LabelPicker';
import { StatusCard } from '../StatusCard';

const PURPOSE_DRAWINGS = {
  triggers: DRAWINGS.cloud,
  warningSigns: DRAWINGS.lighthouse,
  goals: DRAWINGS.sprout,
};

/** `question` is "triggers", "warningSigns" or "goals". */
export function LabelListAnswer({ question }) {
  const { t } = useTranslation('onboarding', { keyPrefix: question });
  const { focus } = useProfile();
  const preferences = usePreferences();
  const { updatePreferences } = useRecordActions();
  return (
    <Column gap="xl" style={styles.answer}>
      <LabelPicker
        kind={question}
        options={listPresetIds({ kind: question, focus })}
        values={preferences[question]}
        allowsCustom
        onChange={(values) => updatePreferences({ [question]: values })}
      />
      <StatusCard
        drawing={PURPOSE_DRAWINGS[question]}
        title={t('purpose.title')}
        message={t('purpose.message')}
      />
    </Column>
  );
}

const styles = StyleSheet.create({ answer: { flexGrow: 1, justifyContent: 'space-between' } });
