import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card, Column, LineIllustration, Overline, Row, SPACING, Text } from '../ui';
import { TOOL_DRAWINGS } from './toolDrawings';

export function ToolIntroduction({ collection }) {
  const { t } = useTranslation('tools');
  return (
    <Row gap="lg">
      <LineIllustration drawing={TOOL_DRAWINGS[collection]} />
      <Text color="textSecondary">{t(`${collection}.summary`)}</Text>
    </Row>
  );
}

/** Explains a tool that has no entries, and shows an example through its `EntryContent`. */
export function ToolPreview({ collection, EntryContent }) {
  const { t } = useTranslation('tools');
  return (
    <Column gap="xl" style={styles.preview}>
      <Column gap="sm">
        <Overline role="heading">{t('list.howItWorks')}</Overline>
        {t(`${collection}.method`, { returnObjects: true }).map((instruction, index) => (
          <Row key={instruction}>
            <Text variant="bodyStrong" color="accentText" style={styles.number}>
              {index + 1}
            </Text>
            <Text>{instruction}</Text>
          </Row>
        ))}
      </Column>
      <Column gap="sm">
        <Overline role="heading">{t('list.example')}</Overline>
        <Card>
          <EntryContent entry={t(`${collection}.example`, { returnObjects: true })} isExample />
        </Card>
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  preview: { marginTop: SPACING.sm },
  number: { minWidth: SPACING.lg, flexShrink: 0, alignSelf: 'flex-start' },
});
