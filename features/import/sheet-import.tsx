import { usePreventRemove } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useFormatContext } from '@/hooks/use-format-context';
import { applyImport } from '@/lib/csv/apply';
import type { Encoding } from '@/lib/csv/encoding';
import { guessMapping } from '@/lib/csv/mapping';
import type { ImportRequest, ImportSummary } from '@/lib/csv/preview';
import type { CsvSheet } from '@/lib/csv/sheet';
import type { ImportFormat } from '@/lib/csv/types';

import { ImportProgress } from './import-progress';
import { ImportReceipt } from './import-receipt';
import type { PickFileProps } from './pick-file-button';
import { PreviewScreen } from './preview-screen';

interface SheetImportProps extends PickFileProps {
  format: ImportFormat;
  fileName: string;
  sheet: CsvSheet;
  onChangeEncoding: (encoding: Encoding) => void;
}

/** The steps of an import: preview, progress and receipt. A failure returns to the preview. */
export function SheetImport({ format, sheet, ...props }: SheetImportProps): ReactNode {
  const workspace = useWorkspace();
  const getContext = useFormatContext();
  const [request, setRequest] = useState<ImportRequest>(() => ({
    format,
    sheet,
    mapping: guessMapping(sheet, format),
    answers: {},
  }));
  const [fraction, setFraction] = useState(0);
  const [summary, setSummary] = useState<ImportSummary>();
  const confirm = useAction(async () => {
    setFraction(0);
    setSummary(await applyImport(workspace, request, getContext(), setFraction));
  });
  // The import holds the database, so no other screen could load.
  usePreventRemove(confirm.isPending, () => undefined);

  const { fileName } = props;
  if (summary) return <ImportReceipt format={format} fileName={fileName} summary={summary} />;
  if (confirm.isPending) {
    return <ImportProgress format={format} fileName={fileName} fraction={fraction} />;
  }
  return <PreviewScreen {...props} request={request} onChange={setRequest} confirm={confirm} />;
}
