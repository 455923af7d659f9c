import { Switch as NativeSwitch } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { LIGHT_COLORS } from './theme';

export function Switch({ label, isOn, isDisabled, onChange }) {
  const { colors } = useAppearance();
  return (
    <NativeSwitch
      aria-label={label}
      value={isOn}
      disabled={isDisabled}
      onValueChange={onChange}
      trackColor={{ false: colors.textSecondary, true: colors.success }}
      thumbColor={LIGHT_COLORS.surface}
      activeThumbColor={LIGHT_COLORS.surface}
    />
  );
}
