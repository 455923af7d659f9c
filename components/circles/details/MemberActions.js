import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow, ListSection, Sheet } from '../../ui';
import { ActionSheet } from '../ActionSheet';

const ACTION_ICONS = { transfer: 'star', block: 'slash', unblock: 'eye', remove: 'user-x' };

export function MemberActions({ circle, member, onClose }) {
  const { t } = useTranslation('circles');
  const [selectedActionName, setSelectedActionName] = useState(null);
  const name = member.displayName ?? t('unnamed');

  if (selectedActionName) {
    const target = { circleId: circle.id, memberId: member.userId, name };
    return <ActionSheet actionName={selectedActionName} target={target} onClose={onClose} />;
  }

  const blockActionName = member.isBlocked ? 'unblock' : 'block';
  const actionNames =
    circle.role === 'owner' ? ['transfer', blockActionName, 'remove'] : [blockActionName];
  return (
    <Sheet isOpen title={name} onClose={onClose}>
      <ListSection>
        {actionNames.map((actionName) => (
          <ListRow
            key={actionName}
            icon={ACTION_ICONS[actionName]}
            title={t(`actions.${actionName}.label`)}
            subtitle={t(`actions.${actionName}.hint`)}
            color={actionName === 'remove' ? 'danger' : undefined}
            onPress={() => setSelectedActionName(actionName)}
          />
        ))}
      </ListSection>
    </Sheet>
  );
}
