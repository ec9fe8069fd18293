import type { SharingService } from '@/lib/device/types';

import type { CsvLocale, ExportTable } from './types';
import { writeCsv } from './write';

/** Offers `table` to the share sheet as `<baseName>.csv`. */
export function shareCsv(
  sharing: SharingService,
  baseName: string,
  table: ExportTable,
  locale: CsvLocale,
): Promise<void> {
  const text = writeCsv(table, locale);
  return sharing.shareText({ text, fileName: `${baseName}.csv`, mime: 'text/csv' });
}
