import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/button';
import { HintRow, ListGroup } from '@/components/list-row';
import { type MenuItem, MenuSheet } from '@/components/menu';
import { Section } from '@/components/section';
import { useViewer } from '@/contexts/workspace';
import { FINISHED_STATUSES } from '@/data/statuses';
import { canCreateCommercial } from '@/features/commercial';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Intervention } from '@/lib/database/tables/interventions';

import { hasCustomerInvoice } from '../conversions/rules';
import { WorkInvoiceSheet } from '../conversions/work-invoice-sheet';
import { TRADE_KINDS } from '../kinds';
import { TradeRow } from '../list/trade-row';
import { listWorkDocuments } from '../queries';

const NEW_DOCUMENTS = [
  { collection: 'quotes', partyType: 'supplier', labelKey: 'trade.work.contractorQuote' },
  { collection: 'orders', partyType: 'supplier', labelKey: 'trade.work.contractorOrder' },
  { collection: 'invoices', partyType: 'supplier', labelKey: 'trade.work.contractorInvoice' },
  { collection: 'quotes', partyType: 'customer', labelKey: 'trade.work.customerQuote' },
] as const;

/** A job's quotes, orders and invoices. A device holds only those that its user may see. */
export function WorkTradeSection({ intervention }: { intervention: Intervention }): ReactNode {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const viewer = useViewer();
  const [openSheet, setOpenSheet] = useState<'add' | 'invoice' | null>(null);
  const interventionId = intervention.id;
  const { data: documents } = useLocalQuery(['workDocuments', interventionId], (orm) =>
    listWorkDocuments(orm, interventionId),
  );
  const menuItems = NEW_DOCUMENTS.filter(({ collection, partyType }) =>
    canCreateCommercial(viewer, collection, partyType),
  ).map(({ collection, partyType, labelKey }): MenuItem => {
    const { icon, formRoute } = TRADE_KINDS[collection];
    const onPress = (): void => navigation.navigate(formRoute, { partyType, interventionId });
    return { label: t(labelKey), icon, onPress };
  });

  if (!documents || documents.length + menuItems.length === 0) return null;
  const canInvoice =
    FINISHED_STATUSES.includes(intervention.status) &&
    canCreateCommercial(viewer, 'invoices', 'customer') &&
    !hasCustomerInvoice(documents);
  const addLabel = t('trade.work.add');
  const addAction = { icon: 'add', label: addLabel, onPress: () => setOpenSheet('add') } as const;
  const closeSheet = (): void => setOpenSheet(null);

  return (
    <Section title={t('trade.work.section')} action={menuItems.length > 0 ? addAction : undefined}>
      <ListGroup>
        {documents.length === 0 && <HintRow text={t('trade.work.none')} />}
        {documents.map((summary) => (
          <TradeRow key={summary.id} summary={summary} />
        ))}
      </ListGroup>
      {canInvoice && (
        <Button
          icon={TRADE_KINDS.invoices.icon}
          label={t('trade.work.invoice')}
          onPress={() => setOpenSheet('invoice')}
        />
      )}
      {openSheet === 'add' && <MenuSheet title={addLabel} items={menuItems} onClose={closeSheet} />}
      {openSheet === 'invoice' && (
        <WorkInvoiceSheet intervention={intervention} onClose={closeSheet} />
      )}
    </Section>
  );
}
