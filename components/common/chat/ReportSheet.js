import { REPORT_REASONS } from '@leeward/domain/contentReport';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useToast } from '../../../stores/deviceHooks';
import { Button, Icon, InlineError, ListRow, ListSection, Sheet, Text } from '../../ui';
import { useErrorText } from '../useErrorText';

function ReportForm({ onSubmit, onClose }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'chat.report' });
  const getErrorText = useErrorText('aiChat');
  const showToast = useToast();
  const [selectedReason, setSelectedReason] = useState(null);
  const submission = useMutation({
    mutationFn: () => onSubmit({ reason: selectedReason }),
    onSuccess() {
      showToast(t('sent'));
      onClose();
    },
  });

  return (
    <>
      <Text color="textSecondary">{t('message')}</Text>
      <ListSection>
        {REPORT_REASONS.map((reason) => (
          <ListRow
            key={reason}
            role="radio"
            aria-checked={reason === selectedReason}
            title={t(`reasons.${reason}`)}
            trailing={<Icon name={reason === selectedReason ? 'check-circle' : 'circle'} />}
            onPress={() => setSelectedReason(reason)}
          />
        ))}
      </ListSection>
      <InlineError message={submission.error && getErrorText(submission.error)} />
      <Button
        label={t('submit')}
        isDisabled={selectedReason === null}
        isLoading={submission.isPending}
        onPress={() => submission.mutate()}
      />
    </>
  );
}

/** Asks why a message is reported. It stays open with an error if `onSubmit({ reason })` rejects. */
export function ReportSheet({ isOpen, onSubmit, onClose }) {
  const { t } = useTranslation('aiChat', { keyPrefix: 'chat.report' });
  return (
    <Sheet isOpen={isOpen} title={t('title')} onClose={onClose}>
      <ReportForm onSubmit={onSubmit} onClose={onClose} />
    </Sheet>
  );
}
