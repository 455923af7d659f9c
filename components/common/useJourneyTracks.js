import { addDays, getLocalDate } from '@leeward/domain/localDate';
import {
  buildActivityTrack,
  calculateMilestoneProgress,
  listQuitTracks,
} from '@leeward/domain/quitProgress';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useNow } from '../../stores/deviceHooks';
import { useActiveDayCount, useProfile, useRecords } from '../../stores/recordHooks';
import { useFormatters } from './useFormatters';

// Beyond this, the name of a weekday would be ambiguous.
const MAX_WEEKDAY_OFFSET_DAYS = 6;

function formatTrackTitle({ t, quitPlan }) {
  if (!quitPlan) return t('track.activeDays');
  if (quitPlan.customName) return t('track.custom', { name: quitPlan.customName });
  return t(`options:behaviourFree.${quitPlan.behaviour}`);
}

function formatStartText({ t, formatters, quitAt, now }) {
  const quitDate = getLocalDate(quitAt);
  const localDate = getLocalDate(now);
  if (quitDate === localDate) {
    return t('track.startsToday', { time: formatters.formatInstantTime(quitAt) });
  }
  const style = quitDate <= addDays(localDate, MAX_WEEKDAY_OFFSET_DAYS) ? 'weekday' : 'short';
  return t('track.starts', { date: formatters.formatDate(quitDate, style) });
}

/**
 * Returns one track for each behaviour with a QuitPlan, or a single track of active days. A track
 * has the fields of `listQuitTracks` and `calculateMilestoneProgress`, a `title`, and `startText`,
 * which is null unless the quit date is in the future.
 */
export function useJourneyTracks() {
  const { t } = useTranslation('journey');
  const formatters = useFormatters();
  const { clock } = useServices();
  const { behaviours } = useProfile();
  const quitPlans = useRecords('quitPlans');
  const lapses = useRecords('lapses');
  const activeDayCount = useActiveDayCount();

  // useNow renders again each minute, but its value can precede a quitAt that was just saved.
  useNow();
  const now = clock.getNow();
  const quitTracks = listQuitTracks({ behaviours, quitPlans, lapses, now });
  const tracks = quitTracks.length > 0 ? quitTracks : [buildActivityTrack(activeDayCount)];

  return tracks.map((track) => ({
    ...track,
    ...calculateMilestoneProgress({ kind: 'days', count: track.currentDayCount }),
    title: formatTrackTitle({ t, quitPlan: track.quitPlan }),
    startText: track.hasStarted
      ? null
      : formatStartText({ t, formatters, quitAt: track.quitPlan.quitAt, now }),
  }));
}
