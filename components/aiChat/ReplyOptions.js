import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useAiChatActions } from '../../stores/aiChat/aiChatHooks';
import { ReportSheet } from '../common/chat/ReportSheet';
import { ListRow, ListSection, Sheet } from '../ui';
import { DeleteConversationSheet } from './DeleteConversationSheet';

/** The menu of a reply, and the sheets that it leads to. */
export function ReplyOptions({ reply, onOpenContext, onClose }) {
  const { t } = useTranslation('aiChat');
  const { reportReply } = useAiChatActions();
  const [openSheet, setOpenSheet] = useState('menu');

  function handleOpenContext() {
    onClose();
    onOpenContext();
  }

  if (openSheet === 'report') {
    const submitReport = ({ reason }) => reportReply({ messageId: reply.id, reason });
    return <ReportSheet isOpen onSubmit={submitReport} onClose={onClose} />;
  }
  if (openSheet === 'delete') {
    return <DeleteConversationSheet conversationId={reply.conversationId} onClose={onClose} />;
  }
  return (
    <Sheet isOpen title={t('reply.options')} onClose={onClose}>
      <ListSection>
        <ListRow icon="eye" title={t('context.title')} onPress={handleOpenContext} />
        <ListRow icon="flag" title={t('reply.report')} onPress={() => setOpenSheet('report')} />
        <ListRow
          icon="trash-2"
          color="danger"
          title={t('deletion.confirm')}
          onPress={() => setOpenSheet('delete')}
        />
      </ListSection>
    </Sheet>
  );
}
