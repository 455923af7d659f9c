import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { useRecords } from '../../stores/recordHooks';
import { PremiumPrompt } from '../common/PremiumPrompt';
import { SkyCard } from '../common/SkyCard';
import {
  Card,
  Column,
  Icon,
  LineIllustration,
  Row,
  Screen,
  SPACING,
  StackHeader,
  Text,
} from '../ui';
import { TOOL_DRAWINGS } from './toolDrawings';

function ToolCard({ collection, routeName }) {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const entryCount = useRecords(collection).length;
  const title = t(`${collection}.title`);
  const summary = t(`${collection}.summary`);
  return (
    <Card
      label={`${title}, ${summary}`}
      onPress={() => navigation.navigate(routeName)}
      style={styles.toolCard}
    >
      <Row gap="md">
        <LineIllustration drawing={TOOL_DRAWINGS[collection]} />
        <Column isFlexible>
          <Text variant="heading">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {summary}
          </Text>
          {entryCount > 0 && (
            <Text variant="captionStrong" color="accentText">
              {t('savedCount', { count: entryCount })}
            </Text>
          )}
        </Column>
        <Icon name="chevron-right" color="textSecondary" />
      </Row>
    </Card>
  );
}

export function ToolsScreen() {
  const { t } = useTranslation('tools');
  const { isPremium } = useEntitlement();
  return (
    <Screen header={<StackHeader title={t('title')} />}>
      <SkyCard overline={t('overline')}>
        <Text variant="title">{t('headline')}</Text>
      </SkyCard>
      <ToolCard collection="urgePlans" routeName="UrgePlans" />
      <ToolCard collection="thoughtRecords" routeName="ThoughtRecords" />
      <ToolCard collection="urgeProjections" routeName="UrgeProjections" />
      <ToolCard collection="breathingPatterns" routeName="BreathingPatterns" />
      {!isPremium && <PremiumPrompt feature="tools" message={t('locked')} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  toolCard: { padding: SPACING.lg },
});
