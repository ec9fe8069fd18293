import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Screen } from '@/components/screen';
import { EmptyState, QueryView } from '@/components/states';
import { useServices } from '@/contexts/services';
import type { Encoding } from '@/lib/csv/encoding';
import { readFileBytes } from '@/lib/csv/refusals';
import { readSheet } from '@/lib/csv/sheet';
import type { ImportFormat } from '@/lib/csv/types';
import { describeError } from '@/lib/describe-error';
import type { PickedFile } from '@/lib/device/document';
import { RuleError } from '@/lib/errors';

import { PickFileButton, type PickFileProps } from './pick-file-button';
import { SheetImport } from './sheet-import';

interface FileImportProps extends PickFileProps {
  format: ImportFormat;
  file: PickedFile;
}

/** Reads a picked file, and either refuses it or hands its table on. */
export function FileImport({ format, file, onPickFile }: FileImportProps): ReactNode {
  const { t } = useTranslation();
  const { openPickedFile } = useServices();
  const [chosenEncoding, setChosenEncoding] = useState<Encoding>();
  const query = useQuery({
    queryKey: ['csvSheet', format.name, file.uri, chosenEncoding],
    queryFn: async () =>
      readSheet(
        await readFileBytes(await openPickedFile(file.uri)),
        format.columns,
        chosenEncoding,
      ),
    gcTime: 0,
  });

  if (query.data) {
    return (
      <SheetImport
        key={query.data.encoding}
        format={format}
        fileName={file.name}
        sheet={query.data}
        onChangeEncoding={setChosenEncoding}
        onPickFile={onPickFile}
      />
    );
  }
  return (
    <Screen overline={file.name} title={t(format.labelKey)}>
      {query.error instanceof RuleError ? (
        <EmptyState
          variant="alert"
          icon="block"
          title={t('importExport.refusals.title')}
          hint={describeError(query.error, t)}
        >
          <PickFileButton
            variant="primary"
            label={t('importExport.chooseAnotherFile')}
            onPickFile={onPickFile}
          />
          {query.error.messageKey === 'importExport.refusals.unknownEncoding' && (
            <Button
              label={t('importExport.readAsWindows1252')}
              onPress={() => setChosenEncoding('windows-1252')}
            />
          )}
          {chosenEncoding && (
            <Button
              label={t('importExport.resetEncoding')}
              onPress={() => setChosenEncoding(undefined)}
            />
          )}
        </EmptyState>
      ) : (
        <QueryView query={query}>{() => null}</QueryView>
      )}
    </Screen>
  );
}
