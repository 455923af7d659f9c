import { MAX_NOTE_LENGTH } from '@leeward/domain/limits';
import { classifyMessageRisk, isCrisisRisk } from '@leeward/domain/messageRisk';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { CrisisCard } from '../common/CrisisCard';
import { SuggestionList } from '../common/SuggestionList';
import {
  Button,
  Card,
  Column,
  Icon,
  Overline,
  Row,
  Screen,
  StackHeader,
  StepProgress,
  Text,
  TextField,
  useAnnouncement,
  useIsTallWindow,
} from '../ui';
import { Answer } from './answers';

export function StepSuggestions({ step, title, suggestions }) {
  return (
    <SuggestionList
      title={title}
      suggestions={suggestions}
      text={step.text}
      onChangeText={step.setText}
    />
  );
}

function QuestionList({ questions }) {
  const { t } = useTranslation('tools');
  if (questions.length === 0) return null;
  return (
    <Column gap="sm">
      <Overline role="heading">{t('form.questions')}</Overline>
      {questions.map((question) => (
        <Row key={question} gap="md">
          <Icon name="help-circle" size={18} color="accent" />
          <Text color="textSecondary">{question}</Text>
        </Row>
      ))}
    </Column>
  );
}

function SubmitButton({ step, onPress }) {
  const { t } = useTranslation();
  if (step.isLast) return <Button label={t('save')} onPress={onPress} />;
  const isSkipping = step.isOptional && step.text.trim() === '';
  return (
    <Button label={t(isSkipping ? 'skip' : 'next')} trailingIcon="arrow-right" onPress={onPress} />
  );
}

function SafetyPlanButton() {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  return (
    <Button
      label={t('form.safetyPlan')}
      icon="shield"
      onPress={() => navigation.navigate('SafetyPlan')}
    />
  );
}

function classifyAnswers(answers) {
  return classifyMessageRisk(answers.filter(Boolean).join('\n'));
}

/**
 * The current step of a `form` from useGuidedForm. `recapName` is an earlier answer to show again,
 * and `children` follow the text field. `subjectName` is an answer that later steps ask the user to
 * imagine or argue for. If it suggests a crisis, the step leads to the safety plan instead.
 */
export function GuidedStep({ form, recapName, subjectName, children }) {
  const { t } = useTranslation('tools');
  const isTall = useIsTallWindow();
  const { collection, step, values } = form;
  const risk = classifyAnswers([values[recapName], step.text]);
  const isCrisis = isCrisisRisk(risk);
  const isSubjectUnsafe = isCrisis && isCrisisRisk(classifyAnswers([values[subjectName]]));
  const textKey = `${collection}.steps.${step.name}`;
  const translateList = (name) =>
    t(`${textKey}.${name}`, { returnObjects: true, defaultValue: [] });
  useAnnouncement(t(`${textKey}.title`));

  const header = (
    <StackHeader onBack={form.goBack}>
      <StepProgress stepIndex={step.index} stepCount={form.stepCount} />
    </StackHeader>
  );
  // The key resets the scroll position and the keyboard for each step.
  return (
    <Screen
      key={step.name}
      header={header}
      footer={
        isSubjectUnsafe ? (
          <SafetyPlanButton />
        ) : (
          <SubmitButton step={step} onPress={form.submitStep} />
        )
      }
    >
      <Column gap="lg">
        <Column gap="sm">
          <Overline>{t(`${collection}.title`)}</Overline>
          <Text variant={isTall ? 'title' : 'heading'} role="heading">
            {t(`${textKey}.title`)}
          </Text>
          <Text color="textSecondary">{t(`${textKey}.hint`)}</Text>
        </Column>
        {recapName && (
          <Card color="surfaceSecondary">
            <Answer collection={collection} entry={values} name={recapName} variant="bodyStrong" />
          </Card>
        )}
        <TextField
          label={t(step.isOptional ? 'form.optionalAnswer' : 'form.answer')}
          placeholder={t('form.placeholder', { example: t(`${textKey}.placeholder`) })}
          multiline
          maxLength={MAX_NOTE_LENGTH}
          value={step.text}
          error={step.error}
          onChangeText={step.setText}
        />
        {isCrisis && <CrisisCard risk={risk} />}
        {!isSubjectUnsafe && (
          <>
            {children}
            <StepSuggestions
              step={step}
              title={t('form.ideas')}
              suggestions={translateList('ideas')}
            />
            <QuestionList questions={translateList('questions')} />
          </>
        )}
      </Column>
    </Screen>
  );
}
