import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Card,
  Icon,
  LineIllustration,
  RADIUS,
  SPACING,
  Text,
  useIsTallWindow,
  useStyles,
} from '../../ui';
import { BEHAVIOUR_DRAWINGS } from './drawings';

/** A tile for each of `behaviours`. With `selectedBehaviours` the tiles are checkboxes. */
export function BehaviourGrid({ behaviours, selectedBehaviours, onPress }) {
  const { t } = useTranslation('options');
  const styles = useStyles(buildStyles);
  const isTall = useIsTallWindow();

  function renderTile(behaviour) {
    const label = t(`behaviours.${behaviour}`);
    const isSelected = selectedBehaviours?.includes(behaviour);
    return (
      <View key={behaviour} style={styles.cell}>
        <Card
          label={label}
          role={selectedBehaviours ? 'checkbox' : 'button'}
          aria-checked={isSelected}
          onPress={() => onPress(behaviour)}
          style={[styles.tile, !isTall && styles.compactTile, isSelected && styles.selected]}
        >
          <View>
            <LineIllustration drawing={BEHAVIOUR_DRAWINGS[behaviour]} size={isTall ? 44 : 30} />
            {isSelected && (
              <View style={styles.badge}>
                <Icon name="check" size={13} color="onPrimary" />
              </View>
            )}
          </View>
          <Text variant="bodyStrong" style={styles.label}>
            {label}
          </Text>
        </Card>
      </View>
    );
  }

  return <View style={styles.grid}>{behaviours.map(renderTile)}</View>;
}

const buildStyles = (colors) => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  // A cell whose label needs more than half of the width takes a row of its own.
  cell: { flexGrow: 1, minWidth: '50%', maxWidth: '100%', padding: SPACING.xs },
  tile: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingVertical: 14,
    paddingLeft: 10,
    paddingRight: 2,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  compactTile: {
    gap: 5,
    paddingVertical: SPACING.sm,
    paddingLeft: 6,
    paddingRight: 0,
    borderRadius: RADIUS.tile,
  },
  selected: { borderColor: colors.primary },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    padding: 3,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
  label: { fontSize: 14 },
});
