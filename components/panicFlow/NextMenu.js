import { needsSupport } from '@leeward/domain/panicFlow';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useAccount } from '../../stores/account/useAccount';
import { useWhyVideo } from '../../stores/whyVideo/useWhyVideo';
import { RiskNotice } from '../common/RiskNotice';
import { StorageBanner } from '../common/StorageBanner';
import { Button, Column, ListRow, ListSection, Screen, Text, useGoBack } from '../ui';
import { OutcomeSummary } from './OutcomeSummary';

function MenuRow({ name, textValues, ...rowProps }) {
  const { t } = useTranslation('panicFlow');
  return (
    <ListRow
      title={t(`next.${name}.title`)}
      subtitle={t(`next.${name}.subtitle`, textValues)}
      {...rowProps}
    />
  );
}

/** Tells a guest about the sign-in beforehand, because opening the entry closes the menu. */
function AccountMenuRow(props) {
  const { t } = useTranslation('panicFlow');
  const { isSignedIn } = useAccount();
  if (isSignedIn) return <MenuRow {...props} />;
  return <MenuRow subtitle={t('next.accountRequired')} {...props} />;
}

export function NextMenu({ session, onRestart }) {
  const { t } = useTranslation('panicFlow');
  const navigation = useNavigation();
  const goBack = useGoBack();
  const insets = useSafeAreaInsets();
  const whyVideo = useWhyVideo();
  const isSupportFirst = needsSupport(session);
  const openTab = (screen, params) => navigation.popTo('Tabs', { screen, params });
  const supportRow = (
    <MenuRow name="support" icon="phone" onPress={() => navigation.navigate('SupportServices')} />
  );

  return (
    <Screen hasTopInset={false} footer={<Button label={t('common:done')} onPress={goBack} />}>
      <OutcomeSummary session={session} topInset={insets.top} />
      <RiskNotice text={session.note} />
      <StorageBanner />
      <Column>
        <Text variant="heading" role="heading">
          {t('next.title')}
        </Text>
        <ListSection>
          {isSupportFirst && supportRow}
          {whyVideo && (
            <MenuRow
              name="why"
              icon="play"
              textValues={whyVideo}
              onPress={() => navigation.navigate('WhyPlayer')}
            />
          )}
          <AccountMenuRow
            name="ai"
            icon="message-circle"
            onPress={() => openTab('AiChat', { flowSessionId: session.id })}
          />
          <AccountMenuRow
            name="circle"
            icon="users"
            onPress={() => openTab('Circles', { flowSessionId: session.id })}
          />
          <MenuRow name="restart" icon="repeat" onPress={onRestart} />
          {!isSupportFirst && supportRow}
        </ListSection>
      </Column>
    </Screen>
  );
}
