import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../../contexts/StoresContext';
import { useCircleCards } from '../../../stores/circles/circleHooks';
import { useProfile } from '../../../stores/recordHooks';
import { useTimestampText } from '../../common/chat/useTimestampText';
import { QueryFailure } from '../../common/QueryFailure';
import { Button, Column, DRAWINGS, EmptyState, Icon, ListRow, Row, Skeleton, Text } from '../../ui';
import { MessageActions } from '../MessageActions';
import { SharedCard } from './SharedCard';

function CardHeading({ message: { createdAt, encouragerIds } }) {
  const { t } = useTranslation('circles');
  const getTimestampText = useTimestampText();
  return (
    <Row justify="space-between" isWrapping>
      <Text variant="captionStrong" color="textSecondary">
        {getTimestampText(createdAt)}
      </Text>
      {encouragerIds.length > 0 && (
        <Row gap="xs">
          <Icon name="heart" size={14} color="accentText" />
          <Text variant="captionStrong" color="accentText">
            {t('progress.encouragementCount', { count: encouragerIds.length })}
          </Text>
        </Row>
      )}
    </Row>
  );
}

export function SharedProgress({ circle }) {
  const { t } = useTranslation('circles', { keyPrefix: 'progress' });
  const navigation = useNavigation();
  const { accountId } = useStores();
  const canShare = useProfile().role === 'member';
  const query = useCircleCards(circle.id);
  const [selectedMessage, setSelectedMessage] = useState(null);
  const openShareProgress = () => navigation.navigate('ShareProgress', { circleId: circle.id });

  if (!query.data) {
    if (!query.isError) return <Skeleton heights={[188, 188]} />;
    return <QueryFailure namespace="circles" title={t('failure')} query={query} />;
  }
  if (query.data.cards.length === 0) {
    return (
      <EmptyState drawing={DRAWINGS.sprout} title={t('emptyTitle')} message={t('emptyMessage')}>
        {canShare && <Button label={t('share')} onPress={openShareProgress} />}
      </EmptyState>
    );
  }
  return (
    <Column gap="lg">
      {canShare && (
        <ListRow
          icon="award"
          title={t('share')}
          subtitle={t('shareHint')}
          onPress={openShareProgress}
        />
      )}
      {query.data.cards.map((message) => (
        <Column key={message.id} gap="sm">
          <CardHeading message={message} />
          <SharedCard
            members={circle.members}
            message={message}
            isEncouraged={message.encouragerIds.includes(accountId)}
            onOpenActions={setSelectedMessage}
          />
        </Column>
      ))}
      {selectedMessage && (
        <MessageActions
          members={circle.members}
          message={selectedMessage}
          onClose={() => setSelectedMessage(null)}
        />
      )}
    </Column>
  );
}
