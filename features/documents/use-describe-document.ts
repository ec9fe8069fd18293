import { useTranslation } from 'react-i18next';

import type { IconName } from '@/data/icons';
import { useFormatter } from '@/hooks/use-formatter';
import { joinParts } from '@/lib/format';

import type { FileWithState } from './queries';

const FILE_STATE_KEYS = {
  pending: 'documents.fileStates.pending',
  failed: 'documents.fileStates.failed',
  uploaded: 'documents.fileStates.onDevice',
  downloaded: 'documents.fileStates.onDevice',
  missing: 'documents.fileStates.missing',
} as const;

interface DocumentDescription {
  icon: IconName;
  title: string;
  subtitle: string;
}

/** Returns a function that gives the props of a document's row. */
export function useDescribeDocument(): (document: FileWithState) => DocumentDescription {
  const { t } = useTranslation();
  const { formatFileSize } = useFormatter();

  return ({ name, mime, size, fileState }) => ({
    icon: mime === 'application/pdf' ? 'picture-as-pdf' : 'image',
    title: name,
    subtitle: joinParts(formatFileSize(size), t(FILE_STATE_KEYS[fileState ?? 'missing'])),
  });
}
