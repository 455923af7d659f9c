import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { RADIUS, SPACING, Text, useStyles } from '../../ui';

const TAIL_RADIUS = 6;

/**
 * The text of a message, under an optional `authorName` and `authorDetail`. A long press or the
 * screen reader's action calls `onOpenActions`. `children` are controls below the text.
 */
export function MessageBubble({
  text,
  isOwn = false,
  authorName,
  authorDetail,
  onOpenActions,
  children,
}) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'chat' });
  const styles = useStyles(buildStyles);
  const actionProps = onOpenActions && {
    onLongPress: onOpenActions,
    accessibilityActions: [{ name: 'openActions', label: t('messageOptions') }],
    onAccessibilityAction: onOpenActions,
  };

  return (
    <View style={[styles.bubble, isOwn ? styles.own : styles.other]}>
      <Pressable {...actionProps} style={[styles.content, children && styles.contentAboveControls]}>
        {authorName && (
          <Text variant="caption" color="textSecondary">
            <Text variant="captionStrong" color="textSecondary">
              {authorName}
            </Text>
            {authorDetail && ` · ${authorDetail}`}
          </Text>
        )}
        <Text color={isOwn ? 'onPrimary' : 'text'}>{text}</Text>
      </Pressable>
      {children}
    </View>
  );
}

const buildStyles = (colors) => ({
  bubble: { flexShrink: 1, borderRadius: RADIUS.card },
  own: { borderBottomRightRadius: TAIL_RADIUS, backgroundColor: colors.primary },
  other: { borderBottomLeftRadius: TAIL_RADIUS, backgroundColor: colors.surface },
  content: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  contentAboveControls: { paddingBottom: 0 },
});
