import type { ContractPreset } from '@/features/commercial';
import { HourlyRateList } from '@/features/prices';

import { AttachmentViewerScreen } from './attachment-screen';
import { ContractDetailScreen, ContractFormScreen, ContractListScreen } from './contract-screens';
import { CommercialScreen } from './overview-screen';
import { createPartyScreens } from './party-screens';
import type { ScreenDefinitions } from '../navigation/types';

export interface CommercialRoutes {
  Commercial: undefined;
  Customers: undefined;
  CustomerDetail: { id: string };
  /** Without `id`, each form creates a record. */
  CustomerForm: { id?: string };
  Suppliers: undefined;
  SupplierDetail: { id: string };
  SupplierForm: { id?: string };
  Contracts: undefined;
  ContractDetail: { id: string };
  ContractForm: ContractPreset & { id?: string };
  AttachmentViewer: { id: string };
  HourlyRates: undefined;
}

const customer = createPartyScreens('customer');
const supplier = createPartyScreens('supplier');

export const COMMERCIAL_SCREENS: ScreenDefinitions<CommercialRoutes> = {
  Commercial: { component: CommercialScreen, commercial: 'any', path: 'commercial' },
  Customers: { component: customer.ListScreen, commercial: 'customers', path: 'customers' },
  CustomerDetail: {
    component: customer.DetailScreen,
    commercial: 'customers',
    path: 'customers/:id',
  },
  CustomerForm: { component: customer.FormScreen, commercial: 'customers', path: 'edit-customer' },
  Suppliers: { component: supplier.ListScreen, commercial: 'suppliers', path: 'suppliers' },
  SupplierDetail: {
    component: supplier.DetailScreen,
    commercial: 'suppliers',
    path: 'suppliers/:id',
  },
  SupplierForm: { component: supplier.FormScreen, commercial: 'suppliers', path: 'edit-supplier' },
  Contracts: { component: ContractListScreen, commercial: 'contracts', path: 'contracts' },
  ContractDetail: {
    component: ContractDetailScreen,
    commercial: 'contracts',
    path: 'contracts/:id',
  },
  ContractForm: { component: ContractFormScreen, commercial: 'contracts', path: 'edit-contract' },
  AttachmentViewer: {
    component: AttachmentViewerScreen,
    commercial: 'any',
    path: 'attachments/:id',
  },
  HourlyRates: {
    component: HourlyRateList,
    module: 'interventions',
    role: 'manager',
    path: 'hourly-rates',
  },
};
