export { EquipmentDocuments } from './equipment-documents';
export { InterventionDocuments } from './intervention-documents';
