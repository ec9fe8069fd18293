import { eq } from 'drizzle-orm';

import { isAnyOf, requireRow } from '@/lib/database/queries';
import { localFiles } from '@/lib/database/tables/device';
import { saveChanges } from '@/lib/sync/save-changes';
import type { Workspace } from '@/lib/workspace';
import type { Language } from '@/locales';

export function saveAccountLanguage(workspace: Workspace, locale: Language): Promise<void> {
  return saveChanges(workspace, async (writer) =>
    writer.update('users', await requireRow(writer.orm, 'users', writer.userId), { locale }),
  );
}

/** Keeps unsent files, and recently sent ones, which a restored server may need again. */
export async function deleteDownloads({ database, services }: Workspace): Promise<void> {
  const downloads = await database.read((orm) =>
    orm.select().from(localFiles).where(eq(localFiles.state, 'downloaded')),
  );
  for (const { path } of downloads) await services.files.delete(path);
  const fileKeys = downloads.map(({ fileKey }) => fileKey);
  await database.write((orm) =>
    orm.delete(localFiles).where(isAnyOf(localFiles.fileKey, fileKeys)),
  );
}
