import { MAX_CIRCLE_MESSAGE_LENGTH } from '@leeward/domain/circles';
import { getElapsedMs, SECOND_MS } from '@leeward/domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../../contexts/ServicesContext';
import { useCircleChatActions } from '../../../stores/circles/chatHooks';
import { useProfile } from '../../../stores/recordHooks';
import { ChatScreen } from '../../common/chat/ChatScreen';
import { Composer } from '../../common/chat/Composer';
import { SuggestionChips } from '../../common/chat/SuggestionChips';
import { IconButton, StackHeader } from '../../ui';
import { CircleGuard } from '../CircleGuard';
import { ChatNotices } from './ChatNotices';
import { CircleConversation } from './CircleConversation';

const DOUBLE_TAP_WINDOW_MS = SECOND_MS / 2;

function QuickReplies({ circle: { id: circleId, members }, onSend }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const { clock } = useServices();
  const canShare = useProfile().role === 'member';
  const lastSentAtRef = useRef(null);

  function sendReply(text) {
    const now = clock.getNow();
    const lastSentAt = lastSentAtRef.current;
    if (lastSentAt && getElapsedMs(lastSentAt, now) < DOUBLE_TAP_WINDOW_MS) return;
    lastSentAtRef.current = now;
    onSend(text);
  }

  const replyTexts = members.length > 1 ? t('chat.quickReplies', { returnObjects: true }) : [];
  const replies = replyTexts.map((text) => ({
    label: text,
    onPress: () => sendReply(text),
  }));
  const shareAction = {
    label: t('progress.share'),
    onPress: () => navigation.navigate('ShareProgress', { circleId }),
  };
  return <SuggestionChips suggestions={canShare ? [shareAction, ...replies] : replies} />;
}

function CircleChat({ circle }) {
  const { t } = useTranslation('circles', { keyPrefix: 'chat' });
  const navigation = useNavigation();
  const { enqueueMessage } = useCircleChatActions();
  const { id: circleId, name, members } = circle;

  function sendText(text) {
    enqueueMessage({ circleId, kind: 'text', text });
    return true;
  }

  const detailsButton = (
    <IconButton
      icon="users"
      label={t('details')}
      onPress={() => navigation.navigate('CircleDetails', { circleId })}
    />
  );
  const subtitle = t('subtitle', { count: members.length });
  return (
    <ChatScreen header={<StackHeader title={name} subtitle={subtitle} actions={detailsButton} />}>
      <ChatNotices circle={circle} />
      <CircleConversation circle={circle} />
      <QuickReplies circle={circle} onSend={sendText} />
      <Composer
        draftName={`circleDraft:${circleId}`}
        placeholder={t('placeholder')}
        maxLength={MAX_CIRCLE_MESSAGE_LENGTH}
        onSend={sendText}
      />
    </ChatScreen>
  );
}

export function CircleChatScreen() {
  return <CircleGuard Content={CircleChat} />;
}
