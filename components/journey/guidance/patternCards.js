import { classifyRiskHour } from '@leeward/domain/guidance';
import { PRESET_IDS } from '@leeward/domain/options';
import { MIN_RECORDED_DATE_COUNT } from '@leeward/domain/riskWindows';
import { useNavigation } from '@react-navigation/native';
import { Fragment } from 'react';
import { useTranslation } from 'react-i18next';
import { RiskReminderButton } from '../../common/RiskReminderButton';
import { useFormatters } from '../../common/useFormatters';
import { useOptionLabel } from '../../common/useOptionLabel';
import {
  Button,
  Card,
  Column,
  Divider,
  DRAWINGS,
  LineIllustration,
  Overline,
  ProgressBar,
  Row,
  Text,
} from '../../ui';

function PatternCard({ drawing, overline, title, children }) {
  return (
    <Card>
      <Row gap="lg">
        <Column gap="xs" isFlexible>
          <Overline>{overline}</Overline>
          <Text variant="heading" role="heading">
            {title}
          </Text>
        </Column>
        <LineIllustration drawing={drawing} size={56} />
      </Row>
      {children}
    </Card>
  );
}

function TriggerAdvice({ trigger: { label, count } }) {
  const { t } = useTranslation('journey');
  const getOptionLabel = useOptionLabel();
  const adviceName = PRESET_IDS.triggers.includes(label) ? label : 'custom';
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping>
        <Text variant="bodyStrong">{getOptionLabel('triggers', label)}</Text>
        <Text variant="caption" color="accentText">
          {t('guidance.triggers.flowCount', { count })}
        </Text>
      </Row>
      <Text color="textSecondary">{t(`guidance:triggers.${adviceName}`)}</Text>
    </Column>
  );
}

export function TriggerCard({ triggers, topic }) {
  const { t } = useTranslation('journey', { keyPrefix: 'guidance.triggers' });
  const navigation = useNavigation();
  const toolRouteName = topic === 'anxiety' ? 'ThoughtRecords' : 'UrgePlans';
  const hasTriggers = triggers.length > 0;
  return (
    <PatternCard
      drawing={DRAWINGS.pulse}
      overline={t('overline')}
      title={t(hasTriggers ? 'title' : 'emptyTitle')}
    >
      {!hasTriggers && <Text color="textSecondary">{t('emptyMessage')}</Text>}
      {triggers.map((trigger) => (
        <Fragment key={trigger.label}>
          <Divider />
          <TriggerAdvice trigger={trigger} />
        </Fragment>
      ))}
      <Button
        label={t(`tools.${toolRouteName}`)}
        icon="edit-3"
        variant="secondary"
        isCompact
        onPress={() => navigation.navigate(toolRouteName)}
      />
    </PatternCard>
  );
}

export function RiskWindowCard({ riskWindow }) {
  const { t } = useTranslation('journey');
  const { formatHour } = useFormatters();
  const dayPeriod = classifyRiskHour(riskWindow.startHour);
  return (
    <PatternCard
      drawing={['evening', 'night'].includes(dayPeriod) ? DRAWINGS.moon : DRAWINGS.sunrise}
      overline={t('guidance.hours.overline')}
      title={t('guidance.hours.title', {
        start: formatHour(riskWindow.startHour),
        end: formatHour(riskWindow.endHour),
      })}
    >
      <Text color="textSecondary">{t(`guidance:dayPeriods.${dayPeriod}`)}</Text>
      <RiskReminderButton riskWindow={riskWindow} />
    </PatternCard>
  );
}

export function MissingRiskWindowCard({ recordedDateCount }) {
  const { t } = useTranslation('journey', { keyPrefix: 'guidance.hours' });
  const isGathering = recordedDateCount < MIN_RECORDED_DATE_COUNT;
  const state = isGathering ? 'gathering' : 'none';
  const message = t(`${state}.message`, { recordedDateCount, minCount: MIN_RECORDED_DATE_COUNT });
  return (
    <PatternCard drawing={DRAWINGS.sunrise} overline={t('overline')} title={t(`${state}.title`)}>
      <Text color="textSecondary">{message}</Text>
      {isGathering && (
        <ProgressBar label={message} ratio={recordedDateCount / MIN_RECORDED_DATE_COUNT} />
      )}
    </PatternCard>
  );
}

export function ExerciseCard({ exercise: { exerciseId, helpedCount, useCount } }) {
  const { t } = useTranslation('journey');
  return (
    <PatternCard
      drawing={DRAWINGS.wave}
      overline={t('guidance.exercise.overline')}
      title={t(`options:resetExercises.${exerciseId}`)}
    >
      <Text color="textSecondary">{t('guidance.exercise.message', { helpedCount, useCount })}</Text>
    </PatternCard>
  );
}
