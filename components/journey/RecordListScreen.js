import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { Banner, Screen, SPACING } from '../ui';

/**
 * A screen with one FlatList, which takes the other props. `deletion` is the result of
 * `useUndoableDeletion`, and `deletedMessage` is shown beside its Undo button.
 */
export function RecordListScreen({ header, deletion, deletedMessage, ...listProps }) {
  const { t } = useTranslation('journey');
  const undoAction = { label: t('undo'), onPress: deletion.undoDeletion };

  return (
    <Screen
      header={header}
      isScrollable={false}
      footer={
        deletion.canUndo && (
          <Banner icon="check" message={deletedMessage} action={undoAction} isAnnounced />
        )
      }
    >
      <FlatList contentContainerStyle={styles.content} {...listProps} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    gap: SPACING.md,
    paddingHorizontal: SPACING.screen,
    paddingVertical: SPACING.sm,
  },
});
