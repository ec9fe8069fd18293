import { desc, notInArray } from 'drizzle-orm';

import { MAX_LINE_LENGTH } from '@/constants/limits';
import type { ScannableCollection } from '@/lib/database/code-matches';
import { requireRow } from '@/lib/database/queries';
import { recentScans } from '@/lib/database/tables/recent-scans';
import { RuleError } from '@/lib/errors';
import { saveChanges } from '@/lib/sync/save-changes';
import { getCurrentInstant, type Workspace } from '@/lib/workspace';

import { findMatches } from './queries';
import type { Reading } from './reading';

const MAX_RECENT_SCAN_COUNT = 5;

export function recordScan(workspace: Workspace, docId: string): Promise<void> {
  const scannedAt = getCurrentInstant(workspace);
  return workspace.database.write(async (orm) => {
    await orm
      .insert(recentScans)
      .values({ docId, scannedAt })
      .onConflictDoUpdate({ target: recentScans.docId, set: { scannedAt } });
    const latestIds = orm
      .select({ docId: recentScans.docId })
      .from(recentScans)
      .orderBy(desc(recentScans.scannedAt))
      .limit(MAX_RECENT_SCAN_COUNT);
    await orm.delete(recentScans).where(notInArray(recentScans.docId, latestIds));
  });
}

/** Makes `reading` the code or the tag of a record, in place of the one that it had. */
export function attachReading(
  workspace: Workspace,
  reading: Reading,
  collection: ScannableCollection,
  id: string,
): Promise<void> {
  return saveChanges(workspace, async (writer) => {
    const { kind, value } = reading;
    if (value.length > MAX_LINE_LENGTH) throw new RuleError('scan.attach.tooLong');
    const matches = await findMatches(writer.orm, [collection], reading);
    const holder = matches.find((match) => match.id !== id);
    if (holder) throw new RuleError(`scan.${kind}.inUse`, { name: holder.name });

    const base = await requireRow(writer.orm, collection, id);
    await writer.update(collection, base, kind === 'tag' ? { tagId: value } : { code: value });
  });
}
