import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/recordHooks';
import { CommunityPulse } from '../common/CommunityPulse';
import { HistoryGuard } from '../common/HistoryGuard';
import { WidgetSuggestion } from '../common/WidgetSuggestion';
import { DRAWINGS, Skeleton, useOpenPanicFlow } from '../ui';
import { HeroCard } from './HeroCard';
import { ProgressCards } from './ProgressCards';
import { PromptCard } from './PromptCard';
import { Shortcuts } from './Shortcuts';
import { TodayCard } from './TodayCard';

function RecoveryCards({ localDate }) {
  return (
    <>
      <TodayCard localDate={localDate} />
      <ProgressCards localDate={localDate} />
      <CommunityPulse />
      <WidgetSuggestion />
      <Shortcuts />
    </>
  );
}

export function MemberHome({ localDate }) {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openPanicFlow = useOpenPanicFlow();
  const { onboardingCompletedAt } = useProfile();
  return (
    <>
      <HeroCard
        overline={t('help.overline')}
        title={t('help.title')}
        icon="wind"
        actionLabel={t('common:startPanicFlow')}
        onPress={openPanicFlow}
      />
      {!onboardingCompletedAt && (
        <PromptCard
          overline={t('setUp.overline')}
          title={t('setUp.title')}
          actionLabel={t('setUp.action')}
          drawing={DRAWINGS.path}
          onPress={() => navigation.navigate('Onboarding')}
        />
      )}
      <HistoryGuard fallback={<Skeleton heights={[116, 140]} />}>
        <RecoveryCards localDate={localDate} />
      </HistoryGuard>
    </>
  );
}
