import { STARTED_STATUSES, UNSTARTED_STATUSES } from '@/data/statuses';
import type { Intervention, TimeEntry } from '@/lib/database/tables/interventions';
import { hasGrant, type Viewer } from '@/lib/viewer';

import { isOpen, isRunning } from './rules';

/** What the pinned buttons of an intervention offer this user. */
export type NextStep = 'assign' | 'take' | 'join' | 'start' | 'resume' | 'finish' | 'validate';

export interface InterventionRights {
  nextStep: NextStep | null;
  isAssignee: boolean;
  /** Tick steps and write the report. */
  canWork: boolean;
  /** Add photos and other attachments. */
  canAttach: boolean;
  /** Record time, the failure and the signature, which stays possible until validation. */
  canRecord: boolean;
  canFollowUp: boolean;
  canEdit: boolean;
  canAssign: boolean;
  canJoin: boolean;
  canHandOver: boolean;
  canCancel: boolean;
  canReopen: boolean;
  canDelete: boolean;
}

export function canPlanWork(viewer: Viewer): boolean {
  return viewer.isManager || hasGrant(viewer, 'planning', 'use');
}

interface Situation {
  viewer: Viewer;
  intervention: Intervention;
  timeEntries: readonly TimeEntry[];
  /** False when the user holds only a view grant. */
  canUse: boolean;
  /** Whether the user may create work on the same equipment. */
  canCreateWork: boolean;
}

function findNextStep({ viewer, intervention, timeEntries, canUse }: Situation): NextStep | null {
  const { status, assigneeIds } = intervention;
  const userId = viewer.user.id;
  if (!isOpen(status)) return status === 'done' && viewer.isManager ? 'validate' : null;
  if (assigneeIds.includes(userId)) {
    const ownEntries = timeEntries.filter((entry) => entry.userId === userId);
    if (ownEntries.some((entry) => isRunning(entry, intervention))) return 'finish';
    return STARTED_STATUSES.includes(status) && ownEntries.length > 0 ? 'resume' : 'start';
  }
  if (viewer.isManager) return 'assign';
  if (!canUse) return null;
  return assigneeIds.length === 0 ? 'take' : 'join';
}

export function getInterventionRights(situation: Situation): InterventionRights {
  const { viewer, intervention, timeEntries, canUse, canCreateWork } = situation;
  const { status } = intervention;
  const { isManager } = viewer;
  const isAssignee = intervention.assigneeIds.includes(viewer.user.id);
  const isAuthor = intervention.createdById === viewer.user.id;
  const isInvolved = isManager || isAssignee || isAuthor;
  const isUntouched = UNSTARTED_STATUSES.includes(status) && timeEntries.length === 0;
  return {
    nextStep: findNextStep(situation),
    isAssignee,
    canWork: isOpen(status) && (isManager || isAssignee),
    canAttach: isInvolved && (isOpen(status) || status === 'done'),
    canRecord: (isManager || isAssignee) && (isOpen(status) || status === 'done'),
    canFollowUp: canCreateWork,
    canEdit: isOpen(status) && isInvolved && canUse,
    canAssign: isOpen(status) && canPlanWork(viewer),
    canJoin: isOpen(status) && !isAssignee && canUse,
    canHandOver: isOpen(status) && isAssignee,
    canCancel: isOpen(status) && isManager,
    canReopen: !isOpen(status) && isManager,
    canDelete: isUntouched && (isManager || isAuthor),
  };
}
