import { StyleSheet } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { Icon } from './Icon';
import { Row } from './layout';
import { Text } from './Text';
import { MIN_TARGET_SIZE, RADIUS, SPACING } from './theme';
import { Touchable } from './Touchable';
import { useAnnouncement } from './useAnnouncement';

const VARIANT_COLORS = {
  neutral: { surface: 'surfaceSecondary', content: 'text' },
  accent: { surface: 'accentSurface', content: 'accentText' },
  success: { surface: 'successSurface', content: 'success' },
  danger: { surface: 'dangerSurface', content: 'danger' },
};

/**
 * A short notice. `action` is an optional `{ label, onPress }`. With `isAnnounced`, screen readers
 * speak it as it appears.
 */
export function Banner({
  message,
  variant = 'neutral',
  icon,
  action,
  isAnnounced = variant === 'danger',
}) {
  const { colors } = useAppearance();
  const { surface, content } = VARIANT_COLORS[variant];
  useAnnouncement(isAnnounced ? message : null);
  return (
    <Row
      gap="md"
      role={variant === 'danger' ? 'alert' : 'status'}
      style={[styles.banner, { backgroundColor: colors[surface] }]}
    >
      {icon && <Icon name={icon} size={18} color={content} />}
      <Text color={content} style={[styles.text, styles.message]}>
        {message}
      </Text>
      {action && (
        <Touchable label={action.label} onPress={action.onPress} style={styles.action}>
          <Text variant="bodyStrong" color={content} style={styles.text}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: 14, borderRadius: RADIUS.tile },
  text: { fontSize: 14, lineHeight: 20 },
  message: { flex: 1, paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TARGET_SIZE,
    maxWidth: '40%',
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
  },
});
