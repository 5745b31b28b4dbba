import jaconv from 'jaconv';

/** Banks accept neither small kana, obsolete kana, the middle dot nor the long-vowel mark. */
// prettier-ignore
const SUBSTITUTES: Record<string, string> = {
  ァ: 'ア', ィ: 'イ', ゥ: 'ウ', ェ: 'エ', ォ: 'オ', ッ: 'ツ', ャ: 'ヤ', ュ: 'ユ', ョ: 'ヨ',
  ヮ: 'ワ', ヵ: 'カ', ヶ: 'ケ', ヰ: 'イ', ヱ: 'エ', ヲ: 'オ', '・': '.',
};
const DASH_PATTERN = /[ー−\p{Pd}]/gu;
const ZENGIN_TEXT_PATTERN = /^[ｱ-ﾟA-Z0-9 ().-]*$/;

/**
 * Converts a name in hiragana, katakana or Latin letters, of either width, to the half-width form
 * that banks receive. A character that has no such form is kept, for `isZenginText` to reject.
 */
export function toZenginText(text: string): string {
  // NFKC would put a space before a voicing mark that was typed as a character of its own.
  const composedText = text.replace(/゛/g, '\u3099').replace(/゜/g, '\u309a').normalize('NFKC');
  const characters = Array.from(
    jaconv.toKatakana(composedText),
    character => SUBSTITUTES[character] ?? character,
  );
  const fullWidthText = characters.join('').replace(DASH_PATTERN, '-').replace(/\s+/g, ' ');
  return jaconv.toHanKana(fullWidthText.trim().toUpperCase());
}

/** Whether a Zengin file permits every character of `text`. Each takes one byte in Shift_JIS. */
export function isZenginText(text: string): boolean {
  return ZENGIN_TEXT_PATTERN.test(text);
}
