import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { buildSharingRequest } from '../../../stores/circles/circleActions';
import { useCircleMutation } from '../../../stores/circles/circleHooks';
import { useProfile } from '../../../stores/recordHooks';
import { useErrorText } from '../../common/useErrorText';
import { InlineError, ListRow, ListSection, SwitchRow } from '../../ui';
import { ActionSheet } from '../ActionSheet';

function SharingSwitch({ circle, onTurnOff }) {
  const { t } = useTranslation('circles', { keyPrefix: 'details' });
  const getErrorText = useErrorText('circles');
  const sharing = useCircleMutation({ buildRequest: () => buildSharingRequest(circle.id, true) });
  return (
    <>
      <SwitchRow
        icon="award"
        title={t('sharing')}
        subtitle={t('sharingHint')}
        isOn={circle.sharesProgress || sharing.isPending}
        isDisabled={sharing.isPending}
        onChange={(isOn) => (isOn ? sharing.mutate() : onTurnOff())}
      />
      <InlineError message={sharing.error && getErrorText(sharing.error)} />
    </>
  );
}

export function CircleSettings({ circle }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const canShare = useProfile().role === 'member';
  const [actionName, setActionName] = useState(null);
  const closeSheet = () => setActionName(null);

  function openCircleList() {
    // Without focus, this would close a Panic Flow that was opened during the request.
    if (navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Circles' });
  }

  return (
    <>
      <ListSection>
        {canShare && (
          <SharingSwitch circle={circle} onTurnOff={() => setActionName('stopSharing')} />
        )}
        <ListRow
          icon="book-open"
          title={t('details.guide')}
          onPress={() => navigation.navigate('Article', { articleId: 'supporting_someone' })}
        />
        <ListRow
          icon="shield"
          title={t('rules.title')}
          onPress={() => navigation.navigate('CircleRules')}
        />
        <ListRow
          icon="log-out"
          title={t('actions.leave.label')}
          color="danger"
          hasChevron={false}
          onPress={() => setActionName('leave')}
        />
        {circle.role === 'owner' && (
          <ListRow
            icon="x-circle"
            title={t('actions.close.label')}
            color="danger"
            hasChevron={false}
            onPress={() => setActionName('close')}
          />
        )}
      </ListSection>
      {actionName && (
        <ActionSheet
          actionName={actionName}
          target={{ circleId: circle.id, name: circle.name }}
          onClose={closeSheet}
          onSuccess={actionName === 'stopSharing' ? closeSheet : openCircleList}
        />
      )}
    </>
  );
}
