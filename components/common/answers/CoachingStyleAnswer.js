import { COACHING_STYLES } from '@leeward/domain/options';
import { useTranslation } from 'react-i18next';
import { usePreferences, useRecordActions } from '../../../stores/recordHooks';
import { Column, OptionCard } from '../../ui';
import { COACHING_STYLE_DRAWINGS } from './drawings';
import { OptionIllustration } from './OptionIllustration';

export function CoachingStyleAnswer() {
  const { t } = useTranslation('onboarding');
  const preferences = usePreferences();
  const { updatePreferences } = useRecordActions();
  return (
    <Column gap="md" role="radiogroup" aria-label={t('coachingStyle.overline')}>
      {COACHING_STYLES.map((coachingStyle) => (
        <OptionCard
          key={coachingStyle}
          title={t(`options:coachingStyles.${coachingStyle}`)}
          description={t(`coachingStyle.samples.${coachingStyle}`)}
          leading={<OptionIllustration drawing={COACHING_STYLE_DRAWINGS[coachingStyle]} />}
          isSelected={coachingStyle === preferences.coachingStyle}
          onPress={() => updatePreferences({ coachingStyle })}
        />
      ))}
    </Column>
  );
}
