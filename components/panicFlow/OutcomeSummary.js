import { getElapsedMs, MINUTE_MS } from '@leeward/domain/localDate';
import { needsSupport } from '@leeward/domain/panicFlow';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useStores } from '../../contexts/StoresContext';
import {
  Icon,
  LandscapeCard,
  LightStatusBar,
  Overline,
  Row,
  SPACING,
  Text,
  useAnnouncement,
  useIsTallWindow,
} from '../ui';

function IntensityChange({ intensityStart, intensityEnd }) {
  const { t } = useTranslation('panicFlow');
  return (
    <View accessible role="img" aria-label={t('summary.change', { intensityStart, intensityEnd })}>
      <Row gap="lg">
        <Text variant="display" color="textSecondary">
          {intensityStart}
        </Text>
        <Icon name="arrow-right" />
        <Text variant="display" style={styles.endIntensity}>
          {intensityEnd}
        </Text>
      </Row>
    </View>
  );
}

/** The top of the Next menu, which extends under the status bar by `topInset`. */
export function OutcomeSummary({ session, topInset }) {
  const { t } = useTranslation('panicFlow');
  const hasWriteError = useStore(useStores().persistenceStore, (state) => state.hasWriteError);
  const isTall = useIsTallWindow();
  const variant = needsSupport(session) ? 'support' : session.outcome;
  const minuteCount = Math.max(
    1,
    Math.round(getElapsedMs(session.startedAt, session.endedAt) / MINUTE_MS),
  );
  const isChangeShown = variant === 'better' && session.intensityEnd !== null;
  useAnnouncement(t(`summary.${variant}.title`));

  return (
    <LandscapeCard
      landscape={{
        horizonRatio: 0.84,
        hasSun: variant === 'better',
        isDimmed: variant === 'support',
      }}
      style={[styles.card, { paddingTop: topInset + (isTall ? 44 : SPACING.lg) }]}
    >
      <LightStatusBar />
      <Overline isCentered>
        {t(hasWriteError ? 'summary.finished' : 'summary.saved', {
          minuteCount,
          outcome: t(`options:outcomes.${session.outcome}`),
        })}
      </Overline>
      <Text variant={isTall ? 'display' : 'title'} role="heading" isCentered>
        {t(`summary.${variant}.title`)}
      </Text>
      {isChangeShown ? (
        <IntensityChange
          intensityStart={session.intensityStart}
          intensityEnd={session.intensityEnd}
        />
      ) : (
        <Text isCentered>{t(`summary.${variant}.message`)}</Text>
      )}
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  card: {
    alignItems: 'center',
    gap: SPACING.xs,
    marginHorizontal: -SPACING.screen,
    marginTop: -SPACING.xs,
    marginBottom: SPACING.sm,
    paddingBottom: 116,
    borderTopLeftRadius: 0,
    borderTopRightRadius: 0,
  },
  endIntensity: { fontSize: 54, lineHeight: 60 },
});
