/** In-memory `/sync` routes. They hold no merge or product rule: conflicts and rejections are canned. */
import { randomUUID } from 'node:crypto';

import type {
  ApiRecord,
  CollectionName,
  PullPage,
  PushEntry,
  PushResult,
  Schemas,
} from '@/lib/api/types';

type Outcome = Pick<PushResult, 'status' | 'conflictFields' | 'error'>;

interface StoredRecord {
  collection: CollectionName;
  record: ApiRecord;
  changeNumber: number;
  isVisible: boolean;
}

const OK: Outcome = { status: 'ok', conflictFields: [], error: null };

export class FakeSync {
  pageSize = 2000;
  /** Every entry of every push that arrived, replays included. */
  readonly receivedEntries: PushEntry[] = [];
  /** The fields that a created record gets where its payload has none. */
  readonly defaults: { [Name in CollectionName]?: Partial<ApiRecord<Name>> } = {};
  /** Return an outcome to answer an entry with it, in place of applying the entry. */
  cannedOutcome: (entry: PushEntry) => Partial<Outcome> | undefined = () => undefined;

  private records = new Map<string, StoredRecord>();
  private receipts = new Map<string, Outcome>();
  private changeNumber = 0;
  private scopeVersion = 0;
  private generation = randomUUID();

  getRecord<Name extends CollectionName>(id: string): ApiRecord<Name> | undefined {
    return this.records.get(id)?.record as ApiRecord<Name> | undefined;
  }

  /** Creates or changes a record, as another device would. */
  storeRecord<Name extends CollectionName>(
    collection: Name,
    fields: Partial<ApiRecord<Name>> & { id: string },
  ): void {
    const previous = this.getRecord(fields.id);
    const record = {
      deleted: false,
      ...this.defaults[collection],
      ...previous,
      ...fields,
      rev: (previous?.rev ?? 0) + 1,
      updatedAt: new Date().toISOString(),
    } as ApiRecord;
    this.changeNumber += 1;
    this.records.set(fields.id, {
      collection,
      record,
      changeNumber: this.changeNumber,
      isVisible: true,
    });
  }

  /** Takes a record out of the user's view. */
  hideRecord(id: string): void {
    this.changeNumber += 1;
    Object.assign(this.records.get(id) ?? {}, {
      changeNumber: this.changeNumber,
      isVisible: false,
    });
  }

  /** Makes every existing cursor require a reset. */
  changeScope(): void {
    this.scopeVersion += 1;
  }

  /** Returns a function that restores the current state under a new generation. */
  createBackup(): () => void {
    const records = new Map([...this.records].map(([id, stored]) => [id, { ...stored }]));
    const backup = { records, receipts: new Map(this.receipts), changeNumber: this.changeNumber };
    return () => void Object.assign(this, backup, { generation: randomUUID() });
  }

  push(request: Schemas['PushRequest']): Schemas['PushResponse'] {
    const { generation } = this;
    if (request.generation && request.generation !== generation) {
      return { results: [], requiresReset: true, generation };
    }
    this.receivedEntries.push(...request.entries);
    for (const entry of request.entries) {
      if (!this.receipts.has(entry.id)) this.receipts.set(entry.id, this.applyEntry(entry));
    }
    const results = request.entries.map(({ id, docId }) => {
      const stored = this.records.get(docId);
      return {
        id,
        ...OK,
        ...this.receipts.get(id),
        record: stored?.isVisible ? stored.record : null,
      };
    });
    return { results, requiresReset: false, generation };
  }

  pull(cursor: string | null): PullPage {
    const { generation } = this;
    const prefix = `${generation}/${this.scopeVersion}/`;
    const page: PullPage = {
      changes: {},
      removedIds: {},
      cursor: null,
      hasMore: false,
      progress: 0,
      requiresReset: cursor !== null && !cursor.startsWith(prefix),
      generation,
    };
    if (page.requiresReset) return page;

    const since = Number(cursor?.slice(prefix.length) ?? 0);
    const until = Math.min(since + this.pageSize, this.changeNumber);
    const changes: Record<string, ApiRecord[]> = page.changes;
    for (const { collection, record, changeNumber, isVisible } of this.records.values()) {
      if (changeNumber <= since || changeNumber > until) continue;
      if (isVisible) (changes[collection] ??= []).push(record);
      else if (cursor !== null) (page.removedIds[collection] ??= []).push(record.id);
    }
    const progress = until / this.changeNumber;
    return { ...page, cursor: prefix + until, hasMore: until < this.changeNumber, progress };
  }

  private applyEntry(entry: PushEntry): Outcome {
    const cannedOutcome = this.cannedOutcome(entry);
    if (cannedOutcome) return { ...OK, ...cannedOutcome };
    const fields = entry.op === 'delete' ? { deleted: true } : entry.payload;
    this.storeRecord(entry.collection, { ...fields, id: entry.docId });
    return OK;
  }
}
