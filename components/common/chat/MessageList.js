import { Chat, defaultTheme } from '@flyerhq/react-native-chat-ui';
import { useMutation } from '@tanstack/react-query';
import { createContext, use } from 'react';
import { StyleSheet, View } from 'react-native';
import { Skeleton, SPACING, useAppearance } from '../../ui';
import { SystemLine } from './MessageRow';
import { useTimestampText } from './useTimestampText';

const PREFETCH_VIEWPORT_COUNT = 3;

const RenderMessageContext = createContext(null);

// chat-ui wraps the result of `renderBubble` in one Pressable, which hides the buttons inside it
// from VoiceOver and limits a card to 77% of the width. Each row is drawn by its cell instead.
function MessageCell({ item, style, onLayout, onFocusCapture }) {
  const renderMessage = use(RenderMessageContext);
  const position = { isFirstInGroup: item.showName, isLastInGroup: !item.nextMessageInGroup };
  return (
    <View style={style} onLayout={onLayout} onFocusCapture={onFocusCapture}>
      <View style={position.isLastInGroup ? styles.lastCellOfGroup : styles.cell}>
        {item.type === 'dateHeader' ? (
          <SystemLine text={item.text} />
        ) : (
          renderMessage(item.metadata, position)
        )}
      </View>
    </View>
  );
}

function toChatMessage(message) {
  return {
    id: message.id,
    type: 'text',
    // chat-ui marks the start of a group only for an author who has a name.
    author: { id: message.authorId, firstName: message.authorId },
    createdAt: Date.parse(message.createdAt),
    metadata: message,
  };
}

/**
 * A virtualised chat history with timestamps. `messages` are `{ id, authorId, createdAt }` objects,
 * newest first. `renderMessage(message, { isFirstInGroup, isLastInGroup })` draws one of them;
 * `isFirstInGroup` is false for `ownAuthorId`. `footer` follows the newest message.
 * `onLoadOlder` returns a promise, and is called near the top while `hasOlderMessages` is true.
 */
export function MessageList({
  messages,
  ownAuthorId,
  renderMessage,
  footer,
  hasOlderMessages = false,
  onLoadOlder,
}) {
  const { colors } = useAppearance();
  const getTimestampText = useTimestampText();
  const olderPage = useMutation({ mutationFn: () => onLoadOlder() });

  // chat-ui drops an `onEndReached` event at distance 0, which a fast scroll to the top produces.
  function handleScroll({ nativeEvent: { contentOffset, contentSize, layoutMeasurement } }) {
    const remainingHeight = contentSize.height - contentOffset.y;
    const isNearTop = remainingHeight < PREFETCH_VIEWPORT_COUNT * layoutMeasurement.height;
    if (isNearTop && hasOlderMessages && !olderPage.isPending) olderPage.mutate();
  }

  return (
    <RenderMessageContext value={renderMessage}>
      <Chat
        messages={messages.map(toChatMessage)}
        user={{ id: ownAuthorId }}
        theme={{
          ...defaultTheme,
          colors: { ...defaultTheme.colors, background: colors.background },
        }}
        showUserNames
        usePreviewData={false}
        customDateHeaderText={getTimestampText}
        // The composer is a sibling of the list, so that typing does not render the messages again.
        customBottomComponent={() => null}
        flatListProps={{
          CellRendererComponent: MessageCell,
          // The list is inverted, so its header is at the bottom.
          ListHeaderComponent: <View>{footer}</View>,
          ListHeaderComponentStyle: null,
          ListFooterComponent: (
            <View style={styles.top}>{olderPage.isPending && <Skeleton heights={[46]} />}</View>
          ),
          contentContainerStyle: styles.content,
          keyboardShouldPersistTaps: 'handled',
          onScroll: handleScroll,
        }}
      />
    </RenderMessageContext>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, paddingHorizontal: SPACING.screen },
  top: { paddingVertical: SPACING.sm },
  cell: { paddingBottom: SPACING.xs },
  lastCellOfGroup: { paddingBottom: 10 },
});
