import { useTranslation } from 'react-i18next';
import { usePreferences, useProfile } from '../../stores/recordHooks';
import { FOCUS_DRAWINGS } from '../common/answers/drawings';
import { useOptionLabel } from '../common/useOptionLabel';
import { StatusCard } from '../common/StatusCard';
import { ListSection, Screen, StackHeader } from '../ui';
import { AnswerRow, LinkRow } from './LinkRow';
import { QuitPlanRow } from './QuitPlanRow';

export function FocusSettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { focus, behaviours } = useProfile();
  const preferences = usePreferences();
  const getOptionLabel = useOptionLabel();
  const formatLabels = (kind) =>
    preferences[kind].map((value) => getOptionLabel(kind, value)).join(', ');

  return (
    <Screen header={<StackHeader title={t('rows.focusSettings.title')} />}>
      <StatusCard
        drawing={FOCUS_DRAWINGS[focus]}
        title={t(`options:focuses.${focus}`)}
        message={t(`focus.descriptions.${focus}`)}
        onPress={() => navigation.navigate('AnswerEditor', { question: 'focus' })}
      />
      <ListSection title={t('focus.quitSection')}>
        {behaviours.map((behaviour) => (
          <QuitPlanRow key={behaviour} behaviour={behaviour} />
        ))}
        <LinkRow name="addQuitPlan" icon="plus" route="QuitPlanEditor" />
      </ListSection>
      <ListSection title={t('focus.patternSection')}>
        <AnswerRow question="triggers" icon="zap" subtitle={formatLabels('triggers')} />
        <AnswerRow
          question="warningSigns"
          icon="activity"
          subtitle={formatLabels('warningSigns')}
        />
        <AnswerRow question="goals" icon="flag" subtitle={formatLabels('goals')} />
      </ListSection>
    </Screen>
  );
}
