import { eq, getTableColumns } from 'drizzle-orm';

import { type LocalQuery, useLocalQuery } from '@/hooks/use-local-query';
import { type LocalFile, localFiles } from '@/lib/database/tables/device';
import { type Photo, photos } from '@/lib/database/tables/photos';

export type PhotoWithState = Photo & { fileState: LocalFile['state'] | null };

export function usePhotos(parentId: string): LocalQuery<PhotoWithState[]> {
  return useLocalQuery(['photos', parentId], (orm) =>
    orm
      .select({ ...getTableColumns(photos), fileState: localFiles.state })
      .from(photos)
      .leftJoin(localFiles, eq(localFiles.fileKey, photos.fileKey))
      .where(eq(photos.parentId, parentId))
      .orderBy(photos.takenAt),
  );
}
