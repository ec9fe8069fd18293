/** The screen of each kind of record. It says so itself when its record is gone. */
export const DETAIL_ROUTES = {
  contracts: 'ContractDetail',
  customers: 'CustomerDetail',
  documents: 'DocumentViewer',
  equipment: 'EquipmentDetail',
  interventions: 'InterventionDetail',
  invoices: 'InvoiceDetail',
  items: 'ItemDetail',
  locations: 'LocationDetail',
  orders: 'OrderDetail',
  preventivePlans: 'PreventiveDetail',
  questionnaireResponses: 'QuestionnaireResponse',
  quotes: 'QuoteDetail',
  suppliers: 'SupplierDetail',
} as const;

export type DetailRoute = (typeof DETAIL_ROUTES)[keyof typeof DETAIL_ROUTES];

/** The selection of a list whose rows open records of several collections. */
export interface RecordSelection {
  selectedId: string | null;
  onOpen: (route: DetailRoute, id: string) => void;
}
