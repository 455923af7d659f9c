import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useCircleOverview } from '../../stores/circles/circleHooks';
import { QueryFailure } from '../common/QueryFailure';
import { Button, DRAWINGS, EmptyState, Screen, Skeleton, StackHeader } from '../ui';

function MissingCircle({ query }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();

  if (query.isPending || query.isFetching) return <Skeleton heights={[64, 160, 64]} />;
  if (query.isError) {
    return <QueryFailure namespace="circles" title={t('list.failure')} query={query} />;
  }
  return (
    <EmptyState drawing={DRAWINGS.rings} title={t('missing.title')} message={t('missing.message')}>
      <Button
        label={t('missing.action')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Circles' })}
      />
    </EmptyState>
  );
}

/** Renders `Content` with the Circle that the route's `circleId` names, while the user is in it. */
export function CircleGuard({ Content }) {
  const { circleId } = useRoute().params;
  const query = useCircleOverview();
  const circle = query.data?.circles.find(({ id }) => id === circleId);

  if (circle) return <Content key={circleId} circle={circle} />;
  return (
    <Screen header={<StackHeader />}>
      <MissingCircle query={query} />
    </Screen>
  );
}
