import { StyleSheet, Switch as NativeSwitch } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { LIGHT_COLORS } from './theme';

export function Switch({ label, isOn, isDisabled, onChange }) {
  const { colors } = useAppearance();
  return (
    <NativeSwitch
      // Unlike View, the native switch ignores aria-label.
      accessibilityLabel={label}
      value={isOn}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ false: colors.switchTrack, true: colors.success }}
      thumbColor={LIGHT_COLORS.surface}
      activeThumbColor={LIGHT_COLORS.surface}
      style={styles.control}
    />
  );
}

// On iOS the switch aligns itself to the top of its row.
const styles = StyleSheet.create({ control: { alignSelf: 'center' } });
