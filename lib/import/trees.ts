/** Rules of files whose rows name their parents. */
import type { FormatContext } from '@/lib/csv/types';

import { CellError } from './errors';
import { buildKey, type OptionalText, TextIndex } from './lookup';

interface TreeRow {
  line: number;
  values: { name?: unknown; code?: unknown };
}

/** The rows of a file, by the names and codes under which their children know them. */
export class TreeRows<FileRow extends TreeRow> {
  /** `rows`, with each parent before its children. */
  readonly sortedRows: FileRow[] = [];
  private readonly rowsByText = new TextIndex<TreeRow>();
  private readonly startedLines: Set<number>;

  constructor(
    rows: readonly FileRow[],
    { invalidRows = [] }: FormatContext,
    getParentText: (row: FileRow) => OptionalText,
    listTexts: (row: TreeRow) => unknown[] = ({ values }) => [values.name, values.code],
  ) {
    for (const row of [...rows, ...invalidRows]) {
      for (const text of listTexts(row)) this.rowsByText.add(text as OptionalText, row);
    }
    this.startedLines = new Set(invalidRows.map(({ line }) => line));
    this.sortRows(rows, getParentText);
  }

  /** A depth-first search with its own stack, because a file may be one chain of 5,000 rows. */
  private sortRows(rows: readonly FileRow[], getParentText: (row: FileRow) => OptionalText): void {
    const unsortedRows = new Set<TreeRow>(rows);
    const visitedKeys = new Set<string>();
    const stack = [...rows].reverse();
    for (let row = stack.pop(); row; row = stack.pop()) {
      const parentText = getParentText(row);
      if (parentText && !visitedKeys.has(buildKey(parentText))) {
        visitedKeys.add(buildKey(parentText));
        const parentRows = this.rowsByText
          .find(parentText)
          .filter((parentRow) => parentRow !== row && unsortedRows.has(parentRow));
        stack.push(row, ...(parentRows as FileRow[]).reverse());
      } else if (unsortedRows.delete(row)) {
        this.sortedRows.push(row);
      }
    }
  }

  /** Call it as each of `sortedRows` is planned. Throws if its parent is a row that has no record. */
  checkParent(row: FileRow, parentText: OptionalText, isParentFound: boolean): void {
    const parentRow = isParentFound ? undefined : this.rowsByText.find(parentText)[0];
    const isParentInvalid = parentRow && this.startedLines.has(parentRow.line);
    this.startedLines.add(row.line);
    if (!parentRow) return;
    throw isParentInvalid
      ? new CellError('parent', 'formats.errors.invalidParent', { line: parentRow.line })
      : new CellError('parent', 'formats.errors.cycle');
  }
}

/** Throws if `parentId` is the record `id` itself or one of its descendants. */
export function refusePlannedCycle(
  id: string,
  parentId: OptionalText,
  getParentId: (id: string) => OptionalText,
): void {
  // An unsent move can form a cycle with a colleague's, until the server rejects it.
  const visitedIds = new Set<string>();
  for (let ancestorId = parentId; ancestorId; ancestorId = getParentId(ancestorId)) {
    if (ancestorId === id) throw new CellError('parent', 'formats.errors.cycle');
    if (visitedIds.has(ancestorId)) return;
    visitedIds.add(ancestorId);
  }
}
