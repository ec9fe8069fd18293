import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { LinkButton } from '@/components/button';
import { DateField } from '@/components/date-field';
import { SelectField } from '@/components/select-field';
import { SubmitSheet } from '@/components/submit-sheet';
import { TeamPicker } from '@/features/users';

import { useBoard } from '../board-context';
import { type Day, getDayBounds, getDurationMs, type Job } from '../bookings';
import { getSchedule } from '../moves';
import { useRescheduler } from '../use-rescheduler';

interface MoveSheetProps {
  job: Job;
  /** Where the date picker starts for a job that has no date. */
  initialDay: Day;
  onClose: () => void;
}

/** Does all that a drag does, and also sets the times or another week. */
export function MoveSheet({ job, initialDay, onClose }: MoveSheetProps): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { getUserName } = useBoard();
  const { reschedule } = useRescheduler();
  const [schedule, setSchedule] = useState(getSchedule(job));
  const [isPickingTeam, setIsPickingTeam] = useState(false);

  function changeStart(plannedStart: string): void {
    const plannedEnd = new Date(Date.parse(plannedStart) + getDurationMs(schedule)).toISOString();
    setSchedule({ ...schedule, plannedStart, plannedEnd });
  }

  function openIntervention(): void {
    onClose();
    navigation.navigate('InterventionDetail', { id: job.id });
  }

  const initialValue = new Date(getDayBounds(initialDay).openingMs);
  return (
    <SubmitSheet
      title={job.title}
      onClose={onClose}
      submitLabel={t('common.save')}
      onSubmit={() => reschedule(job, schedule).then(onClose)}
    >
      <SelectField
        label={t('interventions.assignees')}
        icon="person"
        text={schedule.assigneeIds.map((id) => getUserName(id)).join(', ')}
        onPress={() => setIsPickingTeam(true)}
        onClear={() => setSchedule({ ...schedule, assigneeIds: [] })}
      />
      <DateField
        label={t('interventions.plannedStart')}
        hasTime
        value={schedule.plannedStart}
        initialValue={initialValue}
        onChange={changeStart}
      />
      <DateField
        label={t('interventions.plannedEnd')}
        hasTime
        value={schedule.plannedEnd}
        initialValue={initialValue}
        onChange={(plannedEnd) => setSchedule({ ...schedule, plannedEnd })}
      />
      <LinkButton icon="open-in-new" label={t('planning.openJob')} onPress={openIntervention} />
      {isPickingTeam && (
        <TeamPicker
          title={t('interventions.assignees')}
          initialIds={schedule.assigneeIds}
          onConfirm={async (assigneeIds) => setSchedule({ ...schedule, assigneeIds })}
          onClose={() => setIsPickingTeam(false)}
        />
      )}
    </SubmitSheet>
  );
}
