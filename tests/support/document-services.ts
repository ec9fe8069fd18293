import type { DocumentServices } from '@/lib/device/document';

export function createDocumentServices(): DocumentServices {
  return { documentPicker: { pickFile: async () => null }, PdfView: () => null };
}
