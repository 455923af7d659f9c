import { isCrisisRisk } from '@leeward/domain/messageRisk';
import { useTranslation } from 'react-i18next';
import { useAiChatActions } from '../../stores/aiChat/aiChatHooks';
import { MessageBubble } from '../common/chat/MessageBubble';
import { DeliveryFailure, DeliveryStatus, MessageRow } from '../common/chat/MessageRow';
import { CrisisCard } from '../common/CrisisCard';
import { useErrorText } from '../common/useErrorText';
import { Column } from '../ui';

/** The user's message, followed by the crisis card when its risk calls for one. */
export function UserMessage({ message: { id, text, viaVoice, risk, delivery }, onRetry }) {
  const { t } = useTranslation('aiChat');
  const getErrorText = useErrorText('aiChat');
  const { discardMessage } = useAiChatActions();
  const isFailed = Boolean(delivery) && !delivery.isPending;

  return (
    <Column gap="md">
      <Column>
        <MessageRow isOwn>
          <MessageBubble text={text} isOwn />
        </MessageRow>
        {viaVoice && !isFailed && <DeliveryStatus text={t('voice.spoken')} />}
        {isFailed && (
          <DeliveryFailure
            message={delivery.error ? getErrorText(delivery.error) : t('unanswered')}
            onRetry={onRetry}
            onDiscard={() => discardMessage(id)}
          />
        )}
      </Column>
      {isCrisisRisk(risk) && <CrisisCard risk={risk} />}
    </Column>
  );
}
