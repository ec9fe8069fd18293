import { and, eq, exists, isNotNull, not, or } from 'drizzle-orm';

import { isAnyOf, requireRow } from '@/lib/database/queries';
import { localFiles, outbox } from '@/lib/database/tables/device';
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
  const downloads = await database.read((orm) => {
    // The only copy of a file that the user deleted is needed if the server refuses the delete.
    const queuedEntry = orm
      .select()
      .from(outbox)
      .where(and(eq(outbox.docId, localFiles.docId), eq(outbox.state, 'queued')));
    const isReplaceable = or(isNotNull(localFiles.transferredAt), not(exists(queuedEntry)));
    return orm
      .select()
      .from(localFiles)
      .where(and(eq(localFiles.state, 'downloaded'), isReplaceable));
  });
  for (const { path } of downloads) await services.files.delete(path);
  const fileKeys = downloads.map(({ fileKey }) => fileKey);
  await database.write((orm) =>
    orm.delete(localFiles).where(isAnyOf(localFiles.fileKey, fileKeys)),
  );
}
