import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { Column } from '@/components/layout';
import { HintRow, ListGroup, ListRow } from '@/components/list-row';
import { PagedList } from '@/components/paged-list';
import { Screen } from '@/components/screen';
import { EmptyState } from '@/components/states';
import { Text } from '@/components/text';
import { MODULE_ICONS } from '@/data/modules';
import { useQuantityFormat } from '@/features/inventory';
import { useWholeListQuery } from '@/hooks/use-whole-list-query';
import { joinParts } from '@/lib/format';

import { groupBySupplier, listReorderNeeds, type SupplierNeeds } from './queries';
import { TRADE_KINDS } from '../kinds';

const PREVIEW_ITEM_COUNT = 8;

function SupplierCard({ supplier, needs }: SupplierNeeds): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatQuantity } = useQuantityFormat();
  const hiddenCount = needs.length - PREVIEW_ITEM_COUNT;

  function openOrderForm(): void {
    const partyId = supplier?.id;
    navigation.navigate('OrderForm', { partyType: 'supplier', partyId, source: 'lowStock' });
  }

  return (
    <ListGroup>
      <ListRow
        icon={MODULE_ICONS.purchasing}
        titleVariant="cardTitle"
        title={supplier?.name ?? t('trade.reorder.noSupplier')}
      />
      {needs.slice(0, PREVIEW_ITEM_COUNT).map(({ item, onOrderQty, suggestedQty }) => (
        <ListRow
          key={item.id}
          title={item.name}
          titleVariant="body"
          subtitle={joinParts(
            t('inventory.inStock', { qty: formatQuantity(item.availableQty, item.unit) }),
            onOrderQty > 0 &&
              t('trade.reorder.onOrder', { qty: formatQuantity(onOrderQty, item.unit) }),
          )}
          code={`× ${formatQuantity(suggestedQty, item.unit)}`}
        />
      ))}
      {hiddenCount > 0 && <HintRow text={t('trade.reorder.moreItems', { count: hiddenCount })} />}
      <Column padding="md">
        <Button
          icon={TRADE_KINDS.orders.icon}
          label={t('trade.reorder.prepare')}
          onPress={openOrderForm}
        />
      </Column>
    </ListGroup>
  );
}

export function ReorderList(): ReactNode {
  const { t } = useTranslation();
  const query = useWholeListQuery(['reorderGroups'], async (orm) =>
    groupBySupplier(await listReorderNeeds(orm)),
  );
  return (
    <Screen title={t('trade.reorder.title')} body="fill">
      <PagedList
        query={query}
        gap="lg"
        header={!!query.data?.length && <Text variant="secondary">{t('trade.reorder.hint')}</Text>}
        renderItem={(group) => <SupplierCard {...group} />}
        emptyState={
          <EmptyState
            icon={MODULE_ICONS.inventory}
            tagIcon="check"
            title={t('trade.reorder.empty')}
            hint={t('trade.reorder.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
