import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorText } from '@/components/notice';
import { Text } from '@/components/text';
import type { Action } from '@/hooks/use-action';
import type { Answers } from '@/lib/csv/conventions';
import type { ImportPreview } from '@/lib/csv/preview';

import { PickFileButton, type PickFileProps } from './pick-file-button';

interface PreviewFooterProps extends PickFileProps {
  preview: ImportPreview;
  answers: Answers;
  /** Whether `preview` predates the last change of mapping or answers. */
  isStale: boolean;
  confirm: Action<[]>;
}

function FooterHint({ text }: { text: string }): ReactNode {
  return (
    <Text variant="secondary" align="center">
      {text}
    </Text>
  );
}

/** The button that imports, or why there is none. */
export function PreviewFooter({
  preview,
  answers,
  isStale,
  confirm,
  onPickFile,
}: PreviewFooterProps): ReactNode {
  const { t } = useTranslation();

  if (preview.questions.some(({ topic }) => !answers[topic])) {
    return <FooterHint text={t('importExport.preview.answerFirst')} />;
  }
  const count = preview.creates.length + preview.updates.length;
  if (count === 0 && !isStale) {
    return (
      <>
        {preview.missingColumns.length === 0 && (
          <FooterHint text={t('importExport.preview.nothingToImport')} />
        )}
        <PickFileButton label={t('importExport.chooseAnotherFile')} onPickFile={onPickFile} />
      </>
    );
  }
  const reason = confirm.errorMessage;
  const invalidCount = preview.invalidRows.length;
  return (
    <>
      <ErrorText message={reason && t('importExport.preview.failed', { reason })} />
      {invalidCount > 0 && (
        <FooterHint text={t('importExport.preview.leftOut', { count: invalidCount })} />
      )}
      <Button
        variant="primary"
        icon="check"
        label={t('importExport.preview.confirm', { count })}
        isBusy={isStale}
        onPress={confirm.run}
      />
    </>
  );
}
