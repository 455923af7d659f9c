import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useEntitlement } from '../../../stores/premium/useEntitlement';
import { Card, Column, DRAWINGS, Icon, LineIllustration, Overline, Row, Text } from '../../ui';
import { SectionHeading } from '../SectionHeading';
import { useGuidanceStage } from './useGuidanceStage';

export function GuidanceCard({ track }) {
  const { t } = useTranslation('journey', { keyPrefix: 'guidance' });
  const navigation = useNavigation();
  const { isPremium } = useEntitlement();
  const stage = useGuidanceStage(track);
  const actionText = t(isPremium ? 'open' : 'openPreview');

  return (
    <>
      <SectionHeading title={t('title')} />
      <Card
        label={`${stage.title}, ${actionText}`}
        onPress={() => navigation.navigate('Guidance', { quitPlanId: track.quitPlan?.id })}
      >
        <Row gap="lg">
          <Column gap="xs" isFlexible>
            <Overline>{stage.name}</Overline>
            <Text variant="heading">{stage.title}</Text>
            <Row gap="xs">
              <Text variant="captionStrong">{actionText}</Text>
              <Icon name={isPremium ? 'arrow-right' : 'lock'} size={14} />
            </Row>
          </Column>
          <LineIllustration drawing={DRAWINGS.lighthouse} size={72} />
        </Row>
      </Card>
    </>
  );
}
