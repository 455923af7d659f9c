import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useStores } from '../../../contexts/StoresContext';
import {
  useCircleMessages,
  useIsChatDisconnected,
  useReadPosition,
} from '../../../stores/circles/chatHooks';
import { useIsAppActive, useIsAppLocked } from '../../../stores/deviceHooks';
import { MessageList } from '../../common/chat/MessageList';
import { QueryFailure } from '../../common/QueryFailure';
import { Banner, Column, DRAWINGS, EmptyState, Skeleton, SPACING, useAnnouncement } from '../../ui';
import { MessageActions } from '../MessageActions';
import { useMessageText } from '../useMessageText';
import { CircleMessage, isSystemMessage } from './CircleMessage';

// A system line has an author of its own, so that it does not join a member's group of bubbles.
function toListItem(message) {
  const { id, createdAt } = message;
  return {
    id,
    createdAt,
    authorId: isSystemMessage(message) ? 'system' : message.authorId,
    message,
  };
}

function useIsChatVisible() {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  const isAppLocked = useIsAppLocked();
  return isFocused && isAppActive && !isAppLocked;
}

function LoadFailure({ onRetry }) {
  const { t } = useTranslation('circles');
  // ConnectionBanner already explains a lost connection.
  if (useIsChatDisconnected()) return null;
  return (
    <Column style={styles.banner}>
      <Banner
        message={t('chat.loadFailure')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    </Column>
  );
}

export function CircleConversation({ circle }) {
  const { t } = useTranslation('circles');
  const { accountId } = useStores();
  const { query, messages, olderPage } = useCircleMessages(circle.id);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const { members, lastMessage, unreadCount } = circle;
  const isChatVisible = useIsChatVisible();
  const isLastMessageVisible = isChatVisible && messages.some(({ id }) => id === lastMessage.id);
  const { summary } = useMessageText(lastMessage, members);
  useReadPosition(circle, isLastMessageVisible);
  useAnnouncement(isLastMessageVisible && unreadCount > 0 ? summary : null);

  if (messages.length === 0) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        {query.isError ? (
          <QueryFailure namespace="circles" title={t('chat.failure')} query={query} />
        ) : (
          <Skeleton heights={[64, 96, 64]} />
        )}
      </ScrollView>
    );
  }
  if (messages[0].sequenceNumber === 1) {
    return (
      <ScrollView contentContainerStyle={styles.placeholder}>
        <EmptyState
          drawing={DRAWINGS.speech}
          title={t('chat.emptyTitle')}
          message={t('chat.emptyMessage')}
        />
      </ScrollView>
    );
  }

  const ownMessages = messages.filter((message) => message.authorId === accountId);
  const encouragedCardIds = new Set(ownMessages.map((message) => message.cardId));

  return (
    <>
      {query.isError && <LoadFailure onRetry={() => query.refetch()} />}
      {!query.isError && olderPage.isError && <LoadFailure onRetry={() => olderPage.mutate()} />}
      <MessageList
        messages={messages.map(toListItem)}
        ownAuthorId={accountId}
        hasOlderMessages={query.data?.hasOlderMessages && !olderPage.isError}
        onLoadOlder={() => Promise.allSettled([olderPage.mutateAsync()])}
        renderMessage={({ message }, position) => (
          <CircleMessage
            {...position}
            members={members}
            message={message}
            isNewest={message === messages[0]}
            isEncouraged={encouragedCardIds.has(message.id)}
            onOpenActions={setSelectedMessage}
          />
        )}
      />
      {selectedMessage && (
        <MessageActions
          members={members}
          message={selectedMessage}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  banner: { paddingHorizontal: SPACING.screen, paddingBottom: SPACING.xs },
  placeholder: { flexGrow: 1, justifyContent: 'flex-end', padding: SPACING.screen },
});
