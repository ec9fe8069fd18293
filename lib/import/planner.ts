/** Collects what each row of a file would write, and drops all of it if the row is invalid. */
import type { ParseKeys } from 'i18next';

import type { Payload } from '@/lib/api/types';
import type { Column, FormatContext, ImportPlan, Message, PlannedRow } from '@/lib/csv/types';
import type { Row } from '@/lib/database/collections';
import type { FieldValues } from '@/lib/database/tables/device';
import { RuleError } from '@/lib/errors';
import type { ChangeOptions } from '@/lib/sync/save-changes';

import { type FileValues, pickChanges } from './changes';
import { CellError } from './errors';
import { buildKey } from './lookup';
import { applyWrites, type ImportedCollection, type PlannedWrite } from './writes';

const ROWS_PER_FRAME = 500;
const MAX_NAMES_PER_NOTE = 10;

/** The collections whose records a row creates by naming them. */
type RelatedCollection = 'locations' | 'equipment' | 'stores' | 'meters';

export interface RowOutcome extends Omit<PlannedRow, 'line'> {
  isNew: boolean;
}

export interface SavedRecord {
  id: string;
  isNew: boolean;
  changes: FieldValues;
  changedColumns: string[];
}

interface Note {
  messageKey: ParseKeys;
  /** The note counts each subject once. */
  subject: string;
  name: string;
}

function waitForFrame(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve));
}

function summarizeNotes(notes: Note[]): Message[] {
  const messageKeys = new Set(notes.map(({ messageKey }) => messageKey));
  return [...messageKeys].map((messageKey) => {
    const matchingNotes = notes.filter((note) => note.messageKey === messageKey);
    const names = [...new Map(matchingNotes.map(({ subject, name }) => [subject, name])).values()];
    const shownNames = names.map((name, index) => (index < MAX_NAMES_PER_NOTE ? name : '…'));
    const values = {
      count: names.length,
      names: shownNames.slice(0, MAX_NAMES_PER_NOTE + 1).join(', '),
    };
    return { messageKey, values };
  });
}

export class ImportPlanner {
  /** The writes of the valid rows, followed by those of the row being planned. */
  readonly writes: PlannedWrite[] = [];
  private readonly notes: Note[] = [];
  /** Related records that no valid row refers to yet, by id. */
  private readonly unusedRelatedWrites = new Map<string, PlannedWrite>();

  constructor(
    readonly columns: readonly Column[],
    readonly context: FormatContext,
  ) {}

  hasChanges(base: FieldValues, values: FieldValues): boolean {
    return Object.keys(pickChanges(this.columns, base, values)).length > 0;
  }

  /** Plans a create when `base` is null, and otherwise an update of the fields that differ. */
  save<Name extends ImportedCollection>(
    collection: Name,
    base: Row<Name> | null,
    values: FileValues<Payload<Name>>,
    { id, ...options }: ChangeOptions<Name> & { id?: string } = {},
  ): SavedRecord {
    id = base?.id ?? id ?? this.context.createUuid();
    const changes = pickChanges(this.columns, base, values);
    const fields = Object.keys(changes);
    if (!base || fields.length > 0) {
      this.writes.push({ collection, id, base: base && { ...base }, values: changes, ...options });
    }
    if (base) this.noteRename(id, base, changes);
    // The column of a reference has the name of its field, without the `Id`.
    const changedColumns = base ? fields.map((field) => field.replace(/Id(s?)$/, '$1')) : [];
    return { id, isNew: !base, changes, changedColumns };
  }

  /** A file from elsewhere may use a stored record's code for something else. */
  private noteRename(id: string, { name }: FieldValues, changes: FieldValues): void {
    if (typeof name !== 'string' || typeof changes.name !== 'string') return;
    if (buildKey(name) === buildKey(changes.name)) return;
    this.addNote('formats.notes.renames', `${name} → ${changes.name}`, id);
  }

  /** Returns the id of a record that is created only if a valid row refers to it. */
  addRelated<Name extends RelatedCollection>(collection: Name, values: Payload<Name>): string {
    const id = this.context.createUuid();
    this.unusedRelatedWrites.set(id, { collection, id, base: null, values });
    return id;
  }

  /** The preview shows one note for each `messageKey`, with its `count` and `names`. */
  addNote(messageKey: ParseKeys, name: string, subject: string = name): void {
    this.notes.push({ messageKey, subject, name });
  }

  /** Returns `write`, preceded by the related records that it is the first to refer to. */
  private includeRelated(write: PlannedWrite): PlannedWrite[] {
    const relatedWrites = [write.id, ...Object.values(write.values)].flatMap((value) => {
      const related = this.unusedRelatedWrites.get(value as string);
      if (!related) return [];
      this.unusedRelatedWrites.delete(related.id);
      const messageKey =
        `formats.notes.creates.${related.collection as RelatedCollection}` as const;
      this.addNote(messageKey, related.values.name as string, related.id);
      return this.includeRelated(related);
    });
    return [...relatedWrites, write];
  }

  /** `planRow` throws a `RuleError` to refuse its row. The rows are written in the order given. */
  async planRows<FileRow extends { line: number }>(
    rows: readonly FileRow[],
    planRow: (row: FileRow) => RowOutcome,
  ): Promise<ImportPlan> {
    const lists: Omit<ImportPlan, 'notes' | 'apply'> = {
      creates: [],
      updates: [],
      unchanged: [],
      errors: [],
    };
    for (const [index, row] of rows.entries()) {
      if (index > 0 && index % ROWS_PER_FRAME === 0) await waitForFrame();
      const [writeCount, noteCount] = [this.writes.length, this.notes.length];
      try {
        const { isNew, label, detail, changedColumns = [] } = planRow(row);
        const rowWrites = this.writes.splice(writeCount);
        this.writes.push(...rowWrites.flatMap((write) => this.includeRelated(write)));
        const plannedRow = { line: row.line, label, detail: detail || undefined };
        if (isNew) lists.creates.push(plannedRow);
        else if (changedColumns.length > 0) lists.updates.push({ ...plannedRow, changedColumns });
        else lists.unchanged.push(plannedRow);
      } catch (error) {
        if (!(error instanceof RuleError)) throw error;
        this.writes.length = writeCount;
        this.notes.length = noteCount;
        const { messageKey, values } = error;
        const columnKey = error instanceof CellError ? error.columnKey : undefined;
        lists.errors.push({ line: row.line, columnKey, messageKey, values });
      }
    }
    for (const list of Object.values(lists)) list.sort((first, second) => first.line - second.line);
    return {
      ...lists,
      notes: summarizeNotes(this.notes),
      apply: (writer, onProgress) => applyWrites(writer, this.writes, onProgress),
    };
  }
}
