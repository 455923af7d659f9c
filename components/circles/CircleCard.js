import { MAX_UNREAD_COUNT } from '@leeward/domain/circles';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useTimestampText } from '../common/chat/useTimestampText';
import { Avatar, Card, Column, Icon, RADIUS, Row, SPACING, Text, useStyles } from '../ui';
import { useMessageText } from './useMessageText';

const MAX_AVATAR_COUNT = 4;
const AVATAR_OVERLAP = 8;

function AvatarStack({ members }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.avatars}>
      {members.slice(0, MAX_AVATAR_COUNT).map(({ userId, displayName }) => (
        <View key={userId} style={styles.avatar}>
          <Avatar name={displayName} size={30} />
        </View>
      ))}
    </View>
  );
}

function UnreadBadge({ count }) {
  const styles = useStyles(buildStyles);
  return (
    <View style={styles.badge}>
      <Text variant="captionStrong" color="onPrimary" isCentered>
        {count > MAX_UNREAD_COUNT ? `${MAX_UNREAD_COUNT}+` : count}
      </Text>
    </View>
  );
}

export function CircleCard({ circle }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const getTimestampText = useTimestampText();
  const { id: circleId, name, members, lastMessage, unreadCount } = circle;
  const { summary } = useMessageText(lastMessage, members);
  const hasUnread = unreadCount > 0;

  return (
    <Card
      label={t('list.card', { name, summary, count: unreadCount })}
      onPress={() => navigation.navigate('CircleChat', { circleId })}
    >
      <Column gap="xs">
        <Row justify="space-between">
          <Text variant="heading" numberOfLines={2}>
            {name}
          </Text>
          {hasUnread ? (
            <UnreadBadge count={unreadCount} />
          ) : (
            <Icon name="chevron-right" color="textSecondary" />
          )}
        </Row>
        <Text color={hasUnread ? 'text' : 'textSecondary'} numberOfLines={2}>
          {summary}
        </Text>
      </Column>
      <Row justify="space-between" isWrapping>
        <Row>
          <AvatarStack members={members} />
          <Text variant="caption" color="textSecondary">
            {t('memberCount', { count: members.length })}
          </Text>
        </Row>
        <Text variant="caption" color="textSecondary">
          {getTimestampText(lastMessage.createdAt)}
        </Text>
      </Row>
    </Card>
  );
}

const buildStyles = (colors) => ({
  avatars: { flexDirection: 'row', paddingRight: AVATAR_OVERLAP },
  avatar: {
    marginRight: -AVATAR_OVERLAP,
    borderRadius: RADIUS.full,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  badge: {
    minWidth: 26,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
});
