import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/icon';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useViewer } from '@/contexts/workspace';
import { ConflictNotes } from '@/features/sync';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';
import type { TimeEntry } from '@/lib/database/tables/interventions';

import { TimeEntrySheet } from './time-entry-sheet';
import { formatSpan } from '../format-schedule';
import type { InterventionDetails } from '../queries';
import { getEntryEnd } from '../rules';
import { WorkedTime } from '../worked-time';

export function TimeSection({ details }: { details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const formatter = useFormatter();
  const getUserName = useUserNames();
  const [editedEntry, setEditedEntry] = useState<TimeEntry | 'new' | null>(null);

  const { intervention, timeEntries, rights } = details;
  if (timeEntries.length === 0 && !rights.canRecord) return null;

  function renderEntry(entry: TimeEntry): ReactNode {
    const end = getEntryEnd(entry, intervention);
    const canCorrect = rights.canAttach && (viewer.isManager || entry.userId === viewer.user.id);
    return (
      <ListRow
        key={entry.id}
        title={
          end
            ? formatSpan(entry.start, end, formatter)
            : t('interventions.time.since', { time: formatter.formatTimestamp(entry.start) })
        }
        subtitle={getUserName(entry.userId)}
        aside={<WorkedTime intervention={intervention} timeEntries={[entry]} />}
        trailing={canCorrect && <Icon name="edit" size={20} color="link" />}
        onPress={canCorrect ? () => setEditedEntry(entry) : undefined}
      />
    );
  }

  const action = {
    icon: 'add',
    label: t('interventions.time.add'),
    onPress: () => setEditedEntry('new'),
  } as const;
  return (
    <Section title={t('collections.timeEntries')} action={rights.canRecord ? action : undefined}>
      <ListGroup>
        {timeEntries.length === 0 && <HintRow text={t('interventions.time.empty')} />}
        {timeEntries.map(renderEntry)}
      </ListGroup>
      {timeEntries.map(({ id }) => (
        <ConflictNotes key={id} docId={id} />
      ))}
      {editedEntry && (
        <TimeEntrySheet
          interventionId={intervention.id}
          entry={editedEntry === 'new' ? null : editedEntry}
          onClose={() => setEditedEntry(null)}
        />
      )}
    </Section>
  );
}
