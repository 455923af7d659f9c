import { DAY_MS, getElapsedMs } from '@leeward/domain/localDate';
import { classifyMessageRisk, isCrisisRisk } from '@leeward/domain/messageRisk';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useServices } from '../../../contexts/ServicesContext';
import { useCircleChatActions, useIsChatDisconnected } from '../../../stores/circles/chatHooks';
import { DeliveryFailure, DeliveryStatus, SystemLine } from '../../common/chat/MessageRow';
import { CrisisCard } from '../../common/CrisisCard';
import { useErrorText } from '../../common/useErrorText';
import { useFormatters } from '../../common/useFormatters';
import { Column, SPACING } from '../../ui';

const CRISIS_CARD_DURATION_MS = DAY_MS;

function OutboxStatus({ entry: { id, errorCode } }) {
  const { t } = useTranslation('circles');
  const getErrorText = useErrorText('circles');
  const { retryMessage, discardMessage } = useCircleChatActions();
  const isDisconnected = useIsChatDisconnected();

  if (!errorCode && !isDisconnected) return <DeliveryStatus text={t('chat.sending')} />;
  return (
    <DeliveryFailure
      message={errorCode ? getErrorText({ code: errorCode }) : t('chat.unsent')}
      onRetry={() => retryMessage(id)}
      onDiscard={() => discardMessage(id)}
    />
  );
}

/** The text is classified on the sender's phone, so neither the server nor a member learns of it. */
function CrisisSupport({ message: { text, createdAt } }) {
  const { t } = useTranslation('circles');
  const { clock } = useServices();
  const isRecent = getElapsedMs(createdAt, clock.getNow()) < CRISIS_CARD_DURATION_MS;
  const risk = useMemo(() => (isRecent ? classifyMessageRisk(text) : 'none'), [isRecent, text]);

  if (!isCrisisRisk(risk)) return null;
  return (
    <Column style={styles.crisisSupport}>
      <CrisisCard risk={risk} />
      <SystemLine text={t('chat.crisisNote')} />
    </Column>
  );
}

export function OwnMessageFooter({ message, isNewest }) {
  const { t } = useTranslation('circles');
  const { formatInstantTime } = useFormatters();
  const isStored = message.sequenceNumber !== undefined;
  return (
    <>
      {!isStored && <OutboxStatus entry={message} />}
      {isStored && isNewest && (
        <DeliveryStatus text={t('chat.sent', { time: formatInstantTime(message.createdAt) })} />
      )}
      {message.kind === 'text' && <CrisisSupport message={message} />}
    </>
  );
}

const styles = StyleSheet.create({ crisisSupport: { paddingTop: SPACING.sm } });
