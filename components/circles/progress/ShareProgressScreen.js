import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useCircleChatActions } from '../../../stores/circles/chatHooks';
import { buildSharingRequest } from '../../../stores/circles/circleActions';
import { useCircleMutation } from '../../../stores/circles/circleHooks';
import { useErrorText } from '../../common/useErrorText';
import {
  Button,
  Chip,
  DRAWINGS,
  EmptyState,
  InlineError,
  ListRow,
  ListSection,
  Overline,
  Row,
  Screen,
  StackHeader,
  SwitchRow,
  useAppearance,
} from '../../ui';
import { CircleGuard } from '../CircleGuard';
import { useFocusedResult } from '../useFocusedResult';
import { ProgressCard } from './ProgressCard';
import { useProgressOptions } from './useProgressOptions';

function CardForm({ circle, options, header }) {
  const { t } = useTranslation('circles', { keyPrefix: 'share' });
  const navigation = useNavigation();
  const getErrorText = useErrorText('circles');
  const { background } = useAppearance();
  const { enqueueMessage } = useCircleChatActions();
  const [messageId] = useState(useServices().random.createUuid);
  const [selectedId, setSelectedId] = useState(null);
  const [isBehaviourNamed, setIsBehaviourNamed] = useState(false);
  const option = options.find(({ id }) => id === selectedId) ?? options[0];
  const hasBehaviour = option.metric === 'quit_days';
  const label = hasBehaviour && isBehaviourNamed ? option.title : null;
  const card = { metric: option.metric, count: option.count, label, background };

  function postCard() {
    enqueueMessage({ id: messageId, circleId: circle.id, kind: 'progress_card', card });
    navigation.popTo('CircleChat', { circleId: circle.id });
  }
  const sharing = useCircleMutation({ buildRequest: () => buildSharingRequest(circle.id, true) });
  useFocusedResult(sharing, postCard);

  function selectOption(id) {
    setSelectedId(id);
    setIsBehaviourNamed(false);
  }

  const footer = (
    <>
      <InlineError message={sharing.error && getErrorText(sharing.error)} />
      <Button
        label={t('submit')}
        isLoading={sharing.isPending}
        onPress={() => (circle.sharesProgress ? postCard() : sharing.mutate())}
      />
    </>
  );
  return (
    <Screen header={header} footer={footer}>
      <ProgressCard card={card} isPreview />
      <Overline role="heading">{t('choice')}</Overline>
      <Row isWrapping role="radiogroup" aria-label={t('choice')}>
        {options.map(({ id, title }) => (
          <Chip
            key={id}
            role="radio"
            label={title}
            isSelected={id === option.id}
            onPress={() => selectOption(id)}
          />
        ))}
      </Row>
      <ListSection>
        {hasBehaviour && (
          <SwitchRow
            icon="tag"
            title={t('nameBehaviour')}
            subtitle={t('nameBehaviourHint', { title: option.title })}
            isOn={isBehaviourNamed}
            onChange={setIsBehaviourNamed}
          />
        )}
        <ListRow icon="lock" title={t('privacy')} subtitle={t('privacyHint')} />
      </ListSection>
    </Screen>
  );
}

function ShareProgress({ circle }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const options = useProgressOptions();
  const header = <StackHeader title={t('progress.share')} subtitle={circle.name} />;

  if (options.length > 0) return <CardForm circle={circle} options={options} header={header} />;
  return (
    <Screen header={header}>
      <EmptyState
        drawing={DRAWINGS.sunrise}
        title={t('share.emptyTitle')}
        message={t('share.emptyMessage')}
      >
        <Button label={t('share.checkIn')} onPress={() => navigation.navigate('DailySignal')} />
      </EmptyState>
    </Screen>
  );
}

export function ShareProgressScreen() {
  return <CircleGuard Content={ShareProgress} />;
}
