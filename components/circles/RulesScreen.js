import { useTranslation } from 'react-i18next';
import { ScreenIntroduction } from '../common/ScreenIntroduction';
import { ListRow, ListSection, Screen, StackHeader, Text } from '../ui';
import { CIRCLE_DRAWINGS } from './drawings';

const RULE_ICONS = { kindness: 'heart', privacy: 'lock', harm: 'slash', reporting: 'flag' };

/** The community rules. Someone who has yet to accept them gets a `footer` in which to do so. */
export function RulesScreen({ footer, onBack }) {
  const { t } = useTranslation('circles');
  return (
    <Screen header={<StackHeader onBack={onBack} />} footer={footer}>
      <ScreenIntroduction
        drawing={CIRCLE_DRAWINGS.shield}
        title={t('rules.title')}
        message={t('rules.message')}
      />
      <ListSection>
        {Object.entries(RULE_ICONS).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`rules.${name}.title`)}
            subtitle={t(`rules.${name}.description`)}
          />
        ))}
      </ListSection>
      <Text variant="caption" color="textSecondary">
        {t('common:disclaimer')}
      </Text>
    </Screen>
  );
}
