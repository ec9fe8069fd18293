import type { DocumentServices } from '@/lib/device/document';
import { nativeDocumentPicker } from '@/lib/native/document-picker';

import { BrowserPdfView } from './pdf-view';

export const browserDocumentServices: DocumentServices = {
  documentPicker: nativeDocumentPicker,
  openPickedFile: async (uri) => (await fetch(uri)).blob(),
  PdfView: BrowserPdfView,
};
