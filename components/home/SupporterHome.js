import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DRAWINGS, ListRow, ListSection, useOpenPanicFlow } from '../ui';
import { HeroCard } from './HeroCard';
import { PromptCard } from './PromptCard';

export function SupporterHome() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const openPanicFlow = useOpenPanicFlow();
  return (
    <>
      <HeroCard
        overline={t('supporter.circles.overline')}
        title={t('supporter.circles.title')}
        icon="users"
        actionLabel={t('supporter.circles.action')}
        onPress={() => navigation.navigate('Circles')}
      />
      <PromptCard
        overline={t('supporter.guide.overline')}
        title={t('supporter.guide.title')}
        actionLabel={t('supporter.guide.action')}
        drawing={DRAWINGS.speech}
        onPress={() => navigation.navigate('Article', { articleId: 'supporting_someone' })}
      />
      <ListSection title={t('supporter.own')}>
        <ListRow
          icon="wind"
          title={t('common:startPanicFlow')}
          subtitle={t('supporter.panicFlowHint')}
          onPress={openPanicFlow}
        />
        <ListRow
          icon="map"
          title={t('supporter.journey')}
          subtitle={t('supporter.journeyHint')}
          onPress={() => navigation.navigate('Onboarding')}
        />
      </ListSection>
    </>
  );
}
