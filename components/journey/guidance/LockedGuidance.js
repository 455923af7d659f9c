import { MIN_RECORDED_DATE_COUNT } from '@leeward/domain/riskWindows';
import { useTranslation } from 'react-i18next';
import { PremiumPrompt } from '../../common/PremiumPrompt';
import { useOptionLabel } from '../../common/useOptionLabel';
import { Card, Column, ListRow, ListSection, Overline } from '../../ui';

function formatHoursStatus(t, { riskWindow, recordedDateCount }) {
  if (riskWindow) return t('locked.hoursReady');
  if (recordedDateCount >= MIN_RECORDED_DATE_COUNT) return t('hours.none.title');
  return t('locked.hoursGathering', { recordedDateCount, minCount: MIN_RECORDED_DATE_COUNT });
}

/** Lists what Premium would add for this user today, including what their records cannot show yet. */
export function LockedGuidance({ lockedStepCount, patterns }) {
  const { t } = useTranslation('journey', { keyPrefix: 'guidance' });
  const getOptionLabel = useOptionLabel();
  const triggerLabels = patterns.triggers.map(({ label }) => getOptionLabel('triggers', label));

  return (
    <Card>
      <Column>
        <Overline role="heading">{t('locked.title')}</Overline>
        <ListSection>
          <ListRow
            icon="map"
            title={t('locked.steps', { count: lockedStepCount })}
            subtitle={t('locked.stepsHint')}
          />
          <ListRow
            icon="zap"
            title={t('locked.triggers')}
            subtitle={triggerLabels.join(' · ') || t('locked.noTriggers')}
          />
          <ListRow
            icon="clock"
            title={t('locked.hours')}
            subtitle={formatHoursStatus(t, patterns)}
          />
        </ListSection>
      </Column>
      <PremiumPrompt feature="guidance" message={t('locked.message')} />
    </Card>
  );
}
