import { MAX_CIRCLE_MEMBER_COUNT } from '@leeward/domain/circles';
import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useAccount } from '../../stores/account/useAccount';
import { useCircleOverview } from '../../stores/circles/circleHooks';
import { QueryFailure } from '../common/QueryFailure';
import { SignInPrompt } from '../common/SignInPrompt';
import { StatusCard } from '../common/StatusCard';
import {
  Button,
  DRAWINGS,
  EmptyState,
  ListRow,
  ListSection,
  Screen,
  Skeleton,
  TabHeader,
} from '../ui';
import { CircleCard } from './CircleCard';
import { ConnectionBanner } from './ConnectionBanner';
import { CIRCLE_DRAWINGS } from './drawings';

function compareByActivity(first, second) {
  return second.lastMessage.createdAt.localeCompare(first.lastMessage.createdAt);
}

function JoinButton() {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  return (
    <Button
      label={t('list.join')}
      variant="secondary"
      onPress={() => navigation.navigate('JoinCircle')}
    />
  );
}

function CircleList({ circles }) {
  const { t } = useTranslation('circles', { keyPrefix: 'list' });
  const navigation = useNavigation();
  const openCreateCircle = () => navigation.navigate('CreateCircle');

  if (circles.length === 0) {
    return (
      <EmptyState
        drawing={DRAWINGS.rings}
        title={t('emptyTitle')}
        message={t('emptyMessage', { count: MAX_CIRCLE_MEMBER_COUNT - 1 })}
      >
        <Button label={t('create')} onPress={openCreateCircle} />
        <JoinButton />
      </EmptyState>
    );
  }
  return (
    <>
      {[...circles].sort(compareByActivity).map((circle) => (
        <CircleCard key={circle.id} circle={circle} />
      ))}
      <ListSection>
        <ListRow
          icon="plus"
          title={t('create')}
          subtitle={t('createHint')}
          onPress={openCreateCircle}
        />
        <ListRow
          icon="key"
          title={t('join')}
          subtitle={t('joinHint')}
          onPress={() => navigation.navigate('JoinCircle')}
        />
      </ListSection>
      <StatusCard
        drawing={CIRCLE_DRAWINGS.shield}
        title={t('privacyTitle')}
        message={t('privacyMessage')}
      />
    </>
  );
}

function MemberCircles({ flowSessionId }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const query = useCircleOverview();
  const circles = query.data?.circles;

  // The Next menu of Panic Flow leads straight to the chat when there is only one.
  useEffect(() => {
    if (!flowSessionId || !circles) return;
    navigation.setParams({ flowSessionId: undefined });
    if (circles.length === 1) navigation.navigate('CircleChat', { circleId: circles[0].id });
  }, [flowSessionId, circles, navigation]);

  if (circles) return <CircleList circles={circles} />;
  if (query.isError) {
    return <QueryFailure namespace="circles" title={t('list.failure')} query={query} />;
  }
  return <Skeleton heights={[136, 64, 64]} />;
}

export function CirclesScreen({ route }) {
  const { t } = useTranslation('circles');
  const { isSignedIn } = useAccount();
  return (
    <Screen header={<TabHeader title={t('common:tabs.Circles')} />}>
      <ConnectionBanner />
      {isSignedIn ? (
        <MemberCircles flowSessionId={route.params?.flowSessionId} />
      ) : (
        <SignInPrompt
          drawing={DRAWINGS.rings}
          title={t('list.emptyTitle')}
          message={t('list.guestMessage')}
        >
          <JoinButton />
        </SignInPrompt>
      )}
    </Screen>
  );
}
