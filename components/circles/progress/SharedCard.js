import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useCircleChatActions, useOutbox } from '../../../stores/circles/chatHooks';
import { Banner, Button, Column, IconButton, Row } from '../../ui';
import { useMessageText } from '../useMessageText';
import { ProgressCard } from './ProgressCard';

function EncourageButton({ message, authorName, isEncouraged }) {
  const { t } = useTranslation('circles', { keyPrefix: 'card' });
  const { enqueueMessage } = useCircleChatActions();
  // One id for each button, so that a double tap sends one message.
  const [replyId] = useState(useServices().random.createUuid);
  const isQueued = useOutbox().some((entry) => entry.cardId === message.id);

  function sendEncouragement() {
    const text = t('encouragement', { name: authorName });
    const { circleId, id: cardId } = message;
    enqueueMessage({ id: replyId, circleId, kind: 'text', text, cardId });
  }

  if (isEncouraged || isQueued)
    return <Banner variant="accent" icon="heart" message={t('encouraged')} />;
  return (
    <Button
      label={t('encourage')}
      icon="heart"
      variant="secondary"
      isCompact
      onPress={sendEncouragement}
    />
  );
}

/** A posted progress card. Another member's card can be answered with one tap, or reported. */
export function SharedCard({ members, message, isEncouraged, onOpenActions }) {
  const { t } = useTranslation('circles');
  const { isOwn, authorName } = useMessageText(message, members);

  if (isOwn) return <ProgressCard card={message.card} />;
  return (
    <Column gap="sm">
      <ProgressCard card={message.card} authorName={authorName} />
      <Row>
        <Column isFlexible>
          <EncourageButton message={message} authorName={authorName} isEncouraged={isEncouraged} />
        </Column>
        <IconButton
          icon="more-horizontal"
          label={t('card.options', { name: authorName })}
          onPress={() => onOpenActions(message)}
        />
      </Row>
    </Column>
  );
}
