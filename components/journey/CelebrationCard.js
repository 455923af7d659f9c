import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SkyCard } from '../common/SkyCard';
import { useCue } from '../common/useCue';
import { Icon, IconButton, Overline, SPACING, Text, useAnnouncement } from '../ui';
import { ACHIEVEMENT_ICONS } from './achievements/achievementIcons';
import { CelebrationEmblem } from './CelebrationEmblem';
import { useJourneyTrack } from './useJourneyTrack';

function useCelebrationText({ milestone, achievement, otherCount }) {
  const { t } = useTranslation('journey');
  const { track } = useJourneyTrack(milestone?.quitPlanId);
  const kind = milestone?.kind ?? 'achievement';
  const key = milestone
    ? `milestones.${kind}.${milestone.threshold}`
    : `achievements.items.${achievement.code}`;
  const message = t(`${key}.message`);

  return {
    overline: t(`celebration.${kind}`, { track: track.title }),
    title: t(`${key}.title`),
    message: otherCount > 0 ? t('celebration.withOthers', { message, count: otherCount }) : message,
  };
}

export function CelebrationCard({ celebration, onDismiss }) {
  const { t } = useTranslation();
  const { milestone, achievement } = celebration;
  const text = useCelebrationText(celebration);
  const playCue = useEffectEvent(useCue());
  useAnnouncement(`${text.overline}. ${text.title}`);
  useEffect(() => {
    playCue('success');
  }, []);

  return (
    <SkyCard>
      <CelebrationEmblem>
        {milestone ? (
          <Text variant="title" color="onPrimary" maxFontSizeMultiplier={1} style={styles.number}>
            {milestone.threshold}
          </Text>
        ) : (
          <Icon name={ACHIEVEMENT_ICONS[achievement.code]} size={30} color="onPrimary" />
        )}
      </CelebrationEmblem>
      <Overline isCentered>{text.overline}</Overline>
      <Text variant="title" role="heading" isCentered>
        {text.title}
      </Text>
      <Text isCentered>{text.message}</Text>
      <IconButton icon="x" label={t('dismiss')} onPress={onDismiss} style={styles.dismissButton} />
    </SkyCard>
  );
}

const styles = StyleSheet.create({
  // Newsreader's digits sit above the centre of their line.
  number: { marginTop: 6 },
  dismissButton: { position: 'absolute', top: SPACING.md, right: SPACING.md },
});
