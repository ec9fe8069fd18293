import { zodResolver } from '@hookform/resolvers/zod';
import { startOfMinute, subHours } from 'date-fns';
import { type ReactNode, useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { DateField } from '@/components/date-field';
import { FormField } from '@/components/form';
import { Row } from '@/components/layout';
import { ErrorText, Notice } from '@/components/notice';
import { Sheet } from '@/components/sheet';
import { useServices } from '@/contexts/services';
import { useWorkspace } from '@/contexts/workspace';
import { useAction } from '@/hooks/use-action';
import { useFormatter } from '@/hooks/use-formatter';
import { useUserNames } from '@/hooks/use-user-names';
import type { TimeEntry } from '@/lib/database/tables/interventions';

import { addTimeEntry, correctTimeEntry, deleteTimeEntry } from './mutations';
import { buildSpanSchema, getSpanMs, type Span } from './rules';

function buildDefaultValues(entry: TimeEntry | null, now: Date): Span {
  if (entry) return { start: entry.start, end: entry.end };
  const end = startOfMinute(now);
  return { start: subHours(end, 1).toISOString(), end: end.toISOString() };
}

interface TimeEntrySheetProps {
  interventionId: string;
  /** Null adds an entry. */
  entry: TimeEntry | null;
  onClose: () => void;
}

export function TimeEntrySheet({ interventionId, entry, onClose }: TimeEntrySheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const { clock } = useServices();
  const { formatDuration } = useFormatter();
  const getUserName = useUserNames();
  const [isDeleting, setIsDeleting] = useState(false);
  const { control, handleSubmit } = useForm<Span>({
    resolver: zodResolver(buildSpanSchema(clock.now)),
    defaultValues: buildDefaultValues(entry, clock.now()),
  });
  const [start, end] = useWatch({ control, name: ['start', 'end'] });
  const save = useAction(() =>
    handleSubmit(async (span) => {
      if (entry) await correctTimeEntry(workspace, entry, span);
      else await addTimeEntry(workspace, interventionId, span);
      onClose();
    })(),
  );

  if (entry?.end && isDeleting) {
    const duration = formatDuration(getSpanMs({ start: entry.start, end: entry.end }));
    return (
      <ConfirmSheet
        title={t('interventions.time.deleteTitle')}
        message={t('interventions.time.deleteMessage', {
          duration,
          name: getUserName(entry.userId),
        })}
        confirmLabel={t('common.delete')}
        onConfirm={() => deleteTimeEntry(workspace, entry)}
        onClose={onClose}
      />
    );
  }
  const footer = (
    <>
      <ErrorText message={save.errorMessage} />
      <Row gap="md" wraps>
        {!!entry?.end && (
          <Button
            grow={1}
            icon="delete"
            label={t('common.delete')}
            onPress={() => setIsDeleting(true)}
          />
        )}
        <Button
          grow={3}
          variant="primary"
          icon="check"
          label={t('common.save')}
          isBusy={save.isPending}
          onPress={() => void save.run()}
        />
      </Row>
    </>
  );
  return (
    <Sheet
      title={t(entry ? 'interventions.time.correct' : 'interventions.time.add')}
      onClose={onClose}
      footer={footer}
    >
      <FormField
        control={control}
        name="start"
        render={(field) => <DateField label={t('interventions.timeStart')} hasTime {...field} />}
      />
      {end === null ? (
        <Notice icon="timer" message={t('interventions.time.running')} />
      ) : (
        <FormField
          control={control}
          name="end"
          render={(field) => (
            <DateField
              label={t('interventions.timeEnd')}
              hint={t('interventions.time.worked', {
                duration: formatDuration(getSpanMs({ start, end })),
              })}
              hasTime
              {...field}
            />
          )}
        />
      )}
    </Sheet>
  );
}
