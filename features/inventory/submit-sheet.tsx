import type { ReactNode } from 'react';

import { Button } from '@/components/button';
import { ListCard, type ListRowProps } from '@/components/list-row';
import { ErrorText } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { MODULE_ICONS } from '@/data/modules';
import { useAction } from '@/hooks/use-action';

interface SubmitSheetProps {
  title: string;
  /** The item that the form is about. */
  subject?: Pick<ListRowProps, 'title' | 'subtitle'>;
  submitLabel: string;
  /** Closes the sheet itself. If it throws, the sheet shows why. */
  onSubmit: () => Promise<void>;
  onClose: () => void;
  children: ReactNode;
}

/** A short form in a sheet, with its pinned button. */
export function SubmitSheet({
  title,
  subject,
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
      {subject && <ListCard icon={MODULE_ICONS.inventory} isSelected {...subject} />}
      {children}
    </Sheet>
  );
}
