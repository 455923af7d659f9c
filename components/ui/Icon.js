import Feather from '@expo/vector-icons/Feather';
import { View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { MIN_TARGET_SIZE, RADIUS } from './theme';
import { useStyles } from './useStyles';

/** A decorative Feather icon. `color` is the name of a colour token. */
export function Icon({ name, size = 20, color = 'text' }) {
  const { colors } = useAppearance();
  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <Feather name={name} size={size} color={colors[color]} />
    </View>
  );
}

export function IconTile({ name, color }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.tile}>
      <Icon name={name} color={color} />
    </View>
  );
}

const buildStyles = (colors) => ({
  tile: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    borderRadius: RADIUS.tile,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceSecondary,
  },
});
