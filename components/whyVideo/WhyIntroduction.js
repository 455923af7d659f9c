import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  Banner,
  Button,
  IconTile,
  ListSection,
  Row,
  Screen,
  SPACING,
  StackHeader,
  Text,
} from '../ui';
import { usePrompts } from './usePrompts';
import { WhyCard } from './WhyCard';

const PROMPT_ICONS = ['compass', 'heart', 'message-circle'];

export function WhyIntroduction({ onRecord }) {
  const { t } = useTranslation('whyVideo');
  const prompts = usePrompts();
  return (
    <Screen
      header={<StackHeader title={t('title')} />}
      footer={<Button label={t('introduction.record')} icon="video" onPress={onRecord} />}
    >
      <WhyCard overline={t('introduction.overline')} title={t('introduction.title')} />
      <Text color="textSecondary">{t('introduction.message')}</Text>
      <ListSection title={t('introduction.prompts')}>
        {prompts.map((prompt, index) => (
          <Row key={prompt} gap="md" style={styles.prompt}>
            <IconTile name={PROMPT_ICONS[index]} />
            <Text>{prompt}</Text>
          </Row>
        ))}
      </ListSection>
      <Banner icon="lock" variant="success" message={t('privacy')} />
    </Screen>
  );
}

const styles = StyleSheet.create({ prompt: { paddingVertical: SPACING.sm } });
