import { getElapsedMs, SECOND_MS } from '@leeward/domain/localDate';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../contexts/ServicesContext';
import { useStores } from '../../contexts/StoresContext';
import { useErrorText } from '../common/useErrorText';
import { Banner, Button } from '../ui';

const RESEND_DELAY_MS = 30 * SECOND_MS;

// The delay is read from the clock, because timers stop while the user is in their mail app.
function useResendDelay() {
  const { clock } = useServices();
  const [sentAt, setSentAt] = useState(clock.getNow);
  const [now, setNow] = useState(sentAt);
  const elapsedMs = Math.max(getElapsedMs(sentAt, now), 0);
  const isWaiting = elapsedMs < RESEND_DELAY_MS;

  useEffect(() => {
    if (!isWaiting) return undefined;
    const intervalId = setInterval(() => setNow(clock.getNow()), SECOND_MS);
    return () => clearInterval(intervalId);
  }, [clock, isWaiting]);

  return {
    isWaiting,
    remainingSec: Math.ceil((RESEND_DELAY_MS - elapsedMs) / SECOND_MS),
    restartDelay: () => setSentAt(clock.getNow()),
  };
}

export function ResendButton({ email, onResend }) {
  const { t } = useTranslation('account');
  const getErrorText = useErrorText('account');
  const { isWaiting, remainingSec, restartDelay } = useResendDelay();
  const request = useMutation({
    mutationFn: useStores().accountStore.getState().requestCode,
    onSuccess() {
      restartDelay();
      onResend();
    },
  });

  return (
    <>
      {request.isSuccess && <Banner variant="success" icon="check" message={t('code.resent')} />}
      {request.error && <Banner variant="danger" message={getErrorText(request.error)} />}
      <Button
        label={isWaiting ? t('code.resendIn', { count: remainingSec }) : t('code.resend')}
        variant="secondary"
        isCompact
        isDisabled={isWaiting}
        isLoading={request.isPending}
        onPress={() => request.mutate(email)}
      />
    </>
  );
}
