import { eq } from 'drizzle-orm';

import { type Photo, photos } from '@/lib/database/tables/photos';
import type { ImageService, PickedImage } from '@/lib/device/types';
import { RuleError } from '@/lib/errors';
import { abandonFile, saveRecordWithFile } from '@/lib/media/files';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';

import { MAX_PHOTO_COUNT, MAX_PHOTO_EDGE } from './rules';

export interface PhotoParent {
  type: Photo['parentType'];
  id: string;
  /** Names the photo on the Sync screen. */
  label: string;
}

/** Resolves to the photo's id. */
export async function addPhoto(
  workspace: Workspace,
  images: Pick<ImageService, 'resize'>,
  parent: PhotoParent,
  image: PickedImage,
): Promise<string> {
  const uri = await images.resize(image, MAX_PHOTO_EDGE);
  const source = { uri, extension: 'jpg', collection: 'photos' } as const;
  return saveRecordWithFile(workspace, source, async (writer, { fileKey }) => {
    const photoCount = await writer.orm.$count(photos, eq(photos.parentId, parent.id));
    if (photoCount >= MAX_PHOTO_COUNT) {
      throw new RuleError('photos.limitReached', { limit: MAX_PHOTO_COUNT });
    }
    return writer.create(
      'photos',
      { parentType: parent.type, parentId: parent.id, fileKey },
      { label: parent.label, localValues: { userId: writer.userId, takenAt: writer.now } },
    );
  });
}

export function deletePhoto(workspace: Workspace, photo: Photo, label: string): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    await writer.delete('photos', photo, { label });
    await abandonFile(writer.orm, photo.fileKey);
  });
}
