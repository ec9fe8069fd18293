import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from 'react-native-paper';

import { Button } from '@/components/button';
import { Card, CardBand } from '@/components/card';
import { Column } from '@/components/layout';
import { ListRow, ValueRow } from '@/components/list-row';
import { Notice } from '@/components/notice';
import { RecordScreen } from '@/components/record-screen';
import { Screen } from '@/components/screen';
import { EmptyState, NoPermissionState } from '@/components/states';
import { Text } from '@/components/text';
import { useViewer } from '@/contexts/workspace';
import { canUseCommercial } from '@/features/commercial';
import { findDefaultStoreId, listStockLevels, useQuantityFormat } from '@/features/inventory';
import { useCloseScreen } from '@/hooks/use-close-screen';
import { useLocalQuery, useRecord } from '@/hooks/use-local-query';
import { joinParts } from '@/lib/format';

import { DeliveryForm } from './delivery-form';
import type { Delivery } from './mutations';
import { TRADE_KINDS } from '../kinds';
import { loadTradeDetails, type TradeDetails } from '../queries';
import { getOutstandingQty } from '../rules';

interface Receipt {
  /** The order as it was before the delivery. */
  order: TradeDetails;
  delivery: Delivery;
}

function DeliveryReceipt({ order, delivery }: Receipt): ReactNode {
  const { t } = useTranslation();
  const closeScreen = useCloseScreen();
  const { formatQuantity } = useQuantityFormat();
  const { data: store } = useRecord('stores', delivery.storeId);
  const deliveredLines = order.lines.filter(({ id }) => delivery.quantities[id]);
  const openLineCount = order.lines.filter(
    (line) => getOutstandingQty(line) > (delivery.quantities[line.id] ?? 0),
  ).length;

  return (
    <Screen
      title={t('trade.actions.receive')}
      footer={
        <Button variant="primary" icon="check" label={t('common.done')} onPress={closeScreen} />
      }
    >
      <Card tone="green">
        <CardBand
          tone="green"
          icon="check"
          label={t('trade.receipt.saved')}
          code={order.number ?? t('trade.unnumbered')}
        />
        <Column gap="xs" padding="md">
          <Text variant="heading">{order.partyName}</Text>
          {!!order.title && <Text variant="secondary">{order.title}</Text>}
        </Column>
        <Divider bold />
        {deliveredLines.map(({ id, description, item }) => (
          <ListRow
            key={id}
            title={description}
            titleVariant="body"
            subtitle={joinParts(item?.code)}
            code={`+${formatQuantity(delivery.quantities[id] ?? 0, item?.unit)}`}
          />
        ))}
        {store && deliveredLines.some(({ item }) => item) && (
          <>
            <Divider bold />
            <ValueRow label={t('trade.receipt.addedTo')} value={store.name} />
          </>
        )}
      </Card>
      <Notice
        icon={openLineCount > 0 ? 'schedule' : 'done-all'}
        message={
          openLineCount > 0
            ? t('trade.receipt.stillExpected', { count: openLineCount })
            : t('trade.receipt.complete')
        }
      />
    </Screen>
  );
}

/** The form that records a delivery, then its receipt. */
export function OrderReceiving({ orderId }: { orderId: string }): ReactNode {
  const { t } = useTranslation();
  const viewer = useViewer();
  const [receipt, setReceipt] = useState<Receipt | null>(null);
  const query = useLocalQuery(['orderReceiving', orderId], async (orm) => {
    const order = await loadTradeDetails(orm, 'orders', orderId);
    if (!order) return null;
    const levels = await listStockLevels(
      orm,
      order.lines.flatMap(({ item }) => item?.id ?? []),
    );
    return { order, defaultStoreId: await findDefaultStoreId(orm, levels) };
  });

  function renderOrder(order: TradeDetails, defaultStoreId: string | null): ReactNode {
    if (!canUseCommercial(viewer, 'orders', order)) {
      return (
        <Screen>
          <NoPermissionState />
        </Screen>
      );
    }
    if (!order.isAwaited || order.partyType !== 'supplier') {
      return (
        <Screen title={t('trade.actions.receive')}>
          <EmptyState
            icon={TRADE_KINDS.orders.icon}
            title={t('trade.receipt.nothingExpected')}
            hint={t('trade.receipt.nothingExpectedHint')}
          />
        </Screen>
      );
    }
    // A colleague's receipt restarts the form from what is then still expected.
    const receivedKey = order.lines.map(({ receivedQty }) => receivedQty).join();
    return (
      <DeliveryForm
        key={receivedKey}
        order={order}
        defaultStoreId={defaultStoreId}
        onReceived={(delivery) => setReceipt({ order, delivery })}
      />
    );
  }

  if (receipt) return <DeliveryReceipt {...receipt} />;
  return (
    <RecordScreen query={query}>
      {({ order, defaultStoreId }) => renderOrder(order, defaultStoreId)}
    </RecordScreen>
  );
}
