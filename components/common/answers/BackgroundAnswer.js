import { BACKGROUNDS } from '@leeward/domain/options';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { usePreferences, useRecordActions } from '../../../stores/recordHooks';
import {
  Icon,
  LandscapeCard,
  RADIUS,
  Row,
  SPACING,
  Text,
  useIsTallWindow,
  useStyles,
} from '../../ui';

const OUTLINE_WIDTH = 2;
const OUTLINE_GAP = 3;
const OUTLINE_INSET = OUTLINE_WIDTH + OUTLINE_GAP;

export function BackgroundAnswer() {
  const { t } = useTranslation('onboarding');
  const styles = useStyles(buildStyles);
  const preferences = usePreferences();
  const { updatePreferences } = useRecordActions();
  const tileHeight = useIsTallWindow() ? 160 : 96;

  function renderTile(background, index) {
    const label = t(`options:backgrounds.${background}`);
    const isSelected = background === preferences.background;
    return (
      <View
        key={background}
        style={[styles.outline, index === 0 && styles.fullWidth, isSelected && styles.selected]}
      >
        <LandscapeCard
          landscape={{ background, horizonRatio: 0.52 }}
          label={label}
          role="radio"
          aria-checked={isSelected}
          onPress={() => updatePreferences({ background })}
          style={[styles.tile, { minHeight: tileHeight }]}
        >
          <Row gap="xs" justify="space-between">
            <Text variant="heading">{label}</Text>
            {isSelected && <Icon name="check-circle" size={22} />}
          </Row>
        </LandscapeCard>
      </View>
    );
  }

  return (
    <View role="radiogroup" aria-label={t('background.overline')} style={styles.grid}>
      {BACKGROUNDS.map(renderTile)}
    </View>
  );
}

const buildStyles = (colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -OUTLINE_INSET },
  outline: {
    width: '50%',
    padding: OUTLINE_GAP,
    borderWidth: OUTLINE_WIDTH,
    borderRadius: RADIUS.card + OUTLINE_INSET,
    borderColor: 'transparent',
  },
  fullWidth: { width: '100%' },
  selected: { borderColor: colors.primary },
  tile: {
    justifyContent: 'flex-end',
    paddingHorizontal: 14,
    paddingVertical: SPACING.md,
    borderRadius: RADIUS.card,
  },
});
