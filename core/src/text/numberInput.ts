// CP932 encodes the yen sign as a backslash.
const YEN_AMOUNT_PATTERN = /^[¥\\]?\s*(\d+|\d{1,3}(?:[,、 ]\d{3})+)\s*(?:円|yen)?$/i;
// Format characters (Cf) are the invisible direction marks around a number copied from contacts.
const DIGIT_SEPARATOR_PATTERN = /[\s\p{Cf}\-‐‑‒–—―−ー()〒]/gu;

/**
 * Parses whole yen as people type it, such as `１２，０００円`. Returns `null` for anything else,
 * including ambiguous grouping such as `12,00` or `12.000`.
 */
export function parseYenInput(text: string): number | null {
  const digits = YEN_AMOUNT_PATTERN.exec(text.normalize('NFKC').trim())?.[1];
  if (digits === undefined) {
    return null;
  }
  const amount = Number(digits.replace(/\D/g, ''));
  return Number.isSafeInteger(amount) ? amount : null;
}

/** Converts a typed postal code, phone number or similar to half-width and removes separators. */
export function normalizeDigitInput(text: string): string {
  return text.normalize('NFKC').replace(DIGIT_SEPARATOR_PATTERN, '');
}

/** Returns only the digits of `text`, in half-width. */
export function extractDigits(text: string): string {
  return text.normalize('NFKC').replace(/\D/g, '');
}
