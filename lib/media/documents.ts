import type { Document } from '@/lib/database/tables/documents';

import type { FileExtension, FileReference } from './files';

/** The collections whose records are files that a user picked. */
export type FileCollection = 'documents' | 'attachments';
export type FileFields = Pick<Document, 'name' | 'mime' | 'fileKey' | 'size'>;

/** The types of file that the server accepts. */
export const EXTENSIONS_BY_MIME: Record<Document['mime'], FileExtension> = {
  'application/pdf': 'pdf',
  'image/jpeg': 'jpg',
  'image/png': 'png',
  'image/webp': 'webp',
};

export function getDocumentFile({
  id,
  fileKey,
  mime,
}: Pick<Document, 'id' | 'fileKey' | 'mime'>): FileReference {
  return { fileKey, extension: EXTENSIONS_BY_MIME[mime], collection: 'documents', docId: id };
}
