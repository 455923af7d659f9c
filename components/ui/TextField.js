import { useState } from 'react';
import { TextInput, View } from 'react-native';
import { useAppearance } from '../../contexts/AppearanceContext';
import { Icon } from './Icon';
import { Column, Row } from './layout';
import { Text } from './Text';
import { CONTROL_HEIGHT, RADIUS, SPACING } from './theme';
import { FONTS } from './typography';
import { useAnnouncement } from './useAnnouncement';
import { useStyles } from './useStyles';

export function InlineError({ message }) {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <Row role="alert">
      <Icon name="alert-circle" size={16} color="danger" />
      <Text variant="caption" color="danger">
        {message}
      </Text>
    </Row>
  );
}

/** A labelled TextInput with its error below it. Other props go to the TextInput. */
export function TextField({
  label,
  isLabelHidden = false,
  icon,
  hint,
  error,
  style,
  onBlur,
  ...props
}) {
  const styles = useStyles(buildStyles);
  const { colors, isDark } = useAppearance();
  const [isFocused, setIsFocused] = useState(false);

  function handleBlur(event) {
    setIsFocused(false);
    onBlur?.(event);
  }

  return (
    <Column gap="sm">
      {!isLabelHidden && <Text variant="bodyStrong">{label}</Text>}
      <View style={[styles.field, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          placeholderTextColor={colors.textSecondary}
          keyboardAppearance={isDark ? 'dark' : 'light'}
          maxFontSizeMultiplier={2}
          onFocus={() => setIsFocused(true)}
          onBlur={handleBlur}
          style={[styles.input, props.multiline && styles.multiline, style]}
          {...props}
        />
      </View>
      {hint && !error && (
        <Text variant="caption" color="textSecondary">
          {hint}
        </Text>
      )}
      <InlineError message={error} />
    </Column>
  );
}

const buildStyles = (colors) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: CONTROL_HEIGHT - 2,
    paddingVertical: 14,
    fontFamily: FONTS.regular,
    fontSize: 16,
    color: colors.text,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  multiline: { minHeight: 88, maxHeight: 200, textAlignVertical: 'top' },
});
