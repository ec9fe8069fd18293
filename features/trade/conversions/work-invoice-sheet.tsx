import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmSheet } from '@/components/confirm-sheet';
import { Notice } from '@/components/notice';
import { QueryView } from '@/components/states';
import { useWorkspace } from '@/contexts/workspace';
import { PartyField } from '@/features/commercial';
import { useLocalQuery } from '@/hooks/use-local-query';
import type { Intervention } from '@/lib/database/tables/interventions';
import { RuleError } from '@/lib/errors';

import { invoiceWork } from './mutations';
import { listWorkLines, type WorkLine } from './work-lines';
import { LineTable } from '../detail/line-table';

function LinePreview({ lines }: { lines: WorkLine[] }): ReactNode {
  const { t } = useTranslation();
  const unpricedCount = lines.filter(({ unitPrice }) => unitPrice === null).length;
  return (
    <>
      {unpricedCount > 0 && <Notice message={t('trade.work.unpriced', { count: unpricedCount })} />}
      <LineTable lines={lines.map((line) => ({ ...line, unitPrice: line.unitPrice ?? 0 }))} />
    </>
  );
}

interface WorkInvoiceSheetProps {
  intervention: Intervention;
  onClose: () => void;
}

export function WorkInvoiceSheet({ intervention, onClose }: WorkInvoiceSheetProps): ReactNode {
  const { t, i18n } = useTranslation();
  const navigation = useNavigation();
  const workspace = useWorkspace();
  const [customerId, setCustomerId] = useState(intervention.customerId);
  const query = useLocalQuery(['workLines', intervention, i18n.language], (orm) =>
    listWorkLines(orm, intervention, t),
  );

  async function createInvoice(): Promise<void> {
    if (!customerId) throw new RuleError('trade.work.chooseCustomer');
    const id = await invoiceWork(workspace, intervention.id, customerId, t);
    navigation.navigate('InvoiceDetail', { id });
  }

  return (
    <ConfirmSheet
      title={t('trade.work.invoice')}
      message={t('trade.work.invoiceHint')}
      confirmLabel={t('trade.actions.invoices')}
      variant="primary"
      onConfirm={createInvoice}
      onClose={onClose}
    >
      <PartyField partyType="customer" value={customerId} onChange={setCustomerId} />
      <QueryView query={query}>{(lines) => <LinePreview lines={lines} />}</QueryView>
    </ConfirmSheet>
  );
}
