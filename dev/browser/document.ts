import type { DocumentServices } from '@/lib/device/document';

export const browserDocumentServices: DocumentServices = {};
