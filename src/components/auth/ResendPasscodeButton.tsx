import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { TextButton } from '@/components/ui/TextButton';
import { useCountdown } from '@/hooks/time/useCountdown';
import { useRequestPasscode } from '@/hooks/account/usePasscode';
import { useServices } from '@/services/ServicesContext';
import { showToast } from '@/store/toastStore';
import { formatDuration } from '@/utils/format';

/** A new passcode voids the last one, so the last one first gets time to arrive. */
const RESEND_DELAY_MS = 30_000;

interface ResendPasscodeButtonProps {
  email: string;
  onSent: () => void;
  onError: (error: unknown) => void;
}

export function ResendPasscodeButton({
  email,
  onSent,
  onError,
}: ResendPasscodeButtonProps): ReactElement {
  const { t } = useTranslation('auth', { keyPrefix: 'verify' });
  const { clock } = useServices();
  const [sentAtMs, setSentAtMs] = useState(() => clock.now().getTime());
  const remainingSeconds = useCountdown(sentAtMs + RESEND_DELAY_MS);
  const passcodeRequest = useRequestPasscode();

  function handleSuccess(): void {
    setSentAtMs(clock.now().getTime());
    showToast({ message: t('resent') });
    onSent();
  }

  return (
    <TextButton
      label={
        remainingSeconds > 0
          ? t('resendIn', { time: formatDuration(remainingSeconds) })
          : t('resend')
      }
      disabled={remainingSeconds > 0 || passcodeRequest.isPending}
      onPress={() => passcodeRequest.mutate(email, { onSuccess: handleSuccess, onError })}
    />
  );
}
