import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Avatar, Button, Column, InlineError, Row, SPACING, Text } from '../../ui';

const AVATAR_SIZE = 32;

/**
 * Aligns a bubble or a card to its author's side. With `authorName`, another person's row leaves
 * room for an avatar, which `hasAvatar` draws.
 */
export function MessageRow({ isOwn = false, authorName, hasAvatar = true, children }) {
  return (
    <Row style={[styles.row, isOwn ? styles.ownRow : styles.otherRow]}>
      {!isOwn && authorName && (
        <View style={styles.avatar}>
          {hasAvatar && <Avatar name={authorName} size={AVATAR_SIZE} />}
        </View>
      )}
      {children}
    </Row>
  );
}

export function SystemLine({ text }) {
  return (
    <Text variant="caption" color="textSecondary" isCentered style={styles.systemLine}>
      {text}
    </Text>
  );
}

/** A line under the user's own message, such as "Sending" or "Sent 9:20 pm". */
export function DeliveryStatus({ text }) {
  return (
    <Text variant="caption" color="textSecondary" style={styles.status}>
      {text}
    </Text>
  );
}

/** Says why the user's own message failed, with a retry and an optional way to discard it. */
export function DeliveryFailure({ message, onRetry, onDiscard }) {
  const { t } = useTranslation();
  return (
    <Column gap="sm" style={styles.failure}>
      <InlineError message={message} />
      <Row isWrapping justify="flex-end">
        {onDiscard && <Button label={t('delete')} variant="plain" isCompact onPress={onDiscard} />}
        <Button
          label={t('retry')}
          icon="rotate-cw"
          variant="secondary"
          isCompact
          onPress={onRetry}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  row: { alignItems: 'flex-end' },
  ownRow: { justifyContent: 'flex-end', paddingLeft: '14%' },
  otherRow: { paddingRight: '10%' },
  avatar: { width: AVATAR_SIZE },
  systemLine: { paddingTop: SPACING.xs },
  status: { paddingTop: SPACING.xs, textAlign: 'right' },
  failure: { alignSelf: 'flex-end', maxWidth: '86%', paddingTop: SPACING.sm },
});
