import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/badge';
import { ConfirmSheet } from '@/components/confirm-sheet';
import { Column, Row } from '@/components/layout';
import { ListRow } from '@/components/list-row';
import { type MenuItems, MenuSheet } from '@/components/menu';
import { Text } from '@/components/text';
import { useWorkspace } from '@/contexts/workspace';
import { MODULE_ICONS } from '@/data/modules';
import { joinParts } from '@/lib/format';
import { showToast } from '@/stores/toast';

import { recountAndResend, resendIssue } from './mutations';
import { QuantitySheet } from './quantity-sheet';
import type { RefusedIssue, UsedPart } from './queries';
import { IssueSheet } from '../moves/issue-sheet';
import { MOVE_ICONS } from '../moves/move-history';
import { returnStock } from '../moves/mutations';
import { findLevel } from '../stock-levels';
import { useQuantityFormat } from '../use-quantity-format';

interface UsedPartRowProps {
  part: UsedPart;
  interventionId: string;
  canEdit: boolean;
}

export function UsedPartRow({ part, interventionId, canEdit }: UsedPartRowProps): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [sheet, setSheet] = useState<'menu' | 'issue' | 'return' | null>(null);

  const { item, storeId } = part;
  const level = findLevel(item.levels, storeId);
  const closeSheet = (): void => setSheet(null);
  const openItem = (): void => navigation.navigate('ItemDetail', { id: item.id });

  async function saveReturn(qty: number): Promise<void> {
    await returnStock(workspace, { itemId: item.id, storeId, interventionId, qty });
    showToast(t('inventory.saved.return'));
  }

  const menuItems: MenuItems = [
    { label: t('inventory.issueMore'), icon: MOVE_ICONS.issue, onPress: () => setSheet('issue') },
    {
      label: t('inventory.titles.return'),
      icon: MOVE_ICONS.return,
      onPress: () => setSheet('return'),
    },
    { label: t('inventory.openItem'), icon: MODULE_ICONS.inventory, onPress: openItem },
  ];
  return (
    <>
      <ListRow
        title={item.name}
        subtitle={joinParts(
          level?.storeName,
          level && t('inventory.left', { qty: formatQuantity(level.qty, item.unit) }),
        )}
        code={`× ${formatQuantity(part.qty, item.unit)}`}
        trailing={null}
        onPress={canEdit ? () => setSheet('menu') : openItem}
      />
      {sheet === 'menu' && <MenuSheet title={item.name} items={menuItems} onClose={closeSheet} />}
      {sheet === 'issue' && (
        <IssueSheet
          item={item}
          initialStoreId={storeId}
          interventionId={interventionId}
          onClose={closeSheet}
        />
      )}
      {sheet === 'return' && (
        <QuantitySheet
          title={t('inventory.titles.return')}
          item={item}
          label={t('inventory.quantity')}
          hint={level && t('inventory.returnHint', { name: level.storeName })}
          initialQty={part.qty}
          submitLabel={t('inventory.actions.return')}
          save={saveReturn}
          onClose={closeSheet}
        />
      )}
    </>
  );
}

export function RefusedPartRow({
  part,
  issue,
}: {
  part: UsedPart;
  issue: RefusedIssue;
}): ReactNode {
  const { t } = useTranslation();
  const { formatQuantity } = useQuantityFormat();
  const workspace = useWorkspace();
  const [sheet, setSheet] = useState<'recount' | 'resend' | null>(null);

  const { item } = part;
  const closeSheet = (): void => setSheet(null);
  return (
    <>
      <ListRow
        title={item.name}
        code={`× ${formatQuantity(part.qty, item.unit)}`}
        onPress={() => setSheet(issue.isRecounted ? 'resend' : 'recount')}
      >
        <Column gap="xs">
          <Text variant="secondary">
            {t(issue.isRecounted ? 'inventory.recountedHint' : 'inventory.awaitingRecountHint')}
          </Text>
          <Row>
            <Badge
              tone="yellow"
              label={t(issue.isRecounted ? 'inventory.recounted' : 'inventory.awaitingRecount')}
            />
          </Row>
        </Column>
      </ListRow>
      {sheet === 'recount' && (
        <QuantitySheet
          title={t('inventory.titles.recount')}
          item={item}
          label={t('inventory.remainingQuantity')}
          hint={t('inventory.remainingHint', {
            name: findLevel(item.levels, part.storeId)?.storeName,
          })}
          initialQty={null}
          allowsZero
          submitLabel={t('inventory.saveCount')}
          save={(qty) => recountAndResend(workspace, part, issue, qty)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'resend' && (
        <ConfirmSheet
          variant="primary"
          title={item.name}
          message={t('inventory.resendMessage')}
          confirmLabel={t('sync.sendAgain')}
          onConfirm={() => resendIssue(workspace, issue)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
