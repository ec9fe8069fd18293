import { useNavigation } from '@react-navigation/native';
import { addHours } from 'date-fns';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { ErrorText, Notice } from '@/components/notice';
import { useAction } from '@/hooks/use-action';
import { joinParts } from '@/lib/format';

import { useBoard } from '../board-context';
import { HOUR_MS, type Job } from '../bookings';
import { describeDay } from '../describe';
import { findFreeStart, planMove } from '../moves';
import { useRescheduler } from '../use-rescheduler';
import type { Cell } from '../week';
import { TraySheet } from './tray-sheet';

/** Gives a person work on a day: a job from the tray, or a new one. */
export function AssignSheet({ cell, onClose }: { cell: Cell; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatter, getUserName, now } = useBoard();
  const { reschedule } = useRescheduler();
  const assign = useAction((job: Job) =>
    reschedule(job, planMove({ job, cell: null }, { kind: 'cell', cell }, now)).then(onClose),
  );

  function openNewWork(): void {
    const start = findFreeStart(cell, HOUR_MS, now);
    onClose();
    navigation.navigate('InterventionForm', {
      assigneeIds: [cell.userId],
      plannedStart: start.toISOString(),
      plannedEnd: addHours(start, 1).toISOString(),
    });
  }

  const name = getUserName(cell.userId);
  return (
    <TraySheet
      title={joinParts(name, describeDay(cell.day, formatter))}
      onPick={(job) => void assign.run(job)}
      onClose={onClose}
      footer={
        <>
          {cell.absence && <Notice icon="event-busy" message={t('planning.isAway', { name })} />}
          <ErrorText message={assign.errorMessage} />
          <Button icon="add" label={t('interventions.new')} onPress={openNewWork} />
        </>
      }
    />
  );
}
