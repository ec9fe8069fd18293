import { openAsBlob } from 'node:fs';
import { fileURLToPath } from 'node:url';

import type { DocumentServices } from '@/lib/device/document';

export function createDocumentServices(): DocumentServices {
  return {
    documentPicker: { pickFile: async () => null },
    openPickedFile: (uri) => openAsBlob(fileURLToPath(uri)) as Promise<Blob>,
    PdfView: () => null,
  };
}
