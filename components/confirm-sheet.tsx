import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useAction } from '@/hooks/use-action';

import { Button } from './button';
import { ErrorText } from './notice';
import { Sheet } from './sheet';
import { Text } from './text';

interface ConfirmSheetProps {
  title: string;
  /** Says what will happen, and what will be lost. */
  message: string;
  confirmLabel: string;
  variant?: 'primary' | 'danger';
  /** If it throws, the sheet stays open and shows why. */
  onConfirm: () => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  title,
  message,
  confirmLabel,
  variant = 'danger',
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps): ReactNode {
  const { t } = useTranslation();
  const confirm = useAction(onConfirm);

  async function handleConfirm(): Promise<void> {
    if (await confirm.run()) onClose();
  }

  const footer = (
    <>
      <ErrorText message={confirm.errorMessage} />
      <Button
        variant={variant}
        label={confirmLabel}
        isBusy={confirm.isPending}
        onPress={handleConfirm}
      />
      <Button label={t('common.notNow')} onPress={onClose} />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      <Text>{message}</Text>
      {children}
    </Sheet>
  );
}
