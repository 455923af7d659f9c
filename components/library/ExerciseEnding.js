import { useTranslation } from 'react-i18next';
import { findLibraryItem } from '../../content/library/catalog';
import {
  Button,
  EmptyState,
  LandscapeBackdrop,
  Screen,
  StackHeader,
  useAnnouncement,
  useGoBack,
} from '../ui';
import { BookmarkButton } from './BookmarkButton';
import { ITEM_DRAWINGS } from './drawings';
import { RelatedCard } from './RelatedCard';

export function ExerciseEnding({ exercise: { id, relatedIds }, onRepeat }) {
  const { t } = useTranslation('library');
  const goBack = useGoBack();
  const title = t(`exercises.${id}.endingTitle`);
  const message = t(`exercises.${id}.endingMessage`);
  useAnnouncement(`${title}. ${message}`);

  const footer = (
    <>
      <Button label={t('common:done')} onPress={goBack} />
      <Button label={t('exercise.repeat')} variant="plain" onPress={onRepeat} />
    </>
  );
  return (
    <LandscapeBackdrop horizonRatio={0.8} hasSun={false} isDimmed>
      <Screen header={<StackHeader actions={<BookmarkButton itemId={id} />} />} footer={footer}>
        <EmptyState drawing={ITEM_DRAWINGS[id]} title={title} message={message} />
        {relatedIds.map(findLibraryItem).map((item) => (
          <RelatedCard key={item.id} title={t('article.related')} item={item} />
        ))}
      </Screen>
    </LandscapeBackdrop>
  );
}
