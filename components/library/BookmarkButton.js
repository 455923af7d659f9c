import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useToast } from '../../stores/deviceHooks';
import { useRecordActions, useRecords } from '../../stores/recordHooks';
import { IconButton } from '../ui';

export function BookmarkButton({ itemId }) {
  const { t } = useTranslation('library', { keyPrefix: 'bookmarks' });
  const { clock } = useServices();
  const showToast = useToast();
  const { saveRecord, deleteRecord } = useRecordActions();
  const isSaved = useRecords('bookmarks').some(({ id }) => id === itemId);

  async function toggleBookmark() {
    const isStored = isSaved
      ? await deleteRecord('bookmarks', itemId)
      : await saveRecord('bookmarks', { id: itemId, savedAt: clock.getNow() });
    // The storage notice reports a failed write.
    if (isStored) showToast(t(isSaved ? 'removed' : 'added'));
  }

  return (
    <IconButton
      icon="bookmark"
      label={t('toggle')}
      role="checkbox"
      aria-checked={isSaved}
      isPrimary={isSaved}
      onPress={toggleBookmark}
    />
  );
}
