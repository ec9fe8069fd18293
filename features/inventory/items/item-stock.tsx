import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Row } from '@/components/layout';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { type MenuItem, type MenuItems, MenuSheet } from '@/components/menu';
import { Section } from '@/components/section';
import { useViewer } from '@/contexts/workspace';
import { joinParts } from '@/lib/format';

import type { ItemDetails } from './queries';
import { StockBadges } from './stock-badges';
import { StockSettingsSheet } from './stock-settings-sheet';
import { IssueSheet } from '../moves/issue-sheet';
import { MOVE_ICONS } from '../moves/move-history';
import { CountSheet, ReceiptSheet, TransferSheet } from '../moves/stock-sheets';
import { canManageInventory } from '../rules';
import type { StockLevel } from '../stock-levels';
import { StorePicker } from '../stores/store-field';
import { useQuantityFormat } from '../use-quantity-format';

const ACTIONS = {
  issue: { icon: MOVE_ICONS.issue, Sheet: IssueSheet },
  count: { icon: MOVE_ICONS.count, Sheet: CountSheet },
  receive: { icon: MOVE_ICONS.receipt, Sheet: ReceiptSheet },
  transfer: { icon: MOVE_ICONS.transfer, Sheet: TransferSheet },
};

type ActionName = keyof typeof ACTIONS;

interface ActionButtonProps {
  item: ItemDetails;
  action: ActionName;
  isPrimary?: boolean;
}

function ItemActionButton({ item, action, isPrimary }: ActionButtonProps): ReactNode {
  const { t } = useTranslation();
  const [isOpen, setIsOpen] = useState(false);

  const { icon, Sheet } = ACTIONS[action];
  return (
    <>
      <Button
        variant={isPrimary ? 'primary' : 'secondary'}
        grow={1}
        icon={icon}
        label={t(`inventory.actions.${action}`)}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet item={item} initialStoreId={item.defaultStoreId} onClose={() => setIsOpen(false)} />
      )}
    </>
  );
}

/** A manager's first step with an item that no store holds is to receive it. */
function usePrimaryAction(item: ItemDetails): ActionName {
  return canManageInventory(useViewer()) && item.levels.length === 0 ? 'receive' : 'issue';
}

export function PrimaryItemButton({ item }: { item: ItemDetails }): ReactNode {
  const action = usePrimaryAction(item);
  return <ItemActionButton key={action} item={item} action={action} isPrimary />;
}

function LevelRow({ item, level }: { item: ItemDetails; level: StockLevel }): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();
  const canManage = canManageInventory(useViewer());
  const [sheet, setSheet] = useState<'menu' | 'settings' | null>(null);
  const [action, setAction] = useState<ActionName | null>(null);

  const buildMenuItem = (name: ActionName): MenuItem => ({
    label: t(`inventory.actions.${name}`),
    icon: ACTIONS[name].icon,
    onPress: () => setAction(name),
  });
  const menuItems: MenuItems = [
    buildMenuItem('issue'),
    buildMenuItem('count'),
    canManage && buildMenuItem('receive'),
    canManage && buildMenuItem('transfer'),
    canManage && {
      label: t('inventory.settings'),
      icon: 'tune',
      onPress: () => setSheet('settings'),
    },
  ];
  const ActionSheet = action && ACTIONS[action].Sheet;
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <ListRow
        icon="warehouse"
        title={level.storeName}
        subtitle={joinParts(
          level.bin && t('inventory.binName', { bin: level.bin }),
          level.minQty > 0 && t('inventory.minimumOf', { qty: formatQuantity(level.minQty) }),
        )}
        code={formatQuantity(level.qty, item.unit)}
        onPress={() => setSheet('menu')}
      >
        {item.levels.length > 1 && <StockBadges levels={[level]} />}
      </ListRow>
      {sheet === 'menu' && (
        <MenuSheet title={level.storeName} items={menuItems} onClose={closeSheet} />
      )}
      {sheet === 'settings' && (
        <StockSettingsSheet item={item} storeId={level.storeId} onClose={closeSheet} />
      )}
      {ActionSheet && (
        <ActionSheet item={item} initialStoreId={level.storeId} onClose={() => setAction(null)} />
      )}
    </>
  );
}

/** The item's stock in each store, and the moves that the user may record. */
export function ItemStock({ item }: { item: ItemDetails }): ReactNode {
  const { t } = useTranslation();
  const canManage = canManageInventory(useViewer());
  const primaryAction = usePrimaryAction(item);
  const [isPickingStore, setIsPickingStore] = useState(false);
  const [addedStoreId, setAddedStoreId] = useState<string | null>(null);

  const addAction = {
    icon: 'add',
    label: t('inventory.addToStore'),
    onPress: () => setIsPickingStore(true),
  } as const;
  return (
    <>
      <Section title={t('inventory.stores')} action={canManage ? addAction : undefined}>
        <ListGroup>
          {item.levels.length === 0 && <HintRow text={t('inventory.notStocked')} />}
          {item.levels.map((level) => (
            <LevelRow key={level.storeId} item={item} level={level} />
          ))}
        </ListGroup>
      </Section>
      <Row wraps>
        {canManage && primaryAction !== 'receive' && (
          <ItemActionButton item={item} action="receive" />
        )}
        {canManage && <ItemActionButton item={item} action="transfer" />}
        <ItemActionButton item={item} action="count" />
      </Row>
      {isPickingStore && (
        <StorePicker
          item={item}
          onPick={setAddedStoreId}
          onClose={() => setIsPickingStore(false)}
        />
      )}
      {addedStoreId && (
        <StockSettingsSheet
          item={item}
          storeId={addedStoreId}
          onClose={() => setAddedStoreId(null)}
        />
      )}
    </>
  );
}
