import { BREATHING_DURATIONS_SEC, BREATHING_PACES } from '@leeward/domain/options';
import { useTranslation } from 'react-i18next';
import { shallow } from 'zustand/shallow';
import { usePreferences, useRecordActions } from '../../stores/recordHooks';
import { LineIllustration, OptionCard, Overline, Screen, StackHeader, Text } from '../ui';
import { ChoiceCard } from './ChoiceCard';
import { LinkRow } from './LinkRow';
import { describePace } from './profileSummaries';

const CURVE_WIDTH = 44;

/** Draws one breath as a curve that rises, holds and falls in proportion to the pace. */
function buildPaceDrawing({ inhaleSec, holdSec, exhaleSec }) {
  const widthPerSec = CURVE_WIDTH / (inhaleSec + holdSec + exhaleSec);
  const buildSlope = (width, height) => `c${width / 2} 0 ${width / 2} ${height} ${width} ${height}`;
  const inhalePath = buildSlope(inhaleSec * widthPerSec, -22);
  const exhalePath = buildSlope(exhaleSec * widthPerSec, 22);
  return {
    inkPath: `M10 41${inhalePath}h${holdSec * widthPerSec}${exhalePath}`,
    accentPath: 'M16 49h32',
  };
}

export function BreathingSettingsScreen() {
  const { t } = useTranslation('settings');
  const { breathingPace, breathingDurationSec } = usePreferences();
  const { updatePreferences } = useRecordActions();
  const isCurrentPace = (pace) => shallow(pace, breathingPace);
  const isPreset = Object.values(BREATHING_PACES).some(isCurrentPace);
  const paces = isPreset ? BREATHING_PACES : { ...BREATHING_PACES, custom: breathingPace };

  return (
    <Screen header={<StackHeader title={t('rows.breathing.title')} />}>
      <Overline role="heading">{t('breathing.paceSection')}</Overline>
      {Object.entries(paces).map(([name, pace]) => (
        <OptionCard
          key={name}
          title={t(`breathing.paces.${name}`)}
          description={describePace(t, pace)}
          leading={<LineIllustration drawing={buildPaceDrawing(pace)} />}
          isSelected={isCurrentPace(pace)}
          onPress={() => updatePreferences({ breathingPace: pace })}
        />
      ))}
      <Text variant="caption" color="textSecondary">
        {t('breathing.paceHint')}
      </Text>
      <ChoiceCard
        title={t('breathing.duration')}
        description={t('breathing.durationHint')}
        options={BREATHING_DURATIONS_SEC.map((value) => ({
          value,
          label: t('breathing.minutes', { count: value / 60 }),
        }))}
        value={breathingDurationSec}
        onChange={(value) => updatePreferences({ breathingDurationSec: value })}
      />
      <LinkRow name="breathingPatterns" icon="sliders" route="BreathingPatterns" />
    </Screen>
  );
}
