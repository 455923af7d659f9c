import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/recordHooks';
import { StorageBanner } from '../common/StorageBanner';
import { ListSection, Screen, TabHeader } from '../ui';
import { AccountCard } from './AccountCard';
import { LinkRow } from './LinkRow';
import { NameRow } from './NameRow';
import { OnboardingPrompt } from './OnboardingPrompt';
import { usePlanName, useProfileSummaries } from './profileSummaries';

export function ProfileScreen() {
  const { t } = useTranslation('settings');
  const { role, onboardingCompletedAt } = useProfile();
  const summaries = useProfileSummaries();
  const planName = usePlanName();
  const hasChosenFocus = role === 'member' && onboardingCompletedAt !== null;

  return (
    <Screen header={<TabHeader title={t('common:tabs.Profile')} />}>
      <StorageBanner />
      <AccountCard />
      <OnboardingPrompt />
      <ListSection title={t('profile.supportSection')}>
        {hasChosenFocus && (
          <LinkRow
            name="focusSettings"
            icon="target"
            route="FocusSettings"
            subtitle={summaries.focus}
          />
        )}
        <LinkRow name="why" icon="video" route="Why" subtitle={summaries.why} />
        <LinkRow name="ai" icon="message-circle" route="AiSettings" subtitle={summaries.ai} />
        <LinkRow
          name="breathing"
          icon="wind"
          route="BreathingSettings"
          subtitle={summaries.breathing}
        />
        <LinkRow name="safetyPlan" icon="shield" route="SafetyPlan" />
        <LinkRow name="tools" icon="tool" route="Tools" />
      </ListSection>
      <ListSection title={t('profile.phoneSection')}>
        <LinkRow name="reminders" icon="bell" route="Reminders" subtitle={summaries.reminders} />
        <LinkRow
          name="appearance"
          icon="image"
          route="AppearanceSettings"
          subtitle={summaries.appearance}
        />
        <LinkRow name="widgets" icon="watch" route="Widgets" />
        <LinkRow name="privacySettings" icon="lock" route="PrivacySettings" />
      </ListSection>
      <ListSection title={t('profile.appSection')}>
        <NameRow />
        <LinkRow name="subscription" icon="star" route="Subscription" subtitle={planName} />
        <LinkRow name="supportServices" icon="phone" route="SupportServices" />
        <LinkRow name="about" icon="info" route="About" />
      </ListSection>
    </Screen>
  );
}
