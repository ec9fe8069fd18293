/** Where Stock leads to orders. */
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { HintRow, ListGroup } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { ListHeader } from '@/components/paged-list';
import { Section } from '@/components/section';
import { useViewer } from '@/contexts/workspace';
import { canCreateCommercial, canViewCommercial } from '@/features/commercial';
import { useQuantityFormat } from '@/features/inventory';
import { useLocalQuery } from '@/hooks/use-local-query';

import { listReorderNeeds, loadItemNeed } from './queries';
import { TRADE_KINDS } from '../kinds';
import { TradeRow } from '../list/trade-row';

export function ReorderNotice(): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const canOrder = canCreateCommercial(useViewer(), 'orders', 'supplier');
  const { data: itemCount } = useLocalQuery(['reorderCount', canOrder], async (orm) =>
    canOrder ? (await listReorderNeeds(orm)).length : 0,
  );

  if (!itemCount) return null;
  return (
    <ListHeader>
      <Notice
        icon={TRADE_KINDS.orders.icon}
        message={t('trade.reorder.notice', { count: itemCount })}
        action={{ label: t('trade.reorder.action'), onPress: () => navigation.navigate('Reorder') }}
      />
    </ListHeader>
  );
}

export function ItemOrders({ itemId }: { itemId: string }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const { formatQuantity } = useQuantityFormat();
  const canView = canViewCommercial(viewer, 'orders', 'supplier');
  const { data: need } = useLocalQuery(['itemNeed', itemId, canView], async (orm) =>
    canView ? loadItemNeed(orm, itemId) : null,
  );

  if (!need) return null;
  const { item, orders, onOrderQty } = need;
  const orderAction = {
    icon: 'add',
    label: t('trade.reorder.action'),
    onPress: () => navigation.navigate('OrderForm', { partyType: 'supplier', itemId }),
  } as const;
  const hint =
    onOrderQty > 0
      ? t('trade.reorder.onOrder', { qty: formatQuantity(onOrderQty, item.unit) })
      : t('trade.reorder.nothingOnOrder');
  return (
    <Section
      title={t('trade.orders.plural')}
      action={canCreateCommercial(viewer, 'orders', 'supplier') ? orderAction : undefined}
    >
      <ListGroup>
        <HintRow text={hint} />
        {orders.map((order) => (
          <TradeRow key={order.id} summary={order} />
        ))}
      </ListGroup>
    </Section>
  );
}
