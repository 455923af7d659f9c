import { MIN_RECORDED_DATE_COUNT } from '@leeward/domain/riskWindows';
import { calculateSum, MIN_SAMPLE_SIZE } from '@leeward/domain/stats/samples';
import { useTranslation } from 'react-i18next';
import { PremiumPrompt } from '../../common/PremiumPrompt';
import { RiskReminderButton } from '../../common/RiskReminderButton';
import { useFormatters } from '../../common/useFormatters';
import { DRAWINGS, ProgressBar } from '../../ui';
import { HourHeatMap } from '../charts/HourHeatMap';
import { CardNote, FindingCard } from './FindingCard';

const TRANSLATION_OPTIONS = { keyPrefix: 'risk' };

function RiskResultCard({ risk: { hourlyEventCounts, windows }, sourceText }) {
  const { t } = useTranslation('stats', TRANSLATION_OPTIONS);
  const { formatHour, formatNumber } = useFormatters();
  const [mainWindow, ...otherWindows] = windows;
  const formatWindow = ({ startHour, endHour }) =>
    t('window', { start: formatHour(startHour), end: formatHour(endHour) });
  const hourTexts = hourlyEventCounts.flatMap((count, hour) =>
    count > 0 ? `${formatHour(hour)}: ${count}` : [],
  );
  const summary = t(hourTexts.length > 0 ? 'summary' : 'emptySummary', {
    values: hourTexts.join('; '),
  });
  const heatMap = (
    <HourHeatMap hourlyEventCounts={hourlyEventCounts} windows={windows} summary={summary} />
  );

  if (!mainWindow) {
    return (
      <FindingCard topic={t('topic')} finding={t('noWindow')} detail={sourceText}>
        {heatMap}
      </FindingCard>
    );
  }

  const findingKey = mainWindow.eventCount < MIN_SAMPLE_SIZE ? 'tentativeFinding' : 'finding';
  const shareText = t('share', {
    eventCount: formatNumber(mainWindow.eventCount),
    totalCount: formatNumber(calculateSum(hourlyEventCounts)),
  });
  return (
    <FindingCard
      topic={t('topic')}
      finding={t(findingKey, { window: formatWindow(mainWindow) })}
      detail={`${shareText} ${sourceText}`}
    >
      {heatMap}
      {otherWindows.length > 0 && (
        <CardNote>{t('others', { windows: otherWindows.map(formatWindow).join(', ') })}</CardNote>
      )}
      <RiskReminderButton riskWindow={mainWindow} />
    </FindingCard>
  );
}

export function RiskWindowCard({ risk, sourceText, isPremium }) {
  const { t } = useTranslation('stats', TRANSLATION_OPTIONS);
  const { formatNumber } = useFormatters();
  const dateCounts = {
    dateCount: formatNumber(risk.recordedDateCount),
    minDateCount: MIN_RECORDED_DATE_COUNT,
  };

  if (risk.windows === null) {
    return (
      <FindingCard
        topic={t('topic')}
        finding={t('tooFew')}
        detail={t('hint', dateCounts)}
        drawing={DRAWINGS.moon}
      >
        <ProgressBar
          label={t('progress', dateCounts)}
          ratio={risk.recordedDateCount / MIN_RECORDED_DATE_COUNT}
        />
        <CardNote>{t('progress', dateCounts)}</CardNote>
      </FindingCard>
    );
  }
  if (!isPremium) {
    return (
      <FindingCard topic={t('topic')} finding={t('locked')}>
        <HourHeatMap />
        <PremiumPrompt feature="risk_windows" message={t('lockedMessage', dateCounts)} />
      </FindingCard>
    );
  }
  return <RiskResultCard risk={risk} sourceText={sourceText} />;
}
