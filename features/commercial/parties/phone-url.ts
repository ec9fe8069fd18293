/** The national prefix in "+33 (0)1…", which must not be dialled after a country code. */
const TRUNK_PREFIX = /((?:\+|\b00)\d{1,3}\)?\s*)\(0\)/;
/** It ends at an extension or a second number: a letter, a comma, or a slash after a space. */
const FIRST_NUMBER = /(?:\+\s*)?\d(?:[\d\s().\-–‑]|(?<=\d)\/)*/;

/** Returns the `tel:` URL of the first number in `phone`, or null if it has none. */
export function buildPhoneUrl(phone: string): string | null {
  const [number] = FIRST_NUMBER.exec(phone.replace(TRUNK_PREFIX, '$1')) ?? [];
  return number ? `tel:${number.replace(/[^+\d]/g, '')}` : null;
}
