import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

import { RuleError } from '@/lib/errors';

/** WHATWG labels, with the names that spreadsheets show. */
export const ENCODING_NAMES = {
  'utf-8': 'UTF-8',
  'windows-1252': 'Windows-1252',
  'utf-16le': 'UTF-16 LE',
  'utf-16be': 'UTF-16 BE',
  macintosh: 'Mac OS Roman',
};

export type Encoding = keyof typeof ENCODING_NAMES;

export const ENCODINGS = Object.keys(ENCODING_NAMES) as Encoding[];

/**
 * The results of chardet that are accepted, most reliable first: valid UTF-8 scores only 80 with
 * one accent, and chardet rates the single-byte encodings by prose, which a table mostly lacks.
 */
const ACCEPTED_MATCHES: { name: string; minConfidence: number; encoding: Encoding }[] = [
  { name: 'UTF-16LE', minConfidence: 80, encoding: 'utf-16le' },
  { name: 'UTF-16BE', minConfidence: 80, encoding: 'utf-16be' },
  { name: 'UTF-8', minConfidence: 80, encoding: 'utf-8' },
  { name: 'ASCII', minConfidence: 80, encoding: 'utf-8' },
  { name: 'windows-1252', minConfidence: 1, encoding: 'windows-1252' },
  { name: 'ISO-8859-1', minConfidence: 1, encoding: 'windows-1252' },
];

/** chardet rounds a confidence down to 0 when fewer than 1 in 300 trigrams are known. */
const EXCERPT_BYTE_COUNT = 144;

/** Joins the header's words to the first non-ASCII bytes, which is where the encodings differ. */
function sampleBytes(bytes: Uint8Array): Uint8Array {
  let index = 0;
  while (index < bytes.length && bytes[index]! < 0x80) index += 1;
  // An even offset keeps UTF-16 code units whole.
  const start = index - (index % 2);
  return Uint8Array.of(
    ...bytes.subarray(0, Math.min(start, EXCERPT_BYTE_COUNT)),
    ...bytes.subarray(start, start + EXCERPT_BYTE_COUNT),
  );
}

/** Throws a `RuleError` if chardet finds none of the accepted encodings. */
export function detectEncoding(bytes: Uint8Array): Encoding {
  const matches = analyse(sampleBytes(bytes));
  const accepted = ACCEPTED_MATCHES.find(({ name, minConfidence }) =>
    matches.some((match) => match.name === name && match.confidence >= minConfidence),
  );
  if (!accepted) throw new RuleError('importExport.refusals.unknownEncoding');
  return accepted.encoding;
}

/** Some Node versions' own `TextDecoder` misreads Windows-1252. Invalid bytes become U+FFFD. */
export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
  return new TextDecoder(encoding).decode(bytes);
}
