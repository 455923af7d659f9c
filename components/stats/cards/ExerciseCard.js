import { useTranslation } from 'react-i18next';
import { DRAWINGS } from '../../ui';
import { BarList } from '../charts/BarList';
import { FindingCard } from './FindingCard';

export function ExerciseCard({ exercises: { ranking, best } }) {
  const { t } = useTranslation('stats');
  const getName = ({ exerciseId }) => t(`options:resetExercises.${exerciseId}`);
  const heading = {
    topic: t('exercises.topic'),
    finding: best ? t('exercises.best', { ...best, name: getName(best) }) : t('exercises.tooFew'),
  };

  if (ranking.length === 0) {
    return <FindingCard {...heading} detail={t('exercises.hint')} drawing={DRAWINGS.sprout} />;
  }

  const rows = ranking.map((exercise) => ({
    label: getName(exercise),
    valueText: t('exercises.helped', exercise),
    ratio: exercise.helpedCount / exercise.useCount,
    color: exercise === best ? 'success' : 'primary',
  }));
  return (
    <FindingCard {...heading} detail={t(best ? 'exercises.detail' : 'exercises.hint')}>
      <BarList rows={rows} />
    </FindingCard>
  );
}
