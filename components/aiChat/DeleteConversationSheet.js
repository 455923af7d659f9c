import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useAiChatActions } from '../../stores/aiChat/aiChatHooks';
import { useErrorText } from '../common/useErrorText';
import { ConfirmationSheet, InlineError } from '../ui';

export function DeleteConversationSheet({ conversationId, onClose }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'deletion' });
  const getErrorText = useErrorText('aiChat');
  const { deleteConversation } = useAiChatActions();
  const deletion = useMutation({ mutationFn: deleteConversation, onSuccess: onClose });

  return (
    <ConfirmationSheet
      isOpen
      title={t('title')}
      message={t('message')}
      confirmLabel={t('confirm')}
      isDestructive
      isLoading={deletion.isPending}
      onConfirm={() => deletion.mutate(conversationId)}
      onClose={onClose}
    >
      <InlineError message={deletion.error && getErrorText(deletion.error)} />
    </ConfirmationSheet>
  );
}
