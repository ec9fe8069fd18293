import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ListGroup, ListRow, ValueRow } from '@/components/list-row';
import { Section } from '@/components/section';
import { useViewer, useWorkspace } from '@/contexts/workspace';
import { COMMERCIAL_ICONS } from '@/data/commercial';
import { canViewCommercial, PartyField, useMoneyFormat } from '@/features/commercial';
import { ConflictNotes } from '@/features/sync';
import { useRecord } from '@/hooks/use-local-query';
import type { Item } from '@/lib/database/tables/inventory';

import { type ItemPriceValues, saveItemPrice } from './mutations';
import { PriceSheet } from './price-sheet';
import { derivePriceId, PRICE_FIELDS } from './rules';

interface ItemPriceSheetProps {
  item: Item;
  values: ItemPriceValues;
  onClose: () => void;
}

function ItemPriceSheet({ item, values, onClose }: ItemPriceSheetProps): ReactNode {
  const { t } = useTranslation();
  const workspace = useWorkspace();
  const viewer = useViewer();
  const [base] = useState(values);
  const [supplierId, setSupplierId] = useState(base.supplierId);

  return (
    <PriceSheet
      kind="item"
      ownerName={item.name}
      prices={base}
      onSave={(prices) => saveItemPrice(workspace, item.id, { ...prices, supplierId }, base)}
      onClose={onClose}
    >
      {canViewCommercial(viewer, 'suppliers') && (
        <PartyField
          partyType="supplier"
          label={t('prices.supplier')}
          value={supplierId}
          onChange={setSupplierId}
          onClear={() => setSupplierId(null)}
        />
      )}
    </PriceSheet>
  );
}

export function ItemPriceSection({ item }: { item: Item }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isManager } = useViewer();
  const formatMoney = useMoneyFormat();
  const priceId = derivePriceId(item.id);
  const { data: price } = useRecord('itemPrices', priceId);
  const { data: supplier } = useRecord('suppliers', price?.supplierId);
  const [isEditing, setIsEditing] = useState(false);

  if (price === undefined || !(price || isManager)) return null;
  const { cost = null, salePrice = null, supplierId = null } = price ?? {};
  const values = { cost, salePrice, supplierId };
  const action = { label: t('prices.set'), onPress: () => setIsEditing(true) };
  return (
    <Section title={t('prices.item.title')} action={isManager ? action : undefined}>
      <ConflictNotes docId={priceId} />
      <ListGroup>
        {PRICE_FIELDS.map((name) => (
          <ValueRow
            key={name}
            label={t(`prices.${name}`)}
            value={values[name] === null ? t('prices.notSet') : formatMoney(values[name])}
          />
        ))}
        {supplier && (
          <ListRow
            icon={COMMERCIAL_ICONS.suppliers}
            title={supplier.name}
            subtitle={t('prices.supplier')}
            onPress={() => navigation.navigate('SupplierDetail', { id: supplier.id })}
          />
        )}
      </ListGroup>
      {isEditing && (
        <ItemPriceSheet item={item} values={values} onClose={() => setIsEditing(false)} />
      )}
    </Section>
  );
}
