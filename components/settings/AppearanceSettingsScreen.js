import { COLOR_SCHEMES } from '@leeward/domain/options';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../contexts/ServicesContext';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import { Icon, LandscapeCard, ListSection, Row, Screen, StackHeader, SwitchRow, Text } from '../ui';
import { ChoiceCard } from './ChoiceCard';
import { AnswerRow } from './LinkRow';

function BackgroundCard({ background, onPress }) {
  const { t } = useTranslation('settings');
  const name = t(`options:backgrounds.${background}`);
  return (
    <LandscapeCard
      landscape={{ horizonRatio: 0.56 }}
      label={`${t('appearance.changeBackground')}, ${name}`}
      onPress={onPress}
      style={styles.backgroundCard}
    >
      <Text variant="heading">{name}</Text>
      <Row gap="xs">
        <Text variant="captionStrong">{t('appearance.changeBackground')}</Text>
        <Icon name="chevron-right" size={16} />
      </Row>
    </LandscapeCard>
  );
}

/** Switches the boolean preference `name`. `onEnable` plays a sample of what was turned on. */
function PreferenceSwitch({ name, icon, onEnable }) {
  const { t } = useTranslation('settings');
  const preferences = usePreferences();
  const { updatePreferences } = useRecordActions();

  function handleChange(isOn) {
    updatePreferences({ [name]: isOn });
    if (isOn) onEnable?.();
  }

  return (
    <SwitchRow
      icon={icon}
      title={t(`rows.${name}.title`)}
      subtitle={t(`rows.${name}.subtitle`)}
      isOn={preferences[name]}
      onChange={handleChange}
    />
  );
}

export function AppearanceSettingsScreen({ navigation }) {
  const { t } = useTranslation('settings');
  const { haptics, tones } = useServices();
  const { background, colorScheme, voiceId } = usePreferences();
  const { updatePreferences } = useRecordActions();

  return (
    <Screen header={<StackHeader title={t('rows.appearance.title')} />}>
      <BackgroundCard
        background={background}
        onPress={() => navigation.navigate('AnswerEditor', { question: 'background' })}
      />
      <ChoiceCard
        title={t('appearance.colorScheme')}
        description={t('appearance.colorSchemeHint')}
        options={COLOR_SCHEMES.map((value) => ({
          value,
          label: t(`appearance.colorSchemes.${value}`),
        }))}
        value={colorScheme}
        onChange={(value) => updatePreferences({ colorScheme: value })}
      />
      <ListSection title={t('appearance.soundSection')}>
        <PreferenceSwitch name="sound" icon="volume-2" onEnable={() => tones.playTone('inhale')} />
        <PreferenceSwitch
          name="haptics"
          icon="radio"
          onEnable={() => haptics.playHaptic('inhale')}
        />
        <AnswerRow question="voice" icon="mic" subtitle={t(`options:voices.${voiceId}`)} />
      </ListSection>
      <ListSection title={t('appearance.progressSection')}>
        <PreferenceSwitch name="isStreakVisible" icon="sun" />
      </ListSection>
    </Screen>
  );
}

const styles = StyleSheet.create({
  backgroundCard: { gap: 72 },
});
