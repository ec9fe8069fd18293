/** What a barcode or QR code can stand for. */

const URL_PATH_PATTERN = /^[a-z][a-z\d+.-]*:\/\/[^/?#]*\/([^?#]*)/i;

/** UPC-A, EAN-13 and ITF-14 encode the same trade number with different zero padding. */
const GTIN_LENGTHS = [12, 13, 14];

function getLastPathSegment(text: string): string | undefined {
  const segment = URL_PATH_PATTERN.exec(text)?.[1]?.split('/').filter(Boolean).pop();
  try {
    return segment && decodeURIComponent(segment);
  } catch {
    return segment;
  }
}

function listPaddings(code: string): string[] {
  if (!/^\d+$/.test(code) || !GTIN_LENGTHS.includes(code.length)) return [code];
  const digits = code.replace(/^0+/, '');
  return GTIN_LENGTHS.filter((length) => length >= digits.length).map((length) =>
    digits.padStart(length, '0'),
  );
}

/** Lists the stored codes that `scannedText` matches, letter case aside. */
export function listCodeCandidates(scannedText: string): string[] {
  const text = scannedText.trim();
  return [text, getLastPathSegment(text)].flatMap((code) => (code ? listPaddings(code) : []));
}

/** Returns the text of a machine's QR label. Without a code, that is the machine's deep link. */
export function getLabelText({ id, code }: { id: string; code: string }): string {
  return code || `rivetlog://equipment/${id}`;
}
