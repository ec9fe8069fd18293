import { MAX_LINE_LENGTH } from '@/constants/limits';
import type { Document } from '@/lib/database/tables/documents';
import type { PickedFile } from '@/lib/device/document';
import { RuleError } from '@/lib/errors';
import { EXTENSIONS_BY_MIME } from '@/lib/media/documents';
import type { Viewer } from '@/lib/viewer';

const BYTES_PER_MEGABYTE = 1_000_000;
/** The server takes requests of up to 50 MiB, which leaves room for the multipart envelope. */
const MAX_MEGABYTES = 50;

export const DOCUMENT_MIME_TYPES = Object.keys(EXTENSIONS_BY_MIME) as Document['mime'][];

/** Throws unless the server accepts files of this type. */
export function getDocumentMime({ mime }: PickedFile): Document['mime'] {
  const documentMime = DOCUMENT_MIME_TYPES.find((candidate) => candidate === mime);
  if (!documentMime) throw new RuleError('errors.unsupported_file_type');
  return documentMime;
}

export function checkFileSize(size: number): void {
  if (size === 0) throw new RuleError('documents.emptyFile');
  if (size > MAX_MEGABYTES * BYTES_PER_MEGABYTE) {
    throw new RuleError('documents.tooLarge', { limit: MAX_MEGABYTES });
  }
}

/** Returns the file's name without its extension. */
export function getDocumentName({ name }: PickedFile): string {
  const baseName = name.replace(/\.(pdf|jpe?g|png|webp)$/i, '').trim();
  return [...(baseName || name)].slice(0, MAX_LINE_LENGTH).join('');
}

/** Returns whether the user may rename and delete `document`. */
export function canManageDocument(viewer: Viewer, document: Document): boolean {
  return viewer.isManager || document.userId === viewer.user.id;
}
