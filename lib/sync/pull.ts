import { between, lt, max, sql } from 'drizzle-orm';

import type { CollectionName } from '@/lib/api/types';
import { COLLECTION_NAMES, getTable } from '@/lib/database/collections';
import type { Orm } from '@/lib/database/database';
import { stageRecords } from '@/lib/database/staged-records';
import { syncState } from '@/lib/database/tables/device';
import type { Workspace } from '@/lib/workspace';

import { type ParsedPage, parsePage } from './page';
import { deleteRemovedRows, deleteSettledRows, storeStagedRecords } from './records';
import { adoptGeneration, loadSyncState } from './state';

/** The most rows that are staged or written before a waiting screen or save gets the database. */
export const SLICE_SIZE = 1000;
const MAX_PAGES_PER_COMMIT = 5;

interface PageWriter {
  orm: Orm;
  epoch: number;
  /** Call it before each write, with the most rows that the write can change. */
  reserveRows(rowCount: number): Promise<void>;
}

/** A page of up to half `SLICE_SIZE` rows never yields, so a screen sees all of it or none. */
function createPageWriter(orm: Orm, epoch: number, yieldLock: () => Promise<void>): PageWriter {
  let sliceRowCount = 0;
  return {
    orm,
    epoch,
    async reserveRows(rowCount) {
      sliceRowCount += rowCount;
      if (sliceRowCount <= SLICE_SIZE) return;
      await yieldLock();
      sliceRowCount = rowCount;
    },
  };
}

async function storeCollection(
  { orm, epoch, reserveRows }: PageWriter,
  page: ParsedPage,
  name: CollectionName,
): Promise<void> {
  const { jsonb = '[]', count = 0 } = page.changes[name] ?? {};
  const removedIds = page.removedIds[name] ?? [];
  for (let start = 0; start < removedIds.length; start += SLICE_SIZE) {
    const ids = removedIds.slice(start, start + SLICE_SIZE);
    await reserveRows(ids.length);
    await deleteRemovedRows(orm, name, ids);
  }
  for (let start = 0; start < count; start += SLICE_SIZE) {
    const end = Math.min(start + SLICE_SIZE, count);
    await reserveRows(end - start);
    const records = await stageRecords(orm, name, { array: jsonb, start, end });
    await reserveRows(end - start);
    await storeStagedRecords(orm, records, epoch);
  }
}

/** Deletes the rows that the download now ending did not deliver. */
async function deleteEarlierEpochs(
  { orm, epoch, reserveRows }: PageWriter,
  name: CollectionName,
): Promise<void> {
  const table = getTable(name);
  const rowid = sql<number>`${table}.rowid`;
  const isStale = lt(table.epoch, epoch);
  const last = await orm
    .select({ rowid: max(rowid) })
    .from(table)
    .get();
  for (let start = 1; start <= Number(last?.rowid); start += SLICE_SIZE) {
    await reserveRows(SLICE_SIZE);
    const isInSlice = between(rowid, start, start + SLICE_SIZE - 1);
    await deleteSettledRows(orm, table, sql`${isInSlice} and ${isStale}`);
  }
}

async function hasRecordRows(orm: Orm): Promise<boolean> {
  const tests = COLLECTION_NAMES.map((name) => sql`exists (select 1 from ${getTable(name)})`);
  const [hasRows] = await orm.get<[number]>(sql`select ${sql.join(tests, sql` or `)}`);
  return hasRows === 1;
}

/** The cursor is stored last, so a page that is interrupted is downloaded and applied again. */
async function storeRecords(
  orm: Orm,
  page: ParsedPage,
  yieldLock: () => Promise<void>,
): Promise<void> {
  const state = await loadSyncState(orm);
  const isFirstPage = state.cursor === null;
  // A download starts a new epoch, which marks every existing row as unconfirmed. One into an empty
  // database stays in epoch 0, so it need not look for such rows when it ends.
  const epoch = isFirstPage && (await hasRecordRows(orm)) ? state.epoch + 1 : state.epoch;
  const isDownloading = isFirstPage || state.isDownloading;
  if (isFirstPage) await orm.update(syncState).set({ epoch });

  const writer = createPageWriter(orm, epoch, yieldLock);
  for (const name of COLLECTION_NAMES) {
    await storeCollection(writer, page, name);
    if (isDownloading && !page.hasMore && epoch > 0) await deleteEarlierEpochs(writer, name);
  }
  await orm
    .update(syncState)
    .set({ cursor: page.cursor, isDownloading: isDownloading && page.hasMore });
}

export interface PullProgress {
  hasMore: boolean;
  /** From 0 to 1. */
  progress: number;
}

/**
 * Pages for which `takeNextPage` resolves join the transaction, so that the index pages which they
 * share are written once. It must not resolve to a download's last page.
 */
export async function storePage(
  { database }: Workspace,
  page: ParsedPage,
  takeNextPage?: (orm: Orm) => Promise<ParsedPage | undefined>,
): Promise<PullProgress> {
  const mustRestart = await database.write(async (orm) => {
    const isRestored = await adoptGeneration(orm, page.generation);
    if (page.requiresReset) await orm.update(syncState).set({ cursor: null });
    return isRestored || page.requiresReset;
  });
  if (mustRestart) return { hasMore: true, progress: 0 };

  let { progress } = page;
  await database.writeDownloaded(async (orm, yieldLock) => {
    await storeRecords(orm, page, yieldLock);
    for (let pageCount = 1; page.hasMore && pageCount < MAX_PAGES_PER_COMMIT; pageCount += 1) {
      await yieldLock();
      const nextPage = await takeNextPage?.(orm);
      if (!nextPage) return;
      await yieldLock();
      await storeRecords(orm, nextPage, yieldLock);
      progress = nextPage.progress;
    }
  }, page.hasMore);
  return { hasMore: page.hasMore, progress };
}

/** A request that was started before its page was needed. */
export interface PageRequest {
  cursor: string | null;
  body: Promise<Uint8Array>;
  /** Set once `body` has resolved. */
  arrivedBody?: Uint8Array;
}

export function requestPage(workspace: Workspace, cursor: string | null): PageRequest {
  const request: PageRequest = { cursor, body: workspace.api.pull(cursor) };
  request.body.then(
    (body) => (request.arrivedBody = body),
    () => {
      // The error is thrown where `body` is awaited, which a discarded request never is.
    },
  );
  return request;
}

/** Downloads the page that follows the stored cursor, unless `request` is already for that page. */
export async function downloadPage(
  workspace: Workspace,
  request?: PageRequest,
): Promise<ParsedPage> {
  const { cursor } = await workspace.database.read(loadSyncState);
  const body = await (request?.cursor === cursor ? request.body : workspace.api.pull(cursor));
  return workspace.database.read((orm) => parsePage(orm, body));
}
