import { LEGAL_DOCUMENTS } from '@leeward/domain/legal/documents';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { useFormatters } from '../common/useFormatters';
import {
  Button,
  Card,
  Column,
  Icon,
  Overline,
  Row,
  Screen,
  SPACING,
  StackHeader,
  Text,
} from '../ui';

function Section({ heading, paragraphs }) {
  return (
    <Column gap="sm">
      <Text variant="heading" role="heading">
        {heading}
      </Text>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} color="textSecondary" selectable>
          {paragraph}
        </Text>
      ))}
    </Column>
  );
}

export function LegalScreen({ route }) {
  const { t } = useTranslation('settings');
  const { apiClient, links } = useServices();
  const { formatDate } = useFormatters();
  const documentName = route.params.document;
  const { title, revisionDate, keyPoints, sections } = LEGAL_DOCUMENTS[documentName];
  const subtitle = t('legal.revision', { date: formatDate(revisionDate) });

  return (
    <Screen
      header={<StackHeader title={title} subtitle={subtitle} />}
      contentStyle={styles.content}
    >
      <Card>
        <Overline role="heading">{t('legal.keyPoints')}</Overline>
        {keyPoints.map((keyPoint) => (
          <Row key={keyPoint} gap="md">
            <Icon name="check" size={18} color="success" />
            <Text>{keyPoint}</Text>
          </Row>
        ))}
      </Card>
      {sections.map((section) => (
        <Section key={section.heading} {...section} />
      ))}
      <Button
        label={t('legal.openOnline')}
        variant="secondary"
        trailingIcon="external-link"
        onPress={() => links.openUrl(`${apiClient.baseUrl}/${documentName}#contact`)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ content: { gap: SPACING.xl } });
