import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { usePreferences, useProfile } from '../../stores/recordHooks';
import { useEnabledReminderCount } from '../../stores/reminders/useEnabledReminderCount';
import { useQuitPlans } from '../../stores/settings/useQuitPlans';
import { useWhyVideo } from '../../stores/whyVideo/useWhyVideo';
import { useFormatters } from '../common/useFormatters';

/** Joins the parts of a row's subtitle, and skips those that are falsy. */
export function joinSummary(...parts) {
  return parts.filter(Boolean).join(' · ');
}

export function describePace(t, pace) {
  return t(pace.holdSec > 0 ? 'breathing.counts' : 'breathing.countsWithoutHold', pace);
}

/** Returns `getBehaviourName(behaviour)`, which prefers the user's own name for it. */
export function useBehaviourName() {
  const { t } = useTranslation('options');
  const { findQuitPlan } = useQuitPlans();
  return (behaviour) => findQuitPlan(behaviour)?.customName ?? t(`behaviours.${behaviour}`);
}

export function usePlanName() {
  const { t } = useTranslation('settings');
  const { isPremium, inTrial } = useEntitlement();
  if (!isPremium) return t('profile.plans.free');
  return t(inTrial ? 'profile.plans.trial' : 'profile.plans.premium');
}

/** Returns the subtitle of each Profile row that shows a current value. */
export function useProfileSummaries() {
  const { t } = useTranslation('settings');
  const { formatTime } = useFormatters();
  const { focus, behaviours } = useProfile();
  const preferences = usePreferences();
  const whyVideo = useWhyVideo();
  const reminderCount = useEnabledReminderCount();
  const getBehaviourName = useBehaviourName();
  const { aiConsent, aiDataSharing, breathingPace, quietStart, quietEnd } = preferences;
  const hasQuietHours = quietStart && quietEnd && quietStart !== quietEnd;
  const sharingText = t(aiDataSharing ? 'summaries.sharingOn' : 'summaries.sharingOff');

  return {
    focus: joinSummary(t(`options:focuses.${focus}`), behaviours.map(getBehaviourName).join(', ')),
    why: whyVideo ? t('summaries.why', { count: whyVideo.durationSec }) : t('summaries.noWhy'),
    ai: aiConsent
      ? joinSummary(t(`options:coachingStyles.${preferences.coachingStyle}`), sharingText)
      : t('summaries.aiOff'),
    breathing: joinSummary(
      describePace(t, breathingPace),
      t('breathing.minutes', { count: preferences.breathingDurationSec / 60 }),
    ),
    reminders: joinSummary(
      t('summaries.reminders', { count: reminderCount }),
      hasQuietHours &&
        t('summaries.quietHours', { start: formatTime(quietStart), end: formatTime(quietEnd) }),
    ),
    appearance: joinSummary(
      t(`options:backgrounds.${preferences.background}`),
      t(preferences.sound ? 'summaries.soundOn' : 'summaries.soundOff'),
      t(preferences.haptics ? 'summaries.hapticsOn' : 'summaries.hapticsOff'),
    ),
  };
}
