import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Avatar } from '@/components/avatar';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useWorkspace } from '@/contexts/workspace';
import { TeamPicker } from '@/features/users';
import { useUserNames } from '@/hooks/use-user-names';
import type { Intervention } from '@/lib/database/tables/interventions';

import { assignWork } from '../mutations';
import type { InterventionDetails } from '../queries';
import { isRunning } from '../rules';
import { WorkedTime } from '../worked-time';

export function AssignSheet({
  intervention,
  onClose,
}: {
  intervention: Intervention;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  // The base is the team as it was when the sheet opened.
  const [base] = useState(intervention);
  return (
    <TeamPicker
      title={t('interventions.assignees')}
      initialIds={base.assigneeIds}
      onConfirm={(userIds) => assignWork(workspace, base, userIds)}
      onClose={onClose}
    />
  );
}

function MemberRow({
  userId,
  details,
}: {
  userId: string;
  details: InterventionDetails;
}): ReactNode {
  const { t } = useTranslation();
  const name = useUserNames()(userId);

  const { intervention } = details;
  const timeEntries = details.timeEntries.filter((entry) => entry.userId === userId);
  const isWorking = timeEntries.some((entry) => isRunning(entry, intervention));
  const idleNote = intervention.assigneeIds.includes(userId)
    ? ''
    : t('interventions.formerAssignee');
  return (
    <ListRow
      title={name}
      subtitle={isWorking ? t('interventions.workingNow') : idleNote}
      leading={<Avatar name={name} />}
      aside={<WorkedTime intervention={intervention} timeEntries={timeEntries} />}
    />
  );
}

/** Who is or was on the job, with each person's time. */
export function TeamSection({ details }: { details: InterventionDetails }): ReactNode {
  const { t } = useTranslation();
  const [isAssigning, setIsAssigning] = useState(false);

  const { intervention, timeEntries, rights } = details;
  const userIds = new Set([
    ...intervention.assigneeIds,
    ...timeEntries.map((entry) => entry.userId),
  ]);
  const action = { label: t('common.change'), onPress: () => setIsAssigning(true) };
  return (
    <Section title={t('interventions.team')} action={rights.canAssign ? action : undefined}>
      <ListGroup>
        {userIds.size === 0 && <HintRow text={t('interventions.noTeam')} />}
        {[...userIds].map((userId) => (
          <MemberRow key={userId} userId={userId} details={details} />
        ))}
      </ListGroup>
      {isAssigning && (
        <AssignSheet intervention={intervention} onClose={() => setIsAssigning(false)} />
      )}
    </Section>
  );
}
