import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Column, LandscapeCard, Overline, Text } from '../ui';
import { useOpenItem } from './useOpenItem';

// Text that is taller than this reaches the bright band above the horizon.
const MAX_UNDIMMED_TEXT_HEIGHT = 100;

export function FeaturedCard({ article, reason }) {
  const { t } = useTranslation('library');
  const openItem = useOpenItem();
  const [textHeight, setTextHeight] = useState(0);
  const title = t(`items.${article.id}.title`);
  const readingTime = t('readingTime', { count: article.minuteCount });
  const overline = `${t(`reasons.${reason.type}`, reason)} · ${readingTime}`;
  const isDimmed = textHeight > MAX_UNDIMMED_TEXT_HEIGHT;

  return (
    <LandscapeCard
      label={`${title}, ${overline}`}
      landscape={{ background: article.background, horizonRatio: 0.78, isDimmed }}
      onPress={() => openItem(article)}
      style={styles.card}
    >
      <Column gap="sm" onLayout={(event) => setTextHeight(event.nativeEvent.layout.height)}>
        <Overline>{overline}</Overline>
        <Text variant="title" style={styles.title}>
          {title}
        </Text>
      </Column>
    </LandscapeCard>
  );
}

const styles = StyleSheet.create({
  card: { minHeight: 196 },
  title: { maxWidth: 280, fontSize: 27, lineHeight: 31 },
});
