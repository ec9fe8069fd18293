import { useTranslation } from 'react-i18next';

import { useServices } from '@/contexts/services';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import type { IconName } from '@/data/icons';
import { getDateInZone } from '@/lib/calendar-dates';
import { shareCsv } from '@/lib/csv/share';
import type { ExportTable, FormatContext } from '@/lib/csv/types';
import type { Orm } from '@/lib/database/database';
import { describeError } from '@/lib/describe-error';
import { isInAudience } from '@/lib/viewer';
import { showToast } from '@/stores/toast';

import { useAction } from './use-action';
import { useFormatContext } from './use-format-context';

export interface ExportProps {
  /** The file is named after it and today's date. */
  title: string;
  /** Reads every row that the list's filters match. */
  load: (orm: Orm, context: FormatContext) => Promise<ExportTable>;
}

interface ExportItem {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** Returns the menu item that exports a list, or false for a user who may not export. */
export function useExport({ title, load }: ExportProps): ExportItem | false {
  const { t } = useTranslation();
  const viewer = useViewer();
  const { database } = useWorkspace();
  const { sharing } = useServices();
  const getContext = useFormatContext();

  async function shareTable(): Promise<void> {
    const context = getContext();
    const table = await database.read((orm) => load(orm, context));
    if (table.rows.length === 0) return showToast(t('formats.export.empty'));
    const baseName = `${title} ${getDateInZone(context.now, context.timeZone)}`;
    await shareCsv(sharing, baseName, table, context);
  }

  const { run, isPending } = useAction(() =>
    shareTable().catch((error: unknown) => showToast(describeError(error, t))),
  );
  return (
    isInAudience(viewer, { module: 'importExport', role: 'administrator' }) && {
      icon: isPending ? 'hourglass-top' : 'file-download',
      label: t('formats.export.action'),
      onPress: () => void run(),
    }
  );
}
