import Constants from 'expo-constants';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { DisclaimerCard } from '../common/DisclaimerCard';
import { BrandMark, LandscapeCard, ListSection, Row, Screen, StackHeader, Text } from '../ui';
import { LinkRow } from './LinkRow';

export function AboutScreen() {
  const { t } = useTranslation('settings');
  const versionText = t('about.version', { version: Constants.expoConfig?.version });
  return (
    <Screen header={<StackHeader title={t('rows.about.title')} subtitle={versionText} />}>
      <LandscapeCard landscape={{ horizonRatio: 0.7 }} style={styles.brandCard}>
        <Row>
          <BrandMark />
          <Text variant="title">{t('common:appName')}</Text>
        </Row>
      </LandscapeCard>
      <Text color="textSecondary" isCentered>
        {t('about.meaning')}
      </Text>
      <DisclaimerCard />
      <ListSection>
        <LinkRow name="privacy" icon="eye-off" route="Legal" params={{ document: 'privacy' }} />
        <LinkRow name="terms" icon="file-text" route="Legal" params={{ document: 'terms' }} />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({ brandCard: { minHeight: 160 } });
