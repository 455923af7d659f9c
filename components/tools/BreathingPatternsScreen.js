import { getPace, isCustomPace, isSamePace } from '@leeward/domain/breathingPattern';
import { BREATHING_PACES } from '@leeward/domain/options';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useEntitlement } from '../../stores/premium/useEntitlement';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import { Banner, Button, Column, Icon, Row, SPACING, Text } from '../ui';
import { EntryList } from './EntryList';
import { PaceChart } from './PaceChart';

function formatPace(t, pace) {
  return t(pace.holdSec > 0 ? 'panicFlow:breathe.pace' : 'panicFlow:breathe.paceWithoutHold', pace);
}

function PatternActions({ pace, isInUse }) {
  const { t } = useTranslation('tools');
  const navigation = useNavigation();
  const { updatePreferences } = useRecordActions();
  const buttonProps = { variant: 'secondary', isCompact: true, style: styles.button };
  return (
    <Row isWrapping>
      <Button
        label={t('breathingPatterns.practise')}
        icon="play"
        onPress={() => navigation.navigate('BreathingPractice', { pace })}
        {...buttonProps}
      />
      {!isInUse && (
        <Button
          label={t('breathingPatterns.use')}
          onPress={() => updatePreferences({ breathingPace: pace })}
          {...buttonProps}
        />
      )}
    </Row>
  );
}

function BreathingPatternContent({ entry, isExample = false }) {
  const { t } = useTranslation('tools');
  const { isPremium } = useEntitlement();
  const { breathingPace } = usePreferences();
  const pace = getPace(entry);
  const isInUse = !isExample && isSamePace(pace, breathingPace);
  return (
    <>
      <Row justify="space-between" isWrapping>
        <Column style={styles.title}>
          <Text variant="heading">{entry.name}</Text>
          <Text variant="caption" color="textSecondary">
            {formatPace(t, pace)}
          </Text>
        </Column>
        {isInUse && (
          <Row gap="xs">
            <Icon name="check-circle" size={15} color="success" />
            <Text variant="captionStrong" color="success">
              {t('breathingPatterns.inUse')}
            </Text>
          </Row>
        )}
      </Row>
      <PaceChart pace={pace} />
      {isPremium && !isExample && <PatternActions pace={pace} isInUse={isInUse} />}
    </>
  );
}

function CustomPaceBanner() {
  const { t } = useTranslation('tools');
  const { breathingPace } = usePreferences();
  const { updatePreferences } = useRecordActions();
  if (!isCustomPace(breathingPace)) return null;
  const resetPace = () => updatePreferences({ breathingPace: BREATHING_PACES.standard });
  return (
    <Banner
      variant="success"
      icon="wind"
      message={t('breathingPatterns.currentPace', { pace: formatPace(t, breathingPace) })}
      action={{ label: t('breathingPatterns.reset'), onPress: resetPace }}
    />
  );
}

export function BreathingPatternsScreen() {
  return (
    <EntryList
      collection="breathingPatterns"
      editorRouteName="BreathingPatternEditor"
      EntryContent={BreathingPatternContent}
      getTitle={(entry) => entry.name}
      notice={<CustomPaceBanner />}
    />
  );
}

const styles = StyleSheet.create({
  title: { flexShrink: 1 },
  button: { flexGrow: 1, paddingHorizontal: SPACING.md },
});
