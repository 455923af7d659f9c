import { MAX_NOTE_LENGTH } from '@leeward/domain/limits';
import { PRESET_IDS } from '@leeward/domain/options';
import { toStorableText } from '@leeward/domain/storableText';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useIsAppLocked } from '../../stores/deviceHooks';
import { usePreferences } from '../../stores/recordHooks';
import { LabelPicker } from '../common/LabelPicker';
import { Button, Column, Overline, TextField } from '../ui';
import { QuestionScreen } from './QuestionScreen';

function TriggerGroup({ title, options, ...pickerProps }) {
  if (options.length === 0) return null;
  return (
    <Column gap="md">
      <Overline>{title}</Overline>
      <LabelPicker kind="triggers" options={options} {...pickerProps} />
    </Column>
  );
}

export function TriggerStep({ flow: { session }, actions }) {
  const { t } = useTranslation('panicFlow');
  const preferences = usePreferences();
  const ownTriggers = useIsAppLocked() ? [] : preferences.triggers;
  const otherTriggers = PRESET_IDS.triggers.filter((trigger) => !ownTriggers.includes(trigger));
  const [noteText, setNoteText] = useState(session.note ?? '');
  const pickerProps = {
    values: session.triggers,
    onChange: (triggers) => actions.saveAnswers({ triggers }),
  };

  function handleNoteChange(text) {
    setNoteText(text);
    actions.saveAnswers({ note: toStorableText(text) });
  }

  const footer = (
    <>
      <Button label={t('common:next')} trailingIcon="arrow-right" onPress={actions.completeStep} />
      <Button label={t('common:skip')} variant="plain" onPress={actions.completeStep} />
    </>
  );
  return (
    <QuestionScreen step="triggers" footer={footer}>
      <Column gap="lg">
        <TriggerGroup title={t('triggers.own')} options={ownTriggers} {...pickerProps} />
        <TriggerGroup
          title={t(ownTriggers.length > 0 ? 'triggers.other' : 'triggers.common')}
          options={otherTriggers}
          {...pickerProps}
        />
        <TextField
          label={t('triggers.note')}
          placeholder={t('triggers.note')}
          isLabelHidden
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={noteText}
          onChangeText={handleNoteChange}
        />
      </Column>
    </QuestionScreen>
  );
}
