import { findReportedWarningSigns } from '@leeward/domain/dailySignal';
import { classifyMessageRisk, isCrisisRisk } from '@leeward/domain/messageRisk';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { usePreferences } from '../../stores/recordHooks';
import { CrisisCard } from '../common/CrisisCard';
import { useOptionLabel } from '../common/useOptionLabel';
import { Banner, Button, Card, Column, Text, useOpenPanicFlow } from '../ui';

const MIN_MOOD = 1;

function WarningSignNotice({ signal }) {
  const { t } = useTranslation('dailySignal');
  const getOptionLabel = useOptionLabel();
  const openPanicFlow = useOpenPanicFlow();
  const { warningSigns } = usePreferences();
  const labels = findReportedWarningSigns({ signal, warningSigns }).map((sign) =>
    getOptionLabel('warningSigns', sign),
  );
  if (labels.length === 0) return null;

  return (
    <Card color="accentSurface">
      <Column gap="xs">
        <Text variant="bodyStrong" role="heading">
          {t('warning.title', { count: labels.length })}
        </Text>
        <Text variant="caption">{t('warning.message', { signs: labels.join(', ') })}</Text>
      </Column>
      <Button label={t('warning.action')} icon="wind" isCompact onPress={openPanicFlow} />
    </Card>
  );
}

/** Points to support services after the answers that can need more than a Focus. */
function SupportNotices({ signal }) {
  const { t } = useTranslation('dailySignal');
  const navigation = useNavigation();
  const action = { label: t('care.action'), onPress: () => navigation.navigate('SupportServices') };
  return (
    <>
      {signal.mood === MIN_MOOD && <Banner message={t('care.lowMood')} action={action} />}
      {signal.bodySignals.includes('tight_chest') && (
        <Banner message={t('care.chest')} action={action} />
      )}
    </>
  );
}

/** If the note of `signal` suggests a crisis, the crisis card replaces every other notice. */
export function SignalNotices({ signal }) {
  const risk = signal.note ? classifyMessageRisk(signal.note) : 'none';
  if (isCrisisRisk(risk)) return <CrisisCard risk={risk} />;
  return (
    <>
      <WarningSignNotice signal={signal} />
      <SupportNotices signal={signal} />
    </>
  );
}
