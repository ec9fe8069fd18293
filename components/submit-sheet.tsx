import type { ReactNode } from 'react';

import { useAction } from '@/hooks/use-action';

import { Button } from './button';
import { ErrorText } from './notice';
import { Sheet } from './sheet';

export interface SubmitSheetProps {
  title: string;
  submitLabel: string;
  /** Closes the sheet itself. If it throws, the sheet shows why. */
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, with its pinned button. */
export function SubmitSheet({
  title,
  submitLabel,
  onSubmit,
  onClose,
  children,
}: SubmitSheetProps): ReactNode {
  const submit = useAction(onSubmit);

  const footer = (
    <>
      <ErrorText message={submit.errorMessage} />
      <Button
        variant="primary"
        icon="check"
        label={submitLabel}
        isBusy={submit.isPending}
        onPress={() => void submit.run()}
      />
    </>
  );
  return (
    <Sheet title={title} onClose={onClose} footer={footer}>
      {children}
    </Sheet>
  );
}
