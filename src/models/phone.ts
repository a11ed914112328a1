// Contacts apps format numbers with typographic characters, which a paste carries along.

const DECIMAL_DIGIT = /\p{Nd}/u;

/** Unicode encodes each script's digits as a run from 0 to 9, and some runs are adjacent. */
function convertToAsciiDigit(digit: string): string {
  const codePoint = digit.codePointAt(0) ?? 0;
  let runStart = codePoint;
  while (DECIMAL_DIGIT.test(String.fromCodePoint(runStart - 1))) {
    runStart -= 1;
  }
  return String((codePoint - runStart) % 10);
}

/** Converts spaces, dashes and digits to ASCII and removes direction marks, as the server does. */
export function normalizePhone(phone: string): string {
  return phone
    .normalize('NFKC')
    .replace(/\p{Cf}/gu, '')
    .replace(/[\p{Pd}\u2212]/gu, '-')
    .replace(/\p{Nd}/gu, convertToAsciiDigit)
    .trim();
}
