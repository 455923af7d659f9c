import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { StepList } from '../common/StepList';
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
        <StepList steps={t(`${collection}.method`, { returnObjects: true })} />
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

const styles = StyleSheet.create({ preview: { marginTop: SPACING.sm } });
