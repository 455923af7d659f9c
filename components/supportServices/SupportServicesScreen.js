import { useTranslation } from 'react-i18next';
import { useIsAppLocked } from '../../stores/deviceHooks';
import { DialButton, DialRow } from '../common/dialler';
import { useSupportRegion } from '../common/useSupportRegion';
import { ListRow, ListSection, Screen, StackHeader, Text } from '../ui';
import { EmergencyCard, EmergencySignsCard } from './emergencyCards';
import { OwnHelplines } from './OwnHelplines';

function BundledHelplines({ title, helplines }) {
  const { t } = useTranslation('supportServices');
  if (helplines.length === 0) return null;
  return (
    <ListSection title={title}>
      {helplines.map((helpline) => (
        <DialRow
          key={helpline.number}
          contact={helpline}
          description={t(`topics.${helpline.topic}`)}
          action={
            helpline.acceptsText && (
              <DialButton
                number={helpline.number}
                scheme="sms"
                label={t('sendText')}
                variant="secondary"
                isCompact
              />
            )
          }
        />
      ))}
    </ListSection>
  );
}

export function SupportServicesScreen({ navigation }) {
  const { t } = useTranslation('supportServices');
  const { crisisLines, recoveryLines } = useSupportRegion();
  const isLocked = useIsAppLocked();

  return (
    <Screen header={<StackHeader title={t('common:supportServices')} />}>
      <EmergencyCard />
      <BundledHelplines title={t('sections.crisis')} helplines={crisisLines} />
      <ListSection title={t('sections.own')}>
        <ListRow
          icon="shield"
          title={t('safetyPlan.title')}
          subtitle={t('safetyPlan.subtitle')}
          onPress={() => navigation.navigate('SafetyPlan')}
        />
        {isLocked ? (
          <ListRow
            icon="lock"
            title={t('own.title')}
            subtitle={t('own.locked')}
            onPress={() => navigation.navigate('Helplines')}
          />
        ) : (
          <OwnHelplines />
        )}
      </ListSection>
      <BundledHelplines title={t('sections.recovery')} helplines={recoveryLines} />
      <EmergencySignsCard />
      <Text variant="caption" color="textSecondary">
        {t('common:disclaimer')}
      </Text>
    </Screen>
  );
}
