import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import type { MenuItem } from '@/components/menu';
import { useWorkspace } from '@/contexts/workspace';
import type { IconName } from '@/data/icons';
import { MODULE_ICONS } from '@/data/modules';
import { usePushScreen } from '@/hooks/use-push-screen';

import type { TradeAction } from './actions';
import { LinkWorkSheet } from './link-work-sheet';
import { convertDocument } from '../conversions/mutations';
import { QuoteWorkSheet } from '../conversions/quote-work-sheet';
import { TRADE_STATUS_STYLES } from '../describe-status';
import { TRADE_KINDS } from '../kinds';
import { changeTradeStatus } from '../mutations';
import type { TradeDetails } from '../queries';
import { getRecipientType } from '../rules';

const ACTION_ICONS: Record<TradeAction, IconName> = {
  sent: TRADE_STATUS_STYLES.sent.icon,
  accepted: TRADE_STATUS_STYLES.accepted.icon,
  rejected: TRADE_STATUS_STYLES.rejected.icon,
  paid: TRADE_STATUS_STYLES.paid.icon,
  cancelled: TRADE_STATUS_STYLES.cancelled.icon,
  invoices: TRADE_KINDS.invoices.icon,
  orders: TRADE_KINDS.orders.icon,
  interventions: MODULE_ICONS.interventions,
  edit: 'edit',
  receive: 'move-to-inbox',
  link: 'link',
  duplicate: 'content-copy',
};

type SheetAction = Exclude<TradeAction, 'edit' | 'duplicate' | 'receive'>;

interface ActionControls {
  /** Returns the props of the action's button or menu item. */
  describeAction: (action: TradeAction) => MenuItem;
  /** The sheet of the action under way. No status change can be undone, so each is confirmed. */
  sheet: ReactNode;
}

export function useActionControls(details: TradeDetails): ActionControls {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const pushScreen = usePushScreen();
  const workspace = useWorkspace();
  const [sheetAction, setSheetAction] = useState<SheetAction | null>(null);
  const { collection, id, partyType } = details;
  const { formRoute } = TRADE_KINDS[collection];
  const closeSheet = (): void => setSheetAction(null);

  function getLabel(action: TradeAction): string {
    // The other party sends an incoming record, and the user only confirms its copy.
    const isIncoming = partyType !== getRecipientType(collection);
    return t(action === 'sent' && isIncoming ? 'trade.actions.confirm' : `trade.actions.${action}`);
  }

  function startAction(action: TradeAction): void {
    if (action === 'edit') navigation.navigate(formRoute, { id });
    else if (action === 'duplicate') navigation.navigate(formRoute, { copyOfId: id });
    else if (action === 'receive') navigation.navigate('OrderReceiving', { id });
    else setSheetAction(action);
  }

  function renderSheet(action: SheetAction): ReactNode {
    if (action === 'link') return <LinkWorkSheet details={details} onClose={closeSheet} />;
    if (action === 'interventions') return <QuoteWorkSheet quote={details} onClose={closeSheet} />;

    const confirmAction = async (): Promise<void> => {
      if (action !== 'invoices' && action !== 'orders') {
        return changeTradeStatus(workspace, collection, id, action);
      }
      const draftId = await convertDocument(workspace, details, action);
      pushScreen(TRADE_KINDS[action].detailRoute, { id: draftId });
    };
    return (
      <ConfirmSheet
        title={getLabel(action)}
        message={t(`trade.confirmations.${action}`)}
        confirmLabel={getLabel(action)}
        variant={action === 'cancelled' || action === 'rejected' ? 'danger' : 'primary'}
        onConfirm={confirmAction}
        onClose={closeSheet}
      />
    );
  }

  return {
    describeAction: (action) => ({
      label: getLabel(action),
      icon: ACTION_ICONS[action],
      isDestructive: action === 'cancelled',
      onPress: () => startAction(action),
    }),
    sheet: sheetAction && renderSheet(sheetAction),
  };
}
