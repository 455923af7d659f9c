import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../stores/deviceHooks';
import { usePreferences, useRecordActions, useRecords } from '../../../stores/recordHooks';
import { useWhyVideo } from '../../../stores/whyVideo/useWhyVideo';
import { RiskNotice } from '../../common/RiskNotice';
import { StorageBanner } from '../../common/StorageBanner';
import { WithdrawalAdvice } from '../../common/WithdrawalAdvice';
import {
  Button,
  Card,
  ListRow,
  ListSection,
  Overline,
  Screen,
  StackHeader,
  useGoBack,
  useOpenPanicFlow,
} from '../../ui';
import { MessageCard } from '../MessageCard';
import { Figure, TrackFigures } from '../TrackFigures';
import { useDayCountText } from '../useDayCountText';
import { useQuitTrack } from './useQuitTrack';

function Encouragement({ maxDayCount }) {
  const { t } = useTranslation('journey', { keyPrefix: 'lapse.response' });
  const { coachingStyle } = usePreferences();
  const formatDayCount = useDayCountText();
  const messageName = maxDayCount > 0 ? 'message' : 'firstDayMessage';
  return (
    <MessageCard
      overline={t('overline')}
      title={t(`${coachingStyle}.title`)}
      message={t(`${coachingStyle}.${messageName}`, { bestRun: formatDayCount(maxDayCount) })}
    />
  );
}

function RetainedProgress({ track }) {
  const { t } = useTranslation('journey');
  const milestones = useRecords('milestones').filter(
    ({ quitPlanId }) => quitPlanId === track.quitPlan.id,
  );
  return (
    <Card>
      <Overline role="heading">{t('lapse.response.retained')}</Overline>
      <TrackFigures track={track}>
        <Figure label={t('summary.milestones')} value={milestones.length} />
      </TrackFigures>
    </Card>
  );
}

function NextSteps() {
  const { t } = useTranslation('journey', { keyPrefix: 'lapse.next' });
  const navigation = useNavigation();
  const openPanicFlow = useOpenPanicFlow();
  const whyVideo = useWhyVideo();
  return (
    <ListSection title={t('title')}>
      <ListRow icon="wind" title={t('flow')} subtitle={t('flowHint')} onPress={openPanicFlow} />
      {whyVideo && (
        <ListRow
          icon="play"
          title={t('why')}
          subtitle={t('whyHint')}
          onPress={() => navigation.navigate('WhyPlayer')}
        />
      )}
      <ListRow
        icon="book-open"
        title={t('article')}
        subtitle={t('articleHint')}
        onPress={() => navigation.navigate('Article', { articleId: 'after_a_slip' })}
      />
      <ListRow
        icon="users"
        title={t('circle')}
        subtitle={t('circleHint')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Circles' })}
      />
    </ListSection>
  );
}

export function LapseResponseScreen({ route: { params } }) {
  const { t } = useTranslation('journey');
  const track = useQuitTrack(params.quitPlanId);
  const { deleteRecord } = useRecordActions();
  const showToast = useToast();
  const goBack = useGoBack();
  if (!track) return null;

  function handleUndo() {
    deleteRecord('lapses', params.lapseId);
    showToast(t('lapse.removed'));
    goBack();
  }

  const lapse = track.lapses.find(({ id }) => id === params.lapseId);
  const undoButton = <Button label={t('undo')} variant="plain" isCompact onPress={handleUndo} />;
  return (
    <Screen
      header={<StackHeader title={t('lapse.response.title')} actions={undoButton} />}
      footer={<Button label={t('lapse.response.done')} onPress={goBack} />}
    >
      <StorageBanner />
      {/* Safety advice is first so that a small screen shows it without scrolling. */}
      <RiskNotice text={lapse?.note} />
      {track.quitPlan.behaviour === 'alcohol' && <WithdrawalAdvice behaviour="alcohol" />}
      <Encouragement maxDayCount={track.maxDayCount} />
      {track.maxDayCount > 0 && <RetainedProgress track={track} />}
      <NextSteps />
    </Screen>
  );
}
