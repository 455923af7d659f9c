import { rankExercises } from '@leeward/domain/exerciseRanking';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useIsAppLocked } from '../../stores/deviceHooks';
import { useRecords } from '../../stores/recordHooks';
import { GuidedExercise } from '../common/GuidedExercise';
import { RiskNotice } from '../common/RiskNotice';
import {
  Button,
  Card,
  Column,
  LineIllustration,
  Text,
  useBackButton,
  useIsTextEnlarged,
  useStyles,
} from '../ui';
import { FlowHeader } from './FlowHeader';
import { QuestionScreen } from './QuestionScreen';
import { buildResetExercise } from './resetExercises';

function ExerciseTile({ ranking, isFirst, onPress }) {
  const { t } = useTranslation('panicFlow');
  const styles = useStyles(buildStyles);
  const { title, summary, steps } = buildResetExercise(t, ranking.exerciseId);
  const flexBasis = useIsTextEnlarged() ? '100%' : '45%';
  const hasHelped = ranking.isRanked && ranking.helpedCount > 0;
  const caption = hasHelped ? t('reset.helped', ranking) : summary;
  return (
    <Card
      label={`${title}, ${caption}`}
      onPress={onPress}
      style={[styles.tile, { flexBasis }, hasHelped && isFirst && styles.recommendedTile]}
    >
      <LineIllustration drawing={steps[0].drawing} size={60} />
      <Column>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color={hasHelped ? 'accentText' : 'textSecondary'}>
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

function ExerciseList({ note, actions }) {
  const { t } = useTranslation();
  const styles = useStyles(buildStyles);
  const flowSessions = useRecords('flowSessions');
  const rankings = rankExercises(useIsAppLocked() ? [] : flowSessions);
  return (
    <QuestionScreen
      step="reset"
      footer={<Button label={t('skip')} variant="plain" onPress={actions.completeStep} />}
    >
      <RiskNotice text={note} />
      <View style={styles.grid}>
        {rankings.map((ranking, index) => (
          <ExerciseTile
            key={ranking.exerciseId}
            ranking={ranking}
            isFirst={index === 0}
            onPress={() => actions.saveAnswers({ exerciseId: ranking.exerciseId })}
          />
        ))}
      </View>
    </QuestionScreen>
  );
}

function SelectedExercise({ exerciseId, actions }) {
  const { t } = useTranslation('panicFlow');
  const clearExercise = () => actions.saveAnswers({ exerciseId: null });
  useBackButton(clearExercise);
  return (
    <GuidedExercise
      header={<FlowHeader step="reset" onBack={clearExercise} />}
      exercise={buildResetExercise(t, exerciseId)}
      onComplete={actions.completeStep}
    />
  );
}

export function ResetStep({ flow, actions }) {
  const { exerciseId, note } = flow.session;
  if (!exerciseId) return <ExerciseList note={note} actions={actions} />;
  return <SelectedExercise exerciseId={exerciseId} actions={actions} />;
}

const buildStyles = (colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: 10 },
  tile: {
    flexGrow: 1,
    minHeight: 150,
    justifyContent: 'space-between',
    padding: 14,
    borderWidth: 1.5,
    borderColor: 'transparent',
  },
  recommendedTile: { borderColor: colors.accent },
});
