import { useTranslation } from 'react-i18next';
import { NumberBadge } from '../common/NumberBadge';
import { Banner, Button, Card, Column, Overline, Row, Text } from '../ui';
import { ItemPage } from './ItemPage';
import { SourceList } from './SourceList';

function listOutlineRows(t, { id, breathing, steps, minuteCount }) {
  const formatSeconds = (count) => t('exercise.seconds', { count });
  if (breathing) {
    return [
      { title: t('exercise.inhale'), duration: formatSeconds(breathing.pace.inhaleSec) },
      { title: t('exercise.exhale'), duration: formatSeconds(breathing.pace.exhaleSec) },
      { title: t('exercise.continue'), duration: t('exercise.minutes', { count: minuteCount }) },
    ];
  }
  return steps.map(({ name, durationSec }) => ({
    title: t(`exercises.${id}.steps.${name}.title`),
    duration: formatSeconds(durationSec),
  }));
}

export function ExerciseIntroduction({ exercise, onStart }) {
  const { t } = useTranslation('library');
  const footer = <Button label={t('exercise.start')} icon="play" onPress={onStart} />;
  return (
    <ItemPage item={exercise} footer={footer}>
      <Text>{t(`exercises.${exercise.id}.introduction`)}</Text>
      <Banner variant="accent" icon="info" message={t(`exercises.${exercise.id}.note`)} />
      <Card>
        <Overline role="heading">{t('exercise.outline')}</Overline>
        {listOutlineRows(t, exercise).map(({ title, duration }, index) => (
          <Row key={title} gap="md">
            <NumberBadge number={index + 1} />
            <Column isFlexible>
              <Text>{title}</Text>
            </Column>
            <Text variant="caption" color="textSecondary">
              {duration}
            </Text>
          </Row>
        ))}
      </Card>
      <SourceList sources={exercise.sources} />
    </ItemPage>
  );
}
