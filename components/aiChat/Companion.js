import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiChatActions } from '../../stores/aiChat/aiChatHooks';
import { AiContextSheet } from '../common/AiContextSheet';
import { ChatScreen } from '../common/chat/ChatScreen';
import { IconButton, TabHeader } from '../ui';
import { CompanionBanner } from './CompanionBanner';
import { CompanionComposer } from './CompanionComposer';
import { ConversationPlaceholder } from './ConversationPlaceholder';
import { ConversationView } from './ConversationView';
import { useCompanion } from './useCompanion';
import { useIsCompactLayout } from './useIsCompactLayout';

function CompanionHeader() {
  const { t } = useTranslation('aiChat');
  const navigation = useNavigation();
  const { openConversation } = useAiChatActions();
  const disclosure = t(useIsCompactLayout() ? 'disclosureShort' : 'disclosure');

  function startNewConversation() {
    navigation.setParams({ flowSessionId: undefined });
    openConversation(null);
  }

  const actions = (
    <>
      <IconButton
        icon="clock"
        label={t('conversations.title')}
        onPress={() => navigation.navigate('AiConversations')}
      />
      <IconButton icon="edit" label={t('newConversation')} onPress={startNewConversation} />
    </>
  );
  return <TabHeader title={t('title')} subtitle={disclosure} actions={actions} />;
}

/** The chat of a signed-in user who has consented. `flowSessionId` is set on arrival from Panic Flow. */
export function Companion({ flowSessionId }) {
  const companion = useCompanion();
  const { openConversation } = useAiChatActions();
  const [isContextOpen, setIsContextOpen] = useState(false);
  const openContext = () => setIsContextOpen(true);
  const hasMessages = companion.messages.length > 0;

  useEffect(() => {
    if (flowSessionId) openConversation(null);
  }, [flowSessionId, openConversation]);

  return (
    <ChatScreen header={<CompanionHeader />}>
      <CompanionBanner companion={companion} />
      {hasMessages ? (
        <ConversationView
          key={companion.conversationId}
          companion={companion}
          onOpenContext={openContext}
        />
      ) : (
        <ConversationPlaceholder
          companion={companion}
          flowSessionId={flowSessionId}
          onOpenContext={openContext}
        />
      )}
      {(hasMessages || companion.status.isAvailable) && <CompanionComposer companion={companion} />}
      <AiContextSheet isOpen={isContextOpen} onClose={() => setIsContextOpen(false)} />
    </ChatScreen>
  );
}
