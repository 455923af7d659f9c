import { getFocusAction, listFocusReasons } from '@leeward/domain/focusSelection';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useInterests } from '../../stores/dailySignal/useDailySignal';
import { usePreferences } from '../../stores/recordHooks';
import { useOptionLabel } from '../common/useOptionLabel';
import {
  Button,
  Card,
  Column,
  DRAWINGS,
  Landscape,
  LineIllustration,
  Overline,
  RADIUS,
  Row,
  Screen,
  StackHeader,
  Text,
  useAnnouncement,
  useAppearance,
} from '../ui';
import { SignalNotices } from './SignalNotices';
import { SignalSummary } from './SignalSummary';

const TAG_DRAWINGS = {
  urge_plan: DRAWINGS.wave,
  grounding: DRAWINGS.sprout,
  wind_down: DRAWINGS.moon,
  goal: DRAWINGS.path,
};

function FocusActionCard({ action, isDone, onToggleDone }) {
  const { t } = useTranslation('dailySignal');
  const { colors } = useAppearance();
  const title = t(`actions.${action.id}.title`);
  useAnnouncement(title);
  return (
    <Card style={styles.actionCard}>
      <View style={styles.landscape}>
        <Landscape horizonRatio={0.6} />
      </View>
      <Column gap="lg" style={styles.actionContent}>
        <Column gap="sm">
          <Overline>{t('result.overline', { tag: t(`tags.${action.tag}`) })}</Overline>
          <Text variant="title" role="heading">
            {title}
          </Text>
          <Text color="textSecondary">{t(`actions.${action.id}.body`)}</Text>
        </Column>
        <Button
          label={t(isDone ? 'result.done' : 'result.markDone')}
          icon={isDone ? 'check-circle' : 'circle'}
          variant="secondary"
          role="checkbox"
          aria-checked={isDone}
          isCompact
          onPress={onToggleDone}
          style={isDone && { backgroundColor: colors.successSurface }}
        />
      </Column>
    </Card>
  );
}

function FocusReasonCard({ action, craving }) {
  const { t } = useTranslation('dailySignal');
  const getOptionLabel = useOptionLabel();
  const { coachingStyle } = usePreferences();
  const reasons = listFocusReasons(action, useInterests());

  function describeReason({ kind, value }) {
    const label =
      kind === 'behaviours' ? t(`options:behaviours.${value}`) : getOptionLabel(kind, value);
    return t(`result.interests.${kind}`, { label });
  }

  return (
    <Card>
      <Row gap="lg" style={styles.reason}>
        <Column gap="xs" isFlexible>
          <Overline role="heading">{t('result.why')}</Overline>
          <Text variant="caption" color="textSecondary">
            {t(`reasons.${action.tag}`, { craving })} {t(`coaching.${coachingStyle}`)}
          </Text>
          {reasons.map(describeReason).map((text) => (
            <Text key={text} variant="captionStrong">
              {text}
            </Text>
          ))}
        </Column>
        <LineIllustration drawing={TAG_DRAWINGS[action.tag]} />
      </Row>
    </Card>
  );
}

export function FocusResult({ signal, onToggleDone, onEdit }) {
  const { t } = useTranslation('dailySignal');
  const navigation = useNavigation();
  const action = getFocusAction(signal);
  const openHome = () => navigation.popTo('Tabs', { screen: 'Home' });

  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={<Button label={t('result.home')} onPress={openHome} />}
    >
      <SignalNotices signal={signal} />
      <FocusActionCard action={action} isDone={signal.isFocusDone} onToggleDone={onToggleDone} />
      <FocusReasonCard action={action} craving={signal.craving} />
      <SignalSummary signal={signal} onEdit={onEdit} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  actionCard: { gap: 0, padding: 0, borderRadius: RADIUS.illustratedCard, overflow: 'hidden' },
  landscape: { height: 124 },
  actionContent: { padding: 18 },
  reason: { alignItems: 'flex-start' },
});
