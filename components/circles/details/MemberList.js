import { MAX_CIRCLE_MEMBER_COUNT } from '@leeward/domain/circles';
import { getLocalDate } from '@leeward/domain/localDate';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useStores } from '../../../contexts/StoresContext';
import { useFormatters } from '../../common/useFormatters';
import { Avatar, Card, Icon, ListRow, ListSection, SPACING } from '../../ui';
import { MemberActions } from './MemberActions';

function MemberRow({ member, onPress }) {
  const { t } = useTranslation('circles');
  const { formatDate } = useFormatters();
  const isOwn = member.userId === useStores().accountId;
  const name = member.displayName ?? t('unnamed');
  const subtitle = t(member.isBlocked ? 'details.blockedMember' : 'details.member', {
    role: t(`roles.${member.role}`),
    date: formatDate(getLocalDate(member.joinedAt), 'short'),
  });

  return (
    <ListRow
      leading={<Avatar name={name} />}
      title={isOwn ? t('details.ownName', { name }) : name}
      subtitle={subtitle}
      trailing={!isOwn && <Icon name="more-horizontal" color="textSecondary" />}
      onPress={isOwn ? undefined : onPress}
    />
  );
}

export function MemberList({ circle }) {
  const { t } = useTranslation('circles');
  const navigation = useNavigation();
  const [selectedMember, setSelectedMember] = useState(null);
  const vacancyCount = MAX_CIRCLE_MEMBER_COUNT - circle.members.length;

  return (
    <Card style={styles.card}>
      <ListSection>
        {circle.members.map((member) => (
          <MemberRow
            key={member.userId}
            member={member}
            onPress={() => setSelectedMember(member)}
          />
        ))}
        {circle.role === 'owner' && (
          <ListRow
            icon="user-plus"
            title={t('invitation.title')}
            subtitle={t('details.vacancyCount', { count: vacancyCount })}
            onPress={() => navigation.navigate('CircleInvitation', { circleId: circle.id })}
          />
        )}
      </ListSection>
      {selectedMember && (
        <MemberActions
          circle={circle}
          member={selectedMember}
          onClose={() => setSelectedMember(null)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: SPACING.xs } });
