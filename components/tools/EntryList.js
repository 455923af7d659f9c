import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useToast } from '../../stores/deviceHooks';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { useToolEntries } from '../../stores/tools/useToolEntries';
import { PremiumPrompt } from '../common/PremiumPrompt';
import { Banner, Button, Column, ConfirmationSheet, Screen, SPACING, StackHeader } from '../ui';
import { EntryCard } from './EntryCard';
import { ToolIntroduction, ToolPreview } from './ToolIntroduction';

function DraftBanner({ onDiscard }) {
  const { t } = useTranslation('tools');
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Banner
        variant="accent"
        message={t('list.draft')}
        action={{ label: t('list.discard'), onPress: () => setIsConfirming(true) }}
      />
      <ConfirmationSheet
        title={t('list.discardTitle')}
        message={t('list.irreversible')}
        confirmLabel={t('list.discardConfirm')}
        isDestructive
        isOpen={isConfirming}
        onConfirm={onDiscard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

function CreateAction({ collection, hasDraft, hasEntries, onPress }) {
  const { t } = useTranslation('tools');
  const { isPremium } = useEntitlement();
  // A draft can be finished after Premium ends, so that its text does not become unreadable.
  if (hasDraft) return <Button label={t('list.continueDraft')} onPress={onPress} />;
  if (isPremium) return <Button label={t(`${collection}.create`)} icon="plus" onPress={onPress} />;
  return (
    <PremiumPrompt
      feature="tools"
      message={t(hasEntries ? 'list.lockedWithEntries' : 'list.locked')}
    />
  );
}

/**
 * The screen that lists a tool's `collection`. `EntryContent` renders the body of an entry, and
 * `getTitle(entry)` names it. Reading and deleting never need Premium.
 */
export function EntryList({ collection, editorRouteName, EntryContent, getTitle, notice }) {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const showToast = useToast();
  const { isPremium } = useEntitlement();
  const { entries, hasDraft, discardDraft, deleteEntry } = useToolEntries(collection);
  const [pendingDeletionId, setPendingDeletionId] = useState(null);

  function handleDelete() {
    deleteEntry(pendingDeletionId);
    setPendingDeletionId(null);
    showToast(t('list.deleted'));
  }

  function renderEntry({ item: entry }) {
    return (
      <EntryCard
        entry={entry}
        title={getTitle(entry)}
        isEditable={isPremium}
        onEdit={() => navigation.navigate(editorRouteName, { entryId: entry.id })}
        onDelete={() => setPendingDeletionId(entry.id)}
      >
        <EntryContent entry={entry} />
      </EntryCard>
    );
  }

  const listHeader = (
    <Column gap="md">
      <ToolIntroduction collection={collection} />
      {notice}
      {hasDraft && <DraftBanner onDiscard={discardDraft} />}
    </Column>
  );
  const footer = (
    <CreateAction
      collection={collection}
      hasDraft={hasDraft}
      hasEntries={entries.length > 0}
      onPress={() => navigation.navigate(editorRouteName)}
    />
  );
  return (
    <Screen
      header={<StackHeader title={t(`${collection}.title`)} />}
      footer={footer}
      isScrollable={false}
    >
      <FlatList
        data={entries}
        renderItem={renderEntry}
        initialNumToRender={4}
        ListHeaderComponent={listHeader}
        ListEmptyComponent={<ToolPreview collection={collection} EntryContent={EntryContent} />}
        contentContainerStyle={styles.list}
      />
      <ConfirmationSheet
        title={t('list.deleteTitle')}
        message={t('list.irreversible')}
        confirmLabel={t('common:delete')}
        isDestructive
        isOpen={pendingDeletionId !== null}
        onConfirm={handleDelete}
        onClose={() => setPendingDeletionId(null)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, paddingHorizontal: SPACING.screen, paddingVertical: SPACING.sm },
});
