import type { PartyType } from '@/data/commercial';
import type { ModuleName } from '@/data/modules';

import type { ServerRows } from './server-rows';
import type { Holdings, Rules } from './visibility';

type Agreement = ServerRows['quotes' | 'contracts'][number];
type CommercialName =
  | 'customers'
  | 'suppliers'
  | 'quotes'
  | 'invoices'
  | 'orders'
  | 'contracts'
  | 'attachments'
  | 'itemPrices'
  | 'hourlyRates';

const PARTY_MODULES: Record<PartyType, ModuleName> = { customer: 'sales', supplier: 'purchasing' };

export function buildCommercialRules(
  rows: ServerRows,
  { isManager, isEnabled, isGranted, holdsModule, canSee }: Holdings,
): Pick<Rules, CommercialName> {
  const agreements = [...rows.quotes, ...rows.invoices, ...rows.orders, ...rows.contracts];

  function seesParty(module: ModuleName, id: string): boolean {
    return (
      holdsModule(module) ||
      holdsModule('contracts') ||
      isGranted(id) ||
      agreements.some((agreement) => agreement.partyId === id && isGranted(agreement.id))
    );
  }

  function seesAgreement(row: Agreement, module = PARTY_MODULES[row.partyType]): boolean {
    const isHeld = holdsModule(module) || isGranted(row.id) || isGranted(row.partyId);
    return isHeld && isEnabled(PARTY_MODULES[row.partyType]);
  }

  return {
    customers: ['sales', ({ id }) => seesParty('sales', id)],
    suppliers: ['purchasing', ({ id }) => seesParty('purchasing', id)],
    quotes: [null, seesAgreement],
    invoices: [null, seesAgreement],
    orders: [null, seesAgreement],
    contracts: ['contracts', (row) => seesAgreement(row, 'contracts')],
    attachments: [null, (row) => canSee(row.parentType, row.parentId)],
    itemPrices: ['inventory', () => isManager || holdsModule('sales') || holdsModule('purchasing')],
    hourlyRates: ['interventions', () => isManager],
  };
}
