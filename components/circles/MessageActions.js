import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';
import { buildReportRequest } from '../../stores/circles/circleActions';
import { ReportSheet } from '../common/chat/ReportSheet';
import { ListRow, ListSection, Sheet, Text } from '../ui';
import { ActionSheet } from './ActionSheet';
import { useMessageText } from './useMessageText';

/** The sheets that report another member's message or block its author. */
export function MessageActions({ members, message, onClose }) {
  const { t } = useTranslation('circles', { keyPrefix: 'messageActions' });
  const { api } = useStores();
  const { authorName: name, summary } = useMessageText(message, members);
  const [actionName, setActionName] = useState(null);

  if (actionName === 'report') {
    const sendReport = ({ reason }) => api.sendRequest(buildReportRequest(message, reason));
    return <ReportSheet isOpen onSubmit={sendReport} onClose={onClose} />;
  }
  if (actionName === 'block') {
    const target = { memberId: message.authorId, name };
    return <ActionSheet actionName="block" target={target} onClose={onClose} />;
  }
  return (
    <Sheet isOpen title={t('title', { name })} onClose={onClose}>
      <Text color="textSecondary" numberOfLines={3}>
        {message.text ?? summary}
      </Text>
      <ListSection>
        <ListRow
          icon="flag"
          title={t('report')}
          subtitle={t('reportHint')}
          onPress={() => setActionName('report')}
        />
        <ListRow
          icon="slash"
          title={t('block', { name })}
          subtitle={t('blockHint')}
          onPress={() => setActionName('block')}
        />
      </ListSection>
    </Sheet>
  );
}
