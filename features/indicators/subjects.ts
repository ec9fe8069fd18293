/** What a tap on the dashboard opens: a figure, a machine's failures or a cause's. */
import { and, desc, eq, type SQL } from 'drizzle-orm';

import { interventions } from '@/lib/database/tables/interventions';
import { joinParts } from '@/lib/format';
import type { Viewer } from '@/lib/viewer';

import type { EquipmentReliability } from './failure-queries';
import {
  describeCause,
  describeFigures,
  type Figure,
  type FigureKey,
  formatHours,
  formatPercent,
  type TextContext,
} from './figures';
import type { Indicators } from './queries';
import { getCauseSubject, getMachineSubject } from './rankings';
import {
  matchClosedWork,
  matchDueOccurrences,
  matchFailures,
  matchOpenWork,
  matchRepairs,
  matchStoppages,
  matchWorkedPreventives,
  type Scope,
} from './scope';

export type SubjectList =
  | { kind: 'work'; condition: SQL | undefined; order: SQL }
  | { kind: 'latePlans' }
  | { kind: 'machines'; measure: 'mtbfHours' | 'availability' };

export interface Subject extends Omit<Figure, 'key'> {
  list: SubjectList;
}

function getFigureList(key: FigureKey, scope: Scope): SubjectList {
  const { createdAt, completedAt, dueDate } = interventions;
  switch (key) {
    case 'open':
      return { kind: 'work', condition: matchOpenWork(scope), order: desc(createdAt) };
    case 'closed':
      return { kind: 'work', condition: matchClosedWork(scope), order: desc(completedAt) };
    case 'mttr':
      return { kind: 'work', condition: matchRepairs(scope), order: desc(completedAt) };
    case 'compliance':
      return { kind: 'work', condition: matchDueOccurrences(scope), order: desc(dueDate) };
    case 'plannedShare':
      return { kind: 'work', condition: matchWorkedPreventives(scope), order: desc(createdAt) };
    case 'latePlans':
      return { kind: 'latePlans' };
    case 'mtbf':
      return { kind: 'machines', measure: 'mtbfHours' };
    case 'availability':
      return { kind: 'machines', measure: 'availability' };
  }
}

/** "2 failures · 6 h stopped" */
export function describeDowntime(machine: EquipmentReliability, context: TextContext): string {
  return joinParts(
    context.t('indicators.failureCount', { count: machine.failureCount }),
    context.t('indicators.stoppedFor', { duration: formatHours(machine.downtimeHours, context) }),
  );
}

function describeMachine(
  machine: EquipmentReliability,
  scope: Scope,
  context: TextContext,
): Subject {
  const { t } = context;
  const mtbf = formatHours(machine.mtbfHours, context);
  const availability = formatPercent(machine.availability, context);
  return {
    tone: 'orange',
    label: machine.name,
    value: t('indicators.failureCount', { count: machine.failureCount }),
    note: joinParts(
      t('indicators.stoppedFor', { duration: formatHours(machine.downtimeHours, context) }),
      mtbf && t('indicators.mtbfOf', { mtbf }),
      t('indicators.availabilityOf', { availability }),
    ),
    formula: t('indicators.formulas.failures'),
    list: {
      kind: 'work',
      condition: and(matchStoppages(scope), eq(interventions.equipmentId, machine.id)),
      order: desc(interventions.downtimeEnd),
    },
  };
}

/** Returns null when `subjectId` names nothing within the scope of `data`. */
export function findSubject(
  subjectId: string,
  data: Indicators,
  viewer: Viewer,
  context: TextContext,
): Subject | null {
  const { t } = context;
  const { scope } = data;
  const figure = describeFigures(data, viewer, context).find(({ key }) => key === subjectId);
  if (figure) return { ...figure, list: getFigureList(figure.key, scope) };

  const machine = data.machines.find(({ id }) => getMachineSubject(id) === subjectId);
  if (machine) return describeMachine(machine, scope, context);

  const row = data.causes.find(({ cause }) => getCauseSubject(cause) === subjectId);
  if (!row) return null;
  const share = formatPercent(row.failureCount / data.failureCount, context, 0);
  return {
    tone: 'orange',
    label: describeCause(row.cause, t),
    value: t('indicators.failureCount', { count: row.failureCount }),
    note: t('indicators.shareOfFailures', { share }),
    formula: t('indicators.formulas.failures'),
    list: {
      kind: 'work',
      condition: and(matchFailures(scope), eq(interventions.failureCause, row.cause)),
      order: desc(interventions.downtimeEnd),
    },
  };
}
