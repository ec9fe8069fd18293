import type { ReactNode } from 'react';

import { Button, type ButtonProps } from '@/components/button';
import { ErrorText } from '@/components/notice';
import { useServices } from '@/contexts/services';
import { useAction } from '@/hooks/use-action';
import type { PickedFile } from '@/lib/device/document';

/** File providers give a CSV file many types, so the content decides whether it is one. */
const ANY_MIME_TYPE = ['*/*'];

export interface PickFileProps {
  onPickFile: (file: PickedFile) => void;
}

export function PickFileButton({
  onPickFile,
  ...buttonProps
}: PickFileProps & Pick<ButtonProps, 'label' | 'variant'>): ReactNode {
  const { documentPicker } = useServices();
  const pick = useAction(async () => {
    const file = await documentPicker.pickFile(ANY_MIME_TYPE);
    if (file) onPickFile(file);
  });
  return (
    <>
      <ErrorText message={pick.errorMessage} />
      <Button {...buttonProps} icon="upload-file" onPress={pick.run} />
    </>
  );
}
