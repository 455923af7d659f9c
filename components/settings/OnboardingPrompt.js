import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useProfile } from '../../stores/recordHooks';
import { Card, Column, DRAWINGS, Icon, LineIllustration, Row, Text } from '../ui';

/** Offers onboarding to a supporter or to someone who skipped it. Renders nothing for others. */
export function OnboardingPrompt() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const { role, onboardingCompletedAt } = useProfile();
  if (role === 'member' && onboardingCompletedAt) return null;

  const title = t(`prompt.${role}.title`);
  return (
    <Card color="accentSurface" label={title} onPress={() => navigation.navigate('Onboarding')}>
      <Row gap="md">
        <LineIllustration drawing={DRAWINGS.path} size={52} />
        <Column isFlexible>
          <Text variant="bodyStrong">{title}</Text>
          <Text variant="caption" color="textSecondary">
            {t(`prompt.${role}.message`)}
          </Text>
        </Column>
        <Icon name="arrow-right" color="accentText" />
      </Row>
    </Card>
  );
}
