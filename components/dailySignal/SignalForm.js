import { listBodySignalOptions } from '@leeward/domain/dailySignal';
import { MAX_NOTE_LENGTH } from '@leeward/domain/limits';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { usePreferences, useProfile } from '../../stores/recordHooks';
import { LabelPicker } from '../common/LabelPicker';
import { useFormatters } from '../common/useFormatters';
import {
  Button,
  Card,
  InlineError,
  IntensitySlider,
  Screen,
  SPACING,
  StackHeader,
  Text,
  TextField,
  useBackButton,
} from '../ui';
import { RatingCard } from './RatingCard';
import { useSignalForm } from './useSignalForm';

const RATING_NAMES = ['mood', 'craving', 'sleep'];

export function SignalForm({ date, signal, onSubmit, onBack }) {
  const { t } = useTranslation('dailySignal');
  const { formatDate } = useFormatters();
  const { focus } = useProfile();
  const { warningSigns } = usePreferences();
  const form = useSignalForm({ date, signal, onSubmit });
  const { values, updateValues } = form;
  const unratedLabels = RATING_NAMES.filter((name) => form.errors[name]).map((name) =>
    t(`form.${name}`),
  );
  useBackButton(onBack);

  const header = (
    <StackHeader title={t('title')} subtitle={formatDate(date, 'long')} onBack={onBack} />
  );
  const footer = (
    <>
      {form.submitCount > 0 && unratedLabels.length > 0 && (
        <InlineError message={t('form.unrated', { labels: unratedLabels.join(', ') })} />
      )}
      <Button label={t(signal ? 'form.update' : 'form.submit')} onPress={form.submitForm} />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <RatingCard
        label={t('form.mood')}
        scale="moods"
        hasFaces
        value={values.mood}
        onChange={(mood) => updateValues({ mood })}
      />
      <Card style={styles.cravingCard}>
        <IntensitySlider
          label={t('form.craving')}
          hint={focus === 'anxiety' && t('form.anxietyCravingHint')}
          minLabel={t('form.cravingMin')}
          maxLabel={t('form.cravingMax')}
          value={values.craving}
          onChange={(craving) => updateValues({ craving })}
        />
      </Card>
      <RatingCard
        label={t('form.sleep')}
        scale="sleep"
        value={values.sleep}
        onChange={(sleep) => updateValues({ sleep })}
      />
      <Text variant="bodyStrong" role="heading" style={styles.bodySignalsTitle}>
        {t('form.bodySignals')}
      </Text>
      <LabelPicker
        kind="bodySignals"
        options={listBodySignalOptions(warningSigns)}
        values={values.bodySignals}
        allowsCustom
        onChange={(bodySignals) => updateValues({ bodySignals })}
      />
      <TextField
        label={t('form.note')}
        multiline
        maxLength={MAX_NOTE_LENGTH}
        {...form.getTextFieldProps('note')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  cravingCard: { paddingTop: SPACING.sm },
  bodySignalsTitle: { marginTop: SPACING.xs },
});
