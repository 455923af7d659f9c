import { useTranslation } from 'react-i18next';
import { useStores } from '../../contexts/StoresContext';

/** Returns the `authorName` and `authorRole` of a message, and its one-line `summary`. */
export function useMessageText(message, members) {
  const { t } = useTranslation('circles');
  const { accountId } = useStores();
  const author = members.find(({ userId }) => userId === message.authorId);
  const authorName = author?.displayName ?? message.authorName ?? t('unnamed');
  const isOwn = message.authorId === accountId;
  const summary = t(`summaries.${message.kind}`, {
    name: isOwn ? t('you') : authorName,
    text: message.text,
    context: message.sequenceNumber === 1 ? 'founder' : author?.role,
  });
  return { isOwn, authorName, authorRole: author?.role, summary };
}
