import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useRecordActions } from '../../../stores/recordHooks';
import { RiskNotice } from '../../common/RiskNotice';
import {
  Button,
  Card,
  Column,
  DRAWINGS,
  LineIllustration,
  Row,
  Screen,
  StackHeader,
  Text,
  TextField,
} from '../../ui';
import { LapseTimingFields } from './LapseTimingFields';
import { useLapseForm } from './useLapseForm';
import { useQuitTrack } from './useQuitTrack';

function Reassurance() {
  const { t } = useTranslation('journey');
  return (
    <Card>
      <Row gap="lg">
        <LineIllustration drawing={DRAWINGS.sprout} />
        <Column isFlexible>
          <Text variant="heading">{t('lapse.intro.title')}</Text>
        </Column>
      </Row>
      <Text color="textSecondary">{t('lapse.intro.message')}</Text>
    </Card>
  );
}

function LapseEditor({ track: { quitPlan, title }, lapse }) {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const { saveRecord } = useRecordActions();
  const form = useLapseForm({ quitPlan, lapse, onSubmit: handleSubmit });

  function handleSubmit(record) {
    // The second submission of a double tap arrives after the screen has been left.
    if (!navigation.isFocused()) return;
    saveRecord('lapses', record);
    if (lapse) navigation.goBack();
    else navigation.replace('LapseResponse', { quitPlanId: quitPlan.id, lapseId: record.id });
  }

  return (
    <Screen
      header={<StackHeader title={t(lapse ? 'lapse.editTitle' : 'lapse.add')} subtitle={title} />}
      footer={
        <Button
          label={t('common:save')}
          isDisabled={form.timingError !== null}
          onPress={form.submitForm}
        />
      }
    >
      {!lapse && <Reassurance />}
      <LapseTimingFields
        timing={form.timing}
        quitAt={quitPlan.quitAt}
        error={form.timingError}
        onChange={form.setTiming}
      />
      <TextField
        label={t('lapse.note')}
        placeholder={t('lapse.notePlaceholder')}
        multiline
        {...form.noteFieldProps}
      />
      <RiskNotice text={form.noteFieldProps.value} />
    </Screen>
  );
}

/** Edits the lapse `route.params.lapseId`, or records a new one without it. */
export function LapseEditorScreen({ route: { params } }) {
  const track = useQuitTrack(params.quitPlanId);
  if (!track) return null;
  return <LapseEditor track={track} lapse={track.lapses.find(({ id }) => id === params.lapseId)} />;
}
