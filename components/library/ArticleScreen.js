import { useTranslation } from 'react-i18next';
import { ARTICLE_BODIES } from '../../content/library/articleBodies';
import { findLibraryItem } from '../../content/library/catalog';
import { Button, Divider, Text } from '../ui';
import { ArticleBody } from './ArticleBody';
import { ItemPage } from './ItemPage';
import { ItemSection } from './ItemSection';
import { MissingItem } from './MissingItem';
import { RelatedCard } from './RelatedCard';
import { SourceList } from './SourceList';

export function ArticleScreen({ navigation, route }) {
  const { t } = useTranslation('library');
  const article = findLibraryItem(route.params.articleId);
  if (article?.kind !== 'article') return <MissingItem />;

  const relatedItems = article.relatedIds.map(findLibraryItem);
  const relatedExercise = relatedItems.find((item) => item.kind === 'exercise');
  const relatedArticles = relatedItems.filter((item) => item.kind === 'article');
  const footer = article.hasSupportButton && (
    <Button
      label={t('common:supportServices')}
      icon="phone"
      variant="secondary"
      onPress={() => navigation.navigate('SupportServices')}
    />
  );

  return (
    <ItemPage item={article} footer={footer}>
      <Divider />
      <ArticleBody markdown={ARTICLE_BODIES[article.id]} />
      {relatedExercise && <RelatedCard title={t('article.exercise')} item={relatedExercise} />}
      <ItemSection title={t('article.related')} items={relatedArticles} />
      <SourceList sources={article.sources} />
      <Text variant="caption" color="textSecondary">
        {t('article.disclaimer')}
      </Text>
    </ItemPage>
  );
}
