import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';
import { useAiChatActions, useConversations } from '../../stores/aiChat/aiChatHooks';
import { useTimestampText } from '../common/chat/useTimestampText';
import { QueryFailure } from '../common/QueryFailure';
import {
  Button,
  Column,
  Divider,
  EmptyState,
  IconButton,
  IconTile,
  Row,
  Screen,
  Skeleton,
  SPACING,
  StackHeader,
  Text,
  Touchable,
} from '../ui';
import { DeleteConversationSheet } from './DeleteConversationSheet';
import { HISTORY_DRAWING } from './drawings';

function ConversationRow({ conversation: { title, updatedAt }, onOpen, onDelete }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'conversations' });
  const getTimestampText = useTimestampText();
  const timestampText = getTimestampText(updatedAt);
  return (
    <Row>
      <Touchable label={`${title}, ${timestampText}`} onPress={onOpen} style={styles.summary}>
        <IconTile name="message-circle" />
        <Column isFlexible>
          <Text variant="bodyStrong" numberOfLines={2}>
            {title}
          </Text>
          <Text variant="caption" color="textSecondary">
            {timestampText}
          </Text>
        </Column>
      </Touchable>
      <IconButton
        icon="trash-2"
        label={t('delete', { title })}
        onPress={onDelete}
        style={styles.deleteButton}
      />
    </Row>
  );
}

function EmptyList({ query, onStart }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'conversations' });
  if (query.isPending) return <Skeleton heights={[60, 60, 60, 60]} />;
  if (query.isLoadingError) return <QueryFailure title={t('loadFailed')} query={query} />;
  return (
    <EmptyState drawing={HISTORY_DRAWING} title={t('empty.title')} message={t('empty.message')}>
      <Button label={t('empty.action')} onPress={onStart} />
    </EmptyState>
  );
}

export function ConversationsScreen({ navigation }) {
  const { t } = useTranslation('aiChat');
  const { conversations, query } = useConversations();
  const { openConversation } = useAiChatActions();
  const [conversationIdToDelete, setConversationIdToDelete] = useState(null);

  function handleOpen(conversationId) {
    openConversation(conversationId);
    navigation.popTo('Tabs', { screen: 'AiChat' });
  }

  function handleEndReached() {
    if (query.hasNextPage && !query.isFetching) query.fetchNextPage();
  }

  return (
    <Screen header={<StackHeader title={t('conversations.title')} />} isScrollable={false}>
      <FlatList
        data={conversations}
        renderItem={({ item }) => (
          <ConversationRow
            conversation={item}
            onOpen={() => handleOpen(item.id)}
            onDelete={() => setConversationIdToDelete(item.id)}
          />
        )}
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyList query={query} onStart={() => handleOpen(null)} />}
        onEndReached={handleEndReached}
        contentContainerStyle={styles.content}
      />
      {conversationIdToDelete && (
        <DeleteConversationSheet
          conversationId={conversationIdToDelete}
          onClose={() => setConversationIdToDelete(null)}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen, paddingBottom: SPACING.lg },
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    paddingVertical: SPACING.md,
  },
  deleteButton: { marginRight: -6, backgroundColor: 'transparent' },
});
