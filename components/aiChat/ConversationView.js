import { isCrisisRisk } from '@leeward/domain/messageRisk';
import { useState } from 'react';
import { MessageList } from '../common/chat/MessageList';
import { CrisisShortcuts } from './CrisisShortcuts';
import { ReplyMessage } from './ReplyMessage';
import { ReplyOptions } from './ReplyOptions';
import { ReplySuggestions } from './ReplySuggestions';
import { TypingIndicator } from './TypingIndicator';
import { UserMessage } from './UserMessage';

export function ConversationView({ companion, onOpenContext }) {
  const { messages, query, readAloud, recentCrisisRisk, retryMessage, sendOrDraftMessage } =
    companion;
  const [selectedReply, setSelectedReply] = useState(null);
  const [newestMessage] = messages;
  const isAnswered = newestMessage.role === 'assistant';
  const isCrisisCardNewest = !isAnswered && isCrisisRisk(newestMessage.risk);
  const isReplyPending = messages.some(({ delivery }) => delivery?.isPending);

  function renderMessage(message) {
    if (message.role === 'user') {
      return <UserMessage message={message} onRetry={() => retryMessage(message)} />;
    }
    return (
      <ReplyMessage
        message={message}
        readAloud={readAloud}
        onOpenOptions={() => setSelectedReply(message)}
      />
    );
  }

  return (
    <>
      <MessageList
        messages={messages.map((message) => ({ ...message, authorId: message.role }))}
        ownAuthorId="user"
        renderMessage={renderMessage}
        footer={isReplyPending && <TypingIndicator />}
        hasOlderMessages={query.hasNextPage}
        onLoadOlder={() => query.fetchNextPage()}
      />
      {recentCrisisRisk && !isCrisisCardNewest && <CrisisShortcuts risk={recentCrisisRisk} />}
      {isAnswered && !recentCrisisRisk && (
        <ReplySuggestions reply={newestMessage} onSend={sendOrDraftMessage} />
      )}
      {selectedReply && (
        <ReplyOptions
          reply={selectedReply}
          onOpenContext={onOpenContext}
          onClose={() => setSelectedReply(null)}
        />
      )}
    </>
  );
}
