import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { SPACING, Text, Touchable, useIsTextEnlarged } from '../../ui';
import { AchievementBadge } from './AchievementBadge';
import { AchievementSheet } from './AchievementSheet';

const ENLARGED_TEXT_COLUMN_COUNT = 2;

function AchievementCell({ achievement, width, onPress }) {
  const { t } = useTranslation('journey');
  const { code, count, targetCount, isUnlocked } = achievement;
  const title = t(`achievements.items.${code}.title`);
  const status = isUnlocked
    ? t('achievements.earned')
    : t('achievements.progress', { count, targetCount });

  return (
    <Touchable
      isSmall
      label={`${title}, ${status}`}
      onPress={onPress}
      style={[styles.cell, { width }]}
    >
      <AchievementBadge achievement={achievement} />
      <Text
        variant="captionStrong"
        color={isUnlocked ? 'text' : 'textSecondary'}
        isCentered
        style={styles.title}
      >
        {title}
      </Text>
      {!isUnlocked && targetCount > 1 && (
        <Text variant="caption" color="textSecondary" isCentered>
          {status}
        </Text>
      )}
    </Touchable>
  );
}

/** Badges that open their details. `achievements` are items of `listAchievementProgress`. */
export function AchievementGrid({ achievements, columnCount }) {
  const [openCode, setOpenCode] = useState(null);
  const openAchievement = achievements.find(({ code }) => code === openCode);
  const cellsPerRow = useIsTextEnlarged() ? ENLARGED_TEXT_COLUMN_COUNT : columnCount;
  const cellWidth = `${Math.floor(100 / cellsPerRow)}%`;

  return (
    <View style={styles.grid}>
      {achievements.map((achievement) => (
        <AchievementCell
          key={achievement.code}
          achievement={achievement}
          width={cellWidth}
          onPress={() => setOpenCode(achievement.code)}
        />
      ))}
      {openAchievement && (
        <AchievementSheet achievement={openAchievement} onClose={() => setOpenCode(null)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', rowGap: SPACING.lg },
  cell: { paddingHorizontal: 2 },
  title: { marginTop: 6 },
});
