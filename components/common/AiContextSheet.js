import { MAX_AI_HISTORY_MESSAGE_COUNT } from '@leeward/domain/aiChat';
import { AI_ACTIVITY_DAY_COUNT } from '@leeward/domain/aiContext';
import { useTranslation } from 'react-i18next';
import { useAiContextQuery } from '../../stores/aiChat/aiChatHooks';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import { Banner, Card, Column, Overline, Sheet, Skeleton, SwitchRow, Text } from '../ui';
import { useErrorText } from './useErrorText';
import { useFormatters } from './useFormatters';
import { useOptionLabel } from './useOptionLabel';

/** One labelled line. Absent `values` are skipped, and a line without any is not shown. */
function ContextLine({ name, values }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'context.labels' });
  const text = values.filter(Boolean).join(' · ');
  if (!text) return null;
  return (
    <Column accessible>
      <Text variant="caption" color="textSecondary">
        {t(name)}
      </Text>
      <Text>{text}</Text>
    </Column>
  );
}

function useOptionLabels() {
  const getOptionLabel = useOptionLabel();
  return (kind, values) => values.map((value) => getOptionLabel(kind, value));
}

function PreferencesCard({ preferences }) {
  const { t } = useTranslation('options');
  const getOptionLabels = useOptionLabels();
  const { focus, behaviours, coachingStyle, responseDepth } = preferences;
  const behaviourLabels = behaviours.map((behaviour) => t(`behaviours.${behaviour}`));
  return (
    <Card>
      <Overline role="heading">{t('aiChat:context.preferences')}</Overline>
      <ContextLine name="focus" values={[t(`focuses.${focus}`), ...behaviourLabels]} />
      <ContextLine
        name="style"
        values={[t(`coachingStyles.${coachingStyle}`), t(`responseDepths.${responseDepth}`)]}
      />
      {['triggers', 'warningSigns', 'goals'].map((kind) => (
        <ContextLine key={kind} name={kind} values={getOptionLabels(kind, preferences[kind])} />
      ))}
    </Card>
  );
}

function RecentFlowLine({ flow: { intensityStart, intensityEnd, outcome, triggers, exerciseId } }) {
  const { t } = useTranslation('aiChat');
  const getOptionLabels = useOptionLabels();
  const values = [
    intensityStart !== null && t('context.intensityStart', { intensityStart }),
    intensityEnd !== null && t('context.intensityEnd', { intensityEnd }),
    outcome && t(`options:outcomes.${outcome}`),
    exerciseId && t(`options:resetExercises.${exerciseId}`),
    ...getOptionLabels('triggers', triggers),
  ];
  return <ContextLine name="recentFlow" values={values} />;
}

function ActivityCard({ activity }) {
  const { t } = useTranslation('aiChat');
  const { formatDate } = useFormatters();
  const getOptionLabels = useOptionLabels();
  const { recentFlow, completedFlowCount, betterFlowCount, hardestPeriod, latestSignal } = activity;
  const quitLabels = activity.quitProgress.map(({ behaviour, currentDayCount }) =>
    t('context.quitDays', {
      behaviour: t(`options:behaviours.${behaviour}`),
      count: currentDayCount,
    }),
  );
  return (
    <Card>
      <Overline role="heading">
        {t('context.activity', { dayCount: AI_ACTIVITY_DAY_COUNT })}
      </Overline>
      {recentFlow && <RecentFlowLine flow={recentFlow} />}
      <ContextLine
        name="flows"
        values={[t('context.flows', { completedFlowCount, betterFlowCount })]}
      />
      <ContextLine name="topTriggers" values={getOptionLabels('triggers', activity.topTriggers)} />
      <ContextLine
        name="topBodySignals"
        values={getOptionLabels('bodySignals', activity.topBodySignals)}
      />
      {hardestPeriod && (
        <ContextLine name="hardestPeriod" values={[t(`context.periods.${hardestPeriod}`)]} />
      )}
      {latestSignal && (
        <ContextLine
          name="latestSignal"
          values={[formatDate(latestSignal.date, 'short'), t('context.signal', latestSignal)]}
        />
      )}
      <ContextLine name="quitProgress" values={quitLabels} />
      <ContextLine
        name="history"
        values={[t('context.history', { messageCount: MAX_AI_HISTORY_MESSAGE_COUNT })]}
      />
    </Card>
  );
}

function ContextCards() {
  const { t } = useTranslation();
  const getErrorText = useErrorText('aiChat');
  const { data: context, error, refetch } = useAiContextQuery();

  if (error) {
    const action = { label: t('retry'), onPress: () => refetch() };
    return <Banner icon="cloud-off" message={getErrorText(error)} action={action} />;
  }
  if (!context) return <Skeleton heights={[260]} />;
  return (
    <>
      {context.activity && <ActivityCard activity={context.activity} />}
      <PreferencesCard preferences={context.preferences} />
    </>
  );
}

/** Shows the data that the server would give the model now. It needs an account and AI consent. */
export function AiContextSheet({ isOpen, onClose }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'context' });
  const { aiDataSharing } = usePreferences();
  const { updatePreferences } = useRecordActions();
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <Text color="textSecondary">{t('message')}</Text>
      <SwitchRow
        icon="activity"
        title={t('sharing')}
        subtitle={t(aiDataSharing ? 'sharingOn' : 'sharingOff')}
        isOn={aiDataSharing}
        onChange={(isOn) => updatePreferences({ aiDataSharing: isOn })}
      />
      <ContextCards />
    </Sheet>
  );
}
