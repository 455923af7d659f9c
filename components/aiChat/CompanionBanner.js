import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { OfflineBanner } from '../common/OfflineBanner';
import { SessionExpiredBanner } from '../common/SessionExpiredBanner';
import { Banner, SPACING } from '../ui';
import { useIsCompactLayout } from './useIsCompactLayout';

function AllowanceBanner({ allowance: { tier, dailyLimit, remainingCount }, hasRecentCrisis }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'allowance' });
  const navigation = useNavigation();
  const isCompact = useIsCompactLayout();
  const isUsedUp = remainingCount === 0;

  if (hasRecentCrisis) return isUsedUp && <Banner icon="life-buoy" message={t('usedInCrisis')} />;
  if (tier === 'premium') {
    return isUsedUp && <Banner icon="moon" message={t('fairUse', { dailyLimit })} />;
  }
  return (
    <Banner
      variant="accent"
      message={t(isCompact ? 'remainingShort' : 'remaining', { remainingCount, dailyLimit })}
      action={{
        label: t('getMore'),
        onPress: () => navigation.navigate('Paywall', { feature: 'ai' }),
      }}
    />
  );
}

function MostUrgentBanner({ companion: { blockingCode, recentCrisisRisk, messages, status } }) {
  const { t } = useTranslation('aiChat');

  if (blockingCode === 'offline') return <OfflineBanner />;
  if (blockingCode === 'unauthorized') return <SessionExpiredBanner />;
  if (blockingCode === 'ai_unavailable') {
    return messages.length > 0 && <Banner icon="cloud-off" message={t('errors.ai_unavailable')} />;
  }
  return (
    status.allowance && (
      <AllowanceBanner allowance={status.allowance} hasRecentCrisis={recentCrisisRisk !== null} />
    )
  );
}

export function CompanionBanner({ companion }) {
  return (
    <View style={styles.container}>
      <MostUrgentBanner companion={companion} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
});
