import type { Intervention } from '@/lib/database/tables/interventions';
import type { ImageService, PickedImage } from '@/lib/device/types';
import { abandonFile, type FileReference, saveRecordWithFile } from '@/lib/media/files';
import { type ChangeWriter, saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { loadUnlockedWork } from '../mutations';

const SIGNATURE_FILE = { extension: 'jpg', collection: 'interventions' } as const;

export interface Signature {
  signerName: string;
  /** Null when the signer signs by name alone. */
  image: PickedImage | null;
}

export function getSignatureFile({ id, signatureFileId }: Intervention): FileReference | null {
  return signatureFileId ? { ...SIGNATURE_FILE, fileKey: signatureFileId, docId: id } : null;
}

async function replaceSignature(
  writer: ChangeWriter,
  base: Intervention,
  values: Pick<Intervention, 'signerName' | 'signatureFileId'>,
): Promise<string> {
  await loadUnlockedWork(writer, base.id);
  const signedAt = values.signerName ? writer.now : null;
  await writer.update('interventions', base, values, { localValues: { signedAt } });
  if (base.signatureFileId) await abandonFile(writer.orm, base.signatureFileId);
  return base.id;
}

export async function signWork(
  workspace: Workspace,
  images: Pick<ImageService, 'resize'>,
  base: Intervention,
  { signerName, image }: Signature,
): Promise<string> {
  if (!image) {
    return saveChanges(workspace, (writer) =>
      replaceSignature(writer, base, { signerName, signatureFileId: null }),
    );
  }
  // Resizing is what writes the data URI to a JPEG file.
  const uri = await images.resize(image, image.width);
  return saveRecordWithFile(workspace, { ...SIGNATURE_FILE, uri }, (writer, { fileKey }) =>
    replaceSignature(writer, base, { signerName, signatureFileId: fileKey }),
  );
}

export function removeSignature(workspace: Workspace, base: Intervention): Promise<string> {
  return saveChanges(workspace, (writer) =>
    replaceSignature(writer, base, { signerName: '', signatureFileId: null }),
  );
}
