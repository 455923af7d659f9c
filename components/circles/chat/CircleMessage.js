import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { MessageBubble } from '../../common/chat/MessageBubble';
import { MessageRow, SystemLine } from '../../common/chat/MessageRow';
import { SharedCard } from '../progress/SharedCard';
import { useMessageText } from '../useMessageText';
import { OwnMessageFooter } from './OwnMessageFooter';

export function isSystemMessage({ kind }) {
  return kind === 'member_joined' || kind === 'member_left';
}

export const CircleMessage = memo(function CircleMessage({
  members,
  message,
  isFirstInGroup,
  isLastInGroup,
  isNewest,
  isEncouraged,
  onOpenActions,
}) {
  const { t } = useTranslation('circles');
  const { isOwn, authorName, authorRole, summary } = useMessageText(message, members);

  if (isSystemMessage(message)) return <SystemLine text={summary} />;
  return (
    <>
      <MessageRow isOwn={isOwn} authorName={authorName} hasAvatar={isLastInGroup}>
        {message.kind === 'progress_card' ? (
          <View style={styles.card}>
            <SharedCard
              members={members}
              message={message}
              isEncouraged={isEncouraged}
              onOpenActions={onOpenActions}
            />
          </View>
        ) : (
          <MessageBubble
            text={message.text}
            isOwn={isOwn}
            authorName={isFirstInGroup ? authorName : undefined}
            authorDetail={authorRole === 'supporter' ? t('roles.supporter') : undefined}
            onOpenActions={isOwn ? undefined : () => onOpenActions(message)}
          />
        )}
      </MessageRow>
      {isOwn && <OwnMessageFooter message={message} isNewest={isNewest} />}
    </>
  );
});

const styles = StyleSheet.create({ card: { flexShrink: 1, width: 260 } });
