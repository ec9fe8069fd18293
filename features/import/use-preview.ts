import { useId } from 'react';

import { useFormatContext } from '@/hooks/use-format-context';
import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import { type ImportPreview, type ImportRequest, previewImport } from '@/lib/csv/preview';

/** `request.sheet` must not change while the caller is mounted. */
export function usePreview(request: ImportRequest): LocalQuery<ImportPreview> {
  const sheetId = useId();
  const getContext = useFormatContext();
  const targets = request.mapping.map((target) =>
    typeof target === 'string' ? target : { key: target.key },
  );
  return useLocalQuery(
    ['importPreview', sheetId, targets, request.answers],
    (orm) => previewImport(orm, request, getContext()),
    { keepsPreviousData: true },
  );
}
