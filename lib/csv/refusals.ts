/** The checks that refuse a whole file before it is parsed. */
import type { ParseKeys } from 'i18next';

import type { FileContent } from '@/lib/device/document';
import { RuleError } from '@/lib/errors';

export const MAX_ROW_COUNT = 5000;
const MAX_MEGABYTE_COUNT = 10;

const MAX_BYTE_COUNT = MAX_MEGABYTE_COUNT * 1024 * 1024;
const SIGNATURE_BYTE_COUNT = 64;
const TEXT_SAMPLE_LENGTH = 1024;
const MAX_CONTROL_CHARACTER_SHARE = 0.05;

/** Matched against a file's first bytes. Excel, Numbers and LibreOffice files are ZIP or OLE. */
const SIGNATURES: [RegExp, ParseKeys][] = [
  [/^(?:PK\x03\x04|\xd0\xcf\x11\xe0)/, 'importExport.refusals.workbook'],
  [/^%PDF-/, 'importExport.refusals.pdf'],
  [
    /^(?:\x89PNG|\xff\xd8\xff|GIF8[79]a|RIFF[^]{4}WEBP|[^]{4}ftyphei[cx])/,
    'importExport.refusals.image',
  ],
];

const MARKUP_OR_JSON = /^\s*(?:<[?!]?[a-z][^\n]*>|\[\s*[{["\]]|\{\s*["}]|\{\\rtf)/i;
const CONTROL_CHARACTERS = /[\0-\x08\x0e-\x1a\x1c-\x1f]/g;

/** Throws a `RuleError` for a file that is too large, or whose signature names another type. */
export async function readFileBytes(file: FileContent): Promise<Uint8Array> {
  if (file.size > MAX_BYTE_COUNT) {
    throw new RuleError('importExport.refusals.tooLarge', { max: MAX_MEGABYTE_COUNT });
  }
  const bytes = new Uint8Array(await file.arrayBuffer());
  const firstBytes = String.fromCharCode(...bytes.subarray(0, SIGNATURE_BYTE_COUNT));
  const messageKey = SIGNATURES.find(([signature]) => signature.test(firstBytes))?.[1];
  if (messageKey) throw new RuleError(messageKey);
  return bytes;
}

/** Throws a `RuleError` for binary data, markup or JSON. */
export function checkPlainText(text: string): void {
  const sample = text.slice(0, TEXT_SAMPLE_LENGTH);
  const controlCount = sample.match(CONTROL_CHARACTERS)?.length ?? 0;
  const isBinary = controlCount > Math.max(2, sample.length * MAX_CONTROL_CHARACTER_SHARE);
  if (isBinary || MARKUP_OR_JSON.test(sample)) throw new RuleError('importExport.refusals.notCsv');
}
