import { getLocalDate } from '@leeward/domain/localDate';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useFormatters } from '../common/useFormatters';
import { Card, Column, IconButton, Row, SPACING, Text } from '../ui';

/** The frame of a saved entry. `title` names it for screen readers. */
export function EntryCard({ entry, title, isEditable, onEdit, onDelete, children }) {
  const { t } = useTranslation('tools');
  const { formatDate } = useFormatters();
  return (
    <Card>
      {children}
      <Row gap="xs" style={styles.footer}>
        <Column isFlexible>
          <Text variant="caption" color="textSecondary">
            {formatDate(getLocalDate(entry.createdAt))}
          </Text>
        </Column>
        {isEditable && (
          <IconButton
            icon="edit-2"
            label={t('list.edit', { title })}
            onPress={onEdit}
            style={styles.button}
          />
        )}
        <IconButton
          icon="trash-2"
          label={t('list.delete', { title })}
          onPress={onDelete}
          style={styles.button}
        />
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: { marginVertical: -SPACING.sm, marginRight: -SPACING.sm },
  button: { backgroundColor: 'transparent' },
});
