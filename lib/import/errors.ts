import type { ParseKeys } from 'i18next';

import { RuleError } from '@/lib/errors';

/** A rule that the cell of `columnKey` breaks. */
export class CellError extends RuleError {
  constructor(
    readonly columnKey: string,
    messageKey: ParseKeys,
    values?: RuleError['values'],
  ) {
    super(messageKey, values);
  }
}

/** The server's limit on one line of text. */
const MAX_LINE_LENGTH = 200;

/** For text that the reader cannot check, such as one name of a path. */
export function checkLineLength(text: string, name: string): void {
  if (text.length > MAX_LINE_LENGTH) {
    throw new RuleError('formats.errors.tooLong', { name, limit: MAX_LINE_LENGTH });
  }
}

export function refuseFutureInstant(
  columnKey: string,
  instant: string | null | undefined,
  now: string,
): void {
  if (instant && instant > now) throw new CellError(columnKey, 'formats.errors.future');
}
