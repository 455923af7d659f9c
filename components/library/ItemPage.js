import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Column,
  LANDSCAPE_PALETTES,
  LandscapeCard,
  LineIllustration,
  Overline,
  Screen,
  SPACING,
  StackHeader,
  Text,
  useIsTallWindow,
} from '../ui';
import { BookmarkButton } from './BookmarkButton';
import { ITEM_DRAWINGS } from './drawings';

function Cover({ item: { id, background } }) {
  const isTall = useIsTallWindow();
  // An opaque tile keeps the horizon from crossing the drawing.
  const tileStyle = { backgroundColor: LANDSCAPE_PALETTES[background].layers.at(-1) };
  return (
    <LandscapeCard landscape={{ background, horizonRatio: 0.68 }}>
      <LineIllustration drawing={ITEM_DRAWINGS[id]} size={isTall ? 108 : 68} style={tileStyle} />
    </LandscapeCard>
  );
}

/** The screen of an article or an exercise: its cover, title and summary, then `children`. */
export function ItemPage({ item, footer, children }) {
  const { t } = useTranslation('library');
  const header = <StackHeader actions={<BookmarkButton itemId={item.id} />} />;
  return (
    <Screen header={header} footer={footer} contentStyle={styles.content}>
      <Cover item={item} />
      <Column gap="sm">
        <Overline>{t(`details.${item.kind}`, { count: item.minuteCount })}</Overline>
        <Text variant="title" role="heading">
          {t(`items.${item.id}.title`)}
        </Text>
        <Text color="textSecondary">{t(`items.${item.id}.summary`)}</Text>
      </Column>
      {children}
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.lg } });
