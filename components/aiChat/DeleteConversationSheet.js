import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAiChatActions } from '../../stores/aiChat/aiChatHooks';
import { MutationSheet } from '../common/MutationSheet';

export function DeleteConversationSheet({ conversationId, onClose }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'deletion' });
  const { deleteConversation } = useAiChatActions();
  const deletion = useMutation({
    mutationFn: () => deleteConversation(conversationId),
    onSuccess: onClose,
  });

  return (
    <MutationSheet
      isOpen
      namespace="aiChat"
      mutation={deletion}
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      isDestructive
      onClose={onClose}
    />
  );
}
