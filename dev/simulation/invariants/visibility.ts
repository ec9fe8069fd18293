/** Who may see what, stated again over plain rows. It shares no code with the server's SQL filters. */
import assert from 'node:assert/strict';

import type { ModuleName } from '@/data/modules';
import type { CollectionName } from '@/lib/api/types';

import { buildCommercialRules } from './commercial-visibility';
import type { ServerRows } from './server-rows';

interface TreeNode {
  id: string;
  parentId: string | null;
}

export interface Holdings {
  isManager: boolean;
  isEnabled(module: string): boolean;
  /** `scope` is a record id or a module name. */
  isGranted(scope: string): boolean;
  holdsModule(module: ModuleName): boolean;
  canSee(name: CollectionName, id: string): boolean;
}

/** A collection without a rule does not compile. */
export type Rules = {
  [Name in CollectionName]: [
    module: ModuleName | null,
    isVisible: (row: ServerRows[Name][number]) => boolean,
  ];
};

/** Lists `id` and the ids of its ancestors. */
function listPath(nodes: TreeNode[], id: string | null): string[] {
  const node = nodes.find((candidate) => candidate.id === id);
  return node ? [node.id, ...listPath(nodes, node.parentId)] : [];
}

function buildRules(rows: ServerRows, userId: string, canSee: Holdings['canSee']): Rules {
  const user = rows.users.find(({ id }) => id === userId);
  assert(user);
  const isEnabled = (module: string): boolean =>
    rows.organisations.some(({ enabledModules }) => enabledModules.includes(module as ModuleName));
  const isManager = user.role === 'manager';
  const hasAllLocations = isManager || user.locationIds === null;
  const grants = rows.accessGrants.filter((grant) => grant.toUserId === userId && !grant.isEnded);
  const isGranted = (scope: string): boolean => grants.some((grant) => grant.scope === scope);
  const holdsModule = (module: ModuleName): boolean =>
    isManager || (isEnabled(module) && isGranted(module));
  const liveWork = rows.interventions.filter(
    ({ deleted }) => !deleted && isEnabled('interventions'),
  );
  const liveEquipment = rows.equipment.filter(({ deleted }) => !deleted);

  function coversLocation(id: string | null): boolean {
    const isRoot = (pathId: string): boolean =>
      !!user?.locationIds?.includes(pathId) || isGranted(pathId);
    return hasAllLocations || holdsModule('equipment') || listPath(rows.locations, id).some(isRoot);
  }

  /** Equipment in scope comes with its history. Assigned work and grants add whole subtrees. */
  function coversEquipment(id: string): boolean {
    const isRoot = (pathId: string): boolean =>
      isGranted(pathId) ||
      liveWork.some((work) => work.equipmentId === pathId && work.assigneeIds.includes(userId));
    const locationId = rows.equipment.find((row) => row.id === id)?.locationId ?? null;
    return coversLocation(locationId) || listPath(rows.equipment, id).some(isRoot);
  }

  const seesWholePlant =
    hasAllLocations || (['equipment', 'interventions', 'meters'] as const).some(holdsModule);

  function seesEquipment(id: string): boolean {
    return (
      seesWholePlant ||
      coversEquipment(id) ||
      liveWork.some((work) => work.equipmentId === id && isGranted(work.id))
    );
  }

  const shownLocationIds = [
    ...rows.locations
      .filter(({ id, deleted }) => !deleted && coversLocation(id))
      .map(({ id }) => id),
    ...liveEquipment.filter(({ id }) => seesEquipment(id)).map(({ locationId }) => locationId),
  ].flatMap((id) => listPath(rows.locations, id));

  function isInWorkThread(interventionId: string | null): boolean {
    const work = liveWork.find(({ id }) => id === interventionId);
    if (!work) return false;
    const isInvolved = [...work.assigneeIds, work.createdById].includes(userId);
    return isInvolved || (holdsModule('chat') && canSee('interventions', work.id));
  }

  const isPublic = (): boolean => true;
  return {
    ...buildCommercialRules(rows, { isManager, isEnabled, isGranted, holdsModule, canSee }),
    organisations: [null, isPublic],
    users: [null, isPublic],
    accessGrants: [null, (row) => isManager || [row.fromUserId, row.toUserId].includes(userId)],
    notifications: [
      null,
      (row) => row.userId === userId && (!row.module || isEnabled(row.module as string)),
    ],
    locations: [null, ({ id }) => seesWholePlant || shownLocationIds.includes(id)],
    equipment: ['equipment', ({ id }) => seesEquipment(id)],
    interventions: [
      'interventions',
      (row) =>
        holdsModule('interventions') || coversEquipment(row.equipmentId) || isGranted(row.id),
    ],
    activities: [
      'interventions',
      (row) =>
        row.collection === 'interventions' &&
        row.action !== 'create' &&
        canSee('interventions', row.recordId),
    ],
    timeEntries: ['interventions', (row) => canSee('interventions', row.interventionId)],
    photos: [null, (row) => canSee(row.parentType, row.parentId)],
    documents: [
      'documents',
      (row) =>
        hasAllLocations ||
        holdsModule('documents') ||
        row.userId === userId ||
        (isEnabled('equipment') &&
          liveEquipment.some(
            ({ id, documentIds }) => documentIds.includes(row.id) && coversEquipment(id),
          )) ||
        liveWork.some(({ id }) => row.interventionIds.includes(id) && canSee('interventions', id)),
    ],
    meters: ['meters', (row) => holdsModule('meters') || coversEquipment(row.equipmentId)],
    meterReadings: ['meters', (row) => canSee('meters', row.meterId)],
    preventivePlans: [
      'preventives',
      (row) => holdsModule('preventives') || coversEquipment(row.equipmentId),
    ],
    procedures: ['procedures', isPublic],
    items: ['inventory', isPublic],
    stores: ['inventory', isPublic],
    stocks: ['inventory', isPublic],
    refusedIssues: ['inventory', isPublic],
    stockMoves: ['inventory', isPublic],
    questionnaires: [
      'questionnaires',
      (row) => holdsModule('questionnaires') || row.status === 'published',
    ],
    questionnaireResponses: [
      'questionnaires',
      (row) =>
        (row.userId === userId || row.status !== 'draft') &&
        canSee('interventions', row.interventionId),
    ],
    absences: ['planning', (row) => holdsModule('planning') || row.userId === userId],
    chatThreads: [
      'chat',
      (row) => row.memberIds.includes(userId) || isInWorkThread(row.interventionId),
    ],
    chatMessages: ['chat', (row) => canSee('chatThreads', row.threadId)],
    chatReadMarks: ['chat', (row) => row.userId === userId],
  };
}

export function listVisibleRows(
  rows: ServerRows,
  userId: string,
): Record<CollectionName, { id: string }[]> {
  const rules = buildRules(rows, userId, (name, id) =>
    rows[name].some((row) => row.id === id && isVisible(name, row)),
  );

  function isVisible(name: CollectionName, row: object): boolean {
    const [module, matchesRule] = rules[name];
    const isEnabled =
      !module || rows.organisations.some((row) => row.enabledModules.includes(module));
    return isEnabled && matchesRule(row as never);
  }

  const entries = (Object.keys(rules) as CollectionName[]).map((name) => [
    name,
    rows[name].filter((row) => !row.deleted && isVisible(name, row)),
  ]);
  return Object.fromEntries(entries);
}
