import { useTranslation } from 'react-i18next';

import type { IconName } from '@/data/icons';
import { useFormatter } from '@/hooks/use-formatter';
import { joinParts } from '@/lib/format';

import type { DocumentWithState } from './queries';
import { BYTES_PER_MEGABYTE } from './rules';

const BYTES_PER_KILOBYTE = 1000;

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
export function useDescribeDocument(): (document: DocumentWithState) => DocumentDescription {
  const { t } = useTranslation();
  const { formatNumber } = useFormatter();

  function formatSize(size: number): string {
    return size < BYTES_PER_MEGABYTE
      ? t('documents.kilobytes', { size: formatNumber(Math.ceil(size / BYTES_PER_KILOBYTE)) })
      : t('documents.megabytes', { size: formatNumber(size / BYTES_PER_MEGABYTE, 1) });
  }

  return ({ name, mime, size, fileState }) => ({
    icon: mime === 'application/pdf' ? 'picture-as-pdf' : 'image',
    title: name,
    subtitle: joinParts(formatSize(size), t(FILE_STATE_KEYS[fileState ?? 'missing'])),
  });
}
