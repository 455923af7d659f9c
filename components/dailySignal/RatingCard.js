import { useTranslation } from 'react-i18next';
import { Card, FaceIcon, RADIUS, Row, Text, Touchable, useStyles } from '../ui';

const LEVELS = [1, 2, 3, 4, 5];

/** A 1–5 rating. `scale` is the key of its level names in the options namespace. */
export function RatingCard({ label, scale, hasFaces = false, value, onChange }) {
  const { t } = useTranslation('dailySignal');
  const styles = useStyles(buildStyles);
  const describeLevel = (level) => t(`options:${scale}.${level}`);

  function renderOption(level) {
    const isSelected = level === value;
    const color = isSelected ? 'onPrimary' : 'text';
    return (
      <Touchable
        isSmall
        key={level}
        role="radio"
        label={t('form.ratingOption', { label, level, description: describeLevel(level) })}
        aria-checked={isSelected}
        onPress={() => onChange(level)}
        style={[styles.option, isSelected && styles.selected]}
      >
        {hasFaces ? (
          <FaceIcon level={level} color={color} />
        ) : (
          <Text variant="bodyStrong" color={color}>
            {level}
          </Text>
        )}
      </Touchable>
    );
  }

  return (
    <Card>
      <Row justify="space-between">
        <Text variant="bodyStrong">{label}</Text>
        <Text variant={value ? 'body' : 'caption'} color="textSecondary">
          {value ? describeLevel(value) : t('common:slider.unset')}
        </Text>
      </Row>
      <Row role="radiogroup" aria-label={label} style={styles.options}>
        {LEVELS.map(renderOption)}
      </Row>
    </Card>
  );
}

const buildStyles = (colors) => ({
  // The widest gap that leaves five 44-point targets on a 320-point screen.
  options: { gap: 5 },
  option: {
    flex: 1,
    alignItems: 'center',
    paddingVertical: 11,
    borderRadius: RADIUS.tile,
    backgroundColor: colors.surfaceSecondary,
  },
  selected: { backgroundColor: colors.primary },
});
