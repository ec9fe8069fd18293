import { countInaccessibleDrafts } from '@/features/chat';
import type { Account } from '@/lib/api/tokens';
import type { Orm } from '@/lib/database/database';
import { countUnsentWork, type UnsentWork } from '@/lib/sync/pending';
import { loadViewer } from '@/lib/viewer';

/** Counts the work that erasing `account` would lose, less the chat drafts that it cannot open. */
export async function countWorkAtRisk(orm: Orm, account: Account): Promise<UnsentWork> {
  const work = await countUnsentWork(orm);
  const viewer = await loadViewer(orm, account);
  const inaccessibleCount = viewer ? await countInaccessibleDrafts(orm, viewer) : 0;
  return { ...work, draftCount: work.draftCount - inaccessibleCount };
}
