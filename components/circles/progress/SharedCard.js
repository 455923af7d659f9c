import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { useCircleChatActions, useOutbox } from '../../../stores/circles/chatHooks';
import { Button, Column, IconButton, Row } from '../../ui';
import { useMessageText } from '../useMessageText';
import { ProgressCard } from './ProgressCard';

function EncourageButton({ message, authorName, isEncouraged }) {
  const { t } = useTranslation('circles', { keyPrefix: 'card' });
  const { enqueueMessage } = useCircleChatActions();
  // One id for each button, so that a double tap sends one message.
  const [replyId] = useState(useServices().random.createUuid);
  const isQueued = useOutbox().some((entry) => entry.cardId === message.id);
  const isSent = isEncouraged || isQueued;

  function sendEncouragement() {
    const text = t('encouragement', { name: authorName });
    const { circleId, id: cardId } = message;
    enqueueMessage({ id: replyId, circleId, kind: 'text', text, cardId });
  }

  return (
    <Button
      label={isSent ? t('encouraged') : t('encourage')}
      icon={isSent ? 'check' : 'heart'}
      variant="secondary"
      isCompact
      isDisabled={isSent}
      onPress={sendEncouragement}
      style={styles.button}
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
        <EncourageButton message={message} authorName={authorName} isEncouraged={isEncouraged} />
        <IconButton
          icon="more-horizontal"
          label={t('card.options', { name: authorName })}
          onPress={() => onOpenActions(message)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ button: { flex: 1 } });
