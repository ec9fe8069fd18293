import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconTile } from '@/components/icon-tile';
import { PickerSheet } from '@/components/picker-sheet';
import { useViewer } from '@/contexts/workspace';
import { STATUS_STYLES } from '@/data/statuses';
import { joinParts } from '@/lib/format';

import type { Job } from '../bookings';
import { useTrayNote } from '../job-tile';
import { listTrayJobs } from '../queries';

interface TraySheetProps {
  title: string;
  onPick: (job: Job) => void;
  onClose: () => void;
  footer?: ReactNode;
}

/** The tray as a searchable sheet. */
export function TraySheet(props: TraySheetProps): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const getTrayNote = useTrayNote();
  return (
    <PickerSheet
      {...props}
      searchLabel={t('interventions.search')}
      icon="event-available"
      emptyTitle={t('planning.trayEmpty')}
      queryKey={['traySheet', viewer]}
      search={(orm, searchText, page) => listTrayJobs(orm, viewer, searchText, page)}
      describeItem={(job) => ({
        leading: <IconTile {...STATUS_STYLES[job.status]} />,
        title: job.title,
        subtitle: joinParts(t(`priorities.${job.priority}`), getTrayNote(job)),
      })}
    />
  );
}
