import type { ReactNode } from 'react';

import { type ExportProps, useExport } from '@/hooks/use-export';

import { IconButton } from './icon-button';

/** Exports a list from its header. It renders nothing for a user who may not export. */
export function ExportButton(props: ExportProps): ReactNode {
  const exportItem = useExport(props);

  return exportItem && <IconButton {...exportItem} />;
}
