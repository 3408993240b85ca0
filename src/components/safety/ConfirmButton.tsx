import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { ConfirmSheet } from '@/components/ui/ConfirmSheet';

interface ConfirmButtonProps {
  label: string;
  variant?: 'primary' | 'secondary';
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
}

/** Anything that eases a restriction takes two taps, so that a slip of the thumb cannot. */
export function ConfirmButton({
  label,
  variant,
  onConfirm,
  ...sheetProps
}: ConfirmButtonProps): ReactElement {
  const { t } = useTranslation('safety');
  const [isConfirming, setIsConfirming] = useState(false);

  function handleConfirm(): void {
    setIsConfirming(false);
    onConfirm();
  }

  return (
    <>
      <Button label={label} variant={variant} onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        {...sheetProps}
        visible={isConfirming}
        cancelLabel={t('notYet')}
        onConfirm={handleConfirm}
        onCancel={() => setIsConfirming(false)}
      />
    </>
  );
}
