const PART_NUMBER_FORMATS = [
  /^\d{5}-[0-9A-Z]{3}-[0-9A-Z]{3,5}$/, // Honda: 06455-MFA-D01
  /^\d{5}[A-Z][0-9A-Z]{3}\d{2}(Z[A-Z])?$/, // Honda, without hyphens
  /^[0-9A-Z]{3}-[0-9A-Z]\d{3}[0-9A-Z]-[0-9A-Z]\d(-[0-9A-Z]{2})?$/, // Yamaha: 4HM-24110-00
  /^\d{5}-[0-9A-Z]{4,5}(-[0-9A-Z]{2,4})?$/, // Suzuki: 59100-33870; Kawasaki: 43082-0084
  /^\d{5}-\d{2}[A-Z]?$/, // Harley-Davidson: 44082-00E
  /^\d{2}[0-9A-Z]-[0-9A-Z]{3}-[0-9A-Z]{4,6}$/, // Yoshimura: 110-458-5E50
  /^\d{3}-\d{7}$/, // Kitaco
  /^\d{2}-\d{2}-\d{4}$/, // SP Takegawa
];

const LABELLED_PART_NUMBER =
  /(?:品番|部品番号|型番|P\/N|PART ?(?:NO\.?|NUMBER))[\s:#]*([0-9A-Z][0-9A-Z-]{2,28}[0-9A-Z])/;

/** Returns the first part number in `text`, half-width and upper case, or null. */
export function findPartNumber(text: string): string | null {
  const normalized = text
    .normalize('NFKC')
    .toUpperCase()
    .replace(/([0-9A-Z])[ー‐‑–—―−]/g, '$1-');
  const labelled = LABELLED_PART_NUMBER.exec(normalized)?.[1];
  if (labelled !== undefined && /\d/.test(labelled)) return labelled;

  const words = normalized.match(/[0-9A-Z]+(?:-[0-9A-Z]+)*/g) ?? [];
  return words.find(word => PART_NUMBER_FORMATS.some(format => format.test(word))) ?? null;
}
