import { StyleSheet, View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { Icon } from './Icon';
import { Text } from './Text';
import { RADIUS } from './theme';

const COLOR_PAIRS = [
  { surface: 'surfaceSecondary', content: 'text' },
  { surface: 'successSurface', content: 'success' },
  { surface: 'accentSurface', content: 'accentText' },
];

/** The initial of `name`, in a colour that follows from it. Without a name it shows an icon. */
export function Avatar({ name, size = 44 }) {
  const { colors } = useAppearance();
  const [initial] = name ?? '';
  const nameHash = initial ? initial.codePointAt(0) + name.length : 0;
  const { surface, content } = COLOR_PAIRS[nameHash % COLOR_PAIRS.length];
  return (
    <View
      aria-hidden
      style={[styles.avatar, { width: size, height: size, backgroundColor: colors[surface] }]}
    >
      {initial ? (
        <Text
          variant="bodyStrong"
          color={content}
          allowFontScaling={false}
          style={{ fontSize: size * 0.42, lineHeight: size * 0.6 }}
        >
          {initial.toUpperCase()}
        </Text>
      ) : (
        <Icon name="user" size={size * 0.45} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  avatar: { alignItems: 'center', justifyContent: 'center', borderRadius: RADIUS.full },
});
