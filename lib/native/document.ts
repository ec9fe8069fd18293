import { File } from 'expo-file-system';

import type { DocumentServices } from '@/lib/device/document';

import { nativeDocumentPicker } from './document-picker';
import { NativePdfView } from './pdf-view';

export const nativeDocumentServices: DocumentServices = {
  documentPicker: nativeDocumentPicker,
  openPickedFile: async (uri) => new File(uri),
  PdfView: NativePdfView,
};
