export { DocumentList } from './document-list';
export { DocumentView } from './document-view';
export { EquipmentDocuments } from './equipment-documents';
export { InterventionDocuments } from './intervention-documents';
export { useDocument } from './queries';
