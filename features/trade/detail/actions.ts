import { canCreateCommercial, canUseCommercial } from '@/features/commercial';
import type { TradeStatus } from '@/lib/database/tables/trade';
import { isModuleEnabled, type Viewer } from '@/lib/viewer';

import { type Conversion, listConversions } from '../conversions/rules';
import type { TradeDetails } from '../queries';
import { listNextStatuses } from '../rules';

export type StatusAction = Exclude<TradeStatus, 'draft'>;
export type TradeAction = StatusAction | Conversion | 'edit' | 'receive' | 'link' | 'duplicate';

export interface TradeActions {
  /** At most two, the primary one first. */
  pinned: TradeAction[];
  menu: TradeAction[];
}

const MENU_ONLY_ACTIONS: TradeAction[] = ['link', 'duplicate', 'cancelled'];

function canConvert(viewer: Viewer, details: TradeDetails, target: Conversion): boolean {
  if (target !== 'interventions') {
    return canCreateCommercial(viewer, target, details.partyType, details.partyId);
  }
  // Only a manager sees every job, and so can tell a deleted one from one that is out of view.
  return isModuleEnabled(viewer, 'interventions') && (viewer.isManager || !details.interventionId);
}

/** Lists the actions that apply, the most likely first. */
function listActions(viewer: Viewer, details: TradeDetails): TradeAction[] {
  const { collection, status, partyType, partyId, isAwaited, lines } = details;
  const canCreate = canCreateCommercial(viewer, collection, partyType, partyId);
  if (!canUseCommercial(viewer, collection, details)) return [];

  const hasDelivery = lines.some(({ receivedQty }) => receivedQty > 0);
  const statusActions = listNextStatuses(collection, status).filter(
    (next): next is StatusAction => next !== 'draft' && next !== 'cancelled' && !hasDelivery,
  );
  const actions: (TradeAction | false)[] = [
    collection === 'orders' && partyType === 'supplier' && isAwaited && 'receive',
    ...statusActions,
    status === 'draft' && 'edit',
    ...listConversions(details).filter((target) => canConvert(viewer, details, target)),
    status !== 'draft' && isModuleEnabled(viewer, 'interventions') && 'link',
    canCreate && 'duplicate',
    listNextStatuses(collection, status).includes('cancelled') && 'cancelled',
  ];
  return actions.filter((action) => action !== false);
}

export function getTradeActions(viewer: Viewer, details: TradeDetails): TradeActions {
  const actions = listActions(viewer, details);
  const pinnedCount = actions[0] === 'receive' ? 1 : 2;
  const pinned = actions
    .filter((action) => !MENU_ONLY_ACTIONS.includes(action))
    .slice(0, pinnedCount);
  return { pinned, menu: actions.filter((action) => !pinned.includes(action)) };
}
