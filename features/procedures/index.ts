export { ProcedureDetail } from './procedure-detail';
export { ProcedureForm } from './procedure-form';
export { ProcedureList } from './procedure-list';
export { procedureFormat } from './spreadsheet';
