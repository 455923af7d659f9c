import {
  calculateBreathsPerMinute,
  findPaceWarning,
  getPace,
  isSamePace,
  PHASE_NAMES,
  PRESET_PACES,
} from '@leeward/domain/breathingPattern';
import { MAX_NAME_LENGTH } from '@leeward/domain/limits';
import { breathingPaceSchema } from '@leeward/domain/records/fields';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import {
  Button,
  Card,
  IconButton,
  ListRow,
  ListSection,
  LiveText,
  Row,
  Screen,
  SegmentedControl,
  SPACING,
  StackHeader,
  Text,
  TextField,
  useAnnouncement,
} from '../ui';
import { PaceChart } from './PaceChart';
import { useEntryForm } from './useEntryForm';

function PresetControl({ pace, onChange }) {
  const { t } = useTranslation('tools', { keyPrefix: 'breathingPatterns' });
  const presetNames = Object.keys(PRESET_PACES);
  return (
    <SegmentedControl
      label={t('presetsLabel')}
      options={presetNames.map((name) => ({ value: name, label: t(`presets.${name}`) }))}
      value={presetNames.find((name) => isSamePace(PRESET_PACES[name], pace))}
      onChange={(name) => onChange(PRESET_PACES[name])}
    />
  );
}

function PhaseStepper({ name, durationSec, onChange }) {
  const { t } = useTranslation('tools', { keyPrefix: 'breathingPatterns' });
  const { minValue, maxValue } = breathingPaceSchema.shape[name];
  const label = t(`phases.${name}`);
  const controls = (
    <Row gap="xs">
      <IconButton
        icon="minus"
        label={t('shorter', { label })}
        isDisabled={durationSec <= minValue}
        onPress={() => onChange({ [name]: durationSec - 1 })}
      />
      <LiveText variant="bodyStrong" isCentered style={styles.duration}>
        {t('seconds', { count: durationSec })}
      </LiveText>
      <IconButton
        icon="plus"
        label={t('longer', { label })}
        isDisabled={durationSec >= maxValue}
        onPress={() => onChange({ [name]: durationSec + 1 })}
      />
    </Row>
  );
  return <ListRow title={label} trailing={controls} />;
}

function PaceCard({ pace, onChange }) {
  const { t } = useTranslation('tools', { keyPrefix: 'breathingPatterns' });
  const warning = findPaceWarning(pace);
  const advice = warning && t(`advice.${warning}`);
  useAnnouncement(advice);
  return (
    <Card style={styles.paceCard}>
      <PaceChart pace={pace} />
      <Text variant="caption" color="textSecondary" isCentered>
        {t('rate', { count: calculateBreathsPerMinute(pace) })}
      </Text>
      <ListSection>
        {PHASE_NAMES.map((name) => (
          <PhaseStepper key={name} name={name} durationSec={pace[name]} onChange={onChange} />
        ))}
      </ListSection>
      {advice && (
        <Text variant="captionStrong" color="accentText">
          {advice}
        </Text>
      )}
      <Text variant="caption" color="textSecondary">
        {t('caution')}
      </Text>
    </Card>
  );
}

export function BreathingPatternEditorScreen({ navigation }) {
  const { t } = useTranslation('tools');
  const { breathingPace } = usePreferences();
  const { updatePreferences } = useRecordActions();
  const form = useEntryForm({
    collection: 'breathingPatterns',
    defaultValues: { name: '', ...PRESET_PACES.longExhale },
    onSave({ entry, previousEntry }) {
      const isPanicFlowPace = previousEntry && isSamePace(previousEntry, breathingPace);
      if (isPanicFlowPace) updatePreferences({ breathingPace: getPace(entry) });
    },
  });
  const pace = getPace(form.values);

  const footer = (
    <Row>
      <Button
        label={t('breathingPatterns.try')}
        icon="play"
        variant="secondary"
        onPress={() => navigation.navigate('BreathingPractice', { pace })}
        style={styles.button}
      />
      <Button label={t('common:save')} onPress={form.submitForm} style={styles.button} />
    </Row>
  );
  return (
    <Screen header={<StackHeader title={t('breathingPatterns.editorTitle')} />} footer={footer}>
      <TextField
        label={t('breathingPatterns.name')}
        placeholder={t('breathingPatterns.namePlaceholder')}
        maxLength={MAX_NAME_LENGTH}
        {...form.getTextFieldProps('name')}
      />
      <PresetControl pace={pace} onChange={form.updateValues} />
      <PaceCard pace={pace} onChange={form.updateValues} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  paceCard: { gap: SPACING.xs },
  duration: { minWidth: 40 },
  button: { flex: 1 },
});
