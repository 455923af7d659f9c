import { FLOW_OUTCOMES } from '@leeward/domain/options';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../common/useFormatters';
import { Button, DRAWINGS, FaceIcon, Row } from '../../ui';
import { StackedBar } from '../charts/StackedBar';
import { OUTCOME_STYLES } from '../outcomeStyles';
import { CardNote, FindingCard } from './FindingCard';

function getFindingKey({ hasEnoughData, counts }) {
  if (!hasEnoughData) return 'outcomes.tooFew';
  return counts.better === 0 ? 'outcomes.noneBetter' : 'outcomes.better';
}

function OutcomeLegend({ counts }) {
  const { t } = useTranslation('options');
  const { formatNumber } = useFormatters();
  return (
    <Row justify="space-between" isWrapping>
      {FLOW_OUTCOMES.map((outcome) => {
        const { faceLevel, color } = OUTCOME_STYLES[outcome];
        return (
          <Row key={outcome} gap="xs">
            <FaceIcon level={faceLevel} color={color} size={20} />
            <CardNote>{`${t(`outcomes.${outcome}`)} ${formatNumber(counts[outcome])}`}</CardNote>
          </Row>
        );
      })}
    </Row>
  );
}

export function OutcomeCard({ outcomes }) {
  const { t } = useTranslation('stats');
  const navigation = useNavigation();
  const { formatNumber } = useFormatters();
  const { counts, totalCount, meanIntensityStart, meanIntensityEnd } = outcomes;
  const heading = {
    topic: t('outcomes.topic'),
    finding: t(getFindingKey(outcomes), {
      betterCount: formatNumber(counts.better),
      totalCount: formatNumber(totalCount),
    }),
  };

  if (totalCount === 0) {
    return <FindingCard {...heading} detail={t('outcomes.hint')} drawing={DRAWINGS.sunrise} />;
  }

  const intensityText =
    outcomes.hasEnoughData &&
    meanIntensityStart !== null &&
    t('outcomes.intensity', {
      start: formatNumber(meanIntensityStart),
      end: formatNumber(meanIntensityEnd),
    });
  const segments = FLOW_OUTCOMES.map((outcome) => ({
    value: counts[outcome],
    color: OUTCOME_STYLES[outcome].color,
  }));
  return (
    <FindingCard {...heading} detail={intensityText}>
      <StackedBar segments={segments} summary={t('outcomes.summary', counts)} />
      <OutcomeLegend counts={counts} />
      {outcomes.isSupportSuggested && (
        <>
          <CardNote>{t('outcomes.support')}</CardNote>
          <Button
            label={t('common:supportServices')}
            icon="phone"
            variant="secondary"
            isCompact
            onPress={() => navigation.navigate('SupportServices')}
          />
        </>
      )}
    </FindingCard>
  );
}
