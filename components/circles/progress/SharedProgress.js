import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../../contexts/StoresContext';
import { useCircleCards } from '../../../stores/circles/circleHooks';
import { useProfile } from '../../../stores/recordHooks';
import { QueryFailure } from '../../common/QueryFailure';
import { Button, Column, DRAWINGS, EmptyState, Icon, ListRow, Row, Skeleton, Text } from '../../ui';
import { MessageActions } from '../MessageActions';
import { SharedCard } from './SharedCard';

function EncouragementCount({ count }) {
  const { t } = useTranslation('circles');
  if (count === 0) return null;
  return (
    <Row justify="center">
      <Icon name="heart" size={14} color="accentText" />
      <Text variant="caption" color="textSecondary">
        {t('progress.encouragementCount', { count })}
      </Text>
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
          <SharedCard
            members={circle.members}
            message={message}
            isEncouraged={message.encouragerIds.includes(accountId)}
            onOpenActions={setSelectedMessage}
          />
          <EncouragementCount count={message.encouragerIds.length} />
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
