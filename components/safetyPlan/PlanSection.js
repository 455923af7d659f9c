import { MAX_LIST_ITEM_COUNT } from '@leeward/domain/limits';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import {
  Button,
  Card,
  Column,
  Icon,
  ListSection,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  Sheet,
  SPACING,
  Text,
  Touchable,
  useStyles,
} from '../ui';

/** A numbered card with one row for each child. `editor` comes from useSectionEditor. */
export function PlanSection({ number, editor, form, children }) {
  const { t } = useTranslation('safetyPlan');
  const styles = useStyles(buildStyles);
  const title = t(`${editor.listName}.title`);
  const isFull = editor.items.length >= MAX_LIST_ITEM_COUNT;
  const addLabel = t(isFull ? 'full' : `${editor.listName}.add`);

  return (
    <Card style={styles.card}>
      <Row gap="md">
        <View aria-hidden style={styles.badge}>
          <Text variant="bodyStrong" color="accentText" allowFontScaling={false} isCentered>
            {number}
          </Text>
        </View>
        <Column isFlexible>
          <Text variant="heading" role="heading">
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {t(`${editor.listName}.hint`)}
          </Text>
        </Column>
      </Row>
      <ListSection>
        {children}
        <Touchable label={addLabel} isDisabled={isFull} onPress={() => editor.openForm(null)}>
          <Row style={styles.addRow}>
            <Icon name="plus" size={18} color="accentText" />
            <Text variant="bodyStrong" color="accentText" style={styles.addLabel}>
              {addLabel}
            </Text>
          </Row>
        </Touchable>
      </ListSection>
      <Sheet title={title} isOpen={editor.isOpen} isForm onClose={editor.closeForm}>
        {form}
        {editor.editedItem && (
          <Button label={t('remove')} variant="danger" onPress={editor.deleteItem} />
        )}
      </Sheet>
    </Card>
  );
}

const buildStyles = (colors) => ({
  card: { gap: SPACING.xs, paddingBottom: SPACING.xs },
  badge: {
    width: 36,
    height: 36,
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.accentSurface,
  },
  addRow: { minHeight: MIN_TARGET_SIZE + SPACING.xs },
  addLabel: { fontSize: 14 },
});
