import { useTranslation } from 'react-i18next';
import { EmptyState, Screen, StackHeader, useAnnouncement } from '../ui';
import { FAILURE_DRAWINGS } from './drawings';

/** `failure` is a key of FAILURE_DRAWINGS, and `children` are the buttons. */
export function FailureScreen({ failure, children }) {
  const { t } = useTranslation('whyVideo');
  const title = t(`failures.${failure}.title`);
  useAnnouncement(title);
  return (
    <Screen header={<StackHeader title={t('title')} />} footer={children}>
      <EmptyState
        drawing={FAILURE_DRAWINGS[failure]}
        title={title}
        message={t(`failures.${failure}.message`)}
      />
    </Screen>
  );
}
