/** Each characteristic is a column of its own. */
import { normalizeLine } from '@/lib/csv/text';
import type { ExtraCell } from '@/lib/csv/types';
import type { Equipment } from '@/lib/database/tables/equipment';
import { RuleError } from '@/lib/errors';
import { checkLineLength } from '@/lib/import/errors';
import { buildKey } from '@/lib/import/lookup';

type Characteristics = Equipment['characteristics'];

/** The server's limit on the length of a list. */
const MAX_CHARACTERISTIC_COUNT = 500;

/** The second cell under the header "Note" becomes "Note (2)". */
function numberRepeatedHeaders(cells: ExtraCell[]): ExtraCell[] {
  const counts = new Map<string, number>();
  return cells.map(({ header, value }) => {
    const count = (counts.get(header) ?? 0) + 1;
    counts.set(header, count);
    return { header: count > 1 ? `${header} (${count})` : header, value: normalizeLine(value) };
  });
}

export function convertToCells(characteristics: Characteristics): ExtraCell[] {
  return numberRepeatedHeaders(characteristics.map(({ key, value }) => ({ header: key, value })));
}

/** Sets the characteristics that `extras` fill in, and keeps the others. */
export function mergeCharacteristics(
  stored: Characteristics,
  extras: ExtraCell[],
): { characteristics: Characteristics; changedHeaders: string[] } {
  const storedCells = convertToCells(stored);
  const characteristics = [...stored];
  const changedHeaders: string[] = [];
  for (const { header, value } of numberRepeatedHeaders(extras)) {
    if (value === '') continue;
    const storedCell =
      storedCells.find((cell) => cell.header === header) ??
      storedCells.find((cell) => buildKey(cell.header) === buildKey(header));
    if (storedCell?.value === value) continue;
    checkLineLength(header, `${header.slice(0, 20)}…`);
    checkLineLength(value, header);
    const index = storedCell ? storedCells.indexOf(storedCell) : characteristics.length;
    characteristics[index] = { key: stored[index]?.key ?? header, value };
    changedHeaders.push(header);
  }
  if (characteristics.length > MAX_CHARACTERISTIC_COUNT) {
    const limit = MAX_CHARACTERISTIC_COUNT;
    throw new RuleError('formats.errors.tooManyCharacteristics', { limit });
  }
  return { characteristics, changedHeaders };
}
