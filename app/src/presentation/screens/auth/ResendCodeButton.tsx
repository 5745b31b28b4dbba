import { SECOND_MS } from '@gareichi/core/calendar/durations';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/common/Button';
import { useErrorToast, useToast } from '../../hooks/useToast';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from when it mounts, and again after each resend. */
export function ResendCodeButton({ onResend }: { onResend: () => Promise<unknown> }): ReactElement {
  const { t } = useTranslation('auth');
  const showToast = useToast();
  const [sentAtMs, setSentAtMs] = useState(Date.now);
  const [remainingSeconds, setRemainingSeconds] = useState(RESEND_DELAY_SECONDS);
  const resend = useMutation({
    mutationFn: onResend,
    onSuccess() {
      setSentAtMs(Date.now());
      setRemainingSeconds(RESEND_DELAY_SECONDS);
      showToast({ message: t('code.resent') });
    },
    onError: useErrorToast(),
  });

  useEffect(() => {
    // Reads the clock on each tick, because timers stop while the user is in their mail app.
    const interval = setInterval(() => {
      const elapsedSeconds = Math.round((Date.now() - sentAtMs) / SECOND_MS);
      setRemainingSeconds(Math.max(0, RESEND_DELAY_SECONDS - elapsedSeconds));
    }, SECOND_MS);
    return () => clearInterval(interval);
  }, [sentAtMs]);

  const isWaiting = remainingSeconds > 0;
  return (
    <Button
      label={isWaiting ? t('code.resendIn', { seconds: remainingSeconds }) : t('code.resend')}
      variant="text"
      size="small"
      disabled={isWaiting}
      isLoading={resend.isPending}
      onPress={() => resend.mutate()}
    />
  );
}
