import { TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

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

const UNICODE_ENCODINGS: Record<string, Encoding> = {
  ASCII: 'utf-8',
  'UTF-8': 'utf-8',
  'UTF-16LE': 'utf-16le',
  'UTF-16BE': 'utf-16be',
};

/** chardet's confidence in UTF-8 that is valid and has at least one multi-byte character. */
const MIN_CONFIDENCE = 80;
/** chardet takes about 14 ms a kilobyte without a JIT. */
const SAMPLE_BYTE_COUNT = 2048;

/** The encodings differ only from the first non-ASCII byte, so the sample starts there. */
function sampleBytes(bytes: Uint8Array): Uint8Array {
  let index = 0;
  while (index < bytes.length && bytes[index]! < 0x80) index += 1;
  const start = Math.max(0, index - SAMPLE_BYTE_COUNT / 2);
  // An even offset keeps UTF-16 code units whole.
  const evenStart = start - (start % 2);
  return bytes.subarray(evenStart, evenStart + SAMPLE_BYTE_COUNT);
}

/**
 * chardet tells the single-byte encodings apart by prose, which a table lacks. Windows-1252
 * stands for them all, since it is the one that English and French spreadsheets write.
 */
export function detectEncoding(bytes: Uint8Array): Encoding {
  const match = analyse(sampleBytes(bytes)).find(
    ({ name, confidence }) => name in UNICODE_ENCODINGS && confidence >= MIN_CONFIDENCE,
  );
  return UNICODE_ENCODINGS[match?.name ?? ''] ?? 'windows-1252';
}

/** Hermes's and Expo's `TextDecoder` know only UTF-8. An invalid sequence becomes U+FFFD. */
export function decodeText(bytes: Uint8Array, encoding: Encoding): string {
  return new TextDecoder(encoding).decode(bytes);
}
