import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useProfile } from '../../stores/recordHooks';
import { useFormatters } from '../common/useFormatters';
import { Button, Card, IconButton, Row, Text } from '../ui';
import { Figure, TrackFigures } from './TrackFigures';

function ActionButton({ label, icon, route }) {
  const navigation = useNavigation();
  return (
    <Button
      label={label}
      icon={icon}
      variant="secondary"
      isCompact
      onPress={() => navigation.navigate(...route)}
      style={styles.action}
    />
  );
}

function ActivitySummary() {
  const { t } = useTranslation('journey');
  const { focus } = useProfile();
  return (
    <Card>
      <Text color="textSecondary">{t('summary.activeDays')}</Text>
      <Row isWrapping>
        <ActionButton label={t('summary.checkIn')} route={['DailySignal']} />
        {focus !== 'anxiety' && (
          <ActionButton label={t('summary.addPlan')} route={['QuitPlanEditor']} />
        )}
      </Row>
    </Card>
  );
}

function FuturePlanSummary({ quitPlan: { behaviour } }) {
  const { t } = useTranslation('journey');
  return (
    <Card>
      <Text color="textSecondary">{t('summary.notStarted')}</Text>
      <Row isWrapping>
        <ActionButton label={t('summary.why')} icon="video" route={['Why']} />
        <ActionButton
          label={t('summary.editPlan')}
          icon="edit-2"
          route={['QuitPlanEditor', { behaviour }]}
        />
      </Row>
    </Card>
  );
}

function QuitSummary({ track }) {
  const { t } = useTranslation('journey');
  const navigation = useNavigation();
  const { formatMoney } = useFormatters();
  const { quitPlan, lapses, savedAmount } = track;
  const params = { quitPlanId: quitPlan.id };

  return (
    <Card>
      <TrackFigures track={track}>
        {savedAmount !== null && (
          <Figure label={t('summary.saved')} value={formatMoney(savedAmount, quitPlan.currency)} />
        )}
      </TrackFigures>
      <Row isWrapping>
        <ActionButton label={t('lapse.add')} route={['LapseEditor', params]} />
        {lapses.length > 0 && (
          <ActionButton label={t('summary.history')} route={['LapseHistory', params]} />
        )}
        <IconButton
          icon="edit-2"
          label={t('summary.editPlan')}
          onPress={() => navigation.navigate('QuitPlanEditor', { behaviour: quitPlan.behaviour })}
        />
      </Row>
    </Card>
  );
}

export function TrackSummary({ track }) {
  if (!track.quitPlan) return <ActivitySummary />;
  if (!track.hasStarted) return <FuturePlanSummary quitPlan={track.quitPlan} />;
  return <QuitSummary track={track} />;
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
